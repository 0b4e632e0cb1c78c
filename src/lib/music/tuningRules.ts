import { MAX_OPEN_NOTE, MIN_OPEN_NOTE, type StringCount, type Tuning } from "./tunings";

export const MAX_TUNING_NAME_LENGTH = 30;
const PERFECT_FOURTH_SEMITONES = 5;

export type TuningNameError = "empty" | "tooLong" | "duplicate";

/** Trims `name`, collapses inner whitespace and composes accents. */
export function normalizeTuningName(name: string): string {
  return name.normalize("NFC").trim().replace(/\s+/g, " ");
}

/** `otherTunings` includes the built-in tunings and excludes the one being edited. */
export function validateTuningName(
  name: string,
  otherTunings: readonly Tuning[],
): TuningNameError | null {
  const normalized = normalizeTuningName(name);
  if (normalized === "") return "empty";
  if (Array.from(normalized).length > MAX_TUNING_NAME_LENGTH) return "tooLong";
  const lowerCaseName = normalized.toLowerCase();
  const isDuplicate = otherTunings.some((tuning) => tuning.name.toLowerCase() === lowerCaseName);
  return isDuplicate ? "duplicate" : null;
}

export function isValidOpenNote(midi: number): boolean {
  return midi >= MIN_OPEN_NOTE && midi <= MAX_OPEN_NOTE;
}

/** Removes the last strings, or adds strings a perfect fourth apart below the last one. */
export function resizeOpenNotes(openNotes: readonly number[], stringCount: StringCount): number[] {
  const resized = openNotes.slice(0, stringCount);
  while (resized.length < stringCount) {
    resized.push(Math.max(resized[resized.length - 1] - PERFECT_FOURTH_SEMITONES, MIN_OPEN_NOTE));
  }
  return resized;
}
