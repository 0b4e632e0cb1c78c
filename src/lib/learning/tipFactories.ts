import { createRange } from "@/lib/arrays";
import { getPitchClass, isNatural, SEMITONES_PER_OCTAVE } from "@/lib/music/notes";
import {
  getMidiAt,
  getPitchClassAt,
  OCTAVE_FRET,
  type Position,
  SINGLE_INLAY_FRETS,
} from "@/lib/music/positions";

import type { LessonContent, LessonTip } from "./lessonTypes";

const PITCH_CLASS_E = 4;
const PITCH_CLASS_B = 11;
const BLACK_KEY_GROUPS = [
  [6, 8, 10],
  [1, 3],
];
const MAX_OCTAVE_STRING_DISTANCE = 3;
const MAX_OCTAVE_FRET_DISTANCE = 3;
const MAX_UNISON_FRET_DISTANCE = 7;

/** Returns the lowest fret of `string`, from `fretFrom`, that has `pitchClass`. */
function findFret(
  openNotes: readonly number[],
  string: number,
  pitchClass: number,
  fretFrom: number,
): number {
  return fretFrom + getPitchClass(pitchClass - getMidiAt(openNotes, { string, fret: fretFrom }));
}

/** Finds a lesson position that is `semitones` above a nearby one on a higher-numbered string. */
function findIntervalPair(
  { positions, fretFrom, fretTo, strings, kind }: LessonContent,
  openNotes: readonly number[],
  shape: { semitones: number; maxStringDistance: number; maxFretDistance: number },
): { from: Position; to: Position; pitchClass: number } | undefined {
  const lastString = kind === "study" ? openNotes.length : Math.max(...strings);
  for (const to of positions) {
    const fromStrings = createRange(
      to.string + 1,
      Math.min(to.string + shape.maxStringDistance, lastString),
    );
    for (const string of fromStrings) {
      const fret = getMidiAt(openNotes, to) - shape.semitones - openNotes[string - 1];
      if (fret >= fretFrom && fret <= fretTo && Math.abs(fret - to.fret) <= shape.maxFretDistance) {
        return { from: { string, fret }, to, pitchClass: getPitchClassAt(openNotes, to) };
      }
    }
  }
  return undefined;
}

export function createOctaveShapeTip(
  lesson: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  const pair = findIntervalPair(lesson, openNotes, {
    semitones: SEMITONES_PER_OCTAVE,
    maxStringDistance: MAX_OCTAVE_STRING_DISTANCE,
    maxFretDistance: MAX_OCTAVE_FRET_DISTANCE,
  });
  return pair && { kind: "octaveShape", ...pair };
}

export function createUnisonTip(
  lesson: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  const pair = findIntervalPair(lesson, openNotes, {
    semitones: 0,
    maxStringDistance: 1,
    maxFretDistance: MAX_UNISON_FRET_DISTANCE,
  });
  return pair && { kind: "unison", ...pair };
}

export function createSameAsStringTip(
  { strings }: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  const [string] = strings;
  const otherString = createRange(string + 1, openNotes.length).find(
    (other) => getPitchClass(openNotes[other - 1] - openNotes[string - 1]) === 0,
  );
  return otherString === undefined ? undefined : { kind: "sameAsString", string, otherString };
}

export function createHalfStepsTip(
  { strings: [string], fretFrom, fretTo }: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  const eFret = findFret(openNotes, string, PITCH_CLASS_E, fretFrom);
  const bFret = findFret(openNotes, string, PITCH_CLASS_B, fretFrom);
  return Math.max(eFret, bFret) < fretTo ? { kind: "halfSteps", string, eFret, bFret } : undefined;
}

export function createTwelveFretsTip(
  { positions }: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  const to = positions.find(
    (position) => position.fret >= OCTAVE_FRET && isNatural(getPitchClassAt(openNotes, position)),
  );
  if (to === undefined) return undefined;
  const from = { string: to.string, fret: to.fret - OCTAVE_FRET };
  return { kind: "twelveFrets", from, to, pitchClass: getPitchClassAt(openNotes, to) };
}

export function createMarkerFretsTip(
  { strings: [string], fretFrom, fretTo }: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  const frets = SINGLE_INLAY_FRETS.filter(
    (fret) =>
      fret >= fretFrom && fret <= fretTo && isNatural(getPitchClassAt(openNotes, { string, fret })),
  );
  const pitchClasses = frets.map((fret) => getPitchClassAt(openNotes, { string, fret }));
  return frets.length >= 2 ? { kind: "markerFrets", string, frets, pitchClasses } : undefined;
}

export function createAccidentalGroupTip(
  { strings, fretFrom, fretTo }: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  const string = Math.max(...strings);
  for (const pitchClasses of BLACK_KEY_GROUPS) {
    const firstFret = findFret(openNotes, string, pitchClasses[0], fretFrom);
    const frets = pitchClasses.map((pitchClass) => firstFret + pitchClass - pitchClasses[0]);
    if (Math.max(...frets) <= fretTo)
      return { kind: "accidentalGroup", string, frets, pitchClasses };
  }
  return undefined;
}

export function createSharpOrFlatTip(
  { positions, strings, fretFrom, fretTo }: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  const position = positions.find(
    ({ string, fret }) => string === Math.max(...strings) && fret > fretFrom && fret < fretTo,
  );
  return (
    position && {
      kind: "sharpOrFlat",
      ...position,
      pitchClass: getPitchClassAt(openNotes, position),
    }
  );
}

export function createNaturalFretTip(
  { fretFrom, fretTo }: LessonContent,
  openNotes: readonly number[],
): LessonTip | undefined {
  for (const fret of createRange(fretFrom, fretTo)) {
    const pitchClasses = openNotes.map((openNote) => getPitchClass(openNote + fret)).reverse();
    if (pitchClasses.every(isNatural)) return { kind: "naturalFret", fret, pitchClasses };
  }
  return undefined;
}

/** Applies to every lesson. Uses the pitch class with the most occurrences. */
export function createNoteLocationsTip(
  lesson: LessonContent,
  openNotes: readonly number[],
): LessonTip {
  const occurrences = lesson.pitchClasses.map((pitchClass) => ({
    pitchClass,
    positions: lesson.positions.filter(
      (position) => getPitchClassAt(openNotes, position) === pitchClass,
    ),
  }));
  const mostFrequent = occurrences.reduce((best, next) =>
    next.positions.length > best.positions.length ? next : best,
  );
  return { kind: "noteLocations", ...mostFrequent };
}
