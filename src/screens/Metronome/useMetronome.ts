import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useAppContext } from "@/hooks/useAppContext";
import type { MetronomeConfig } from "@/lib/metronome/config";
import { createMetronomeEngine, type MetronomeEngine } from "@/services/audio/metronomeEngine";

/** Returns an engine that follows `config` and stops when the screen or the app is left. */
export function useMetronome(config: MetronomeConfig): MetronomeEngine {
  const { audioOutput, clock, system } = useAppContext();
  const [engine] = useState(() => createMetronomeEngine(audioOutput, clock));

  useEffect(() => engine.update(config), [engine, config]);
  useFocusEffect(useCallback(() => engine.stop, [engine]));
  useEffect(
    () =>
      system.status.subscribe(({ isForeground }) => {
        if (!isForeground) engine.stop();
      }),
    [system, engine],
  );
  return engine;
}
