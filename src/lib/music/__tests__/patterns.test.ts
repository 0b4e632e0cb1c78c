import { formatPitchClass } from "../notes";
import { getPatternDegrees } from "../patterns";

function spell(patternId, root) {
  return [...getPatternDegrees(patternId, root).keys()]
    .map((pitchClass) => formatPitchClass(pitchClass, "sharp"))
    .join(" ");
}

test.each([
  ["ionian", 0],
  ["dorian", 2],
  ["phrygian", 4],
  ["lydian", 5],
  ["mixolydian", 7],
  ["aeolian", 9],
  ["locrian", 11],
])("%s on pitch class %i has only natural notes", (patternId, root) => {
  expect(spell(patternId, root).split(" ").sort().join("")).toBe("ABCDEFG");
});

test.each([
  ["blues", 9, "A C D D♯ E G"],
  ["harmonicMinor", 9, "A B C D E F G♯"],
  ["augmentedTriad", 0, "C E G♯"],
  ["diminishedSeventh", 11, "B D F G♯"],
  ["singleNote", 6, "F♯"],
])("%s on pitch class %i is %s", (patternId, root, expected) => {
  expect(spell(patternId, root)).toBe(expected);
});

test("all notes covers twelve pitch classes", () => {
  expect(getPatternDegrees("allNotes", 3).size).toBe(12);
});
