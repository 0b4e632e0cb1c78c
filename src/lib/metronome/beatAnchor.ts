import { MS_PER_MINUTE } from "./config";

/** The position in the bar at one instant, from which any later position is extrapolated. */
export interface BeatAnchor {
  /** Fractional beats since the start of the bar, from 0 up to `beatsPerBar`. */
  beatPosition: number;
  /** `Clock.getMonotonicMs()` at `beatPosition`. */
  monotonicMs: number;
  bpm: number;
  beatsPerBar: number;
}

/** Returns fractional beats since the start of the bar; `monotonicMs` must not precede the anchor. */
export function getBeatPosition(anchor: BeatAnchor, monotonicMs: number): number {
  "worklet";
  const elapsedBeats = ((monotonicMs - anchor.monotonicMs) * anchor.bpm) / MS_PER_MINUTE;
  return (anchor.beatPosition + elapsedBeats) % anchor.beatsPerBar;
}
