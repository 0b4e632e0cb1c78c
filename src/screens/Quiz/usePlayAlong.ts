import { useEffect, useEffectEvent, useState } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type Microphone, useMicrophone } from "@/hooks/useMicrophone";
import { useSetting } from "@/hooks/usePreferences";
import {
  ANSWER_TIMEOUT_MS,
  getCompletedAnswer,
  getTimeoutAnswer,
  INITIAL_PLAY_ALONG_STATE,
  type PlayAlongContext,
  type PlayAlongState,
  reducePlayAlong,
} from "@/lib/quiz/playAlong";
import { getFeedback, isPaused } from "@/lib/quiz/quizMachine";
import type { QuizRun } from "@/store/quizRun";

const TIMER_INTERVAL_MS = 100;

interface PlayAlongSnapshot extends PlayAlongState {
  rms: number;
  /** The phase time from which the timeout counts. */
  timeoutOriginMs: number;
  remainingMs: number;
}

/** Updated on every frame, so components subscribe to the fields that they show. */
export type PlayAlongStore = StoreApi<PlayAlongSnapshot>;

const INITIAL_SNAPSHOT: PlayAlongSnapshot = {
  ...INITIAL_PLAY_ALONG_STATE,
  rms: 0,
  timeoutOriginMs: 0,
  remainingMs: ANSWER_TIMEOUT_MS,
};

/** Answers the questions of `run` from the microphone, or by timeout, while `isEnabled`. */
export function usePlayAlong(
  run: QuizRun,
  isEnabled: boolean,
): { store: PlayAlongStore; microphone: Microphone } {
  const a4Hz = useSetting("a4Hz");
  const [store] = useState(() => createStore(() => INITIAL_SNAPSHOT));

  /** Returns null unless a question is waiting for its answer. */
  function getOpenContext(): PlayAlongContext | null {
    const quiz = run.state.getState();
    if (isPaused(quiz) || getFeedback(quiz)) return null;
    return { prompt: quiz.prompt, openNotes: run.session.openNotes, a4Hz };
  }

  const microphone = useMicrophone(isEnabled, (reading, frameDurationMs) => {
    const context = getOpenContext();
    if (!context) return;
    const next = reducePlayAlong(store.getState(), reading, frameDurationMs, context);
    // Note to Frets has no time limit as long as frames arrive.
    const timeoutOriginMs = context.prompt.kind === "noteToFrets" ? run.getElapsedMs() : 0;
    store.setState({ ...next, rms: reading.rms, timeoutOriginMs });
    const answer = getCompletedAnswer(next, context);
    if (answer !== undefined) run.submitAnswer(answer);
  });

  const updateTimeout = useEffectEvent(() => {
    const context = getOpenContext();
    if (!context) return;
    const remainingMs = ANSWER_TIMEOUT_MS - (run.getElapsedMs() - store.getState().timeoutOriginMs);
    store.setState({ remainingMs: Math.max(remainingMs, 0) });
    if (remainingMs <= 0) run.submitAnswer(getTimeoutAnswer(store.getState(), context));
  });

  useEffect(() => {
    if (!isEnabled) return;
    const interval = setInterval(updateTimeout, TIMER_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isEnabled]);

  useEffect(() => {
    if (!microphone.isListening) store.setState({ note: null, rms: 0 });
  }, [store, microphone.isListening]);

  useEffect(
    () =>
      run.state.subscribe((quiz, previous) => {
        if (quiz.index !== previous.index) store.setState(INITIAL_SNAPSHOT);
      }),
    [run, store],
  );

  return { store, microphone };
}
