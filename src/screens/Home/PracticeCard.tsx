import { useNavigation } from "@react-navigation/native";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { fitMiniatureGeometry } from "@/components/Fretboard/fitGeometry";
import { TileLayer, type TileLevel } from "@/components/Fretboard/TileLayer";
import { useGeometry } from "@/components/Fretboard/useGeometry";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { Column, Row } from "@/components/ui/Stack";
import { useAppContext } from "@/hooks/useAppContext";
import { useLayout } from "@/hooks/useLayout";
import type { LessonPath } from "@/hooks/useLessonPath";
import { useActiveTuning } from "@/hooks/usePreferences";
import { findMastery, getMasteryLevel, isMastered } from "@/lib/learning/mastery";
import {
  includesPosition,
  listBoardPositions,
  MAX_FRET,
  OCTAVE_FRET,
  type Position,
} from "@/lib/music/positions";
import type { SessionScore, SessionSummary } from "@/lib/progress/sessionSummary";
import { formatPercent } from "@/locales/format";

/** The last score, the mastery map and the way into a quiz. */
export function PracticeCard({
  lessonPath,
  summary,
}: {
  lessonPath: LessonPath;
  summary: SessionSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cardWidth, isNarrow, isLargeText } = useLayout();
  const { stringCount, openNotes } = useActiveTuning();
  const {
    recommended,
    masteryState: { mastery },
  } = lessonPath;
  const { answeredCount, recentScores } = summary;

  const masteredPositions = listBoardPositions({ stringCount }).filter((position) =>
    isMastered(findMastery(mastery, openNotes, position)),
  );
  const fretTo = masteredPositions.some(({ fret }) => fret > OCTAVE_FRET) ? MAX_FRET : OCTAVE_FRET;
  const counts = {
    masteredCount: masteredPositions.length,
    positionCount: stringCount * (fretTo + 1),
  };
  const geometry = useGeometry(fitMiniatureGeometry, {
    stringCount,
    fretFrom: 0,
    fretTo,
    width: cardWidth,
    height: cardWidth * 0.3,
  });
  const isFirstUse = answeredCount === 0 && masteredPositions.length === 0;

  function getTileLevel(position: Position): TileLevel {
    if (isFirstUse && includesPosition(recommended.lesson.positions, position)) return "suggested";
    return getMasteryLevel(findMastery(mastery, openNotes, position));
  }

  return (
    <Card>
      {isFirstUse ? (
        <Column>
          <AppText variant={isNarrow ? "headline" : "heading"}>{t("home.welcomeTitle")}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t("home.welcomeMessage")}
          </AppText>
        </Column>
      ) : (
        <Row style={styles.figures}>
          <LastScore score={recentScores.at(-1)} />
          <Figure
            label={t("common.knownByHeart")}
            value={String(counts.masteredCount)}
            detail={t("home.ofPositions", counts)}
            isTrailing={!isLargeText}
          />
        </Row>
      )}
      <View accessible role="img" aria-label={t("home.mapSummary", counts)}>
        <TileLayer geometry={geometry} getLevel={getTileLevel} />
      </View>
      <Grid columnCount={isFirstUse && !isLargeText ? 2 : 1}>
        {isFirstUse && (
          <Button
            variant="secondary"
            label={t("home.firstLesson")}
            onPress={() => navigation.navigate("Lesson", { lessonId: recommended.lesson.id })}
            style={styles.button}
          />
        )}
        <Button
          label={t("setup.title")}
          onPress={() => navigation.navigate("QuizSetup")}
          style={styles.button}
        />
      </Grid>
    </Card>
  );
}

function LastScore({ score }: { score: SessionScore | undefined }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  if (!score) return <Figure label={t("home.noScore")} value={t("common.noValue")} detail="" />;
  const dayCount = Math.max(differenceInCalendarDays(clock.getEpochMs(), score.startedAt), 0);
  return (
    <Figure
      label={t("home.lastQuiz", { count: dayCount })}
      value={t("common.score", score)}
      detail={formatPercent(score.correctCount, score.questionCount)}
    />
  );
}

interface FigureProps {
  label: string;
  value: string;
  detail: string;
  isTrailing?: boolean;
}

function Figure({ label, value, detail, isTrailing }: FigureProps): ReactElement {
  return (
    <View accessible style={isTrailing && styles.trailing}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <Row gap="xs" style={styles.baseline}>
        <AppText variant="title">{value}</AppText>
        <AppText color="secondaryText">{detail}</AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: "wrap", justifyContent: "space-between" },
  trailing: { alignItems: "flex-end" },
  baseline: { alignItems: "baseline" },
  button: { paddingHorizontal: 0 },
});
