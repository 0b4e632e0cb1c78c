import { createAutocorrelator } from "./autocorrelation";
import { INTERPOLATION_RADIUS } from "./dipInterpolation";

/** YIN's difference function of one window. The arrays are reused by the next `update`. */
export interface DifferenceFunction {
  /** Squared difference over the energy of the compared samples: 0 periodic, 1 uncorrelated. */
  values: Float64Array;
  /** Mean of `values[1..lag]`, the divisor of YIN's cumulative mean normalisation. */
  cumulativeMeans: Float64Array;
  /** Largest lag at which a dip can be interpolated. */
  maxLag: number;
  /** Mean square of the window. */
  power: number;
  update(window: Float64Array): void;
}

/** A lag is tested only if the window holds this many periods of it. */
const MIN_PERIOD_COUNT = 1.9;

export function getLagCount(maxLag: number): number {
  return maxLag + INTERPOLATION_RADIUS + 2;
}

export function createDifferenceFunction(maxPeriod: number): DifferenceFunction {
  const autocorrelate = createAutocorrelator();
  const correlations = new Float64Array(getLagCount(maxPeriod));
  const values = new Float64Array(correlations.length);
  const cumulativeMeans = new Float64Array(correlations.length);
  const difference = { values, cumulativeMeans, maxLag: 0, power: 0, update };

  function update(window: Float64Array): void {
    const length = window.length;
    difference.maxLag = Math.min(maxPeriod, Math.floor(length / MIN_PERIOD_COUNT));
    const lagCount = getLagCount(difference.maxLag);
    autocorrelate(window, lagCount, correlations);
    difference.power = correlations[0] / length;

    let energy = 2 * correlations[0];
    let sum = 0;
    for (let lag = 1; lag < lagCount; lag++) {
      const head = window[lag - 1];
      const tail = window[length - lag];
      energy -= head * head + tail * tail;
      const value = 1 - (2 * correlations[lag]) / energy;
      sum += value;
      values[lag] = value;
      cumulativeMeans[lag] = sum / lag;
    }
  }

  return difference;
}
