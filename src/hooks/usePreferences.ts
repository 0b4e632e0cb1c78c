import { useStore } from "zustand";

import type { Tuning } from "@/lib/music/tunings";
import { getActiveTuning, type Preferences, type Settings } from "@/store/preferences/preferences";

import { useAppContext } from "./useAppContext";

export function usePreferences<Value>(selectValue: (preferences: Preferences) => Value): Value {
  return useStore(useAppContext().preferences.state, selectValue);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return usePreferences(({ settings }) => settings[name]);
}

export function useActiveTuning(): Tuning {
  return usePreferences(getActiveTuning);
}
