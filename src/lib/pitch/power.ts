/** Returns the mean square of the `length` samples that end `age` samples before the last one. */
export function getRecentPower(
  samples: Float32Array | Float64Array,
  length: number,
  age: number,
): number {
  const end = samples.length - age;
  let energy = 0;
  for (let index = end - length; index < end; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return length > 0 ? energy / length : 0;
}

/** Returns `minLength` rounded up to whole periods, over which power has no ripple. */
export function getPeriodAlignedLength(period: number, minLength: number): number {
  return Math.round(Math.max(1, Math.ceil(minLength / period)) * period);
}
