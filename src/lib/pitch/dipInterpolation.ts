/** Half-width of the sinc kernel, in lags. */
export const INTERPOLATION_RADIUS = 8;

/** A local minimum of the difference function. */
export interface Dip {
  /** Fractional lag, in samples. */
  lag: number;
  /** Value at `lag`: 0 for an exact period. */
  depth: number;
}

/** Fits a cosine through three values; a parabola is biased when a period has few samples. */
function getFractionalOffset(values: Float64Array, lag: number): number {
  const before = 1 - values[lag - 1];
  const center = 1 - values[lag];
  const after = 1 - values[lag + 1];
  const angle = Math.acos((before + after) / (2 * center));
  const offset = Math.atan((after - before) / (2 * center * Math.sin(angle))) / angle;
  return Math.abs(offset) <= 1 ? offset : 0;
}

/** Blackman-windowed sinc interpolation. `values` is an even function of the lag. */
export function interpolateValue(values: Float64Array, lag: number): number {
  const firstLag = Math.floor(lag) - INTERPOLATION_RADIUS + 1;
  let sum = 0;
  let weightSum = 0;
  for (let tapLag = firstLag; tapLag < firstLag + 2 * INTERPOLATION_RADIUS; tapLag++) {
    const angle = Math.PI * (tapLag - lag);
    const cosine = Math.cos(angle / INTERPOLATION_RADIUS);
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    const weight = sinc * (0.34 + 0.5 * cosine + 0.16 * cosine * cosine);
    sum += weight * values[Math.abs(tapLag)];
    weightSum += weight;
  }
  return sum / weightSum;
}

/** Interpolates the local minimum of `values` at the integer `lag`. */
export function interpolateDip(values: Float64Array, lag: number): Dip {
  const fractionalLag = lag + getFractionalOffset(values, lag);
  return { lag: fractionalLag, depth: Math.max(0, interpolateValue(values, fractionalLag)) };
}
