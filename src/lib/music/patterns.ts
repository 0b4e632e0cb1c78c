import { getPitchClass } from "./notes";

const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

/** Note sets by group, each as its degrees relative to the major scale. */
export const PATTERN_GROUPS = {
  notes: { allNotes: "1 ♭2 2 ♭3 3 4 ♭5 5 ♭6 6 ♭7 7", singleNote: "1" },
  scales: {
    major: "1 2 3 4 5 6 7",
    naturalMinor: "1 2 ♭3 4 5 ♭6 ♭7",
    harmonicMinor: "1 2 ♭3 4 5 ♭6 7",
    melodicMinor: "1 2 ♭3 4 5 6 7",
    majorPentatonic: "1 2 3 5 6",
    minorPentatonic: "1 ♭3 4 5 ♭7",
    blues: "1 ♭3 4 ♭5 5 ♭7",
  },
  modes: {
    ionian: "1 2 3 4 5 6 7",
    dorian: "1 2 ♭3 4 5 6 ♭7",
    phrygian: "1 ♭2 ♭3 4 5 ♭6 ♭7",
    lydian: "1 2 3 ♯4 5 6 7",
    mixolydian: "1 2 3 4 5 6 ♭7",
    aeolian: "1 2 ♭3 4 5 ♭6 ♭7",
    locrian: "1 ♭2 ♭3 4 ♭5 ♭6 ♭7",
  },
  triads: {
    majorTriad: "1 3 5",
    minorTriad: "1 ♭3 5",
    diminishedTriad: "1 ♭3 ♭5",
    augmentedTriad: "1 3 ♯5",
  },
  sevenths: {
    majorSeventh: "1 3 5 7",
    dominantSeventh: "1 3 5 ♭7",
    minorSeventh: "1 ♭3 5 ♭7",
    minorMajorSeventh: "1 ♭3 5 7",
    halfDiminishedSeventh: "1 ♭3 ♭5 ♭7",
    diminishedSeventh: "1 ♭3 ♭5 ♭♭7",
  },
};

export type PatternGroup = keyof typeof PATTERN_GROUPS;
export type PatternId = {
  [Group in PatternGroup]: keyof (typeof PATTERN_GROUPS)[Group];
}[PatternGroup];

const PATTERN_DEGREES: Record<PatternId, string> = Object.assign(
  {},
  ...Object.values(PATTERN_GROUPS),
);

function getDegreeSemitones(degree: string): number {
  const accidentalCount = degree.length - 1;
  const offset = degree.startsWith("♭") ? -accidentalCount : accidentalCount;
  return MAJOR_SCALE_SEMITONES[Number(degree.at(-1)) - 1] + offset;
}

/** Maps each pitch class of the pattern on `root` to its degree, in ascending degree order. */
export function getPatternDegrees(patternId: PatternId, root: number): Map<number, string> {
  const degrees = PATTERN_DEGREES[patternId].split(" ");
  return new Map(
    degrees.map((degree) => [getPitchClass(root + getDegreeSemitones(degree)), degree]),
  );
}
