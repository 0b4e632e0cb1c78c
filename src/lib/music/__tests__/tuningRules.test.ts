import {
  isValidOpenNote,
  normalizeTuningName,
  resizeOpenNotes,
  validateTuningName,
} from "../tuningRules";
import { BUILT_IN_TUNINGS, STANDARD_TUNINGS } from "../tunings";

test.each([
  ["   ", "empty"],
  ["x".repeat(31), "tooLong"],
  [` ${"x".repeat(30)} `, null],
  ["🎸".repeat(30), null],
  [" 6-STRING  standard", "duplicate"],
])("the name %j gives the error %s", (name, expected) => {
  expect(validateTuningName(name, BUILT_IN_TUNINGS)).toBe(expected);
});

test("a decomposed accent is stored composed", () => {
  expect(normalizeTuningName("Re\u0301 ouvert")).toBe("Ré ouvert");
});

test.each([
  [17, false],
  [18, true],
  [76, true],
  [77, false],
])("MIDI %i is a valid open note: %s", (midi, expected) => {
  expect(isValidOpenNote(midi)).toBe(expected);
});

test("adding two strings to 6-string Standard gives 8-string Standard", () => {
  expect(resizeOpenNotes(STANDARD_TUNINGS[6].openNotes, 8)).toEqual([
    64, 59, 55, 50, 45, 40, 35, 30,
  ]);
});

test("an added string is never below the lowest valid note", () => {
  expect(resizeOpenNotes([64, 59, 55, 50, 45, 20], 7).at(-1)).toBe(18);
});
