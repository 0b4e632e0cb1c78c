import { MS_PER_MINUTE } from "./config";
import { clampTempo } from "./tempo";

const AVERAGED_TAP_COUNT = 4;
const TAP_TIMEOUT_MS = 2000;

/** Returns the last four tap times, or only `tapTimeMs` after a gap of over 2 s. */
export function addTap(tapTimesMs: readonly number[], tapTimeMs: number): number[] {
  const previousTapMs = tapTimesMs.at(-1);
  if (previousTapMs === undefined || tapTimeMs - previousTapMs > TAP_TIMEOUT_MS) return [tapTimeMs];
  return [...tapTimesMs, tapTimeMs].slice(-AVERAGED_TAP_COUNT);
}

/** Returns the clamped tempo of the mean interval, or null for fewer than two taps. */
export function getTappedTempo(tapTimesMs: readonly number[]): number | null {
  const intervalCount = tapTimesMs.length - 1;
  if (intervalCount < 1) return null;
  const meanIntervalMs = (tapTimesMs[intervalCount] - tapTimesMs[0]) / intervalCount;
  return clampTempo(MS_PER_MINUTE / meanIntervalMs);
}
