import { CENTS_PER_SEMITONE, convertFrequencyToMidi } from "@/lib/music/frequency";
import { formatPitchClass, getPitchClass, SEMITONES_PER_OCTAVE } from "@/lib/music/notes";
import { getMidiAt, type Position } from "@/lib/music/positions";
import type { PitchReading } from "@/lib/pitch/pitchTracker";

import type { GivenAnswer, Prompt } from "./types";

export const HOLD_MS = 300;
export const ANSWER_TIMEOUT_MS = 10_000;
const TOLERANCE_CENTS = 40;
/** Up to this far from a target, a note is treated as out of tune rather than wrong. */
const TUNING_HINT_CENTS = 65;
/** A gap this short in the readings does not restart a hold. */
const MAX_GAP_MS = 50;

export interface PlayAlongContext {
  prompt: Prompt;
  openNotes: readonly number[];
  a4Hz: number;
}

interface DetectedNote {
  midi: number;
  verdict: "match" | "flat" | "sharp" | "wrong";
  /** Audio time, not wall time: devices deliver several frames at once. */
  heldMs: number;
}

/** What has been heard since one question appeared. */
export interface PlayAlongState {
  /** False until the first onset, so that a note that is still ringing answers nothing. */
  hasOnset: boolean;
  note: DetectedNote | null;
  gapMs: number;
  matchedMidis: number[];
  lastWrongMidi: number | null;
}

export const INITIAL_PLAY_ALONG_STATE: PlayAlongState = {
  hasOnset: false,
  note: null,
  gapMs: 0,
  matchedMidis: [],
  lastWrongMidi: null,
};

/** Returns the cents from the nearest accepted pitch to the fractional MIDI note `pitch`. */
function getTargetDeviation(pitch: number, { prompt, openNotes }: PlayAlongContext): number {
  const nearestOctave = Math.round((pitch - prompt.targetPitchClass) / SEMITONES_PER_OCTAVE);
  const targets =
    prompt.kind === "fretToNote"
      ? [prompt.targetPitchClass + nearestOctave * SEMITONES_PER_OCTAVE]
      : prompt.expectedPositions.map((position) => getMidiAt(openNotes, position));
  return targets
    .map((target) => (pitch - target) * CENTS_PER_SEMITONE)
    .reduce((nearest, cents) => (Math.abs(cents) < Math.abs(nearest) ? cents : nearest));
}

function getVerdict(deviationCents: number): DetectedNote["verdict"] {
  if (Math.abs(deviationCents) <= TOLERANCE_CENTS) return "match";
  if (Math.abs(deviationCents) > TUNING_HINT_CENTS) return "wrong";
  return deviationCents < 0 ? "flat" : "sharp";
}

export function reducePlayAlong(
  state: PlayAlongState,
  reading: Pick<PitchReading, "frequencyHz" | "isOnset">,
  frameDurationMs: number,
  context: PlayAlongContext,
): PlayAlongState {
  const hasOnset = state.hasOnset || reading.isOnset;
  if (!hasOnset) return state;
  if (reading.frequencyHz === null) {
    const gapMs = state.gapMs + frameDurationMs;
    return { ...state, hasOnset, gapMs, note: gapMs > MAX_GAP_MS ? null : state.note };
  }

  const pitch = convertFrequencyToMidi(reading.frequencyHz, context.a4Hz);
  const midi = Math.round(pitch);
  const verdict = getVerdict(getTargetDeviation(pitch, context));
  const previousMs =
    state.note?.midi === midi && state.note.verdict === verdict ? state.note.heldMs : 0;
  const heldMs = previousMs + frameDurationMs;
  const isNewMatch = verdict === "match" && heldMs >= HOLD_MS && !state.matchedMidis.includes(midi);
  return {
    hasOnset,
    note: { midi, verdict, heldMs },
    gapMs: 0,
    matchedMidis: isNewMatch ? [...state.matchedMidis, midi] : state.matchedMidis,
    // Two consecutive readings, so that one stray reading is not reported as the player's answer.
    lastWrongMidi: verdict === "wrong" && previousMs > 0 ? midi : state.lastWrongMidi,
  };
}

/** One pitch fills every expected position that has its MIDI note. */
export function listFoundPositions(
  matchedMidis: readonly number[],
  prompt: Prompt,
  openNotes: readonly number[],
): Position[] {
  return prompt.expectedPositions.filter((position) =>
    matchedMidis.includes(getMidiAt(openNotes, position)),
  );
}

/** Returns the correct answer once it has been played in full, and undefined until then. */
export function getCompletedAnswer(
  { matchedMidis }: PlayAlongState,
  { prompt, openNotes }: PlayAlongContext,
): GivenAnswer | undefined {
  if (matchedMidis.length === 0) return undefined;
  if (prompt.kind === "fretToNote") return formatPitchClass(prompt.targetPitchClass, "sharp");
  const found = listFoundPositions(matchedMidis, prompt, openNotes);
  return found.length === prompt.expectedPositions.length ? found : undefined;
}

export function getTimeoutAnswer(
  state: PlayAlongState,
  { prompt, openNotes }: PlayAlongContext,
): GivenAnswer {
  if (!state.hasOnset) return null;
  if (prompt.kind === "noteToFrets")
    return listFoundPositions(state.matchedMidis, prompt, openNotes);
  return state.lastWrongMidi === null
    ? ""
    : formatPitchClass(getPitchClass(state.lastWrongMidi), "sharp");
}
