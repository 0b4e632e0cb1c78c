import { useState } from "react";

import { useActiveTuning, usePreferences } from "@/hooks/usePreferences";
import {
  isValidOpenNote,
  resizeOpenNotes,
  type TuningNameError,
  validateTuningName,
} from "@/lib/music/tuningRules";
import { BUILT_IN_TUNINGS, type StringCount, type Tuning } from "@/lib/music/tunings";

interface TuningForm {
  name: string;
  stringCount: StringCount;
  openNotes: number[];
  nameError: TuningNameError | null;
  isValid: boolean;
  isDirty: boolean;
  setName(name: string): void;
  setStringCount(stringCount: StringCount): void;
  setOpenNote(string: number, midi: number): void;
  /** Replaces the notes, and the name unless the player has typed one. */
  applyTemplate(name: string, openNotes: number[]): void;
}

/** Holds the editor's values. A new tuning starts from the notes of the active one. */
export function useTuningForm(edited: Tuning | undefined): TuningForm {
  const activeTuning = useActiveTuning();
  const customTunings = usePreferences(({ tunings }) => tunings);
  const [initial] = useState(edited ?? { ...activeTuning, name: "" });
  const [typedName, setName] = useState<string | null>(edited?.name ?? null);
  const [templateName, setTemplateName] = useState("");
  const [stringCount, setStringCount] = useState(initial.stringCount);
  // Can be longer than stringCount, so that going from 8 strings to 6 and back loses no note.
  const [enteredNotes, setEnteredNotes] = useState(initial.openNotes);

  const name = typedName ?? templateName;
  const openNotes = resizeOpenNotes(enteredNotes, stringCount);
  const otherTunings = [...BUILT_IN_TUNINGS, ...customTunings].filter(
    ({ id }) => id !== edited?.id,
  );
  const nameError = validateTuningName(name, otherTunings);
  return {
    name,
    stringCount,
    openNotes,
    nameError,
    isValid: nameError === null && openNotes.every(isValidOpenNote),
    isDirty: name !== initial.name || openNotes.join() !== initial.openNotes.join(),
    setName,
    setStringCount,
    setOpenNote(string, midi) {
      const notes = [...openNotes, ...enteredNotes.slice(stringCount)];
      setEnteredNotes(notes.map((note, index) => (index === string - 1 ? midi : note)));
    },
    applyTemplate(nextName, notes) {
      if (typedName?.trim() === "") setName(null);
      setTemplateName(nextName);
      setEnteredNotes(notes);
      setStringCount(notes.length as StringCount);
    },
  };
}
