import { useIsFocused } from "@react-navigation/native";
import { useCallback, useMemo, useSyncExternalStore } from "react";

import type { MasteryMap } from "@/lib/learning/mastery";
import { createMasteryMap, type History } from "@/store/history/history";

import { useAppContext } from "./useAppContext";

/** Subscribes only while the screen is focused, so answers do not re-render covered screens. */
export function useHistory<Name extends keyof History>(name: Name): History[Name] {
  const { state } = useAppContext().history;
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => (isFocused ? state.subscribe(onChange) : () => {}),
    [state, isFocused],
  );
  return useSyncExternalStore(subscribe, () => state.getState()[name]);
}

export function useMastery(): MasteryMap {
  const pages = useHistory("mastery");
  return useMemo(() => createMasteryMap(pages), [pages]);
}
