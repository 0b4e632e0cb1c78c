import fc from "fast-check";

import { clamp } from "@/lib/numbers";
import { concatenateSignals, createNoise, createTone, mixSignals } from "@test/signals";

import {
  createNote,
  createRest,
  getFrequencies,
  getOnsetNotes,
  sampleRateHz,
  trackSignal,
} from "./tracking";

const NOTES = [30, 40, 52, 64, 81];

describe("an onset", () => {
  it.each([440, 108])("is on the first reading of a steady %i Hz sine", (frequencyHz) => {
    const readings = trackSignal(createTone({ frequencyHz, durationSeconds: 0.5, sampleRateHz }));
    const pitchedReadings = readings.filter((reading) => reading.frequencyHz !== null);
    expect(pitchedReadings.length).toBeGreaterThanOrEqual(9);
    expect(pitchedReadings.map(({ isOnset }) => isOnset).lastIndexOf(true)).toBe(0);
  });

  it("marks each of two equal tones that silence separates", () => {
    const tone = createTone({ frequencyHz: 440, durationSeconds: 0.4, sampleRateHz });
    const signal = concatenateSignals(createRest(0.2), tone, createRest(0.1), tone);
    expect(getOnsetNotes(trackSignal(signal))).toEqual([69, 69]);
  });

  it("marks every pluck once, at any frame alignment", () => {
    const pluckArbitrary = fc.record({
      midi: fc.integer({ min: 28, max: 88 }),
      durationMs: fc.integer({ min: 350, max: 500 }),
    });
    fc.assert(
      fc.property(fc.array(pluckArbitrary, { minLength: 3, maxLength: 3 }), (plucks) => {
        const signals = plucks.map(({ midi, durationMs }) => createNote(midi, durationMs / 1000));
        const onsetNotes = getOnsetNotes(trackSignal(concatenateSignals(...signals)));
        expect(onsetNotes).toEqual(plucks.map(({ midi }) => midi));
      }),
      { numRuns: 20 },
    );
  });

  it.each(NOTES)("marks a re-pick of MIDI %i", (midi) => {
    const signal = concatenateSignals(createNote(midi, 0.4), createNote(midi, 0.4));
    expect(getOnsetNotes(trackSignal(signal))).toEqual([midi, midi]);
  });

  it.each(NOTES)("marks a softer re-pick of MIDI %i", (midi) => {
    const softerNote = createNote(midi, 0.4, { amplitude: 0.08 });
    const signal = concatenateSignals(createNote(midi, 0.4), softerNote);
    expect(getOnsetNotes(trackSignal(signal))).toEqual([midi, midi]);
  });

  it.each(NOTES)("marks MIDI %i picked on a second string while the first rings", (midi) => {
    const secondNote = concatenateSignals(createRest(0.7), createNote(midi, 0.4));
    const signal = mixSignals(createNote(midi, 1.1), secondNote);
    expect(getOnsetNotes(trackSignal(signal))).toEqual([midi, midi]);
  });

  describe.each([
    ["a hammer-on", 1, 0.005],
    ["a wide hammer-on", 5, 0.005],
    ["a pull-off", -2, 0.005],
    ["a fast slide", 5, 0.1],
    ["a slow slide", -3, 0.3],
    ["an octave slide", 12, 0.25],
  ])("marks the end of %s", (_, interval, glideSeconds) => {
    it.each([40, 52, 69])("from MIDI %i", (midi) => {
      const signal = createNote(midi, 1.2, {
        getCentsOffset: (seconds) => 100 * interval * clamp((seconds - 0.5) / glideSeconds, 0, 1),
      });
      expect(getOnsetNotes(trackSignal(signal))).toEqual([midi, midi + interval]);
    });
  });
});

describe("no further onset", () => {
  it.each(NOTES)("comes while MIDI %i rings out", (midi) => {
    const signal = createNote(midi, 2.5, { decaySeconds: 0.35 });
    expect(getOnsetNotes(trackSignal(signal))).toEqual([midi]);
  });

  describe.each([1, 3, 6])("comes from beating at %i Hz", (beatHz) => {
    it.each([110, 330])("on a %i Hz note", (frequencyHz) => {
      const signal = mixSignals(
        createNote(0, 2, { frequencyHz }),
        createNote(0, 2, { frequencyHz: frequencyHz + beatHz, amplitude: 0.25 }),
      );
      expect(getOnsetNotes(trackSignal(signal))).toHaveLength(1);
    });
  });

  it.each(NOTES)("comes from vibrato of 45 cents on MIDI %i", (midi) => {
    const signal = createNote(midi, 1.5, {
      getCentsOffset: (seconds) =>
        seconds < 0.4 ? 0 : 45 * Math.sin(10 * Math.PI * (seconds - 0.4)),
    });
    expect(getOnsetNotes(trackSignal(signal))).toEqual([midi]);
  });

  it.each(NOTES)("comes from a knock while MIDI %i rings", (midi) => {
    const knock = createNoise({
      color: "pink",
      rms: 0.2,
      seed: 1,
      durationSeconds: 0.02,
      sampleRateHz,
    });
    const signal = mixSignals(createNote(midi, 1.2), concatenateSignals(createRest(0.5), knock));
    expect(getOnsetNotes(trackSignal(signal))).toEqual([midi]);
  });

  it.each(NOTES)("comes from muting MIDI %i", (midi) => {
    const signal = createNote(midi, 1).map(
      (sample, index) => sample * Math.min(1, Math.exp((0.5 - index / sampleRateHz) / 0.03)),
    );
    expect(getOnsetNotes(trackSignal(signal))).toEqual([midi]);
  });

  it("comes while a tuning peg turns, and the readings follow", () => {
    const readings = trackSignal(createNote(43, 2, { getCentsOffset: (seconds) => 100 * seconds }));
    expect(getOnsetNotes(readings)).toEqual([43]);
    expect(getFrequencies(readings).at(-1)).toBeCloseTo(109.6, 0);
  });
});
