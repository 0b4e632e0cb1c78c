import { createAutocorrelator } from "./autocorrelation";
import { INTERPOLATION_RADIUS } from "./dipInterpolation";

/** A lag is tested only if the window is this many times as long. */
const MIN_PERIOD_COUNT = 1.9;
/** Lags computed beyond `maxLag`, for the interpolation kernel. */
const EXTRA_LAG_COUNT = INTERPOLATION_RADIUS + 2;

/** YIN's difference function of the latest window. `update` overwrites the fields. */
export interface DifferenceFunction {
  /** By lag: 0 where the window repeats, 1 where it is uncorrelated, 2 where it inverts. */
  values: Float64Array;
  /** Mean of `values[1..lag]`, the divisor of YIN's cumulative mean normalisation. */
  cumulativeMeans: Float64Array;
  /** Longest period that the latest window can show, in samples. */
  maxLag: number;
  update(window: Float64Array): void;
}

/**
 * The two compared spans are each scaled to unit energy, so that a note's decay does not count as
 * a difference and depths are comparable between lags.
 */
export function createDifferenceFunction(maxPeriod: number): DifferenceFunction {
  const autocorrelate = createAutocorrelator();
  const correlations = new Float64Array(maxPeriod + EXTRA_LAG_COUNT);
  const values = new Float64Array(correlations.length);
  const cumulativeMeans = new Float64Array(correlations.length);
  const difference = { values, cumulativeMeans, maxLag: 0, update };

  function update(window: Float64Array): void {
    const length = window.length;
    difference.maxLag = Math.min(maxPeriod, Math.floor(length / MIN_PERIOD_COUNT));
    const lagCount = difference.maxLag + EXTRA_LAG_COUNT;
    autocorrelate(window, lagCount, correlations);

    // Below this energy a span is silence, and its correlation is rounding error.
    const minEnergy = correlations[0] * 1e-6;
    let earlyEnergy = correlations[0];
    let lateEnergy = correlations[0];
    let sum = 0;
    for (let lag = 1; lag < lagCount; lag++) {
      const head = window[lag - 1];
      const tail = window[length - lag];
      earlyEnergy -= tail * tail;
      lateEnergy -= head * head;
      const hasSignal = earlyEnergy > minEnergy && lateEnergy > minEnergy;
      const value = hasSignal ? 1 - correlations[lag] / Math.sqrt(earlyEnergy * lateEnergy) : 1;
      sum += value;
      values[lag] = value;
      cumulativeMeans[lag] = sum / lag;
    }
  }

  return difference;
}
