import { getCentsDeviation } from "../music/frequency";

/** Above a wide vibrato's depth and below a semitone. */
const NOTE_CHANGE_CENTS = 70;
/** A slide has arrived when consecutive pitches are this close. */
const SETTLED_CENTS = 20;
/** Largest step between consecutive pitches that needs no other sign of a new note. */
const MAX_GLIDE_CENTS = 250;
const MAX_GLIDE_GAP_SECONDS = 0.3;
/** Until a pitch has lasted this long, a jump with no discontinuity is a correction of it. */
const CONFIRMATION_SECONDS = 0.22;
/** A discontinuity explains a new note for this long. */
const DISCONTINUITY_SECONDS = 0.6;
/** Time constant of the centre pitch: it averages vibrato and follows a tuning peg. */
const CENTER_SMOOTHING_SECONDS = 0.4;

type PitchRole = "onset" | "sustain" | "remnant";

interface Note {
  startSeconds: number;
  centerHz: number;
  lastHz: number;
  lastSeconds: number;
}

/** Groups pitches into notes. Every `seconds` is the stream time. */
export interface NoteFollower {
  /** Returns the current note's last frequency, or null before the first note. */
  getFrequencyHz(): number | null;
  /** True when the note is confirmed and nothing has interrupted it since. */
  isSustaining(seconds: number): boolean;
  /** Records an abrupt change of the waveform, after which any pitch may follow. */
  registerDiscontinuity(seconds: number): void;
  /** "remnant" is a pitch that was left when the note faded, such as a sympathetic string. */
  classifyPitch(frequencyHz: number, seconds: number, isRepicked: boolean): PitchRole;
}

function getDistanceCents(leftHz: number, rightHz: number): number {
  return Math.abs(getCentsDeviation(leftHz, rightHz));
}

export function createNoteFollower(): NoteFollower {
  let note: Note | null = null;
  let discontinuitySeconds = -Infinity;

  function startNote(frequencyHz: number, seconds: number): PitchRole {
    note = {
      startSeconds: seconds,
      centerHz: frequencyHz,
      lastHz: frequencyHz,
      lastSeconds: seconds,
    };
    discontinuitySeconds = -Infinity;
    return "onset";
  }

  function isInterrupted(seconds: number): boolean {
    return seconds - discontinuitySeconds < DISCONTINUITY_SECONDS;
  }

  function classifyPitch(frequencyHz: number, seconds: number, isRepicked: boolean): PitchRole {
    if (note === null) return startNote(frequencyHz, seconds);
    const noteSeconds = seconds - note.startSeconds;
    const gapSeconds = seconds - note.lastSeconds;
    const stepCents = getDistanceCents(frequencyHz, note.lastHz);
    const isGlide = stepCents < MAX_GLIDE_CENTS && gapSeconds < MAX_GLIDE_GAP_SECONDS;
    const isNewPitch = getDistanceCents(frequencyHz, note.centerHz) > NOTE_CHANGE_CENTS;

    if (isRepicked) return startNote(frequencyHz, seconds);
    if (!isNewPitch) {
      const weight = gapSeconds / Math.min(noteSeconds + gapSeconds, CENTER_SMOOTHING_SECONDS);
      note.centerHz += Math.min(1, weight) * (frequencyHz - note.centerHz);
    } else if (isGlide) {
      if (stepCents < SETTLED_CENTS) return startNote(frequencyHz, seconds);
    } else if (isInterrupted(seconds)) {
      return startNote(frequencyHz, seconds);
    } else if (noteSeconds <= CONFIRMATION_SECONDS) {
      note.centerHz = frequencyHz;
      note.startSeconds = seconds;
    } else {
      return "remnant";
    }
    note.lastHz = frequencyHz;
    note.lastSeconds = seconds;
    return "sustain";
  }

  return {
    getFrequencyHz: () => note?.lastHz ?? null,
    isSustaining: (seconds) =>
      note !== null &&
      seconds - note.startSeconds > CONFIRMATION_SECONDS &&
      !isInterrupted(seconds),
    registerDiscontinuity: (seconds) => {
      discontinuitySeconds = seconds;
    },
    classifyPitch,
  };
}
