import { useCallback, useEffect, useId } from "react";
import { useStore } from "zustand";

import { formatForSpeech } from "@/locales/format";
import type { HapticKind, SystemStatus } from "@/services/system";

import { useAppContext } from "./useAppContext";

export function useSystemStatus(name: keyof SystemStatus): boolean {
  return useStore(useAppContext().system.status, (status) => status[name]);
}

/** Returns a function that plays a haptic if the haptics setting is on. */
export function useHaptics(): (kind: HapticKind) => void {
  const { system, preferences } = useAppContext();
  return useCallback(
    (kind) => {
      if (preferences.state.getState().settings.haptics) system.playHaptic(kind);
    },
    [system, preferences],
  );
}

/** Announces `text` to a screen reader whenever it changes to a non-null value. */
export function useAnnouncement(text: string | null): void {
  const { system } = useAppContext();
  useEffect(() => {
    if (text !== null) system.announce(formatForSpeech(text));
  }, [system, text]);
}

export function useKeepAwake(): void {
  const { system } = useAppContext();
  const tag = useId();
  useEffect(() => system.keepAwake(tag), [system, tag]);
}
