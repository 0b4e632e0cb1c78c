import { INT16_MAX, type PcmAudio } from "./pcm";

const SAMPLE_RATE_HZ = 22_050;
const DURATION_S = 1.6;
const ATTACK_S = 0.003;
const RELEASE_S = 0.25;
const PEAK_AMPLITUDE = 0.9 * INT16_MAX;

/** A power of two, with at least 8 entries per cycle of the highest harmonic. */
const TABLE_LENGTH = 1024;
const MAX_HARMONIC_COUNT = 64;
const MAX_HARMONIC_HZ = 8000;

/** The pick's distance from the bridge as a fraction of the string, which notches the spectrum. */
const PICK_POSITION = 0.137;
/** Phone speakers reproduce little below this, so lower harmonics would only use up headroom. */
const SPEAKER_CUTOFF_HZ = 400;

/** A string loses its high harmonics first: a bright layer decays quickly over a dark one. */
const DARK_LAYER = { cutoffHz: 900, decayTimeS: 0.9 };
const BRIGHT_LAYER = { cutoffHz: 3500, decayTimeS: 0.16 };

const SINE_TABLE = Float32Array.from({ length: TABLE_LENGTH }, (_, index) =>
  Math.sin((2 * Math.PI * index) / TABLE_LENGTH),
);

function getHarmonicAmplitude(harmonic: number, frequencyHz: number, cutoffHz: number): number {
  const harmonicHz = harmonic * frequencyHz;
  const pickGain = 0.35 + 0.65 * Math.abs(Math.sin(Math.PI * harmonic * PICK_POSITION));
  const highPassGain = 1 / (1 + (SPEAKER_CUTOFF_HZ / harmonicHz) ** 2);
  const lowPassGain = 1 / (1 + (harmonicHz / cutoffHz) ** 2);
  return (pickGain * highPassGain * lowPassGain) / harmonic;
}

/** Returns one period with a peak of 1, plus a copy of the first entry for interpolation. */
function createWavetable(frequencyHz: number, cutoffHz: number): Float32Array {
  const table = new Float32Array(TABLE_LENGTH + 1);
  const harmonicCount = Math.min(MAX_HARMONIC_COUNT, Math.floor(MAX_HARMONIC_HZ / frequencyHz));
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const amplitude = getHarmonicAmplitude(harmonic, frequencyHz, cutoffHz);
    // Quadratic phases spread the energy over the period, so a low note is louder at the same peak.
    let phase = harmonic * harmonic * (TABLE_LENGTH / 64);
    for (let index = 0; index <= TABLE_LENGTH; index++, phase += harmonic) {
      table[index] += amplitude * SINE_TABLE[phase & (TABLE_LENGTH - 1)];
    }
  }
  const peak = Math.max(Math.max(...table), -Math.min(...table));
  return table.map((value) => value / peak);
}

function applyFades(samples: Int16Array): void {
  const attackLength = Math.round(ATTACK_S * SAMPLE_RATE_HZ);
  const releaseLength = Math.round(RELEASE_S * SAMPLE_RATE_HZ);
  const lastIndex = samples.length - 1;
  for (let index = 0; index < attackLength; index++) samples[index] *= index / attackLength;
  for (let index = 0; index < releaseLength; index++) {
    samples[lastIndex - index] *= index / releaseLength;
  }
}

/**
 * Synthesizes a plucked string for `frequencyHz` from MIDI 18 to 100. Every partial is an exact
 * harmonic, so the pitch is heard correctly on a speaker that cannot reproduce the fundamental.
 */
export function renderPluck(frequencyHz: number): PcmAudio {
  const darkTable = createWavetable(frequencyHz, DARK_LAYER.cutoffHz);
  const brightTable = createWavetable(frequencyHz, BRIGHT_LAYER.cutoffHz);
  const darkDecay = Math.exp(-1 / (DARK_LAYER.decayTimeS * SAMPLE_RATE_HZ));
  const brightDecay = Math.exp(-1 / (BRIGHT_LAYER.decayTimeS * SAMPLE_RATE_HZ));
  const phaseIncrement = (frequencyHz * TABLE_LENGTH) / SAMPLE_RATE_HZ;
  const sampleCount = Math.round(DURATION_S * SAMPLE_RATE_HZ);
  const samples = new Int16Array(sampleCount);

  let darkGain = 0.6 * PEAK_AMPLITUDE;
  let brightGain = 0.4 * PEAK_AMPLITUDE;
  for (let index = 0; index < sampleCount; index++) {
    const phase = (index * phaseIncrement) % TABLE_LENGTH;
    const tableIndex = phase | 0;
    const current = darkGain * darkTable[tableIndex] + brightGain * brightTable[tableIndex];
    const next = darkGain * darkTable[tableIndex + 1] + brightGain * brightTable[tableIndex + 1];
    samples[index] = current + (next - current) * (phase - tableIndex);
    darkGain *= darkDecay;
    brightGain *= brightDecay;
  }
  applyFades(samples);
  return { samples, sampleRateHz: SAMPLE_RATE_HZ };
}
