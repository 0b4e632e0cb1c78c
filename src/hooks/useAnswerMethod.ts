import type { AnswerMethod } from "@/lib/quiz/types";

import { useMicrophonePermission } from "./useMicrophonePermission";

export interface AnswerMethodChoice {
  /** The preferred method, or "tap" while the microphone is denied. */
  answerMethod: AnswerMethod;
  isPlayAlongDenied: boolean;
  selectAnswerMethod(answerMethod: AnswerMethod): void;
}

/** Asks for the microphone permission when the player selects play-along. */
export function useAnswerMethod(
  preferred: AnswerMethod,
  onChange: (answerMethod: AnswerMethod) => void,
): AnswerMethodChoice {
  const { permission, requestPermission } = useMicrophonePermission();
  const isPlayAlongDenied = permission === "denied";
  return {
    answerMethod: isPlayAlongDenied ? "tap" : preferred,
    isPlayAlongDenied,
    selectAnswerMethod(answerMethod) {
      onChange(answerMethod);
      if (answerMethod === "play") requestPermission();
    },
  };
}
