import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import Svg, { Line, Path, Text } from "react-native-svg";

import { createRange } from "@/lib/arrays";
import { clamp } from "@/lib/numbers";
import { IN_TUNE_CENTS, NEEDLE_RANGE_CENTS } from "@/lib/tuner/tunerState";
import { formatSignedInteger } from "@/locales/format";
import { type ColorName, fonts } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

// Coordinates of a drawing that is scaled to the gauge's width.
const VIEW = { width: 360, height: 164 };
const PIVOT = { x: 180, y: 215 };
const SCALE_RADIUS = 188;
const RADIANS_PER_CENT = 1 / NEEDLE_RANGE_CENTS;
const LABELLED_CENTS = [-50, -25, 0, 25, 50];
const MINOR_TICK_CENTS = createRange(-20, 20).map((step) => step * 2.5);
const NEEDLE_SPRING = { duration: 250, dampingRatio: 1 };

function getScalePoint(cents: number, radius: number): { x: number; y: number } {
  const angle = cents * RADIANS_PER_CENT;
  return { x: PIVOT.x + radius * Math.sin(angle), y: PIVOT.y - radius * Math.cos(angle) };
}

function formatSegment(
  fromCents: number,
  fromRadius: number,
  toCents: number,
  toRadius: number,
): string {
  const [start, end] = [getScalePoint(fromCents, fromRadius), getScalePoint(toCents, toRadius)];
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

function formatTicks(centsValues: number[], length: number): string {
  return centsValues
    .map((cents) => formatSegment(cents, SCALE_RADIUS, cents, SCALE_RADIUS - length))
    .join("");
}

const Scale = memo(function Scale({ width }: { width: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg
      width={width}
      height={(width * VIEW.height) / VIEW.width}
      viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}
    >
      <Path
        d={formatSegment(-IN_TUNE_CENTS, SCALE_RADIUS - 10, IN_TUNE_CENTS, SCALE_RADIUS - 10)}
        stroke={colors.success}
        strokeWidth={30}
        opacity={0.22}
      />
      <Path d={formatTicks(MINOR_TICK_CENTS, 11)} stroke={colors.string} strokeLinecap="round" />
      <Path
        d={formatTicks(LABELLED_CENTS, 24)}
        stroke={colors.text}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path
        d={formatTicks([0], 24)}
        stroke={colors.success}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {LABELLED_CENTS.map((cents) => (
        <Text
          key={cents}
          {...getScalePoint(cents * 0.97, SCALE_RADIUS + 13)}
          textAnchor="middle"
          fill={colors.secondaryText}
          fontFamily={fonts.regular}
          fontSize={12}
        >
          {formatSignedInteger(cents)}
        </Text>
      ))}
    </Svg>
  );
});

interface GaugeProps {
  cents: number;
  color: ColorName;
  width: number;
}

/** The cents scale. The needle pins at ±50 cents and moves on the UI thread between readings. */
export function Gauge({ cents, color, width }: GaugeProps): ReactElement {
  const stroke = useColors()[color];
  const scale = width / VIEW.width;
  const angle = clamp(cents, -NEEDLE_RANGE_CENTS, NEEDLE_RANGE_CENTS) * RADIANS_PER_CENT;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withSpring(`${angle}rad`, NEEDLE_SPRING) }],
  }));
  // The needle's view is centred on the pivot, about which a view rotates by default.
  const frame = { left: PIVOT.x * scale - 4, height: 2 * PIVOT.y * scale };
  return (
    <View aria-hidden style={styles.gauge}>
      <Scale width={width} />
      <Animated.View style={[styles.needle, frame, rotationStyle]}>
        <Svg width={8} height={frame.height / 2}>
          <Line
            x1={4}
            x2={4}
            y1={(PIVOT.y - SCALE_RADIUS - 2) * scale}
            y2={(PIVOT.y - 104) * scale}
            stroke={stroke}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { overflow: "hidden" },
  needle: { position: "absolute", top: 0, width: 8 },
});
