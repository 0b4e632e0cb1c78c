import type { Lesson } from "./lessonTypes";
import { findMastery, isDue, isMastered, type MasteryState } from "./mastery";

export interface LessonProgress {
  /** Includes the due positions. */
  masteredCount: number;
  dueCount: number;
  totalCount: number;
}

export function getLessonProgress(
  { positions }: Lesson,
  { mastery, openNotes, nowMs }: MasteryState,
): LessonProgress {
  const records = positions.map((position) => findMastery(mastery, openNotes, position));
  return {
    masteredCount: records.filter(isMastered).length,
    dueCount: records.filter((record) => isDue(record, nowMs)).length,
    totalCount: records.length,
  };
}

function findEarliestDueLesson(
  lessons: readonly Lesson[],
  { mastery, openNotes }: MasteryState,
): Lesson {
  const dueTimesMs = lessons.map(({ positions }) =>
    Math.min(
      ...positions.map((position) => findMastery(mastery, openNotes, position)?.dueAtMs ?? 0),
    ),
  );
  return lessons[dueTimesMs.indexOf(Math.min(...dueTimesMs))];
}

/**
 * Continues the path from `lastLessonId`, the lesson of the latest lesson quiz, or from its start
 * when that is null or not in `lessons`. With everything mastered, returns the lesson due first.
 */
export function getRecommendedLesson(
  lessons: readonly Lesson[],
  state: MasteryState,
  lastLessonId: string | null,
): Lesson {
  function isComplete(lesson: Lesson): boolean {
    const { masteredCount, totalCount } = getLessonProgress(lesson, state);
    return masteredCount === totalCount;
  }

  const lastIndex = lessons.findIndex(({ id }) => id === lastLessonId);
  const remaining = lessons.slice(lastIndex + 1);
  if (lastIndex >= 0 && remaining.length > 0) {
    const lastLesson = lessons[lastIndex];
    if (lastLesson.kind === "study" && !isComplete(lastLesson)) return lastLesson;
    // A review has no positions of its own, so it is already complete when the player reaches it.
    if (remaining[0].kind !== "study" && isComplete(remaining[0])) return remaining[0];
  }
  return (
    [...remaining, ...lessons].find((lesson) => lesson.kind === "study" && !isComplete(lesson)) ??
    findEarliestDueLesson(lessons, state)
  );
}
