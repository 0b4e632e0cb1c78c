import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Line, Path, Text } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { Card, CardHeader } from "@/components/ui/Card";
import { useLayout } from "@/hooks/useLayout";
import type { SessionScore } from "@/lib/progress/sessionSummary";
import { fonts } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

const CHART_HEIGHT = 124;
const AXIS_WIDTH = 32;
const INSET = 8;
const GRID_PERCENTS = [0, 50, 100];
/** A longer series marks only its last point. */
const MAX_MARKED_POINT_COUNT = 10;

export function TrendCard({ scores }: { scores: SessionScore[] }): ReactElement {
  const { t } = useTranslation();
  const percents = scores.map(({ correctCount, questionCount }) =>
    Math.round((100 * correctCount) / questionCount),
  );
  const count = percents.length;
  if (count === 0) {
    return (
      <Card>
        <CardHeader title={t("progress.accuracy")} />
        <AppText color="secondaryText">{t("progress.noTrend")}</AppText>
      </Card>
    );
  }
  return (
    <Card>
      <CardHeader title={t("progress.accuracy")}>
        <AppText variant="caption" color="secondaryText">
          {t("progress.lastSessions", { count })}
        </AppText>
      </CardHeader>
      <View
        accessible
        role="img"
        aria-label={t("progress.trendSummary", {
          count,
          first: percents[0],
          last: percents[count - 1],
          best: Math.max(...percents),
        })}
      >
        <TrendChart percents={percents} />
      </View>
    </Card>
  );
}

function getY(percent: number): number {
  return INSET + (1 - percent / 100) * (CHART_HEIGHT - 2 * INSET);
}

function TrendChart({ percents }: { percents: number[] }): ReactElement {
  const colors = useColors();
  const { cardWidth } = useLayout();
  const plotWidth = cardWidth - AXIS_WIDTH - INSET;
  const points = percents.map((percent, index) => ({
    x: AXIS_WIDTH + plotWidth * (percents.length === 1 ? 0.5 : index / (percents.length - 1)),
    y: getY(percent),
  }));
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
  const markedPoints = points.length <= MAX_MARKED_POINT_COUNT ? points : points.slice(-1);
  return (
    <Svg width={cardWidth} height={CHART_HEIGHT}>
      {GRID_PERCENTS.map((percent) => (
        <G key={percent}>
          <Line
            x1={AXIS_WIDTH}
            x2={cardWidth - INSET}
            y1={getY(percent)}
            y2={getY(percent)}
            stroke={colors.border}
          />
          <Text
            x={0}
            y={getY(percent) + 4}
            fill={colors.secondaryText}
            fontFamily={fonts.regular}
            fontSize={11}
          >
            {percent}
          </Text>
        </G>
      ))}
      <Path d={`${line}V${getY(0)}H${points[0].x}z`} fill={colors.accent} opacity={0.12} />
      <Path
        d={line}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {markedPoints.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={4.5} fill={colors.accent} />
      ))}
      {points.length === 1 && (
        <Text
          x={points[0].x + 10}
          y={points[0].y + 4}
          fill={colors.text}
          fontFamily={fonts.semiBold}
          fontSize={13}
        >
          {`${percents[0]}%`}
        </Text>
      )}
    </Svg>
  );
}
