import { concatenateSignals, createNoise, mixSignals } from "@test/signals";

import {
  createNote,
  createRest,
  getNoteSequence,
  getOnsetNotes,
  sampleRateHz,
  trackSignal,
} from "./tracking";

const MINUS_25_DB = 10 ** (-25 / 20);

describe("a weak fundamental", () => {
  it.each([18, 23, 28, 30, 35, 40])("reads MIDI %i with no fundamental", (midi) => {
    const signal = createNote(midi, 0.6, { harmonics: [0, 1, 0.7, 0.5, 0.3, 0.2] });
    expect(getNoteSequence(trackSignal(signal))).toEqual([midi]);
  });

  it("reads F♯1 from its third and higher harmonics", () => {
    const signal = createNote(30, 0.6, { harmonics: [0, 0, 1, 0.3, 0.2, 0.1] });
    expect(getNoteSequence(trackSignal(signal))).toEqual([30]);
  });

  it.each([40, 57, 75, 76])("reads MIDI %i when its third harmonic dominates", (midi) => {
    const signal = createNote(midi, 0.5, {
      harmonics: [0.2, 0.2, 1, 0.2, 0.1],
      harmonicDamping: 0,
    });
    expect(getNoteSequence(trackSignal(signal))).toEqual([midi]);
  });

  describe.each([
    ["no other partial", [MINUS_25_DB, 1]],
    ["only even partials", [MINUS_25_DB, 1, 0, 0.5, 0, 0.3]],
    ["weak odd partials", [MINUS_25_DB, 1, 0.1, 0.4, 0.05, 0.2]],
  ])("25 dB below the second harmonic, with %s", (_, harmonics) => {
    it.each([30, 31, 35, 40, 45, 52, 64, 76, 88])("reads MIDI %i", (midi) => {
      const signal = concatenateSignals(createRest(0.1), createNote(midi, 0.5, { harmonics }));
      expect(getNoteSequence(trackSignal(signal))).toEqual([midi]);
    });
  });

  it.each([40, 45, 52, 64])("reads MIDI %i at -25 dB through noise", (midi) => {
    const note = createNote(midi, 0.5, { harmonics: [MINUS_25_DB, 1], harmonicDamping: 0 });
    const noise = createNoise({
      color: "pink",
      rms: 0.005,
      seed: midi,
      durationSeconds: 0.5,
      sampleRateHz,
    });
    expect(getNoteSequence(trackSignal(mixSignals(note, noise)))).toEqual([midi]);
  });
});

describe("a decaying note", () => {
  it.each([30, 40, 57])("keeps MIDI %i when only its second harmonic is left", (midi) => {
    const oddPartials = createNote(midi, 1.5, { harmonics: [1, 0, 0.4], decaySeconds: 0.15 });
    const secondHarmonic = createNote(midi, 1.5, { harmonics: [0, 1], decaySeconds: 2 });
    expect(getNoteSequence(trackSignal(mixSignals(oddPartials, secondHarmonic)))).toEqual([midi]);
  });

  it.each([12, 19, 24, 5])(
    "does not move to a string that rings %i semitones lower",
    (interval) => {
      const note = createNote(64, 2, { decaySeconds: 0.25 });
      const resonance = createNote(64 - interval, 2, { amplitude: 0.004, decaySeconds: 5 });
      expect(getNoteSequence(trackSignal(mixSignals(note, resonance)))).toEqual([64]);
    },
  );

  it.each([30, 45, 64, 81])("keeps MIDI %i as it fades into noise", (midi) => {
    const noise = createNoise({
      color: "pink",
      rms: 0.003,
      seed: midi,
      durationSeconds: 2,
      sampleRateHz,
    });
    const signal = mixSignals(createNote(midi, 2, { decaySeconds: 0.4 }), noise);
    expect(getNoteSequence(trackSignal(signal))).toEqual([midi]);
  });
});

describe.each([12, 19, 24])("a quieter note %i semitones below the previous one", (interval) => {
  it.each([57, 64, 76])("registers when it replaces MIDI %i", (midi) => {
    const lowerNote = createNote(midi - interval, 0.5, { amplitude: 0.02 });
    const readings = trackSignal(concatenateSignals(createNote(midi, 0.5), lowerNote));
    expect(getOnsetNotes(readings)).toEqual([midi, midi - interval]);
  });

  it.each([57, 64, 76])("registers while MIDI %i still rings", (midi) => {
    const lowerNote = createNote(midi - interval, 0.5, { amplitude: 0.1 });
    const signal = mixSignals(createNote(midi, 1), concatenateSignals(createRest(0.5), lowerNote));
    expect(getOnsetNotes(trackSignal(signal))).toEqual([midi, midi - interval]);
  });
});

it("registers a quieter note an octave lower after the first is damped gradually", () => {
  const dampedNote = createNote(35, 0.6).map(
    (sample, index, { length }) => sample * Math.min(1, (length - index) / 2000),
  );
  const signal = concatenateSignals(dampedNote, createNote(23, 0.6, { amplitude: 0.02 }));
  expect(getOnsetNotes(trackSignal(signal))).toEqual([35, 23]);
});

it.each([5, 7, 12, 19])("reads a note %i semitones above a string that rings on", (interval) => {
  const ringingNote = createNote(45, 1, { amplitude: 0.06 });
  const upperNote = concatenateSignals(createRest(0.5), createNote(45 + interval, 0.5));
  const readings = trackSignal(mixSignals(ringingNote, upperNote));
  expect(getNoteSequence(readings)).toEqual([45, 45 + interval]);
});
