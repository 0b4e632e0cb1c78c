import { convertFrequencyToMidi, convertMidiToFrequency } from "@/lib/music/frequency";
import { createPluck, createSilence, splitIntoFrames } from "@test/signals";

import { createPitchTracker, type PitchReading } from "../pitchTracker";

export const sampleRateHz = 44_100;

export function getFrequencyHz(midi: number) {
  return convertMidiToFrequency(midi, 440);
}

export function createNote(
  midi: number,
  durationSeconds: number,
  options: Partial<Parameters<typeof createPluck>[0]> = {},
) {
  return createPluck({
    frequencyHz: getFrequencyHz(midi),
    durationSeconds,
    sampleRateHz,
    ...options,
  });
}

export function createRest(durationSeconds: number) {
  return createSilence({ durationSeconds, sampleRateHz });
}

export function trackSignal(signal: Float32Array, rateHz = sampleRateHz) {
  const tracker = createPitchTracker({ sampleRateHz: rateHz });
  return splitIntoFrames(signal).map((frame) => tracker.processFrame(frame));
}

export function getFrequencies(readings: PitchReading[]) {
  return readings.flatMap(({ frequencyHz }) => frequencyHz ?? []);
}

function getNotes(readings: PitchReading[]) {
  return getFrequencies(readings).map((hz) => Math.round(convertFrequencyToMidi(hz, 440)));
}

/** Returns the MIDI notes read, in order, without consecutive duplicates. */
export function getNoteSequence(readings: PitchReading[]) {
  return getNotes(readings).filter((midi, index, notes) => midi !== notes[index - 1]);
}

export function getOnsetNotes(readings: PitchReading[]) {
  return getNotes(readings.filter(({ isOnset }) => isOnset));
}
