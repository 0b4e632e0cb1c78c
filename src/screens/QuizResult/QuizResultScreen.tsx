import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StorageNotice } from "@/components/StorageNotice";
import { AppText } from "@/components/ui/AppText";
import { Header, LargeHeader } from "@/components/ui/Header";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { Column } from "@/components/ui/Stack";
import { StatTiles } from "@/components/ui/StatTiles";
import { useLayout } from "@/hooks/useLayout";
import type { Session } from "@/lib/quiz/types";
import {
  formatAverageTime,
  formatDateTime,
  formatFretRange,
  formatPercent,
} from "@/locales/format";
import type { ScreenProps } from "@/navigation/routes";
import { spacing } from "@/themes/theme";

import { MissedQuestions } from "./MissedQuestions";
import { ResultActions } from "./ResultActions";

const RING_SIZES = { short: 132, regular: 176, tall: 300 };

function getRating({ correctCount, questionCount }: Session): "perfect" | "good" | "fair" | "low" {
  const accuracy = correctCount / questionCount;
  if (accuracy === 1) return "perfect";
  if (accuracy >= 0.8) return "good";
  return accuracy >= 0.5 ? "fair" : "low";
}

export function QuizResultScreen({ route }: ScreenProps<"QuizResult">): ReactElement {
  const { t } = useTranslation();
  const { isShort, heightClass } = useLayout();
  const { session, isFromHistory = false } = route.params;
  const { setup, correctCount, answeredCount } = session;
  const header = isFromHistory ? (
    <Header title={formatDateTime(session.startedAt)} />
  ) : (
    <LargeHeader title={t(`result.rating.${getRating(session)}`)} />
  );
  return (
    <Screen header={header}>
      <ScreenBody hasFooter>
        <AppText color="secondaryText" isCentered={isFromHistory}>
          {[t(`common.mode.${setup.mode}`), session.tuningName, formatFretRange(setup)].join(" · ")}
        </AppText>
        <StorageNotice />
        <Column style={styles.score}>
          <ProgressRing
            fraction={correctCount / Math.max(answeredCount, 1)}
            size={RING_SIZES[heightClass]}
            color="accent"
            durationMs={700}
          >
            <AppText variant={isShort ? "largeTitle" : "score"} maxFontSizeMultiplier={1}>
              {t("common.score", { correctCount, questionCount: answeredCount })}
            </AppText>
          </ProgressRing>
        </Column>
        {session.status === "abandoned" && (
          <AppText color="secondaryText" isCentered>
            {t("result.abandoned", { answeredCount, questionCount: session.questionCount })}
          </AppText>
        )}
        <StatTiles
          stats={[
            { label: t("result.correct"), value: formatPercent(correctCount, answeredCount) },
            {
              label: t("result.averageTime"),
              value: formatAverageTime(session.totalResponseMs, answeredCount),
            },
          ]}
        />
        {answeredCount > 0 && <MissedQuestions session={session} />}
      </ScreenBody>
      <ResultActions session={session} isFromHistory={isFromHistory} />
    </Screen>
  );
}

const styles = StyleSheet.create({ score: { marginVertical: spacing.sm } });
