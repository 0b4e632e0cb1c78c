import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Grid } from "@/components/ui/Grid";
import { ScreenFooter } from "@/components/ui/Screen";
import { useLayout } from "@/hooks/useLayout";
import { useLessonPath } from "@/hooks/useLessonPath";
import { useStartQuiz } from "@/hooks/useStartQuiz";
import type { Session } from "@/lib/quiz/types";

export function ResultActions({
  session,
  isFromHistory,
}: {
  session: Session;
  isFromHistory: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startQuiz = useStartQuiz();
  const { isShort } = useLayout();
  const { entries } = useLessonPath();
  const { tuningId, tuningName, stringCount, openNotes, setup, lessonId } = session;

  const current = isFromHistory ? undefined : entries.find(({ lesson }) => lesson.id === lessonId);
  const next = current && entries.at(current.number);
  const isLessonMastered =
    current !== undefined && current.progress.masteredCount === current.progress.totalCount;
  const isNextPrimary = next !== undefined && isLessonMastered;

  function handleRetry(): void {
    startQuiz({
      tuning: { id: tuningId, name: tuningName, stringCount, openNotes },
      setup,
      lessonId,
    });
  }

  return (
    <ScreenFooter>
      {next && (
        <Button
          variant={isNextPrimary ? "primary" : "secondary"}
          label={t("result.nextLesson")}
          onPress={() =>
            navigation.dispatch(StackActions.replace("Lesson", { lessonId: next.lesson.id }))
          }
        />
      )}
      <Grid columnCount={isShort || next ? 2 : 1}>
        <Button
          variant={isNextPrimary ? "secondary" : "primary"}
          label={t("result.retry")}
          onPress={handleRetry}
        />
        <Button
          variant="secondary"
          label={t("result.home")}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </Grid>
    </ScreenFooter>
  );
}
