import { isNatural } from "@/lib/music/notes";
import {
  getPitchClassAt,
  listPositions,
  listStrings,
  OCTAVE_FRET,
  type Position,
} from "@/lib/music/positions";

import type { QuizSetup } from "./types";

export function createDefaultSetup(stringCount: number): QuizSetup {
  return {
    mode: "fretToNote",
    questionCount: 10,
    answerMethod: "tap",
    strings: listStrings(stringCount),
    fretFrom: 0,
    fretTo: OCTAVE_FRET,
    naturalsOnly: false,
    focusWeakSpots: false,
    pitchClasses: null,
  };
}

/** Returns the positions in the setup's region that pass its note limits. */
export function listQuizPositions(setup: QuizSetup, openNotes: readonly number[]): Position[] {
  return listPositions(setup).filter((position) => {
    const pitchClass = getPitchClassAt(openNotes, position);
    if (setup.naturalsOnly && !isNatural(pitchClass)) return false;
    return setup.pitchClasses === null || setup.pitchClasses.includes(pitchClass);
  });
}
