import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { useSystemStatus } from "@/hooks/useSystem";
import { getFeedback, isPaused } from "@/lib/quiz/quizMachine";
import type { QuizSetup } from "@/lib/quiz/types";
import type { QuizRun } from "@/store/quizRun";

/** Returns null when feedback stays until the player moves on. */
function getFeedbackDurationMs(
  { mode, answerMethod }: QuizSetup,
  isCorrect: boolean,
): number | null {
  if (mode === "fretToNote") return 1000;
  if (answerMethod === "tap") return null;
  return isCorrect ? 1500 : 4000;
}

/** Calls `onAdvance` once feedback has shown long enough, unless a screen reader is reading it. */
export function useAutoAdvance(run: QuizRun, onAdvance: () => void): void {
  const isScreenReaderEnabled = useSystemStatus("isScreenReaderEnabled");
  const feedback = useStore(run.state, (quiz) => (isPaused(quiz) ? undefined : getFeedback(quiz)));
  const handleTimeout = useEffectEvent(onAdvance);

  useEffect(() => {
    if (!feedback || isScreenReaderEnabled) return;
    const durationMs = getFeedbackDurationMs(run.session.setup, feedback.correct);
    if (durationMs === null) return;
    const timeout = setTimeout(handleTimeout, durationMs - run.getElapsedMs());
    return () => clearTimeout(timeout);
  }, [run, feedback, isScreenReaderEnabled]);
}
