import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { fitDisplayGeometry } from "@/components/Fretboard/fitGeometry";
import { Fretboard } from "@/components/Fretboard/Fretboard";
import type { MarkerSpec } from "@/components/Fretboard/Marker";
import { AppText } from "@/components/ui/AppText";
import { ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { Spacer } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useAnnouncement } from "@/hooks/useSystem";
import { formatPitchClass } from "@/lib/music/notes";
import { getFeedback } from "@/lib/quiz/quizMachine";

import { ListeningBar } from "./ListeningBar";
import { NoteFeedback } from "./NoteFeedback";
import { NoteKeypad } from "./NoteKeypad";
import { PlayAlongReadout } from "./PlayAlongReadout";
import type { QuestionProps } from "./questionProps";
import type { PlayAlongStore } from "./usePlayAlong";
import { useQuizGeometry } from "./useQuizGeometry";

/** The height of the prompt, the feedback line, the keypad or readout, and the gaps between them. */
const RESERVED_HEIGHT = { short: 302, regular: 440, tall: 600 };

export function FretToNoteQuestion({
  run,
  quiz,
  onAdvance,
  playAlong,
}: QuestionProps & { playAlong: PlayAlongStore | null }): ReactElement {
  const { t } = useTranslation();
  const { isShort, heightClass } = useLayout();
  const noteNames = useNoteNames();
  const board = useQuizGeometry(fitDisplayGeometry, run.session, RESERVED_HEIGHT[heightClass]);
  const feedback = getFeedback(quiz);
  const [position] = quiz.prompt.expectedPositions;
  const title = t("common.position", { ...position });
  useAnnouncement(feedback ? null : `${title}, ${t("quiz.whichNote")}`);

  const marker: MarkerSpec = feedback
    ? { ...position, kind: "correct", label: noteNames.formatPitchClass(feedback.targetPitchClass) }
    : { ...position, kind: "target", label: "?" };

  function handleKeyPress(pitchClass: number): void {
    if (feedback) onAdvance();
    else run.submitTappedAnswer(formatPitchClass(pitchClass, "sharp"));
  }

  return (
    <>
      <ScreenBody isCompact>
        <Spacer accessible role="heading" style={styles.prompt}>
          <AppText variant={isShort ? "heading" : "title"} isCentered>
            {title}
          </AppText>
          <AppText color="secondaryText" isCentered>
            {t("quiz.whichNote")}
          </AppText>
        </Spacer>
        <Fretboard {...board} markers={[marker]} focusFret={position.fret} focusKey={quiz.index} />
        <Spacer isCentered>
          {playAlong ? (
            <PlayAlongReadout store={playAlong} feedback={feedback}>
              <NoteFeedback feedback={feedback} />
            </PlayAlongReadout>
          ) : (
            <NoteFeedback feedback={feedback} />
          )}
        </Spacer>
      </ScreenBody>
      <ScreenFooter>
        {playAlong ? (
          <ListeningBar store={playAlong} />
        ) : (
          <NoteKeypad feedback={feedback} onPress={handleKeyPress} />
        )}
      </ScreenFooter>
      {feedback && (
        <Pressable
          role="button"
          aria-label={t("quiz.next")}
          onPress={onAdvance}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ prompt: { flexGrow: 0.6 } });
