import type { DifferenceFunction } from "./differenceFunction";
import { type Dip, interpolateDip } from "./dipInterpolation";

/** YIN's absolute threshold. It exceeds 1 - clarity so that noise cannot skip the first dip. */
const DIP_THRESHOLD = 0.2;
/** Samples above this are not interpolated; no dip below `DIP_THRESHOLD` can lie next to them. */
const MAX_SAMPLED_DEPTH = 0.5;
/** Below 2, so that the search never reaches the first dip's multiples. */
const SIDE_DIP_RANGE = 1.75;
/** About 15 ms. At longer lags vibrato blurs the dip. */
const MAX_REFINEMENT_LAG = 170;

/** Returns the dip reached by descending from `lag`, or null if it lies beyond `maxLag`. */
export function findNearestDip({ values, maxLag }: DifferenceFunction, lag: number): Dip | null {
  let index = Math.round(lag);
  if (index > maxLag) return null;
  while (index > 2 && values[index - 1] < values[index]) index--;
  while (index <= maxLag && values[index + 1] < values[index]) index++;
  return index > maxLag ? null : interpolateDip(values, index);
}

/**
 * Returns the deepest dip within `SIDE_DIP_RANGE` of the first one whose cumulative-mean-normalised
 * depth is below `DIP_THRESHOLD`. A strong upper partial puts side dips before the period's.
 */
export function findFirstDip(difference: DifferenceFunction): Dip | null {
  const { values, cumulativeMeans } = difference;
  let lastLag = difference.maxLag;
  let best: Dip | null = null;
  for (let lag = 2; lag <= lastLag; lag++) {
    const value = values[lag];
    if (value > MAX_SAMPLED_DEPTH || value >= values[lag - 1] || value > values[lag + 1]) continue;
    const dip = interpolateDip(values, lag);
    if (dip.depth >= (best?.depth ?? DIP_THRESHOLD * cumulativeMeans[lag])) continue;
    if (best === null) lastLag = Math.min(lastLag, SIDE_DIP_RANGE * lag);
    best = dip;
  }
  return best;
}

/** Returns the period measured over several cycles, which divides the error of a short period. */
export function refinePeriod(difference: DifferenceFunction, dip: Dip): number {
  let period = dip.lag;
  for (let multiple = 2; multiple * period <= MAX_REFINEMENT_LAG; multiple *= 2) {
    const multipleDip = findNearestDip(difference, multiple * period);
    if (multipleDip === null || multipleDip.depth > DIP_THRESHOLD) break;
    period = multipleDip.lag / multiple;
  }
  return period;
}
