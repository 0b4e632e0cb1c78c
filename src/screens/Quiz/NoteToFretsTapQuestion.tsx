import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { fitTappableGeometry } from "@/components/Fretboard/fitGeometry";
import { Fretboard } from "@/components/Fretboard/Fretboard";
import type { MarkerSpec } from "@/components/Fretboard/Marker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { Column, Row, Spacer } from "@/components/ui/Stack";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useHaptics } from "@/hooks/useSystem";
import { getPositionKey, includesPosition, type Position } from "@/lib/music/positions";
import { gradeSelection } from "@/lib/quiz/grading";
import { getFeedback } from "@/lib/quiz/quizMachine";

import { FindNoteTitle } from "./FindNoteTitle";
import { findFirstMistakeFret, listGradedMarkers } from "./gradedMarkers";
import type { QuestionProps } from "./questionProps";
import { SelectionFeedback } from "./SelectionFeedback";
import { useQuizGeometry } from "./useQuizGeometry";

/** The height of the title, the footer and the gaps around the board. */
const RESERVED_HEIGHT = 116;

export function NoteToFretsTapQuestion({ run, quiz, onAdvance }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { formatPitchClass } = useNoteNames();
  const playHaptic = useHaptics();
  const board = useQuizGeometry(fitTappableGeometry, run.session, RESERVED_HEIGHT);
  const [selections, setSelections] = useState<Record<number, Position[]>>({});
  const selected = selections[quiz.index] ?? [];

  const togglePosition = useCallback(
    (toggled: Position) => {
      const current = run.state.getState();
      if (getFeedback(current)) return;
      playHaptic("tap");
      setSelections(({ [current.index]: positions = [] }) => ({
        [current.index]: includesPosition(positions, toggled)
          ? positions.filter((position) => getPositionKey(position) !== getPositionKey(toggled))
          : [...positions, toggled],
      }));
    },
    [run, playHaptic],
  );

  const feedback = getFeedback(quiz);
  const grade = feedback && gradeSelection(feedback, feedback.givenAnswer);
  const markers = grade
    ? listGradedMarkers(grade, formatPitchClass(quiz.prompt.targetPitchClass))
    : selected.map((position): MarkerSpec => ({ ...position, kind: "selected" }));
  const mistakeFret = grade && findFirstMistakeFret(grade);

  function getVerdict(position: Position): string | undefined {
    if (!grade) return undefined;
    const verdict = (["found", "missed", "wrong"] as const).find((name) =>
      includesPosition(grade[name], position),
    );
    return verdict && t(`quiz.cellVerdict.${verdict}`);
  }

  return (
    <>
      <ScreenBody isCompact>
        <Spacer>
          <FindNoteTitle quiz={quiz} />
        </Spacer>
        <Fretboard
          {...board}
          markers={markers}
          focusFret={mistakeFret}
          focusKey={`${quiz.index}:${mistakeFret}`}
          cells={{
            onPress: togglePosition,
            isChecked: (position) => includesPosition(selected, position),
            getDescription: getVerdict,
          }}
        />
        <Spacer />
      </ScreenBody>
      <ScreenFooter>
        <Row>
          {grade ? (
            <SelectionFeedback grade={grade} />
          ) : (
            <Column isFlexible>
              <AppText variant="caption" color="secondaryText" isNumeric>
                {t("quiz.selectedCount", { count: selected.length })}
              </AppText>
            </Column>
          )}
          <Button
            label={t(grade ? "quiz.next" : "quiz.submit")}
            hasHaptic={grade !== undefined}
            disabled={selected.length === 0}
            onPress={grade ? onAdvance : () => run.submitTappedAnswer(selected)}
            style={styles.button}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 120 } });
