import type { DifferenceFunction } from "./differenceFunction";
import { type Dip, interpolateDip } from "./dipInterpolation";

/** YIN's absolute threshold. It is above 1 - clarity so that noise cannot skip the first dip. */
const DIP_THRESHOLD = 0.2;
/** A dip between two lags can be this much deeper than its samples at the highest notes. */
const MAX_SAMPLING_ERROR = 0.4;
const MAX_PERIOD_MULTIPLE = 4;
const MAX_MULTIPLE_DEPTH_RATIO = 0.3;
const MIN_MULTIPLE_IMPROVEMENT = 0.002;
const MAX_REFINEMENT_LAG = 160;

/** Returns the dip reached by descending from `lag`, or null if it lies beyond `maxLag`. */
export function findNearestDip({ values, maxLag }: DifferenceFunction, lag: number): Dip | null {
  let index = Math.round(lag);
  if (index > maxLag) return null;
  while (index > 2 && values[index - 1] < values[index]) index--;
  while (index <= maxLag && values[index + 1] < values[index]) index++;
  return index > maxLag ? null : interpolateDip(values, index);
}

/** Returns the first dip whose cumulative-mean-normalised depth is below `DIP_THRESHOLD`. */
export function findFirstDip(difference: DifferenceFunction): Dip | null {
  const { values, cumulativeMeans, maxLag } = difference;
  for (let lag = 2; lag <= maxLag; lag++) {
    const value = values[lag];
    if (value > DIP_THRESHOLD + (MAX_SAMPLING_ERROR / lag) * 4) continue;
    if (value >= values[lag - 1] || value > values[lag + 1]) continue;
    const dip = interpolateDip(values, lag);
    if (dip.depth < DIP_THRESHOLD * cumulativeMeans[lag]) return dip;
  }
  return null;
}

export function findFundamentalDip(difference: DifferenceFunction, firstDip: Dip): Dip {
  let best = firstDip;
  for (let multiple = 2; multiple <= MAX_PERIOD_MULTIPLE; multiple++) {
    const dip = findNearestDip(difference, firstDip.lag * multiple);
    if (dip === null) break;
    if (
      dip.depth < MAX_MULTIPLE_DEPTH_RATIO * best.depth &&
      best.depth - dip.depth > MIN_MULTIPLE_IMPROVEMENT
    )
      best = dip;
  }
  return best;
}

/** Returns the period measured over several cycles, which divides the interpolation error. */
export function refinePeriod(difference: DifferenceFunction, dip: Dip): number {
  let period = dip.lag;
  for (let multiple = 2; multiple * period <= MAX_REFINEMENT_LAG; multiple *= 2) {
    const multipleDip = findNearestDip(difference, multiple * period);
    if (multipleDip === null || multipleDip.depth > DIP_THRESHOLD) break;
    period = multipleDip.lag / multiple;
  }
  return period;
}
