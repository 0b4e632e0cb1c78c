import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import type { ColorName } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1. */
  fraction: number;
  size: number;
  color: ColorName;
  durationMs: number;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  color,
  durationMs,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const strokeWidth = Math.max(size / 14, 4);
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: "none",
  };
  const circumference = 2 * Math.PI * circle.r;

  const shownFraction = useSharedValue(0);
  useEffect(
    () => shownFraction.set(withTiming(fraction, { duration: durationMs })),
    [shownFraction, fraction, durationMs],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
    // A round cap would draw a dot for an empty ring.
    strokeOpacity: shownFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.fill} />
          <AnimatedCircle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
