import { useMemo } from "react";

import { formatNoteName, formatPitchClass } from "@/lib/music/notes";

import { useSetting } from "./usePreferences";

interface NoteNames {
  formatPitchClass(pitchClass: number): string;
  formatNote(midi: number): string;
  /** Lists the open notes from the last string to string 1, as players write a tuning. */
  formatOpenNotes(openNotes: readonly number[]): string;
}

/** Returns formatters that follow the note naming setting. */
export function useNoteNames(): NoteNames {
  const naming = useSetting("noteNaming");
  return useMemo(
    () => ({
      formatPitchClass: (pitchClass) => formatPitchClass(pitchClass, naming),
      formatNote: (midi) => formatNoteName(midi, naming),
      formatOpenNotes: (openNotes) =>
        openNotes
          .map((midi) => formatNoteName(midi, naming))
          .reverse()
          .join(" "),
    }),
    [naming],
  );
}
