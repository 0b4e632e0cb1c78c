import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Stack";
import { useAnnouncement } from "@/hooks/useSystem";
import type { SelectionGrade } from "@/lib/quiz/grading";

/** The counts of correct, missed and wrong positions. */
export function SelectionFeedback({ grade }: { grade: SelectionGrade }): ReactElement {
  const { t } = useTranslation();
  const mistakes = [
    { color: "warning", count: grade.missed.length, key: "quiz.missedCount" },
    { color: "error", count: grade.wrong.length, key: "quiz.wrongCount" },
  ] as const;
  const mistakeParts = mistakes
    .filter(({ count }) => count > 0)
    .map(({ color, count, key }) => ({ color, text: t(key, { count }) }));
  const correctCount = grade.found.length;
  const correctText =
    mistakeParts.length === 0
      ? t("quiz.allFound", { count: correctCount })
      : t("quiz.correctCount", { correctCount });
  const parts = [{ color: "success", text: correctText } as const, ...mistakeParts];
  useAnnouncement(parts.map(({ text }) => text).join(", "));
  return (
    <Row accessible isFlexible style={styles.counts}>
      {parts.map(({ color, text }) => (
        <AppText key={color} variant="captionBold" color={color}>
          {text}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ counts: { flexWrap: "wrap", rowGap: 0 } });
