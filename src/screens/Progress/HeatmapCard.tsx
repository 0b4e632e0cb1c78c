import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BoardFrame } from "@/components/Fretboard/BoardFrame";
import { CellLayer } from "@/components/Fretboard/CellLayer";
import { fitHeatmapGeometry } from "@/components/Fretboard/fitGeometry";
import { getFrame } from "@/components/Fretboard/geometry";
import { getTileColor, TileLayer } from "@/components/Fretboard/TileLayer";
import { useGeometry } from "@/components/Fretboard/useGeometry";
import { AppText } from "@/components/ui/AppText";
import { Card, CardHeader } from "@/components/ui/Card";
import { SegmentedPicker } from "@/components/ui/SegmentedPicker";
import { Column, Row } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import { useAnnouncement } from "@/hooks/useSystem";
import { getPositionKey, MAX_FRET, type Position } from "@/lib/music/positions";
import { type PositionStat, totalPositionStats } from "@/lib/progress/positionStats";
import type { ProgressFilter } from "@/lib/progress/progressFilter";
import { formatAverageTime, formatPercent } from "@/locales/format";
import { radius, spacing } from "@/themes/theme";
import { createStyleHook, useColors } from "@/themes/useTheme";

import { getHeatmapLevel, HEATMAP_METRICS, type HeatmapMetric } from "./heatmapLevels";

export function HeatmapCard({
  stats,
  filter,
}: {
  stats: PositionStat[];
  filter: ProgressFilter;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cardWidth, isNarrow } = useLayout();
  const [metric, setMetric] = useState<HeatmapMetric>("accuracy");
  const [selected, setSelected] = useState<Position | null>(null);
  // The invisible touch targets mount after the first frame, so that the screen opens sooner.
  const areCellsMounted = useDeferredValue(true, false);
  const totals = useMemo(() => totalPositionStats(stats, filter, getPositionKey), [stats, filter]);
  const geometry = useGeometry(fitHeatmapGeometry, {
    stringCount: filter.stringCount,
    fretFrom: 0,
    fretTo: MAX_FRET,
    width: cardWidth,
    height: Infinity,
  });

  function describePosition(position: Position): string {
    const total = totals.get(getPositionKey(position));
    if (!total) return t("progress.untried");
    return t("progress.cellFigures", {
      ...total,
      percent: formatPercent(total.correct, total.attempts),
      time: formatAverageTime(total.totalResponseMs, total.attempts),
    });
  }

  const weakCount = [...totals.values()].filter(
    (total) => getHeatmapLevel(total, metric) === "weak",
  ).length;
  const summary = t(`progress.heatmapSummary.${metric}`, { triedCount: totals.size, weakCount });
  useAnnouncement(selected && describePosition(selected));
  return (
    <Card style={styles.card}>
      <CardHeader title={t("progress.fretboard")}>
        <SegmentedPicker
          values={HEATMAP_METRICS}
          value={metric}
          getLabel={(value) => t(`progress.${value}`)}
          onChange={setMetric}
          width={isNarrow ? 150 : 170}
        />
      </CardHeader>
      <BoardFrame geometry={geometry} availableLength={cardWidth} backgroundColor="card">
        <TileLayer
          geometry={geometry}
          getLevel={(position) => getHeatmapLevel(totals.get(getPositionKey(position)), metric)}
        />
        {selected && <View style={[styles.selection, getFrame(geometry, selected)]} />}
        {areCellsMounted && <CellLayer geometry={geometry} onPress={setSelected} />}
      </BoardFrame>
      <HeatmapLegend metric={metric} />
      <Column accessible style={styles.details}>
        <AppText variant="label">
          {selected ? t("common.position", { ...selected }) : t("progress.tapForDetails")}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {selected ? describePosition(selected) : summary}
        </AppText>
      </Column>
    </Card>
  );
}

function HeatmapLegend({ metric }: { metric: HeatmapMetric }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="md" aria-hidden style={styles.legend}>
      <Row gap="xs">
        <View style={[styles.swatch, styles.untried]} />
        <AppText variant="micro" color="secondaryText">
          {t("progress.untried")}
        </AppText>
      </Row>
      <Row gap="xs">
        <AppText variant="microBold" color="warning">
          !
        </AppText>
        <AppText variant="micro" color="secondaryText">
          {t(`progress.legend.${metric}.weak`)}
        </AppText>
      </Row>
      <Row gap="xs">
        {([1, 2, 3] as const).map((level) => (
          <View
            key={level}
            style={[styles.swatch, { backgroundColor: getTileColor(level, colors) }]}
          />
        ))}
        <AppText variant="micro" color="secondaryText">
          {t(`progress.legend.${metric}.strong`)}
        </AppText>
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  selection: { position: "absolute", borderWidth: 2, borderRadius: 7, borderColor: colors.text },
  details: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  legend: { flexWrap: "wrap", justifyContent: "space-between", rowGap: spacing.xs },
  swatch: { width: 12, height: 10, borderRadius: 3 },
  untried: { borderWidth: 1, borderColor: colors.fret },
}));
