import { createStore, type StoreApi } from "zustand/vanilla";

import { selectAdaptivePrompt } from "@/lib/learning/adaptiveSelection";
import { listPrompts, selectRandomPrompt } from "@/lib/quiz/prompts";
import {
  createQuizState,
  getElapsedMs,
  getFeedback,
  type QuizEvent,
  type QuizState,
  reduceQuiz,
} from "@/lib/quiz/quizMachine";
import { closeSession } from "@/lib/quiz/session";
import type { GivenAnswer, Prompt, Question, Session } from "@/lib/quiz/types";
import type { Clock } from "@/services/clock";

import { createMasteryMap } from "./history/history";
import type { HistoryStore } from "./history/historyStore";

/** A tap this soon after a phase change is the second half of a double tap. */
const DOUBLE_TAP_MS = 300;

interface QuizRunDependencies {
  history: HistoryStore;
  clock: Clock;
  random: () => number;
}

/** Drives the quiz state machine for one open session: selects prompts and saves answers. */
export class QuizRun {
  readonly state: StoreApi<QuizState>;
  private readonly prompts: Prompt[];

  constructor(
    readonly session: Session,
    private readonly dependencies: QuizRunDependencies,
  ) {
    this.prompts = listPrompts(session.setup, session.openNotes);
    const nowMs = dependencies.clock.getMonotonicMs();
    this.state = createStore(() => createQuizState(session.id, this.selectPrompt([]), nowMs));
  }

  /** Returns the unpaused time spent in the current phase, asking or feedback. */
  getElapsedMs(): number {
    return getElapsedMs(this.state.getState(), this.dependencies.clock.getMonotonicMs());
  }

  submitAnswer(givenAnswer: GivenAnswer): void {
    const { history, clock } = this.dependencies;
    const previous = this.state.getState();
    const answeredAt = new Date(clock.getEpochMs()).toISOString();
    const next = this.dispatch({ type: "answer", givenAnswer, answeredAt });
    if (next !== previous) history.recordQuestion(next.questions[next.index]);
  }

  /** Like `submitAnswer`, but ignores a tap that was aimed at the previous question's feedback. */
  submitTappedAnswer(givenAnswer: GivenAnswer): void {
    if (this.state.getState().index > 0 && this.getElapsedMs() < DOUBLE_TAP_MS) return;
    this.submitAnswer(givenAnswer);
  }

  /** Leaves the feedback phase: shows the next question, or calls `onFinish` after the last. */
  advance(onFinish: (endedSession: Session) => void): void {
    const state = this.state.getState();
    if (!getFeedback(state) || this.getElapsedMs() < DOUBLE_TAP_MS) return;
    if (state.questions.length === this.session.questionCount)
      onFinish(closeSession(this.session, state.questions));
    else this.dispatch({ type: "advance", prompt: this.selectPrompt(state.questions) });
  }

  setPaused(isPaused: boolean): void {
    this.dispatch({ type: isPaused ? "pause" : "resume" });
  }

  private dispatch(event: QuizEvent): QuizState {
    const next = reduceQuiz(this.state.getState(), event, this.dependencies.clock.getMonotonicMs());
    this.state.setState(next, true);
    return next;
  }

  private selectPrompt(asked: Question[]): Prompt {
    const { history, clock, random } = this.dependencies;
    const { setup, openNotes } = this.session;
    if (!setup.focusWeakSpots) return selectRandomPrompt(this.prompts, asked, random);
    const mastery = createMasteryMap(history.state.getState().mastery);
    const nowMs = clock.getEpochMs();
    return selectAdaptivePrompt({
      prompts: this.prompts,
      asked,
      openNotes,
      mastery,
      nowMs,
      random,
    });
  }
}
