// Writes assets/sounds/click.wav and accent.wav: npx tsx scripts/generateClickSamples.ts
import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { INT16_MAX } from "../src/lib/audio/pcm";
import { encodeWav } from "../src/lib/audio/wav";
import { CLICK_DURATION_MS } from "../src/lib/metronome/trackSwitch";

const OUTPUT_DIRECTORY = join(__dirname, "../assets/sounds");
const SAMPLE_RATE_HZ = 44_100;
const ATTACK_MS = 0.3;
const RELEASE_MS = 10;
/** Soft saturation raises the loudness at the same peak. */
const SATURATION_DRIVE = 1.3;

/** The resonances of a wood block. Inharmonic ratios keep the click from sounding like a note. */
const MODES = [
  { frequencyRatio: 0.56, amplitude: 0.3, decayTimeMs: 4 },
  { frequencyRatio: 1, amplitude: 1, decayTimeMs: 9 },
  { frequencyRatio: 1.59, amplitude: 0.35, decayTimeMs: 5 },
  { frequencyRatio: 2.71, amplitude: 0.3, decayTimeMs: 2.5 },
  { frequencyRatio: 4.13, amplitude: 0.15, decayTimeMs: 1.2 },
];

/** Both lie above nearly all guitar fundamentals, in the band where a phone speaker is loudest. */
const CLICKS = [
  { fileName: "click.wav", frequencyHz: 1280, peak: 0.75 },
  { fileName: "accent.wav", frequencyHz: 1920, peak: 0.95 },
];

function getClickValue(frequencyHz: number, timeMs: number): number {
  let sum = 0;
  for (const { frequencyRatio, amplitude, decayTimeMs } of MODES) {
    const phase = (2 * Math.PI * frequencyRatio * frequencyHz * timeMs) / 1000;
    sum += amplitude * Math.exp(-timeMs / decayTimeMs) * Math.sin(phase);
  }
  const envelope = Math.min(1, timeMs / ATTACK_MS, (CLICK_DURATION_MS - timeMs) / RELEASE_MS);
  return envelope * Math.tanh(SATURATION_DRIVE * sum);
}

function renderClick(frequencyHz: number, peak: number): Int16Array {
  const length = Math.floor((CLICK_DURATION_MS * SAMPLE_RATE_HZ) / 1000);
  // Starting one sample in makes index 0 non-zero, so the onset is the first sample.
  const values = Array.from({ length }, (_, index) =>
    getClickValue(frequencyHz, ((index + 1) * 1000) / SAMPLE_RATE_HZ),
  );
  const gain = (peak * INT16_MAX) / Math.max(...values.map(Math.abs));
  return Int16Array.from(values, (value) => Math.round(value * gain));
}

for (const { fileName, frequencyHz, peak } of CLICKS) {
  const samples = renderClick(frequencyHz, peak);
  const bytes = encodeWav({ samples, sampleRateHz: SAMPLE_RATE_HZ });
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), bytes);
}
