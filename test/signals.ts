import { createSeededRandom } from "./seededRandom";

export const FRAME_LENGTH = 2048;

/** Relative amplitudes of a plucked string's harmonics, fundamental first. */
const PLUCK_HARMONICS = [1, 0.7, 0.45, 0.3, 0.2, 0.12, 0.08, 0.05];
const HUM_HARMONICS = [1, 0.5, 0.6, 0.2, 0.3];
const PLUCK_ATTACK_SECONDS = 0.002;

interface SignalOptions {
  durationSeconds: number;
  sampleRateHz: number;
}

interface ToneOptions extends SignalOptions {
  frequencyHz: number;
  /** Upper bound of the peak; full scale is 1. */
  amplitude?: number;
  /** Relative amplitude of each harmonic, fundamental first. */
  harmonics?: readonly number[];
  /** Time in which the fundamental falls to 1/e. */
  decaySeconds?: number;
  /** Each harmonic's decay rate exceeds the previous one's by this share of the fundamental's. */
  harmonicDamping?: number;
  /** Pitch offset over time, for vibrato and slides. The phase stays continuous. */
  getCentsOffset?: (seconds: number) => number;
}

interface NoiseOptions extends SignalOptions {
  rms: number;
  color: "white" | "pink" | "brown";
  seed: number;
}

export function createSilence({ durationSeconds, sampleRateHz }: SignalOptions): Float32Array {
  return new Float32Array(Math.round(durationSeconds * sampleRateHz));
}

/** Returns a sum of harmonics below the Nyquist frequency; by default a steady sine. */
export function createTone(options: ToneOptions): Float32Array {
  const { frequencyHz, sampleRateHz, amplitude = 0.3, harmonics = [1], getCentsOffset } = options;
  const { decaySeconds = Infinity, harmonicDamping = 0 } = options;
  // Jest's sandbox makes each access to a global slow.
  const { sin, exp, PI } = Math;
  const signal = createSilence(options);
  const scale = amplitude / harmonics.reduce((sum, level) => sum + level, 0);
  harmonics.forEach((level, harmonicIndex) => {
    const harmonicHz = frequencyHz * (harmonicIndex + 1);
    if (harmonicHz >= sampleRateHz / 2) return;
    const decayFactor = exp(-(1 + harmonicDamping * harmonicIndex) / (decaySeconds * sampleRateHz));
    let gain = level * scale;
    let phase = harmonicIndex ** 2;
    for (let index = 0; index < signal.length; index++) {
      signal[index] += gain * sin(phase);
      const ratio = getCentsOffset ? 2 ** (getCentsOffset(index / sampleRateHz) / 1200) : 1;
      phase += (2 * PI * harmonicHz * ratio) / sampleRateHz;
      gain *= decayFactor;
    }
  });
  return signal;
}

/** Returns a tone with a short attack whose upper harmonics decay first. */
export function createPluck(options: ToneOptions): Float32Array {
  const signal = createTone({
    harmonics: PLUCK_HARMONICS,
    decaySeconds: 1,
    harmonicDamping: 0.3,
    ...options,
  });
  const attackLength = Math.min(signal.length, PLUCK_ATTACK_SECONDS * options.sampleRateHz);
  for (let index = 0; index < attackLength; index++) signal[index] *= index / attackLength;
  return signal;
}

/** Returns steady mains hum with harmonics. */
export function createHum(
  options: SignalOptions & { frequencyHz: number; rms: number; harmonics?: readonly number[] },
): Float32Array {
  return scaleToRms(createTone({ harmonics: HUM_HARMONICS, ...options }), options.rms);
}

/** Pink noise is Paul Kellet's three-pole approximation; brown noise is a leaky integrator. */
export function createNoise(options: NoiseOptions): Float32Array {
  const random = createSeededRandom(options.seed);
  let low = 0;
  let middle = 0;
  let high = 0;
  const signal = createSilence(options).map(() => {
    const white = 2 * random() - 1;
    low = 0.99765 * low + 0.099046 * white;
    middle = 0.963 * middle + 0.2965164 * white;
    high = 0.57 * high + 1.0526913 * white;
    if (options.color === "white") return white;
    return options.color === "brown" ? low : low + middle + high + 0.1848 * white;
  });
  return scaleToRms(signal, options.rms);
}

export function getRms(signal: Float32Array): number {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);
}

function scaleToRms(signal: Float32Array, rms: number): Float32Array {
  const gain = rms / getRms(signal);
  return signal.map((sample) => sample * gain);
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const output = new Float32Array(signals.reduce((sum, signal) => sum + signal.length, 0));
  let offset = 0;
  for (const signal of signals) {
    output.set(signal, offset);
    offset += signal.length;
  }
  return output;
}

/** Returns the sum of `signals`, aligned at their first sample and as long as the longest. */
export function mixSignals(...signals: Float32Array[]): Float32Array {
  const output = new Float32Array(Math.max(...signals.map((signal) => signal.length)));
  for (const signal of signals) {
    for (let index = 0; index < signal.length; index++) output[index] += signal[index];
  }
  return output;
}

/** Returns consecutive views of `FRAME_LENGTH` samples; an incomplete last frame is dropped. */
export function splitIntoFrames(signal: Float32Array): Float32Array[] {
  return Array.from({ length: Math.floor(signal.length / FRAME_LENGTH) }, (_, index) =>
    signal.subarray(index * FRAME_LENGTH, (index + 1) * FRAME_LENGTH),
  );
}
