import { useMemo } from "react";

import {
  getLessonProgress,
  getRecommendedLesson,
  type LessonProgress,
} from "@/lib/learning/lessonProgress";
import { listLessons } from "@/lib/learning/lessons";
import type { Lesson } from "@/lib/learning/lessonTypes";
import type { MasteryState } from "@/lib/learning/mastery";
import { countDuePositions } from "@/lib/learning/review";

import { useAppContext } from "./useAppContext";
import { useHistory, useMastery } from "./useHistory";
import { useActiveTuning } from "./usePreferences";
import { useSystemStatus } from "./useSystem";

export interface LessonEntry {
  lesson: Lesson;
  /** One-based position in the path. */
  number: number;
  progress: LessonProgress;
}

export interface LessonPath {
  entries: LessonEntry[];
  recommended: LessonEntry;
  dueCount: number;
  masteryState: MasteryState;
}

const MINUTE_MS = 60_000;

/** Returns the lessons of the active tuning with the player's progress in each. */
export function useLessonPath(): LessonPath {
  const { clock } = useAppContext();
  const { openNotes, stringCount } = useActiveTuning();
  const mastery = useMastery();
  const { sessions } = useHistory("sessionLog");
  const lastLessonId =
    sessions.findLast((session) => session.lessonId && session.stringCount === stringCount)
      ?.lessonId ?? null;
  // Reviews fall due while the app is in the background, so a return must re-render.
  useSystemStatus("isForeground");
  const nowMs = Math.floor(clock.getEpochMs() / MINUTE_MS) * MINUTE_MS;

  const lessons = useMemo(() => listLessons(openNotes), [openNotes]);
  return useMemo(() => {
    const masteryState = { mastery, openNotes, nowMs };
    const entries = lessons.map((lesson, index) => ({
      lesson,
      number: index + 1,
      progress: getLessonProgress(lesson, masteryState),
    }));
    const recommended =
      entries[lessons.indexOf(getRecommendedLesson(lessons, masteryState, lastLessonId))];
    return { entries, recommended, dueCount: countDuePositions(masteryState), masteryState };
  }, [lessons, mastery, openNotes, nowMs, lastLessonId]);
}
