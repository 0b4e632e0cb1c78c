import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { fitDisplayGeometry } from "@/components/Fretboard/fitGeometry";
import { Fretboard } from "@/components/Fretboard/Fretboard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { Column, Row, Spacer } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useAnnouncement } from "@/hooks/useSystem";
import { gradeSelection } from "@/lib/quiz/grading";
import { listFoundPositions } from "@/lib/quiz/playAlong";
import { getFeedback } from "@/lib/quiz/quizMachine";

import { FindNoteTitle } from "./FindNoteTitle";
import { findFirstMistakeFret, listGradedMarkers } from "./gradedMarkers";
import { ListeningBar } from "./ListeningBar";
import { PlayAlongReadout } from "./PlayAlongReadout";
import type { QuestionProps } from "./questionProps";
import { SelectionFeedback } from "./SelectionFeedback";
import type { PlayAlongStore } from "./usePlayAlong";
import { useQuizGeometry } from "./useQuizGeometry";

/** The height of the title, the readout, the footer and the gaps between them. */
const RESERVED_HEIGHT = { short: 302, regular: 420, tall: 600 };

export function NoteToFretsPlayQuestion({
  run,
  quiz,
  onAdvance,
  playAlong,
}: QuestionProps & { playAlong: PlayAlongStore }): ReactElement {
  const { t } = useTranslation();
  const { isShort, heightClass } = useLayout();
  const { formatNote, formatPitchClass } = useNoteNames();
  const board = useQuizGeometry(fitDisplayGeometry, run.session, RESERVED_HEIGHT[heightClass]);
  const matchedMidis = useStore(playAlong, (state) => state.matchedMidis);
  const { prompt } = quiz;
  const { openNotes } = run.session;
  const feedback = getFeedback(quiz);

  const found = listFoundPositions(matchedMidis, prompt, openNotes);
  const grade = gradeSelection(prompt, found);
  const markers = listGradedMarkers(
    feedback ? grade : { ...grade, missed: [] },
    formatPitchClass(prompt.targetPitchClass),
  );
  const lastFound = listFoundPositions(matchedMidis.slice(-1), prompt, openNotes);
  const lastFoundText =
    lastFound.length > 0
      ? t("quiz.pitchFound", {
          count: lastFound.length,
          note: formatNote(matchedMidis[matchedMidis.length - 1]),
          ...lastFound[0],
        })
      : null;
  useAnnouncement(lastFoundText);

  return (
    <>
      <ScreenBody isCompact>
        <Spacer>
          <FindNoteTitle quiz={quiz} />
          <AppText variant={isShort ? "caption" : "body"} color="secondaryText" isCentered>
            {lastFoundText ?? t("quiz.playEachOctave")}
          </AppText>
        </Spacer>
        <Fretboard
          {...board}
          markers={markers}
          focusFret={(feedback && findFirstMistakeFret(grade)) ?? lastFound.at(0)?.fret}
        />
        <Spacer>
          <PlayAlongReadout store={playAlong} feedback={feedback} />
        </Spacer>
      </ScreenBody>
      <ScreenFooter>
        <Row>
          {feedback ? (
            <SelectionFeedback grade={grade} />
          ) : (
            <Column isFlexible>
              <ListeningBar
                store={playAlong}
                status={t("quiz.foundCount", {
                  foundCount: found.length,
                  positionCount: prompt.expectedPositions.length,
                })}
              />
            </Column>
          )}
          <Button
            variant={feedback ? "primary" : "secondary"}
            label={t(feedback ? "quiz.next" : "quiz.giveUp")}
            onPress={feedback ? onAdvance : () => run.submitTappedAnswer(found)}
            style={styles.button}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 100 } });
