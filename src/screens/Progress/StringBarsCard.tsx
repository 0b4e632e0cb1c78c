import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { Card, CardHeader } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Stack";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useActiveTuning } from "@/hooks/usePreferences";
import { getPitchClass } from "@/lib/music/notes";
import { type PositionStat, totalPositionStats } from "@/lib/progress/positionStats";
import type { ProgressFilter } from "@/lib/progress/progressFilter";
import { formatPercent } from "@/locales/format";
import { useColors } from "@/themes/useTheme";

const BAR = { height: 8, rx: 4 };

export function StringBarsCard({
  stats,
  filter,
}: {
  stats: PositionStat[];
  filter: ProgressFilter;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { formatPitchClass } = useNoteNames();
  const totals = totalPositionStats(stats, filter, ({ string }) => string);
  const labels = useActiveTuning().openNotes.map(
    (midi, index) => `${index + 1} · ${formatPitchClass(getPitchClass(midi))}`,
  );
  const labelWidth = (labels.some((label) => label.includes("/")) ? 68 : 42) * fontScale;
  return (
    <Card>
      <CardHeader title={t("progress.byString")} />
      <Column gap="sm">
        {labels.map((label, index) => {
          const { correct = 0, attempts = 0 } = totals.get(index + 1) ?? {};
          const percent = formatPercent(correct, attempts);
          const description =
            attempts > 0
              ? t("progress.stringFigures", { percent, correct, attempts })
              : t("progress.untried");
          return (
            <Row
              key={label}
              accessible
              aria-label={`${t("common.string", { string: index + 1 })}, ${description}`}
            >
              <AppText variant="caption" style={{ width: labelWidth }}>
                {label}
              </AppText>
              <Column isFlexible>
                <Svg width="100%" height={BAR.height}>
                  <Rect {...BAR} width="100%" fill={colors.fill} />
                  {correct > 0 && (
                    <Rect {...BAR} width={`${(100 * correct) / attempts}%`} fill={colors.success} />
                  )}
                </Svg>
              </Column>
              <AppText
                variant="captionBold"
                isNumeric
                style={[styles.percent, { width: 40 * fontScale }]}
              >
                {percent}
              </AppText>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ percent: { textAlign: "right" } });
