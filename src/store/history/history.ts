import {
  getMasteryKey,
  type MasteryMap,
  type MasteryRecord,
  updateMastery,
} from "@/lib/learning/mastery";
import { addAttempt, getPositionStatKey, type PositionStat } from "@/lib/progress/positionStats";
import { listPositionAttempts } from "@/lib/quiz/grading";
import type { Question, Session } from "@/lib/quiz/types";

import { listRows, type TablePage, updateTable } from "./pagedTable";
import { EMPTY_SESSION_LOG, type SessionLog } from "./sessionLog";

/** The part of the history that is held in memory. Its size does not grow with the archives. */
export interface History {
  sessionLog: SessionLog;
  /** The questions of the newest session. */
  questions: Question[];
  positionStats: TablePage<PositionStat>[];
  mastery: TablePage<MasteryRecord>[];
}

export const EMPTY_HISTORY: History = {
  sessionLog: EMPTY_SESSION_LOG,
  questions: [],
  positionStats: [],
  mastery: [],
};

export function findOpenSession({ sessionLog }: History): Session | undefined {
  const session = sessionLog.sessions.at(-1);
  return session?.status === "inProgress" ? session : undefined;
}

/** Adds `question` to the position stats and mastery. Idempotent for the latest question. */
export function applyQuestionToTables(
  history: History,
  session: Session,
  question: Question,
): History {
  const attempts = listPositionAttempts(question, session);
  const { stringCount } = session;
  const answeredAtMs = Date.parse(question.answeredAt);
  return {
    ...history,
    positionStats: updateTable(history.positionStats, {
      questionId: question.id,
      updates: attempts.map((attempt) => ({ ...attempt, stringCount, mode: question.kind })),
      getKey: getPositionStatKey,
      applyUpdate: addAttempt,
    }),
    mastery: updateTable(history.mastery, {
      questionId: question.id,
      updates: attempts.filter((attempt) => attempt.countsTowardMastery),
      getKey: getMasteryKey,
      applyUpdate: (record, attempt) => updateMastery(record, attempt, answeredAtMs),
    }),
  };
}

export function createMasteryMap(pages: History["mastery"]): MasteryMap {
  return new Map(listRows(pages).map((record) => [getMasteryKey(record), record]));
}
