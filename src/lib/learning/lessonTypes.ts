import type { Position, Region } from "@/lib/music/positions";

export const LESSON_SECTIONS = ["naturals", "accidentals", "upperFrets"] as const;
export type LessonSection = (typeof LESSON_SECTIONS)[number];

export interface LessonContent extends Region {
  /** Depends on the section, strings and frets, and not on the open notes. */
  id: string;
  section: LessonSection;
  /**
   * "study" introduces positions. "stringReview" mixes the strings just studied, and "fretReview"
   * mixes every string within a few frets.
   */
  kind: "study" | "stringReview" | "fretReview";
  pitchClasses: number[];
  /** The positions of the region that have one of `pitchClasses`; never empty. */
  positions: Position[];
}

export interface Lesson extends LessonContent {
  tip: LessonTip;
}

/** Two positions of one pitch class. `to` is in the lesson. */
interface PositionPair {
  from: Position;
  to: Position;
  pitchClass: number;
}

/** Two or more ascending `frets` of one string, and the pitch class of each. */
interface FretSeries {
  string: number;
  frets: number[];
  pitchClasses: number[];
}

export type LessonTip =
  /** F is one fret above `eFret`, and C one above `bFret`; other naturals are two frets apart. */
  | { kind: "halfSteps"; string: number; eFret: number; bFret: number }
  /** Every fret of `string` has the same note name as on `otherString`, which came earlier. */
  | { kind: "sameAsString"; string: number; otherString: number }
  /** `to` is an octave above `from`, on a lower-numbered string and at most 3 frets away. */
  | ({ kind: "octaveShape" } & PositionPair)
  /** `to` has the same pitch as `from`, on the adjacent lower-numbered string. */
  | ({ kind: "unison" } & PositionPair)
  /** `to` is 12 frets above `from` on the same string. */
  | ({ kind: "twelveFrets" } & PositionPair)
  /** Natural notes on frets that have an inlay dot. */
  | ({ kind: "markerFrets" } & FretSeries)
  /** C♯ D♯ or F♯ G♯ A♯, two frets apart, like a group of black piano keys. */
  | ({ kind: "accidentalGroup" } & FretSeries)
  /** The sharp of the natural one fret below, and the flat of the natural one fret above. */
  | { kind: "sharpOrFlat"; string: number; fret: number; pitchClass: number }
  /** Every string is natural at `fret`. `pitchClasses` starts at the highest-numbered string. */
  | { kind: "naturalFret"; fret: number; pitchClasses: number[] }
  /** Every occurrence of `pitchClass` in the lesson. */
  | { kind: "noteLocations"; pitchClass: number; positions: Position[] };
