import fc from "fast-check";

import { convertFrequencyToMidi, convertMidiToFrequency, getCentsDeviation } from "../frequency";
import { formatNoteName, formatPitchClass, getMidiNote, getOctave, getPitchClass } from "../notes";

test.each([
  ["sharp", "C♯"],
  ["flat", "D♭"],
  ["both", "C♯/D♭"],
])("pitch class 1 with %s naming is %s", (naming, expected) => {
  expect(formatPitchClass(1, naming)).toBe(expected);
});

test("a natural note has one name with both naming", () => {
  expect(formatPitchClass(9, "both")).toBe("A");
});

test("MIDI 30 is F♯1", () => {
  expect(formatNoteName(30, "sharp")).toBe("F♯1");
});

test("a negative semitone distance has a non-negative pitch class", () => {
  expect(getPitchClass(-1)).toBe(11);
});

test("pitch class and octave identify a MIDI note", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 127 }), (midi) => {
      expect(getMidiNote(getPitchClass(midi), getOctave(midi))).toBe(midi);
    }),
  );
});

test("A2 is a quarter of the A4 reference", () => {
  expect(convertMidiToFrequency(45, 432)).toBe(108);
});

test("220 Hz is MIDI 57", () => {
  expect(convertFrequencyToMidi(220, 440)).toBe(57);
});

test("108 Hz is 32 cents below 110 Hz", () => {
  expect(getCentsDeviation(108, 110)).toBeCloseTo(-31.77, 2);
});
