import { parseSharpName } from "@/lib/music/notes";
import { getMidiAt, includesPosition, type Position } from "@/lib/music/positions";

import type { GivenAnswer, PositionAttempt, Prompt, Question, Session } from "./types";

export interface SelectionGrade {
  found: Position[];
  missed: Position[];
  wrong: Position[];
}

/** Classifies a Note to Frets answer. An answer that is not a position list selects nothing. */
export function gradeSelection({ expectedPositions }: Prompt, answer: GivenAnswer): SelectionGrade {
  const selected = Array.isArray(answer) ? answer : [];
  return {
    found: expectedPositions.filter((position) => includesPosition(selected, position)),
    missed: expectedPositions.filter((position) => !includesPosition(selected, position)),
    wrong: selected.filter((position) => !includesPosition(expectedPositions, position)),
  };
}

/** Returns the pitch class of a Fret to Note answer, or null if it names no note. */
export function getAnsweredPitchClass(answer: GivenAnswer): number | null {
  return typeof answer === "string" && answer !== "" ? parseSharpName(answer) : null;
}

export function gradeAnswer(prompt: Prompt, answer: GivenAnswer): boolean {
  if (prompt.kind === "fretToNote") {
    return getAnsweredPitchClass(answer) === prompt.targetPitchClass;
  }
  const { missed, wrong } = gradeSelection(prompt, answer);
  return missed.length === 0 && wrong.length === 0;
}

/** Returns one attempt per position that `question` gives evidence about. */
export function listPositionAttempts(
  question: Question,
  { openNotes, setup }: Pick<Session, "openNotes" | "setup">,
): PositionAttempt[] {
  const { expectedPositions, givenAnswer, kind } = question;
  if (givenAnswer === null) return [];

  // Playing a marked position does not show that its name is known, and a pitch that several
  // positions share does not show which one was played.
  function countsTowardMastery(position: Position): boolean {
    if (setup.answerMethod === "tap") return true;
    if (kind === "fretToNote") return false;
    const midi = getMidiAt(openNotes, position);
    return expectedPositions.filter((other) => getMidiAt(openNotes, other) === midi).length === 1;
  }

  function createAttempt(position: Position, correct: boolean): PositionAttempt {
    return {
      ...position,
      openNote: openNotes[position.string - 1],
      correct,
      responseMs: Math.round(question.responseMs / expectedPositions.length),
      countsTowardMastery: countsTowardMastery(position),
    };
  }

  if (kind === "fretToNote") return [createAttempt(expectedPositions[0], question.correct)];
  const { found, missed, wrong } = gradeSelection(question, givenAnswer);
  return [
    ...found.map((position) => createAttempt(position, true)),
    ...[...missed, ...wrong].map((position) => createAttempt(position, false)),
  ];
}
