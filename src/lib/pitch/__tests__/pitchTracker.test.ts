import fc from "fast-check";

import { createRange } from "@/lib/arrays";
import { getCentsDeviation } from "@/lib/music/frequency";
import { concatenateSignals, createPluck, createTone } from "@test/signals";

import { createPitchTracker } from "../pitchTracker";
import {
  createNote,
  createRest,
  getFrequencies,
  getFrequencyHz,
  getNoteSequence,
  sampleRateHz,
  trackSignal,
} from "./tracking";

function measureErrorCents(createSignal: typeof createTone, frequencyHz: number, rateHz: number) {
  const signal = createSignal({ frequencyHz, durationSeconds: 0.3, sampleRateHz: rateHz });
  const lastHz = trackSignal(signal, rateHz).at(-1)?.frequencyHz;
  return lastHz ? Math.abs(getCentsDeviation(lastHz, frequencyHz)) : Infinity;
}

describe("accuracy", () => {
  it.each([
    ["sine", 44_100, createTone],
    ["sine", 48_000, createTone],
    ["pluck", 44_100, createPluck],
    ["pluck", 48_000, createPluck],
  ])("reads a %s from MIDI 18 to 100 within 0.5 cent at %i Hz", (_, rateHz, createSignal) => {
    const inaccurateNotes = createRange(18, 100).filter(
      (midi) => measureErrorCents(createSignal, getFrequencyHz(midi), rateHz) > 0.5,
    );
    expect(inaccurateNotes).toEqual([]);
  });

  it.each([8000, 16_000, 22_050, 32_000, 96_000])("reads within 1 cent at %i Hz", (rateHz) => {
    const inaccurateNotes = [18, 30, 40, 57, 76, 88, 100].filter(
      (midi) => measureErrorCents(createPluck, getFrequencyHz(midi), rateHz) > 1,
    );
    expect(inaccurateNotes).toEqual([]);
  });

  it("reads a frequency between two notes within 0.5 cent", () => {
    fc.assert(
      fc.property(fc.integer({ min: 190, max: 2600 }), (frequencyHz) => {
        expect(measureErrorCents(createPluck, frequencyHz, sampleRateHz)).toBeLessThan(0.5);
      }),
      { numRuns: 30 },
    );
  });

  it.each([40, 45, 55, 64, 88])("reads MIDI %i within 90 ms of the pluck", (midi) => {
    const signal = concatenateSignals(createRest(0.1), createNote(midi, 0.09));
    expect(getNoteSequence(trackSignal(signal))).toEqual([midi]);
  });
});

describe("level", () => {
  it("reports the RMS of the frame", () => {
    const signal = createTone({
      frequencyHz: 440,
      amplitude: 0.5,
      durationSeconds: 1,
      sampleRateHz,
    });
    expect(trackSignal(signal)[0].rms).toBeCloseTo(0.354, 2);
  });

  it("reads a note that peaks at -54 dBFS", () => {
    expect(getNoteSequence(trackSignal(createNote(40, 0.5, { amplitude: 0.002 })))).toEqual([40]);
  });

  it("ignores a tone below the RMS gate", () => {
    expect(getFrequencies(trackSignal(createNote(57, 0.5, { amplitude: 0.0002 })))).toEqual([]);
  });

  it("reads a clipped note", () => {
    const signal = createNote(45, 0.5, { amplitude: 8 }).map(Math.tanh);
    expect(getNoteSequence(trackSignal(signal))).toEqual([45]);
  });

  it("reads a note with a DC offset", () => {
    const signal = createNote(45, 0.5).map((sample) => sample + 0.3);
    expect(getNoteSequence(trackSignal(signal))).toEqual([45]);
  });

  it("stops reading in the first silent frame", () => {
    const readings = trackSignal(concatenateSignals(createNote(57, 0.46), createRest(0.06)));
    expect(readings.at(-1)).toEqual({ frequencyHz: null, clarity: 0, rms: 0, isOnset: false });
  });
});

describe("invalid input", () => {
  it.each([0, -44_100, Number.NaN])("rejects a sample rate of %d", (rateHz) => {
    expect(() => createPitchTracker({ sampleRateHz: rateHz })).toThrow(RangeError);
  });

  it("treats an empty frame as silence", () => {
    const reading = createPitchTracker({ sampleRateHz }).processFrame(new Float32Array(0));
    expect(reading).toEqual({ frequencyHz: null, clarity: 0, rms: 0, isOnset: false });
  });

  it.each([Number.NaN, Infinity])("recovers from a sample of %d", (sample) => {
    const signal = createNote(57, 0.6);
    signal[5000] = sample;
    expect(trackSignal(signal).at(-1)?.frequencyHz).toBeCloseTo(220, 1);
  });
});
