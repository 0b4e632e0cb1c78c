import { sumBy } from "@/lib/arrays";
import type { Session } from "@/lib/quiz/types";

const TREND_SESSION_COUNT = 30;

export type SessionScore = Pick<Session, "id" | "startedAt" | "correctCount" | "questionCount">;

/** A bounded-size digest of any number of ended sessions. */
export interface SessionSummary {
  sessionCount: number;
  answeredCount: number;
  correctCount: number;
  totalResponseMs: number;
  /** The last `TREND_SESSION_COUNT` completed sessions, oldest first. */
  recentScores: SessionScore[];
}

export function summarizeSession(session: Session): SessionSummary {
  const { id, startedAt, correctCount, questionCount, answeredCount, totalResponseMs } = session;
  const score = { id, startedAt, correctCount, questionCount };
  const recentScores = session.status === "completed" ? [score] : [];
  return { sessionCount: 1, answeredCount, correctCount, totalResponseMs, recentScores };
}

export function mergeSummaries(summaries: readonly SessionSummary[]): SessionSummary {
  return {
    sessionCount: sumBy(summaries, (summary) => summary.sessionCount),
    answeredCount: sumBy(summaries, (summary) => summary.answeredCount),
    correctCount: sumBy(summaries, (summary) => summary.correctCount),
    totalResponseMs: sumBy(summaries, (summary) => summary.totalResponseMs),
    recentScores: summaries
      .flatMap((summary) => summary.recentScores)
      // Session ids are increasing integers, even if the system clock moves back.
      .sort((first, second) => Number(first.id) - Number(second.id))
      .slice(-TREND_SESSION_COUNT),
  };
}
