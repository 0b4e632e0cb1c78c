import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { type ColorName, radius } from "@/themes/theme";
import { createStyleHook, useColors } from "@/themes/useTheme";

interface ProgressBarProps {
  /** 0 to 1. */
  fraction: number;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the value must also appear as text nearby. */
export function ProgressBar({
  fraction,
  color = "text",
  height = 8,
  style,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%` as const, { duration: 150 }),
  }));
  return (
    <View style={[styles.track, style]}>
      <Animated.View style={[{ height, backgroundColor, borderRadius: radius.pill }, widthStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { borderRadius: radius.pill, backgroundColor: colors.fill, overflow: "hidden" },
}));
