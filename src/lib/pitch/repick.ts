import { getPeriodAlignedLength, getRecentPower } from "./power";

/** About 12 ms at the analysis rate: shorter than the time for which a pick mutes the string. */
const MIN_SEGMENT_LENGTH = 128;
const MIN_POWER_RISE = 1.25;
const MAX_SOFTER_POWER_RATIO = 0.5;
/** A muted string loses more than this from one segment to the next; a ringing one less. */
const MIN_SUSTAIN_RATIO = 0.8;
/** About 200 ms. Over a longer time a note's own decay can halve its power. */
const MAX_SOFTER_AGE = 2300;

/**
 * Decides whether a transient `transientAge` samples ago restarted the note of `period`. A knock
 * leaves the note's envelope as it was; a pick raises it or sets it to a lower, sustained level.
 */
export function isRepick(samples: Float64Array, transientAge: number, period: number): boolean {
  const length = getPeriodAlignedLength(period, MIN_SEGMENT_LENGTH);
  const oldestAge = Math.min(transientAge + MIN_SEGMENT_LENGTH, samples.length - length);
  const currentPower = getRecentPower(samples, length, 0);
  for (let age = oldestAge; age > 0; age -= MIN_SEGMENT_LENGTH) {
    if (currentPower > MIN_POWER_RISE * getRecentPower(samples, length, age)) return true;
  }
  return (
    transientAge < MAX_SOFTER_AGE &&
    currentPower < MAX_SOFTER_POWER_RATIO * getRecentPower(samples, length, oldestAge) &&
    currentPower > MIN_SUSTAIN_RATIO * getRecentPower(samples, length, length)
  );
}
