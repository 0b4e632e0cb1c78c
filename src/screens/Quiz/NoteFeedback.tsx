import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { CircleCheckIcon, CircleXIcon } from "@/components/ui/icons";
import { Row } from "@/components/ui/Stack";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useAnnouncement } from "@/hooks/useSystem";
import { getAnsweredPitchClass } from "@/lib/quiz/grading";
import type { Question } from "@/lib/quiz/types";

/** The verdict on a Fret to Note answer. Keeps its height while there is none. */
export function NoteFeedback({ feedback }: { feedback: Question | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatPitchClass } = useNoteNames();

  function formatMessage({ correct, targetPitchClass, givenAnswer }: Question): string {
    const note = formatPitchClass(targetPitchClass);
    const answered = getAnsweredPitchClass(givenAnswer);
    if (correct) return t("quiz.correctNote", { note });
    return answered === null
      ? t("quiz.timedOut", { note })
      : t("quiz.wrongNote", { note, answer: formatPitchClass(answered) });
  }

  const message = feedback ? formatMessage(feedback) : null;
  useAnnouncement(message);
  const color = feedback?.correct ? "success" : "error";
  return (
    <Row style={styles.line}>
      {feedback && (
        <>
          <Icon glyph={feedback.correct ? CircleCheckIcon : CircleXIcon} color={color} />
          <AppText variant="headline" color={color} style={styles.message}>
            {message}
          </AppText>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { minHeight: 30 }, message: { flexShrink: 1 } });
