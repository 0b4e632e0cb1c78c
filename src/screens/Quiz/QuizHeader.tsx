import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Header } from "@/components/ui/Header";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { CheckIcon, XIcon } from "@/components/ui/icons";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Stack";
import type { QuizState } from "@/lib/quiz/quizMachine";
import { spacing } from "@/themes/theme";

export const QUIZ_HEADER_HEIGHT = 72;

export function QuizHeader({
  quiz,
  questionCount,
}: {
  quiz: QuizState;
  questionCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const correctCount = quiz.questions.filter((question) => question.correct).length;
  return (
    <>
      <Header
        title={t("quiz.progress", { number: quiz.index + 1, questionCount })}
        leading={
          <IconButton icon={XIcon} label={t("quiz.quit")} onPress={() => navigation.goBack()} />
        }
        trailing={
          <Row gap="xs" accessible aria-label={t("quiz.correctCount", { correctCount })}>
            <Icon glyph={CheckIcon} color="secondaryText" size={14} />
            <AppText color="secondaryText" isNumeric>
              {correctCount}
            </AppText>
          </Row>
        }
      />
      <ProgressBar fraction={quiz.questions.length / questionCount} height={4} style={styles.bar} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
