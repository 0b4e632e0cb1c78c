import { type ReactElement, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AnswerMethodRow } from "@/components/AnswerMethodRow";
import { fitDisplayGeometry, type FitOptions } from "@/components/Fretboard/fitGeometry";
import { Fretboard } from "@/components/Fretboard/Fretboard";
import type { Geometry } from "@/components/Fretboard/geometry";
import type { MarkerSpec } from "@/components/Fretboard/Marker";
import { useGeometry } from "@/components/Fretboard/useGeometry";
import { ModePicker } from "@/components/ModePicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card, ListCard } from "@/components/ui/Card";
import { Header } from "@/components/ui/Header";
import { IconBadge } from "@/components/ui/Icon";
import { GuitarIcon, LightbulbIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stack";
import { useAnswerMethod } from "@/hooks/useAnswerMethod";
import { useAppContext } from "@/hooks/useAppContext";
import { useLayout } from "@/hooks/useLayout";
import { useLessonPath } from "@/hooks/useLessonPath";
import { useActiveTuning, usePreferences } from "@/hooks/usePreferences";
import { useStartQuiz } from "@/hooks/useStartQuiz";
import { createLessonSetup } from "@/lib/learning/lessons";
import { findMastery, isMastered } from "@/lib/learning/mastery";
import { formatPitchClass } from "@/lib/music/notes";
import { getPitchClassAt } from "@/lib/music/positions";
import { formatForSpeech } from "@/locales/format";
import { formatLessonTitle, formatTip } from "@/locales/lessonText";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/themes/theme";

const STRING_SPACINGS = { short: 26, regular: 32, tall: 64 };
/** Narrower frets would make the note names too small to study, so the board scrolls instead. */
const MIN_FRET_SPACINGS = { sharp: 24, flat: 24, both: 32 };

export function LessonScreen({ route }: ScreenProps<"Lesson">): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useAppContext();
  const { contentWidth, heightClass } = useLayout();
  const startQuiz = useStartQuiz();
  const tuning = useActiveTuning();
  const { stringCount, openNotes } = tuning;
  const { lessonMode, lessonAnswerMethod, noteNaming } = usePreferences(({ settings }) => settings);
  const choice = useAnswerMethod(lessonAnswerMethod, (method) =>
    preferences.updateSettings({ lessonAnswerMethod: method }),
  );
  const { entries, recommended, masteryState } = useLessonPath();
  const { lesson, number, progress } =
    entries.find((entry) => entry.lesson.id === route.params.lessonId) ?? recommended;
  const fitGeometry = useCallback(
    (options: FitOptions): Geometry => {
      const fitted = fitDisplayGeometry(options);
      return {
        ...fitted,
        fretSpacing: Math.max(fitted.fretSpacing, MIN_FRET_SPACINGS[noteNaming]),
      };
    },
    [noteNaming],
  );
  const geometry = useGeometry(fitGeometry, {
    ...lesson,
    stringCount,
    width: contentWidth,
    height: (stringCount + 1) * STRING_SPACINGS[heightClass],
  });

  const markers = lesson.positions.map((position): MarkerSpec => ({
    ...position,
    kind: isMastered(findMastery(masteryState.mastery, openNotes, position)) ? "mastered" : "note",
    label: formatPitchClass(getPitchClassAt(openNotes, position), noteNaming),
  }));
  const boardSummary = markers
    .map((marker) => `${t("common.position", { ...marker })}: ${marker.label}`)
    .join(". ");

  function handleStart(): void {
    startQuiz({
      tuning,
      setup: createLessonSetup(lesson, lessonMode, choice.answerMethod),
      lessonId: lesson.id,
    });
  }

  return (
    <Screen header={<Header title={t("learn.lessonNumber", { number })} />}>
      <ScreenBody hasFooter>
        <Column>
          <AppText variant="title" role="heading">
            {formatLessonTitle(lesson, openNotes, noteNaming)}
          </AppText>
          <AppText color="secondaryText">{`${t(`learn.sections.${lesson.section}`)} · ${t("learn.masteredCount", { ...progress })}`}</AppText>
        </Column>
        <Column accessible role="img" aria-label={formatForSpeech(boardSummary)}>
          <Fretboard
            geometry={geometry}
            availableLength={contentWidth}
            activeStrings={lesson.strings}
            markers={markers}
          />
        </Column>
        <ListCard>
          {number === 1 && (
            <ListRow
              leading={<IconBadge glyph={GuitarIcon} color="blue" />}
              title={t("lesson.basicsTitle")}
              subtitle={t("lesson.basics", { stringCount })}
            />
          )}
          <ListRow
            leading={<IconBadge glyph={LightbulbIcon} color="orange" />}
            title={t("lesson.tipTitle")}
            subtitle={formatTip(lesson.tip, noteNaming)}
          />
        </ListCard>
        <Card style={styles.options}>
          <ModePicker
            mode={lessonMode}
            onChange={(mode) => preferences.updateSettings({ lessonMode: mode })}
          />
          <AnswerMethodRow {...choice} />
          {lessonMode === "fretToNote" && choice.answerMethod === "play" && (
            <AppText variant="caption" color="secondaryText" style={styles.note}>
              {t("lesson.playAlongNote")}
            </AppText>
          )}
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <Button label={t("lesson.start")} onPress={handleStart} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs, paddingBottom: spacing.xs },
  note: { marginBottom: spacing.md },
});
