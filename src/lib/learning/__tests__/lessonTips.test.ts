import fc from "fast-check";

import { listLessons } from "../lessons";
import { openNotesArbitrary, STANDARD, TUNINGS } from "./fixtures";

const NATURALS = [0, 2, 4, 5, 7, 9, 11];

/** Returns, per tip kind, a predicate for the claim that the tip makes about `lesson`. */
function createTipPredicates(lesson, openNotes) {
  const getMidi = ({ string, fret }) => openNotes[string - 1] + fret;
  const getNote = (string, fret) => getMidi({ string, fret }) % 12;
  const hasNote = ({ string, fret }, pitchClass) =>
    getNote(string, fret) === pitchClass &&
    lesson.positions.some((position) => position.string === string && position.fret === fret);
  const isInterval = ({ from, to, pitchClass }, semitones) =>
    from.fret >= 0 && getMidi(to) - getMidi(from) === semitones && hasNote(to, pitchClass);
  const hasSeries = ({ string, frets, pitchClasses }) =>
    frets.length >= 2 &&
    frets.every((fret, index) => hasNote({ string, fret }, pitchClasses[index]));

  return {
    halfSteps: ({ string, eFret, bFret }) =>
      hasSeries({
        string,
        frets: [eFret, eFret + 1, bFret, bFret + 1],
        pitchClasses: [4, 5, 11, 0],
      }),
    sameAsString: ({ string, otherString }) =>
      lesson.strings.includes(string) &&
      otherString > string &&
      getNote(string, 0) === getNote(otherString, 0),
    octaveShape: (tip) =>
      isInterval(tip, 12) &&
      tip.from.string > tip.to.string &&
      Math.abs(tip.from.fret - tip.to.fret) <= 3,
    unison: (tip) => isInterval(tip, 0) && tip.from.string === tip.to.string + 1,
    twelveFrets: (tip) => isInterval(tip, 12) && tip.from.string === tip.to.string,
    markerFrets: (tip) =>
      hasSeries(tip) && tip.frets.every((fret) => [3, 5, 7, 9].includes(fret % 12)),
    accidentalGroup: (tip) =>
      hasSeries(tip) && tip.frets.every((fret, index) => fret === tip.frets[0] + 2 * index),
    sharpOrFlat: (tip) =>
      hasNote(tip, tip.pitchClass) &&
      tip.fret > 0 &&
      [tip.fret - 1, tip.fret + 1].every((fret) => NATURALS.includes(getNote(tip.string, fret))) &&
      !NATURALS.includes(tip.pitchClass),
    naturalFret: ({ fret, pitchClasses }) =>
      pitchClasses.length === openNotes.length &&
      pitchClasses.every(
        (pitchClass, index) =>
          NATURALS.includes(pitchClass) &&
          hasNote({ string: openNotes.length - index, fret }, pitchClass),
      ),
    noteLocations: ({ pitchClass, positions }) =>
      positions.length > 0 &&
      positions.every((position) => hasNote(position, pitchClass)) &&
      positions.length ===
        lesson.positions.filter((position) => hasNote(position, pitchClass)).length,
  };
}

test("every tip is true for its tuning and about its lesson", () => {
  fc.assert(
    fc.property(openNotesArbitrary, (openNotes) => {
      const invalid = listLessons(openNotes).filter(
        (lesson) => !createTipPredicates(lesson, openNotes)[lesson.tip.kind](lesson.tip),
      );
      expect(invalid).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test("the standard path uses all ten kinds of tip", () => {
  expect(new Set(listLessons(STANDARD).map(({ tip }) => tip.kind)).size).toBe(10);
});

test.each(TUNINGS)("a %s path uses at least eight kinds of tip", (_, openNotes) => {
  expect(new Set(listLessons(openNotes).map(({ tip }) => tip.kind)).size).toBeGreaterThanOrEqual(8);
});

test("Drop D compares string 4 with string 6", () => {
  const lessons = listLessons([...STANDARD.slice(0, 5), 38]);
  const { tip } = lessons.find(({ id }) => id === "naturals-s4-f0-12");
  expect(tip).toEqual({ kind: "sameAsString", string: 4, otherString: 6 });
});

test("the first lesson above fret 12 explains that the notes repeat", () => {
  fc.assert(
    fc.property(openNotesArbitrary, (openNotes) => {
      const { tip } = listLessons(openNotes).find(({ section }) => section === "upperFrets");
      expect(tip.kind).toBe("twelveFrets");
    }),
  );
});
