import { createRange } from "@/lib/arrays";

export const NOTE_NAMINGS = ["sharp", "flat", "both"] as const;
export type NoteNaming = (typeof NOTE_NAMINGS)[number];

export const SEMITONES_PER_OCTAVE = 12;
/** Pitch classes 0 (C) to 11 (B). */
export const PITCH_CLASSES = createRange(0, 11);

const SHARP_NAMES = ["C", "C♯", "D", "D♯", "E", "F", "F♯", "G", "G♯", "A", "A♯", "B"];
const FLAT_NAMES = ["C", "D♭", "D", "E♭", "E", "F", "G♭", "G", "A♭", "A", "B♭", "B"];

/** Returns the pitch class, 0 (C) to 11 (B), of any integer MIDI note or semitone distance. */
export function getPitchClass(midi: number): number {
  return ((midi % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Returns the scientific octave number of a MIDI note; MIDI 60 is C4. */
export function getOctave(midi: number): number {
  return Math.floor(midi / SEMITONES_PER_OCTAVE) - 1;
}

export function getMidiNote(pitchClass: number, octave: number): number {
  return (octave + 1) * SEMITONES_PER_OCTAVE + pitchClass;
}

export function isNatural(pitchClass: number): boolean {
  return SHARP_NAMES[pitchClass] === FLAT_NAMES[pitchClass];
}

/** Returns a name without an octave: "A", "C♯", "D♭" or "C♯/D♭". */
export function formatPitchClass(pitchClass: number, naming: NoteNaming): string {
  if (naming === "flat") return FLAT_NAMES[pitchClass];
  if (naming === "sharp" || isNatural(pitchClass)) return SHARP_NAMES[pitchClass];
  return `${SHARP_NAMES[pitchClass]}/${FLAT_NAMES[pitchClass]}`;
}

/** Returns a name with its octave: "A2", "F♯1" or "F♯/G♭1". */
export function formatNoteName(midi: number, naming: NoteNaming): string {
  return `${formatPitchClass(getPitchClass(midi), naming)}${getOctave(midi)}`;
}

/** Inverse of `formatPitchClass` with "sharp" naming, the spelling that stored answers use. */
export function parseSharpName(name: string): number {
  return SHARP_NAMES.indexOf(name);
}
