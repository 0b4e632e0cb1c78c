import { gradeAnswer } from "./grading";
import type { GivenAnswer, Prompt, Question } from "./types";

export interface QuizState {
  sessionId: string;
  /** Zero-based index of `prompt`. */
  index: number;
  prompt: Prompt;
  /** Answered questions in order. During feedback the last one answers `prompt`. */
  questions: Question[];
  /** Unpaused time spent in the current phase, asking or feedback, before `resumedAtMs`. */
  accumulatedMs: number;
  /** Monotonic time at which the phase timer last started; null while paused. */
  resumedAtMs: number | null;
}

export type QuizEvent =
  | { type: "answer"; givenAnswer: GivenAnswer; answeredAt: string }
  | { type: "advance"; prompt: Prompt }
  | { type: "pause" }
  | { type: "resume" };

export function createQuizState(sessionId: string, prompt: Prompt, nowMs: number): QuizState {
  return { sessionId, index: 0, prompt, questions: [], accumulatedMs: 0, resumedAtMs: nowMs };
}

export function isPaused(state: QuizState): boolean {
  return state.resumedAtMs === null;
}

/** Returns the graded current question during feedback, and undefined while it is being asked. */
export function getFeedback(state: QuizState): Question | undefined {
  return state.questions.at(state.index);
}

/** Returns the unpaused time spent in the current phase, asking or feedback. */
export function getElapsedMs({ accumulatedMs, resumedAtMs }: QuizState, nowMs: number): number {
  return accumulatedMs + (resumedAtMs === null ? 0 : nowMs - resumedAtMs);
}

/** Applies `event` at monotonic time `nowMs`. An event that does not apply returns `state`. */
export function reduceQuiz(state: QuizState, event: QuizEvent, nowMs: number): QuizState {
  if (isPaused(state)) return event.type === "resume" ? { ...state, resumedAtMs: nowMs } : state;

  switch (event.type) {
    case "answer": {
      if (getFeedback(state)) return state;
      const question: Question = {
        id: `${state.sessionId}-${state.index}`,
        sessionId: state.sessionId,
        index: state.index,
        ...state.prompt,
        givenAnswer: event.givenAnswer,
        correct: gradeAnswer(state.prompt, event.givenAnswer),
        responseMs: Math.round(getElapsedMs(state, nowMs)),
        answeredAt: event.answeredAt,
      };
      return {
        ...state,
        questions: [...state.questions, question],
        accumulatedMs: 0,
        resumedAtMs: nowMs,
      };
    }
    case "advance":
      if (!getFeedback(state)) return state;
      return {
        ...state,
        index: state.index + 1,
        prompt: event.prompt,
        accumulatedMs: 0,
        resumedAtMs: nowMs,
      };
    case "pause":
      return { ...state, accumulatedMs: getElapsedMs(state, nowMs), resumedAtMs: null };
    case "resume":
      return state;
  }
}
