/** Returns the mean square of `samples` from `start` up to, not including, `end`; 0 when empty. */
export function getMeanPower(
  samples: Float32Array | Float64Array,
  start: number,
  end: number,
): number {
  let energy = 0;
  for (let index = start; index < end; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return end > start ? energy / (end - start) : 0;
}
