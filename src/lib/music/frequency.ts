import { SEMITONES_PER_OCTAVE } from "./notes";

const A4_MIDI = 69;

export const CENTS_PER_SEMITONE = 100;
export const MIN_A4_HZ = 430;
export const MAX_A4_HZ = 450;
export const DEFAULT_A4_HZ = 440;

export function convertMidiToFrequency(midi: number, a4Hz: number): number {
  return a4Hz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);
}

/** Returns a fractional MIDI note. `frequencyHz` must be positive. */
export function convertFrequencyToMidi(frequencyHz: number, a4Hz: number): number {
  return A4_MIDI + SEMITONES_PER_OCTAVE * Math.log2(frequencyHz / a4Hz);
}

/** Returns the deviation in cents; positive when `frequencyHz` is above `targetHz`. */
export function getCentsDeviation(frequencyHz: number, targetHz: number): number {
  return SEMITONES_PER_OCTAVE * CENTS_PER_SEMITONE * Math.log2(frequencyHz / targetHz);
}
