import type { z } from "zod/v3";

import type { Repository } from "../persistence/repository";
import type { ValueAddress } from "../persistence/storageFormat";
import { EMPTY_HISTORY, type History } from "./history";
import {
  masteryPageSchema,
  positionStatPageSchema,
  questionsSchema,
  sessionLogSchema,
  sessionsSchema,
} from "./historySchemas";
import { createEmptyPage, type TablePage } from "./pagedTable";
import { archiveSessions, EMPTY_SESSION_LOG, type SessionLog } from "./sessionLog";

const TABLE_COLLECTIONS = ["positionStats", "mastery"] as const;
type TableCollection = (typeof TABLE_COLLECTIONS)[number];

function getPageAddress(collection: TableCollection, index: number): ValueAddress {
  return index === 0 ? { collection } : { collection, index };
}

async function loadTable<Row>(
  repository: Repository,
  collection: TableCollection,
  schema: z.ZodType<TablePage<Row>>,
): Promise<TablePage<Row>[]> {
  const pages: TablePage<Row>[] = [];
  for (;;) {
    const address = getPageAddress(collection, pages.length);
    // When reads fail, an absent page cannot be told from an unreadable one by reading it.
    if (repository.isLocked(collection) && !(await repository.hasValue(address))) return pages;
    const page = await repository.load(address, schema, createEmptyPage<Row>);
    if (page === undefined) return pages;
    pages.push(page);
  }
}

/** Recomputes an unreadable log from its archives, so that they stay listed and keep their keys. */
async function rebuildSessionLog(repository: Repository): Promise<SessionLog> {
  let log = EMPTY_SESSION_LOG;
  try {
    for (;;) {
      const address: ValueAddress = { collection: "sessions", index: log.archiveCount };
      const sessions = await repository.read(address, sessionsSchema);
      if (sessions === undefined) return log;
      log = archiveSessions({ ...log, sessions });
    }
  } catch {
    repository.lock("sessions");
    return log;
  }
}

export async function loadHistory(repository: Repository): Promise<History> {
  if (await repository.isResetPending()) {
    repository.clearHistory();
    return EMPTY_HISTORY;
  }
  const [sessionLog = EMPTY_SESSION_LOG, questions = [], positionStats, mastery] =
    await Promise.all([
      repository.load({ collection: "sessions" }, sessionLogSchema, () =>
        rebuildSessionLog(repository),
      ),
      repository.load({ collection: "questions" }, questionsSchema, () => []),
      loadTable(repository, "positionStats", positionStatPageSchema),
      loadTable(repository, "mastery", masteryPageSchema),
    ]);
  return { sessionLog, questions, positionStats, mastery };
}

/**
 * Writes the values that differ. The order makes every prefix recoverable: a question is stored
 * before it is counted, and counted before its session is closed.
 */
export function saveHistory(repository: Repository, previous: History, next: History): void {
  if (next.questions !== previous.questions) {
    repository.write({ collection: "questions" }, next.questions);
  }
  for (const collection of TABLE_COLLECTIONS) {
    next[collection].forEach((page, index) => {
      if (page !== previous[collection][index])
        repository.write(getPageAddress(collection, index), page);
    });
  }
  if (next.sessionLog !== previous.sessionLog) {
    repository.write({ collection: "sessions" }, next.sessionLog);
  }
}
