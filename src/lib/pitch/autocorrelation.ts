import { createFft } from "./fft";

/** Upper bound of `samples.length + lagCount`; beyond it the circular correlation wraps. */
const CORRELATION_SIZE = 2048;

const FFT_SIZE = CORRELATION_SIZE / 2;

/** Writes the sum of `samples[i] * samples[i + lag]` to `output[lag]` for `lag < lagCount`. */
type Autocorrelate = (samples: Float64Array, lagCount: number, output: Float64Array) => void;

/**
 * Creates a Wiener-Khinchin autocorrelation. Even and odd samples are packed into the real and
 * imaginary parts, so that both transforms run at half of `CORRELATION_SIZE`.
 */
export function createAutocorrelator(): Autocorrelate {
  const { transform, binIndices } = createFft(FFT_SIZE);
  const angles = Float64Array.from({ length: FFT_SIZE }, (_, bin) => (Math.PI * bin) / FFT_SIZE);
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const signalReal = new Float64Array(FFT_SIZE);
  const signalImaginary = new Float64Array(FFT_SIZE);
  const powerReal = new Float64Array(FFT_SIZE);
  const powerImaginary = new Float64Array(FFT_SIZE);

  function packSamples(samples: Float64Array): void {
    const pairCount = samples.length >> 1;
    signalReal.fill(0, pairCount);
    signalImaginary.fill(0, pairCount);
    for (let index = 0; index < pairCount; index++) {
      signalReal[index] = samples[2 * index];
      signalImaginary[index] = samples[2 * index + 1];
    }
    if (samples.length % 2 === 1) signalReal[pairCount] = samples[samples.length - 1];
  }

  /** Writes the conjugate of the packed power spectrum, which a forward transform inverts. */
  function packPowerSpectrum(): void {
    for (let bin = 0; bin <= FFT_SIZE / 2; bin++) {
      const mirrorBin = (FFT_SIZE - bin) % FFT_SIZE;
      const index = binIndices[bin];
      const mirrorIndex = binIndices[mirrorBin];
      const real = signalReal[index];
      const imaginary = signalImaginary[index];
      const mirrorReal = signalReal[mirrorIndex];
      const mirrorImaginary = signalImaginary[mirrorIndex];
      const cosine = cosines[bin];
      const sine = sines[bin];

      const power = real * real + imaginary * imaginary;
      const mirrorPower = mirrorReal * mirrorReal + mirrorImaginary * mirrorImaginary;
      // Sum and difference of the unpacked power spectrum at `bin` and `FFT_SIZE - bin`.
      const sum = power + mirrorPower;
      const difference =
        2 * cosine * (real * mirrorImaginary + imaginary * mirrorReal) -
        sine * (power - mirrorPower);

      powerReal[mirrorBin] = sum + difference * sine;
      powerReal[bin] = sum - difference * sine;
      powerImaginary[bin] = powerImaginary[mirrorBin] = -difference * cosine;
    }
  }

  return (samples, lagCount, output) => {
    packSamples(samples);
    transform(signalReal, signalImaginary);
    packPowerSpectrum();
    transform(powerReal, powerImaginary);
    for (let lag = 0; lag < lagCount; lag++) {
      const index = binIndices[lag >> 1];
      output[lag] = (lag & 1 ? -powerImaginary[index] : powerReal[index]) / CORRELATION_SIZE;
    }
  };
}
