import { renderPluck } from "@/lib/audio/pluck";

import type { AudioOutput, Sound } from "./audioOutput";

/** "cancelled" means `stop` or a later `play`; an interruption by the system is "finished". */
type NoteResult = "finished" | "cancelled" | "failed";

export interface NotePlayer {
  /** Replaces the current note. Resolves when the note is silent again, and never rejects. */
  play(frequencyHz: number): Promise<NoteResult>;
  stop(): void;
}

interface Note {
  sound: Sound | null;
  resolve(result: NoteResult): void;
}

export function createNotePlayer(audioOutput: AudioOutput): NotePlayer {
  let currentNote: Note | null = null;

  function endNote(note: Note, result: NoteResult): void {
    if (note === currentNote) currentNote = null;
    note.sound?.release();
    note.resolve(result);
  }

  async function startNote(note: Note, frequencyHz: number): Promise<void> {
    note.sound = await audioOutput.loadSound(renderPluck(frequencyHz), {
      isLooping: false,
      onEnd: (reason) => endNote(note, reason === "failed" ? "failed" : "finished"),
    });
    if (note === currentNote) await note.sound.play(0);
    else note.sound.release();
  }

  function stop(): void {
    if (currentNote) endNote(currentNote, "cancelled");
  }

  function play(frequencyHz: number): Promise<NoteResult> {
    stop();
    return new Promise((resolve) => {
      const note: Note = { sound: null, resolve };
      currentNote = note;
      startNote(note, frequencyHz).catch(() => endNote(note, "failed"));
    });
  }

  return { play, stop };
}
