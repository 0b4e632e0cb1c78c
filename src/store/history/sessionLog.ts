import { STRING_COUNTS, type StringCount } from "@/lib/music/tunings";
import { matchesFilter, type ProgressFilter } from "@/lib/progress/progressFilter";
import {
  mergeSummaries,
  type SessionSummary,
  summarizeSession,
} from "@/lib/progress/sessionSummary";
import { QUIZ_MODES, type QuizMode, type Session } from "@/lib/quiz/types";

/** Bounds the log and each archive to about 30 KB of JSON. */
export const SESSIONS_PER_ARCHIVE = 50;

/** The archived sessions of one string count and mode. */
interface ArchivedGroup extends SessionSummary {
  stringCount: StringCount;
  mode: QuizMode;
  /** The archives that contain at least one of the group's sessions. */
  archiveIndexes: number[];
}

/** The newest sessions, plus a digest of the archives so that no screen has to read them all. */
export interface SessionLog {
  archiveCount: number;
  archivedGroups: ArchivedGroup[];
  /** Oldest first. Only the last one can be in progress. */
  sessions: Session[];
}

export const EMPTY_SESSION_LOG: SessionLog = {
  archiveCount: 0,
  archivedGroups: STRING_COUNTS.flatMap((stringCount) =>
    QUIZ_MODES.map((mode) => ({ stringCount, mode, archiveIndexes: [], ...mergeSummaries([]) })),
  ),
  sessions: [],
};

export function filterEndedSessions(
  sessions: readonly Session[],
  filter: ProgressFilter,
): Session[] {
  return sessions.filter(
    ({ status, stringCount, setup }) =>
      status !== "inProgress" && matchesFilter({ stringCount, mode: setup.mode }, filter),
  );
}

/** Returns the log after its `sessions` became archive number `log.archiveCount`. */
export function archiveSessions(log: SessionLog): SessionLog {
  const archivedGroups = log.archivedGroups.map((group) => {
    const sessions = filterEndedSessions(log.sessions, group);
    if (sessions.length === 0) return group;
    return {
      ...group,
      ...mergeSummaries([group, ...sessions.map(summarizeSession)]),
      archiveIndexes: [...group.archiveIndexes, log.archiveCount],
    };
  });
  return { archiveCount: log.archiveCount + 1, archivedGroups, sessions: [] };
}

export function summarizeLog(log: SessionLog, filter: ProgressFilter): SessionSummary {
  return mergeSummaries([
    ...log.archivedGroups.filter((group) => matchesFilter(group, filter)),
    ...filterEndedSessions(log.sessions, filter).map(summarizeSession),
  ]);
}

/** Returns the indexes of the archives with a session that matches `filter`, newest first. */
export function listArchiveIndexes(log: SessionLog, filter: ProgressFilter): number[] {
  const indexes = log.archivedGroups
    .filter((group) => matchesFilter(group, filter))
    .flatMap((group) => group.archiveIndexes);
  return [...new Set(indexes)].sort((first, second) => second - first);
}
