import { convertMidiToFrequency, getCentsDeviation } from "../../music/frequency";
import type { PcmAudio } from "../pcm";
import { renderPluck } from "../pluck";

const ALL_FREQUENCIES_HZ = Array.from({ length: 83 }, (_, index) =>
  convertMidiToFrequency(18 + index, 440),
);
const F_SHARP_1_HZ = 46.249;
const WINDOW_S = 0.3;
const HANN_WINDOW = Array.from(
  { length: WINDOW_S * 22_050 },
  (_, index) => Math.sin((Math.PI * index) / (WINDOW_S * 22_050)) ** 2,
);

/** Returns the Fourier coefficient at `frequencyHz` of the window that starts at `startS`. */
function getPartial({ samples, sampleRateHz }: PcmAudio, frequencyHz: number, startS: number) {
  const { cos, sin, PI } = Math;
  const startIndex = Math.round(startS * sampleRateHz);
  let real = 0;
  let imaginary = 0;
  HANN_WINDOW.forEach((weight, offset) => {
    const angle = (2 * PI * frequencyHz * (startIndex + offset)) / sampleRateHz;
    real += weight * samples[startIndex + offset] * cos(angle);
    imaginary -= weight * samples[startIndex + offset] * sin(angle);
  });
  return { power: real ** 2 + imaginary ** 2, cycles: Math.atan2(imaginary, real) / (2 * PI) };
}

/** Measures the fundamental from its phase drift against `nominalHz` over 50 ms. */
function measureFrequency(audio: PcmAudio, nominalHz: number) {
  const drift =
    getPartial(audio, nominalHz, 0.55).cycles - getPartial(audio, nominalHz, 0.5).cycles;
  return nominalHz + (drift - Math.round(drift)) / 0.05;
}

test("every note from MIDI 18 to 100 is within 1 cent", () => {
  for (const frequencyHz of ALL_FREQUENCIES_HZ) {
    const measuredHz = measureFrequency(renderPluck(frequencyHz), frequencyHz);

    expect(Math.abs(getCentsDeviation(measuredHz, frequencyHz))).toBeLessThan(1);
  }
});

test("a note 2 cents sharp measures 2 cents sharp", () => {
  const measuredHz = measureFrequency(renderPluck(110 * 2 ** (2 / 1200)), 110);

  expect(getCentsDeviation(measuredHz, 110)).toBeCloseTo(2, 1);
});

test("most of the power of F♯1 lies above 300 Hz, where a phone speaker works", () => {
  const audio = renderPluck(F_SHARP_1_HZ);
  let totalPower = 0;
  let audiblePower = 0;
  for (let harmonic = 1; harmonic <= 64; harmonic++) {
    const { power } = getPartial(audio, harmonic * F_SHARP_1_HZ, 0);
    totalPower += power;
    if (harmonic * F_SHARP_1_HZ > 300) audiblePower += power;
  }

  expect(audiblePower / totalPower).toBeGreaterThan(0.6);
});

test("every note peaks between half and full scale", () => {
  for (const frequencyHz of ALL_FREQUENCIES_HZ) {
    const { samples } = renderPluck(frequencyHz);
    const peak = Math.max(Math.max(...samples), -Math.min(...samples));

    expect(peak).toBeGreaterThan(16_384);
    expect(peak).toBeLessThan(30_000);
  }
});

test("a pluck starts and ends at zero, so it does not pop", () => {
  const { samples } = renderPluck(110);

  expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
});
