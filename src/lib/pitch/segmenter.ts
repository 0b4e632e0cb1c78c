import type { SignalHistory } from "./signalHistory";
import { createTransientDetector } from "./transientDetector";

/** About 80 ms. The pick's noise and the first periods of a low note are one attack. */
const TRANSIENT_MERGE_LENGTH = 900;

/** Splits the stream at transients, so that a window never mixes a note with what preceded it. */
export interface Segmenter {
  /** Examines the last `addedCount` samples; returns true if a new attack starts among them. */
  advance(addedCount: number, notePeriod: number | null): boolean;
  /** Returns the number of samples since the latest transient. */
  getSegmentLength(): number;
  /** Returns the age in samples of the first attack since the previous call, or null. */
  takeAttackAge(): number | null;
}

export function createSegmenter(history: SignalHistory): Segmenter {
  const findTransients = createTransientDetector(history);
  let segmentLength = 0;
  let attackAge: number | null = null;

  function advance(addedCount: number, notePeriod: number | null): boolean {
    segmentLength += addedCount;
    if (attackAge !== null) attackAge += addedCount;
    const span = findTransients(addedCount, notePeriod);
    if (span === null) return false;
    const isNewAttack = segmentLength - span.firstAge > TRANSIENT_MERGE_LENGTH;
    segmentLength = span.lastAge;
    if (isNewAttack) attackAge ??= span.firstAge;
    return isNewAttack;
  }

  function takeAttackAge(): number | null {
    const age = attackAge;
    attackAge = null;
    return age;
  }

  return { advance, getSegmentLength: () => segmentLength, takeAttackAge };
}
