export const STRING_COUNTS = [6, 7, 8] as const;
export type StringCount = (typeof STRING_COUNTS)[number];

export const MIN_OPEN_NOTE = 18;
export const MAX_OPEN_NOTE = 76;

export interface Tuning {
  id: string;
  name: string;
  stringCount: StringCount;
  /** MIDI note per string; index 0 is string 1. Re-entrant and unison tunings are valid. */
  openNotes: number[];
  builtIn: boolean;
  createdAt: string;
}

function createBuiltInTuning(id: string, name: string, openNotes: number[]): Tuning {
  const stringCount = openNotes.length as StringCount;
  return { id, name, stringCount, openNotes, builtIn: true, createdAt: new Date(0).toISOString() };
}

export const STANDARD_TUNINGS: Record<StringCount, Tuning> = {
  6: createBuiltInTuning("standard-6", "6-string Standard", [64, 59, 55, 50, 45, 40]),
  7: createBuiltInTuning("standard-7", "7-string Standard", [64, 59, 55, 50, 45, 40, 35]),
  8: createBuiltInTuning("standard-8", "8-string Standard", [64, 59, 55, 50, 45, 40, 35, 30]),
};

export const BUILT_IN_TUNINGS: Tuning[] = [
  STANDARD_TUNINGS[6],
  createBuiltInTuning("drop-d-6", "6-string Drop D", [64, 59, 55, 50, 45, 38]),
  STANDARD_TUNINGS[7],
  STANDARD_TUNINGS[8],
];
