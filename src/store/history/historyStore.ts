import { createStore, type StoreApi } from "zustand/vanilla";

import { closeSession, createSession, type SessionOptions } from "@/lib/quiz/session";
import type { Question, Session } from "@/lib/quiz/types";
import type { Clock } from "@/services/clock";

import { createNextId } from "../ids";
import type { Repository } from "../persistence/repository";
import { applyQuestionToTables, EMPTY_HISTORY, findOpenSession, type History } from "./history";
import { loadHistory, saveHistory } from "./historyPersistence";
import { questionsSchema, sessionsSchema } from "./historySchemas";
import { archiveSessions, SESSIONS_PER_ARCHIVE } from "./sessionLog";

/** Owns sessions, questions, position stats and mastery. */
export class HistoryStore {
  readonly state: StoreApi<History>;

  private constructor(
    history: History,
    private readonly repository: Repository,
    private readonly clock: Clock,
  ) {
    this.state = createStore(() => history);
  }

  static async load(repository: Repository, clock: Clock): Promise<HistoryStore> {
    const store = new HistoryStore(await loadHistory(repository), repository, clock);
    store.recoverOpenSession();
    return store;
  }

  startSession(options: SessionOptions): Session {
    this.endSession();
    const history = this.state.getState();
    const epochMs = this.clock.getEpochMs();
    const id = createNextId(history.sessionLog.sessions, epochMs);
    const session = createSession(id, new Date(epochMs).toISOString(), options);

    let log = history.sessionLog;
    if (log.sessions.length >= SESSIONS_PER_ARCHIVE) {
      this.repository.write({ collection: "sessions", index: log.archiveCount }, log.sessions);
      log = archiveSessions(log);
    }
    if (history.questions.length > 0) {
      const index = Number(history.questions[0].sessionId);
      this.repository.write({ collection: "questions", index }, history.questions);
    }
    const sessionLog = { ...log, sessions: [...log.sessions, session] };
    this.commit({ ...history, questions: [], sessionLog });
    return session;
  }

  /** Saves an answer of the open session, and ends the session after its last question. */
  recordQuestion(question: Question): void {
    const history = this.state.getState();
    const session = findOpenSession(history);
    if (session?.id !== question.sessionId) {
      throw new Error(`question.sessionId ${question.sessionId} is not the open session`);
    }
    const questions = [...history.questions, question];
    this.commit(applyQuestionToTables({ ...history, questions }, session, question));
    if (questions.length === session.questionCount) this.endSession();
  }

  /** Closes the open session, if there is one. */
  endSession(): void {
    const history = this.state.getState();
    const session = findOpenSession(history);
    if (!session) return;
    const closed = closeSession(session, this.listLoadedQuestions(session.id));
    const sessions = [...history.sessionLog.sessions.slice(0, -1), closed];
    this.commit({ ...history, sessionLog: { ...history.sessionLog, sessions } });
  }

  resetProgress(): void {
    this.repository.clearHistory();
    this.state.setState(EMPTY_HISTORY);
  }

  /** Returns a session's questions if they are in memory, otherwise an empty list. */
  private listLoadedQuestions(sessionId: string): Question[] {
    return this.state.getState().questions.filter((question) => question.sessionId === sessionId);
  }

  /** Rejects if the archive is unreadable. */
  async readQuestions(sessionId: string): Promise<Question[]> {
    const loaded = this.listLoadedQuestions(sessionId);
    if (loaded.length > 0) return loaded;
    const index = Number(sessionId);
    return (await this.repository.read({ collection: "questions", index }, questionsSchema)) ?? [];
  }

  /** Rejects if the archive is unreadable. */
  async readSessionArchive(index: number): Promise<Session[]> {
    return (await this.repository.read({ collection: "sessions", index }, sessionsSchema)) ?? [];
  }

  /** Closes a session left open by a process kill, whose last answer may be partly counted. */
  private recoverOpenSession(): void {
    const history = this.state.getState();
    const session = findOpenSession(history);
    // Without its questions the session would close with no answers; a later launch can read them.
    if (!session || this.repository.isLocked("questions")) return;
    const lastQuestion = this.listLoadedQuestions(session.id).at(-1);
    if (lastQuestion) this.commit(applyQuestionToTables(history, session, lastQuestion));
    this.endSession();
  }

  private commit(next: History): void {
    saveHistory(this.repository, this.state.getState(), next);
    this.state.setState(next);
  }
}
