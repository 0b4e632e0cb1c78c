import type { Position, Region } from "@/lib/music/positions";
import type { StringCount } from "@/lib/music/tunings";

export const QUIZ_MODES = ["fretToNote", "noteToFrets"] as const;
export type QuizMode = (typeof QUIZ_MODES)[number];

export const ANSWER_METHODS = ["tap", "play"] as const;
export type AnswerMethod = (typeof ANSWER_METHODS)[number];

export const QUESTION_COUNTS = [10, 20, 30] as const;
type QuestionCount = (typeof QUESTION_COUNTS)[number];

export interface QuizSetup extends Region {
  mode: QuizMode;
  questionCount: QuestionCount;
  answerMethod: AnswerMethod;
  naturalsOnly: boolean;
  /** Selects questions adaptively instead of uniformly at random. */
  focusWeakSpots: boolean;
  /** Limits the quiz to these pitch classes; null allows all twelve. */
  pitchClasses: number[] | null;
}

/** An unanswered question. `string` and `fret` are null in Note to Frets. */
export interface Prompt {
  kind: QuizMode;
  string: number | null;
  fret: number | null;
  targetPitchClass: number;
  expectedPositions: Position[];
}

/**
 * A note name with "sharp" naming in Fret to Note, or the selected positions in Note to Frets.
 * After a play-along timeout it is null if no note was detected, and "" if the only note detected
 * was the target, out of tune or too short.
 */
export type GivenAnswer = string | Position[] | null;

export interface Question extends Prompt {
  id: string;
  sessionId: string;
  /** Zero-based index within the session. */
  index: number;
  givenAnswer: GivenAnswer;
  correct: boolean;
  /** Excludes paused time. */
  responseMs: number;
  answeredAt: string;
}

export interface Session {
  id: string;
  tuningId: string;
  /** `tuningName` and `openNotes` are copies, so editing the tuning does not alter history. */
  tuningName: string;
  openNotes: number[];
  stringCount: StringCount;
  setup: QuizSetup;
  lessonId: string | null;
  startedAt: string;
  endedAt: string | null;
  status: "inProgress" | "completed" | "abandoned";
  correctCount: number;
  answeredCount: number;
  questionCount: number;
  totalResponseMs: number;
}

/** The evidence that one answer gives about one position. */
export interface PositionAttempt extends Position {
  openNote: number;
  correct: boolean;
  /** In Note to Frets, the question's response time divided by its expected position count. */
  responseMs: number;
  countsTowardMastery: boolean;
}
