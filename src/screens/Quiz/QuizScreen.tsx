import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { MicrophoneProblemState } from "@/components/MicrophoneProblemState";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { PauseIcon } from "@/components/ui/icons";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stack";
import { useAppContext } from "@/hooks/useAppContext";
import { useLeaveConfirmation } from "@/hooks/useLeaveConfirmation";
import { useHaptics } from "@/hooks/useSystem";
import { getFeedback } from "@/lib/quiz/quizMachine";
import type { ScreenProps } from "@/navigation/routes";
import { QuizRun } from "@/store/quizRun";

import { FretToNoteQuestion } from "./FretToNoteQuestion";
import { NoteToFretsPlayQuestion } from "./NoteToFretsPlayQuestion";
import { NoteToFretsTapQuestion } from "./NoteToFretsTapQuestion";
import { QuizHeader } from "./QuizHeader";
import { useAutoAdvance } from "./useAutoAdvance";
import { usePlayAlong } from "./usePlayAlong";

export function QuizScreen({ route, navigation }: ScreenProps<"Quiz">): ReactElement {
  const { t } = useTranslation();
  const { history, clock, random, system } = useAppContext();
  const playHaptic = useHaptics();
  const { session } = route.params;
  const [run] = useState(() => new QuizRun(session, { history, clock, random }));
  const quiz = useStore(run.state);
  const feedback = getFeedback(quiz);
  const leave = useLeaveConfirmation(quiz.questions.length < session.questionCount);

  // Set on backgrounding and cleared only by the Resume button.
  const [isSuspended, setIsSuspended] = useState(false);
  useEffect(
    () =>
      system.status.subscribe(({ isForeground }) => {
        if (isForeground) return;
        // The process can be suspended before React renders, so the timer stops here.
        run.setPaused(true);
        setIsSuspended(true);
      }),
    [system, run],
  );

  const isPlayAlong = session.setup.answerMethod === "play";
  const { store: playAlong, microphone } = usePlayAlong(
    run,
    isPlayAlong && !isSuspended && !leave.isPending,
  );
  const microphoneProblem = isPlayAlong ? microphone.problem : null;
  const isPaused = isSuspended || leave.isPending || microphoneProblem !== null;
  useEffect(() => run.setPaused(isPaused), [run, isPaused]);

  useEffect(() => {
    if (feedback) playHaptic(feedback.correct ? "success" : "error");
  }, [feedback, playHaptic]);

  function handleAdvance(): void {
    run.advance((endedSession) => navigation.replace("QuizResult", { session: endedSession }));
  }
  useAutoAdvance(run, handleAdvance);

  function renderQuestion(): ReactElement {
    const props = { run, quiz, onAdvance: handleAdvance };
    if (session.setup.mode === "fretToNote")
      return <FretToNoteQuestion {...props} playAlong={isPlayAlong ? playAlong : null} />;
    return isPlayAlong ? (
      <NoteToFretsPlayQuestion {...props} playAlong={playAlong} />
    ) : (
      <NoteToFretsTapQuestion {...props} />
    );
  }

  return (
    <Screen header={<QuizHeader quiz={quiz} questionCount={session.questionCount} />}>
      <Column isFlexible>
        {/* Hidden rather than unmounted, so that the selection and scroll offset survive a pause. */}
        <Column isFlexible aria-hidden={isPaused} style={isPaused && styles.hidden}>
          {renderQuestion()}
        </Column>
        {isPaused && !leave.isPending && (
          <View style={StyleSheet.absoluteFill}>
            <ScreenBody>
              {microphoneProblem ? (
                <MicrophoneProblemState
                  problem={microphoneProblem}
                  onResolve={microphone.resolveProblem}
                />
              ) : (
                <EmptyState
                  icon={PauseIcon}
                  title={t("quiz.paused")}
                  message={t("quiz.pausedMessage")}
                >
                  <Button label={t("quiz.resume")} onPress={() => setIsSuspended(false)} />
                </EmptyState>
              )}
            </ScreenBody>
          </View>
        )}
      </Column>
      <ConfirmSheet
        isVisible={leave.isPending}
        title={t("quiz.quitTitle")}
        message={t("quiz.quitMessage", { count: quiz.questions.length })}
        confirmLabel={t("quiz.quitConfirm")}
        cancelLabel={t("quiz.quitCancel")}
        onConfirm={() => {
          history.endSession();
          leave.confirm();
        }}
        onCancel={leave.cancel}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: "none" } });
