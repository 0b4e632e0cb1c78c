import { getCentsDeviation } from "@/lib/music/frequency";
import type { PitchReading } from "@/lib/pitch/pitchTracker";

export const NEEDLE_RANGE_CENTS = 50;
export const IN_TUNE_CENTS = 5;
/** A checked string loses its mark between these deviations; further off is another note. */
const DETUNED_CENTS = { from: 15, to: 80 };
const STABLE_MS = 700;
/** The last reading stays visible this long after the note ends. */
const HOLD_MS = 1200;
const MEDIAN_WINDOW_LENGTH = 5;
/** In Auto, another string must be nearer than the current one by this margin. */
const STRING_SWITCH_CENTS = 50;

type Zone = "inTune" | "detuned" | "other";

export interface TunerState {
  /** The string that the reading is compared with; null until Auto has heard a note. */
  string: number | null;
  /** The smoothed reading, or null when there is none to show. */
  reading: { frequencyHz: number; cents: number } | null;
  tunedStrings: number[];
  recentFrequenciesHz: number[];
  silentMs: number;
  zone: Zone;
  /** Time spent in `zone` on `string`. */
  zoneMs: number;
}

export interface TunerTarget {
  /** Index 0 is string 1. */
  frequenciesHz: readonly number[];
  /** Null selects the nearest string. */
  selectedString: number | null;
}

export const INITIAL_TUNER_STATE: TunerState = {
  string: null,
  reading: null,
  tunedStrings: [],
  recentFrequenciesHz: [],
  silentMs: 0,
  zone: "other",
  zoneMs: 0,
};

/** Compares the rounded value, so that the colour agrees with the displayed cents. */
export function isInTune(cents: number): boolean {
  return Math.round(Math.abs(cents)) <= IN_TUNE_CENTS;
}

export function clearReading({ string, tunedStrings }: TunerState): TunerState {
  return { ...INITIAL_TUNER_STATE, string, tunedStrings };
}

function getMedian(values: readonly number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}

function findNearestString(
  frequencyHz: number,
  targetsHz: readonly number[],
  current: number | null,
): number {
  const distances = targetsHz.map((targetHz, index) => {
    const margin = index + 1 === current ? STRING_SWITCH_CENTS : 0;
    return Math.abs(getCentsDeviation(frequencyHz, targetHz)) - margin;
  });
  return distances.indexOf(Math.min(...distances)) + 1;
}

function getZone(cents: number): Zone {
  if (isInTune(cents)) return "inTune";
  return Math.abs(cents) >= DETUNED_CENTS.from && Math.abs(cents) <= DETUNED_CENTS.to
    ? "detuned"
    : "other";
}

function updateTunedStrings(tunedStrings: number[], string: number, zone: Zone): number[] {
  const isTuned = tunedStrings.includes(string);
  if (zone === "inTune" && !isTuned) return [...tunedStrings, string];
  if (zone === "detuned" && isTuned) return tunedStrings.filter((other) => other !== string);
  return tunedStrings;
}

export function reduceTuner(
  state: TunerState,
  { frequencyHz: rawFrequencyHz, isOnset }: Pick<PitchReading, "frequencyHz" | "isOnset">,
  frameDurationMs: number,
  { frequenciesHz, selectedString }: TunerTarget,
): TunerState {
  if (rawFrequencyHz === null) {
    const silentMs = state.silentMs + frameDurationMs;
    return silentMs > HOLD_MS ? clearReading(state) : { ...state, silentMs };
  }

  const recentFrequenciesHz = [...(isOnset ? [] : state.recentFrequenciesHz), rawFrequencyHz].slice(
    -MEDIAN_WINDOW_LENGTH,
  );
  const frequencyHz = getMedian(recentFrequenciesHz);
  const string = selectedString ?? findNearestString(frequencyHz, frequenciesHz, state.string);
  const cents = getCentsDeviation(frequencyHz, frequenciesHz[string - 1]);
  const zone = getZone(cents);
  const zoneMs =
    (zone === state.zone && string === state.string ? state.zoneMs : 0) + frameDurationMs;
  const tunedStrings =
    zoneMs >= STABLE_MS ? updateTunedStrings(state.tunedStrings, string, zone) : state.tunedStrings;
  return {
    string,
    reading: { frequencyHz, cents },
    tunedStrings,
    recentFrequenciesHz,
    silentMs: 0,
    zone,
    zoneMs,
  };
}
