import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { ChartNoAxesColumnIcon } from "@/components/ui/icons";
import { Screen, ScreenBody } from "@/components/ui/Screen";
import { SegmentedPicker } from "@/components/ui/SegmentedPicker";
import { Column } from "@/components/ui/Stack";
import { StatTiles } from "@/components/ui/StatTiles";
import { useHistory } from "@/hooks/useHistory";
import { useActiveTuning } from "@/hooks/usePreferences";
import { useSessionSummary } from "@/hooks/useSessionSummary";
import type { ProgressFilter } from "@/lib/progress/progressFilter";
import { QUIZ_MODES } from "@/lib/quiz/types";
import { formatAverageTime, formatPercent } from "@/locales/format";
import type { ScreenProps } from "@/navigation/routes";
import { listRows } from "@/store/history/pagedTable";
import { spacing } from "@/themes/theme";

import { HeatmapCard } from "./HeatmapCard";
import { SessionList } from "./SessionList";
import { StringBarsCard } from "./StringBarsCard";
import { TrendCard } from "./TrendCard";

const MODE_FILTERS = ["all", ...QUIZ_MODES] as const;

export function ProgressScreen({ navigation }: ScreenProps<"Progress">): ReactElement {
  const { t } = useTranslation();
  const { stringCount } = useActiveTuning();
  const [mode, setMode] = useState<ProgressFilter["mode"]>("all");
  const filter = useMemo(() => ({ stringCount, mode }), [stringCount, mode]);
  const summary = useSessionSummary(mode);
  const pages = useHistory("positionStats");
  const stats = useMemo(() => listRows(pages), [pages]);
  const hasSessions = summary.sessionCount > 0;

  return (
    <Screen header={<Header title={t("progress.title")} />}>
      {(hasSessions || mode !== "all") && (
        <Column style={styles.filter}>
          <SegmentedPicker
            values={MODE_FILTERS}
            value={mode}
            getLabel={(value) => t(`common.mode.${value}`)}
            onChange={setMode}
          />
        </Column>
      )}
      {hasSessions ? (
        <SessionList filter={filter}>
          <StatTiles
            stats={[
              { label: t("progress.sessions"), value: String(summary.sessionCount) },
              {
                label: t("progress.accuracy"),
                value: formatPercent(summary.correctCount, summary.answeredCount),
              },
              {
                label: t("progress.average"),
                value: formatAverageTime(summary.totalResponseMs, summary.answeredCount),
              },
            ]}
          />
          <TrendCard scores={summary.recentScores} />
          <HeatmapCard stats={stats} filter={filter} />
          <StringBarsCard stats={stats} filter={filter} />
        </SessionList>
      ) : (
        <ScreenBody>
          <EmptyState
            icon={ChartNoAxesColumnIcon}
            color="blue"
            title={t("progress.emptyTitle", { stringCount })}
            message={t("progress.emptyMessage")}
          >
            <Button label={t("setup.title")} onPress={() => navigation.navigate("QuizSetup")} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
