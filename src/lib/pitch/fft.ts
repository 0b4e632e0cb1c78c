export interface Fft {
  /** Forward transform in place. Bin `k` is left at index `binIndices[k]`. */
  transform(real: Float64Array, imaginary: Float64Array): void;
  binIndices: Uint16Array;
}

function reverseBase4Digits(index: number, size: number): number {
  let reversed = 0;
  for (let weight = 1; weight < size; weight *= 4) {
    reversed = reversed * 4 + (Math.floor(index / weight) % 4);
  }
  return reversed;
}

/**
 * Creates a complex decimation-in-frequency FFT. `size` must be a power of 4: radix 4 makes half
 * the array accesses of radix 2, and those dominate the run time in an interpreter.
 */
export function createFft(size: number): Fft {
  const angleStep = (-2 * Math.PI) / size;
  const cosines = Float64Array.from({ length: size }, (_, index) => Math.cos(angleStep * index));
  const sines = Float64Array.from({ length: size }, (_, index) => Math.sin(angleStep * index));

  function transform(real: Float64Array, imaginary: Float64Array): void {
    for (let span = size; span > 1; span >>= 2) {
      const quarter = span >> 2;
      for (let offset = 0; offset < quarter; offset++) {
        const twiddleIndex = (offset * size) / span;
        const cos1 = cosines[twiddleIndex];
        const sin1 = sines[twiddleIndex];
        const cos2 = cosines[2 * twiddleIndex];
        const sin2 = sines[2 * twiddleIndex];
        const cos3 = cosines[3 * twiddleIndex];
        const sin3 = sines[3 * twiddleIndex];
        for (let index0 = offset; index0 < size; index0 += span) {
          const index1 = index0 + quarter;
          const index2 = index1 + quarter;
          const index3 = index2 + quarter;
          const real0 = real[index0];
          const real1 = real[index1];
          const real2 = real[index2];
          const real3 = real[index3];
          const imaginary0 = imaginary[index0];
          const imaginary1 = imaginary[index1];
          const imaginary2 = imaginary[index2];
          const imaginary3 = imaginary[index3];

          const evenSumReal = real0 + real2;
          const evenSumImaginary = imaginary0 + imaginary2;
          const oddSumReal = real1 + real3;
          const oddSumImaginary = imaginary1 + imaginary3;
          const evenDeltaReal = real0 - real2;
          const evenDeltaImaginary = imaginary0 - imaginary2;
          const oddDeltaReal = real1 - real3;
          const oddDeltaImaginary = imaginary1 - imaginary3;

          const outputReal1 = evenDeltaReal + oddDeltaImaginary;
          const outputImaginary1 = evenDeltaImaginary - oddDeltaReal;
          const outputReal2 = evenSumReal - oddSumReal;
          const outputImaginary2 = evenSumImaginary - oddSumImaginary;
          const outputReal3 = evenDeltaReal - oddDeltaImaginary;
          const outputImaginary3 = evenDeltaImaginary + oddDeltaReal;

          real[index0] = evenSumReal + oddSumReal;
          imaginary[index0] = evenSumImaginary + oddSumImaginary;
          real[index1] = outputReal1 * cos1 - outputImaginary1 * sin1;
          imaginary[index1] = outputReal1 * sin1 + outputImaginary1 * cos1;
          real[index2] = outputReal2 * cos2 - outputImaginary2 * sin2;
          imaginary[index2] = outputReal2 * sin2 + outputImaginary2 * cos2;
          real[index3] = outputReal3 * cos3 - outputImaginary3 * sin3;
          imaginary[index3] = outputReal3 * sin3 + outputImaginary3 * cos3;
        }
      }
    }
  }

  return {
    transform,
    binIndices: Uint16Array.from({ length: size }, (_, bin) => reverseBase4Digits(bin, size)),
  };
}
