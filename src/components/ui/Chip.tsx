import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { type ColorName, MIN_TOUCH_SIZE, radius, SELECTION_SPRING, spacing } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  isSelected: boolean;
  role?: "radio" | "checkbox";
  /** Replaces the label text; the chip is then a rounded rectangle instead of a pill. */
  renderContent?: (color: ColorName) => ReactNode;
}

/** A choice that inverts, with a short spring, when it is selected. */
export function Chip({
  isSelected,
  role = "radio",
  renderContent,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  const scale = useSharedValue(1);
  const wasSelected = useRef(isSelected);
  useEffect(() => {
    if (isSelected && !wasSelected.current) {
      scale.set(withSequence(withTiming(0.92, { duration: 50 }), withSpring(1, SELECTION_SPRING)));
    }
    wasSelected.current = isSelected;
  }, [isSelected, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const color = isSelected ? "inverseText" : "text";
  return (
    <Touchable role={role} aria-checked={isSelected} {...props}>
      <Animated.View
        style={[
          styles.chip,
          renderContent ? styles.rectangle : styles.pill,
          { backgroundColor: isSelected ? colors.text : colors.fill },
          scaleStyle,
        ]}
      >
        {renderContent?.(color) ?? (
          <AppText variant="label" color={color} isCentered>
            {props.label}
          </AppText>
        )}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
  },
  pill: { borderRadius: radius.pill, paddingHorizontal: spacing.lg },
  rectangle: { borderRadius: radius.md, borderCurve: "continuous" },
});
