import { getCentsDeviation } from "@/lib/music/frequency";
import { concatenateSignals, createHum, createNoise, mixSignals } from "@test/signals";

import {
  createNote,
  createRest,
  getFrequencies,
  getFrequencyHz,
  getNoteSequence,
  getOnsetNotes,
  sampleRateHz,
  trackSignal,
} from "./tracking";

describe("noise", () => {
  it.each(["white", "pink", "brown"] as const)("gives no pitch when it is %s", (color) => {
    const noise = createNoise({ color, rms: 0.1, seed: 1, durationSeconds: 4, sampleRateHz });
    expect(getFrequencies(trackSignal(noise))).toEqual([]);
  });

  it("gives no pitch in bursts", () => {
    const bursts = [1, 2, 3, 4, 5, 6, 7, 8].flatMap((seed) => [
      createRest(0.2),
      createNoise({ color: "brown", rms: 0.1, seed, durationSeconds: 0.1, sampleRateHz }),
    ]);
    expect(getFrequencies(trackSignal(concatenateSignals(...bursts)))).toEqual([]);
  });
});

describe.each([50, 60])("%i Hz hum", (mainsHz) => {
  function createMainsHum(durationSeconds: number, options = {}) {
    return createHum({
      frequencyHz: mainsHz,
      rms: 0.005,
      durationSeconds,
      sampleRateHz,
      ...options,
    });
  }

  it.each([
    ["a sine", [1]],
    ["rich in harmonics", [1, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3]],
    ["odd harmonics", [1, 0, 0.8, 0, 0.5]],
    ["rectifier buzz", [0, 1, 0, 0.5, 0, 0.3]],
    ["mostly its third harmonic", [0.1, 0, 1]],
  ])("gives no pitch from the first frame when it is %s", (_, harmonics) => {
    expect(getFrequencies(trackSignal(createMainsHum(1, { harmonics, rms: 0.05 })))).toEqual([]);
  });

  it.each([-0.2, 0.2])("gives no pitch when the grid is off by %d Hz", (offsetHz) => {
    const hum = createMainsHum(1, { frequencyHz: mainsHz + offsetHz });
    expect(getFrequencies(trackSignal(hum))).toEqual([]);
  });

  it("gives no pitch when it starts after silence", () => {
    const signal = concatenateSignals(createRest(0.3), createMainsHum(1));
    expect(getFrequencies(trackSignal(signal))).toEqual([]);
  });

  it("gives no pitch when mixed with noise", () => {
    const noise = createNoise({
      color: "pink",
      rms: 0.001,
      seed: 2,
      durationSeconds: 3,
      sampleRateHz,
    });
    expect(getFrequencies(trackSignal(mixSignals(createMainsHum(3), noise)))).toEqual([]);
  });

  it("gives no pitch after a knock", () => {
    const knock = createNoise({
      color: "pink",
      rms: 0.1,
      seed: 3,
      durationSeconds: 0.03,
      sampleRateHz,
    });
    const signal = mixSignals(createMainsHum(1.5), concatenateSignals(createRest(0.5), knock));
    expect(getFrequencies(trackSignal(signal))).toEqual([]);
  });

  it("gives no pitch after a note is muted", () => {
    const signal = mixSignals(createNote(52, 0.5), createMainsHum(1.5));
    expect(getNoteSequence(trackSignal(signal))).toEqual([52]);
  });

  it.each([31, 34, 35, 43, 47, 50, 55, 59])("does not capture MIDI %i as it decays", (midi) => {
    const note = concatenateSignals(createRest(0.3), createNote(midi, 2, { decaySeconds: 0.4 }));
    const errors = getFrequencies(trackSignal(mixSignals(note, createMainsHum(2.3)))).map((hz) =>
      Math.abs(getCentsDeviation(hz, getFrequencyHz(midi))),
    );
    expect(errors.length).toBeGreaterThanOrEqual(7);
    expect(Math.max(...errors)).toBeLessThan(20);
  });

  it.each([31, 35, 43, 47, 55, 59])("leaves MIDI %i alone when both start together", (midi) => {
    const signal = mixSignals(createNote(midi, 2, { decaySeconds: 0.4 }), createMainsHum(2));
    expect(getNoteSequence(trackSignal(signal))).toEqual([midi]);
  });

  it.each([67, 71, 74])("adds no note when MIDI %i dies quickly", (midi) => {
    const note = concatenateSignals(createRest(0.1), createNote(midi, 1, { decaySeconds: 0.12 }));
    expect(getOnsetNotes(trackSignal(mixSignals(note, createMainsHum(1.1))))).toEqual([midi]);
  });

  it("does not hide a detuned string plucked at the mains frequency", () => {
    const pluck = createNote(0, 1, { frequencyHz: mainsHz });
    const signal = mixSignals(concatenateSignals(createRest(0.3), pluck), createMainsHum(1.3));
    expect(trackSignal(signal).at(-1)?.frequencyHz).toBeCloseTo(mainsHz, 0);
  });
});

it.each([
  ["G1", 31],
  ["B1", 35],
])("reads a plucked %s that starts in the first frame", (_, midi) => {
  expect(getOnsetNotes(trackSignal(createNote(midi, 0.5)))).toEqual([midi]);
});
