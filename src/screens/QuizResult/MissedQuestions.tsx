import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { NoteLabel } from "@/components/NoteLabel";
import { TextButton } from "@/components/ui/Button";
import { CardHeader, ListCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { CheckIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { useAppContext } from "@/hooks/useAppContext";
import { useNoteNames } from "@/hooks/useNoteNames";
import type { Position } from "@/lib/music/positions";
import { getAnsweredPitchClass, gradeSelection } from "@/lib/quiz/grading";
import type { AnswerMethod, Question, Session } from "@/lib/quiz/types";
import { radius, spacing } from "@/themes/theme";
import { createStyleHook, useColors } from "@/themes/useTheme";

/** A long list of wrong picks is cut to this many; the row's title has the full count. */
const MAX_LISTED_POSITIONS = 4;

export function MissedQuestions({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { history } = useAppContext();
  const [questions, setQuestions] = useState<Question[] | "loading" | "failed">("loading");
  const loadQuestions = useCallback(() => {
    history.readQuestions(session.id).then(setQuestions, () => setQuestions("failed"));
  }, [history, session.id]);
  useEffect(loadQuestions, [loadQuestions]);

  if (session.correctCount === session.answeredCount) {
    return (
      <ListCard>
        <ListRow
          leading={<IconBadge glyph={CheckIcon} color="success" />}
          title={t("result.noMisses")}
          subtitle={t("result.noMissesDetail")}
        />
      </ListCard>
    );
  }
  if (questions === "loading")
    return (
      <ActivityIndicator accessibilityLabel={t("common.loading")} color={colors.secondaryText} />
    );
  if (questions === "failed" || questions.length === 0) {
    return (
      <Notice message={t("result.questionsUnreadable")}>
        <TextButton label={t("common.tryAgain")} onPress={loadQuestions} />
      </Notice>
    );
  }
  return (
    <ListCard>
      <View style={styles.header}>
        <CardHeader title={t("result.missed")} />
      </View>
      {questions
        .filter((question) => !question.correct)
        .map((question) => (
          <MissedQuestionRow
            key={question.id}
            question={question}
            answerMethod={session.setup.answerMethod}
          />
        ))}
    </ListCard>
  );
}

function MissedQuestionRow({
  question,
  answerMethod,
}: {
  question: Question;
  answerMethod: AnswerMethod;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPitchClass } = useNoteNames();
  const { givenAnswer } = question;

  function describeNoteAnswer(): { title: string; subtitle: string } {
    const title = t("common.position", { ...question.expectedPositions[0] });
    const answered = getAnsweredPitchClass(givenAnswer);
    if (answered !== null)
      return {
        title,
        subtitle: t(`result.answered.${answerMethod}`, { note: formatPitchClass(answered) }),
      };
    return { title, subtitle: t(givenAnswer === null ? "result.nothingHeard" : "result.timedOut") };
  }

  function formatPositions(positions: Position[]): string {
    const names = positions
      .slice(0, MAX_LISTED_POSITIONS)
      .map((position) => t("common.shortPosition", { ...position }));
    return `${names.join(", ")}${positions.length > names.length ? ", …" : ""}`;
  }

  function describeSelection(): { title: string; subtitle: string } {
    const grade = gradeSelection(question, givenAnswer);
    const kinds = (["missed", "wrong"] as const).filter((kind) => grade[kind].length > 0);
    return {
      title: kinds.map((kind) => t(`quiz.${kind}Count`, { count: grade[kind].length })).join(" · "),
      subtitle: kinds
        .map((kind) => t(`result.positions.${kind}`, { positions: formatPositions(grade[kind]) }))
        .join("\n"),
    };
  }

  return (
    <ListRow
      leading={
        <View style={styles.note}>
          <NoteLabel note={question.targetPitchClass} variant="label" isStacked />
        </View>
      }
      {...(question.kind === "fretToNote" ? describeNoteAnswer() : describeSelection())}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { paddingVertical: spacing.md },
  note: {
    minWidth: 38,
    minHeight: 38,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
    alignItems: "center",
    justifyContent: "center",
  },
}));
