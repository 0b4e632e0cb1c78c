import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useAnnouncement } from "@/hooks/useSystem";
import { getFeedback, type QuizState } from "@/lib/quiz/quizMachine";
import { formatForSpeech } from "@/locales/format";

export function FindNoteTitle({ quiz }: { quiz: QuizState }): ReactElement {
  const { t } = useTranslation();
  const note = useNoteNames().formatPitchClass(quiz.prompt.targetPitchClass);
  const title = `${t("quiz.findAllFrets")} ${note}`;
  useAnnouncement(getFeedback(quiz) ? null : title);
  return (
    <AppText variant="heading" role="heading" aria-label={formatForSpeech(title)} isCentered>
      {`${t("quiz.findAllFrets")} `}
      <AppText variant="heading" color="accent">
        {note}
      </AppText>
    </AppText>
  );
}
