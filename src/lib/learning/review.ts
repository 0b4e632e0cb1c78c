import {
  getPitchClassAt,
  listBoardPositions,
  MAX_FRET,
  type Position,
} from "@/lib/music/positions";
import {
  type AnswerMethod,
  QUESTION_COUNTS,
  type QuizMode,
  type QuizSetup,
} from "@/lib/quiz/types";

import { findMastery, isDue, type MasteryState } from "./mastery";

/** With fewer positions, a quiz of 10 questions is a short predictable cycle. */
const MIN_REVIEW_POSITIONS = 5;
/** The least share of the questions for which a longer quiz must have due prompts. */
const MIN_DUE_FRACTION = 0.75;

function listDuePositions({ mastery, openNotes, nowMs }: MasteryState): Position[] {
  return listBoardPositions({ stringCount: openNotes.length }).filter((position) =>
    isDue(findMastery(mastery, openNotes, position), nowMs),
  );
}

export function countDuePositions(state: MasteryState): number {
  return listDuePositions(state).length;
}

/** Returns tried positions that are not due, those on the string of `origin` and nearest first. */
function listNearbyPositions(
  origin: Position,
  { mastery, openNotes, nowMs }: MasteryState,
): Position[] {
  function getDistance({ string, fret }: Position): number {
    return Math.abs(string - origin.string) * (MAX_FRET + 1) + Math.abs(fret - origin.fret);
  }

  return listBoardPositions({ stringCount: openNotes.length })
    .filter((position) => {
      const record = findMastery(mastery, openNotes, position);
      return record !== undefined && !isDue(record, nowMs);
    })
    .sort((first, second) => getDistance(first) - getDistance(second));
}

function listDistinct(values: readonly number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

/**
 * Returns a setup that holds every due position, or null when none is due. A setup is
 * a region, so it can also hold other positions; the adaptive selector asks the due ones first.
 */
export function createReviewSetup(
  state: MasteryState,
  mode: QuizMode,
  answerMethod: AnswerMethod,
): QuizSetup | null {
  const due = listDuePositions(state);
  if (due.length === 0) return null;

  function listPitchClasses(positions: readonly Position[]): number[] {
    return listDistinct(positions.map((position) => getPitchClassAt(state.openNotes, position)));
  }

  const paddingCount = Math.max(MIN_REVIEW_POSITIONS - due.length, 0);
  const positions = [...due, ...listNearbyPositions(due[0], state).slice(0, paddingCount)];
  const frets = positions.map(({ fret }) => fret);
  const duePromptCount = mode === "fretToNote" ? due.length : listPitchClasses(due).length;
  return {
    mode,
    answerMethod,
    questionCount:
      QUESTION_COUNTS.filter((count) => duePromptCount >= MIN_DUE_FRACTION * count).at(-1) ??
      QUESTION_COUNTS[0],
    strings: listDistinct(positions.map(({ string }) => string)),
    fretFrom: Math.min(...frets),
    fretTo: Math.max(...frets),
    pitchClasses: listPitchClasses(positions),
    naturalsOnly: false,
    focusWeakSpots: true,
  };
}
