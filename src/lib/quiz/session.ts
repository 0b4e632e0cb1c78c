import { sumBy } from "@/lib/arrays";
import type { Tuning } from "@/lib/music/tunings";

import type { Question, QuizSetup, Session } from "./types";

export interface SessionOptions {
  tuning: Pick<Tuning, "id" | "name" | "stringCount" | "openNotes">;
  setup: QuizSetup;
  lessonId: string | null;
}

export function createSession(
  id: string,
  startedAt: string,
  { tuning, setup, lessonId }: SessionOptions,
): Session {
  return {
    id,
    tuningId: tuning.id,
    tuningName: tuning.name,
    openNotes: tuning.openNotes,
    stringCount: tuning.stringCount,
    setup,
    lessonId,
    startedAt,
    endedAt: null,
    status: "inProgress",
    correctCount: 0,
    answeredCount: 0,
    questionCount: setup.questionCount,
    totalResponseMs: 0,
  };
}

/** Totals the session's `questions`. It is completed if all were answered, otherwise abandoned. */
export function closeSession(session: Session, questions: readonly Question[]): Session {
  return {
    ...session,
    endedAt: questions.at(-1)?.answeredAt ?? session.startedAt,
    status: questions.length === session.questionCount ? "completed" : "abandoned",
    correctCount: questions.filter((question) => question.correct).length,
    answeredCount: questions.length,
    totalResponseMs: sumBy(questions, (question) => question.responseMs),
  };
}
