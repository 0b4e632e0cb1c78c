import { createRange } from "@/lib/arrays";

import { getPitchClass } from "./notes";

export const MAX_FRET = 24;
export const OCTAVE_FRET = 12;
export const SINGLE_INLAY_FRETS = [3, 5, 7, 9, 15, 17, 19, 21];
export const DOUBLE_INLAY_FRETS = [OCTAVE_FRET, MAX_FRET];

/** `string` is the physical index from 1 (thinnest); `fret` 0 is the open string. */
export interface Position {
  string: number;
  fret: number;
}

/** A set of strings and an inclusive fret range. */
export interface Region {
  strings: number[];
  fretFrom: number;
  fretTo: number;
}

export function getMidiAt(openNotes: readonly number[], { string, fret }: Position): number {
  return openNotes[string - 1] + fret;
}

export function getPitchClassAt(openNotes: readonly number[], position: Position): number {
  return getPitchClass(getMidiAt(openNotes, position));
}

export function listStrings(stringCount: number): number[] {
  return createRange(1, stringCount);
}

export function listPositions({ strings, fretFrom, fretTo }: Region): Position[] {
  const frets = createRange(fretFrom, fretTo);
  return strings.flatMap((string) => frets.map((fret) => ({ string, fret })));
}

/** Returns the positions of every string from `fretFrom` to `fretTo`, by default all frets. */
export function listBoardPositions({
  stringCount,
  fretFrom = 0,
  fretTo = MAX_FRET,
}: {
  stringCount: number;
  fretFrom?: number;
  fretTo?: number;
}): Position[] {
  return listPositions({ strings: listStrings(stringCount), fretFrom, fretTo });
}

/** Returns an integer that is unique per position, for use as a Map, Set or React key. */
export function getPositionKey({ string, fret }: Position): number {
  return (string - 1) * (MAX_FRET + 1) + fret;
}

export function includesPosition(positions: readonly Position[], target: Position): boolean {
  return positions.some(({ string, fret }) => string === target.string && fret === target.fret);
}
