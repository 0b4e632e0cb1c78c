import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { type ReactElement, useContext } from "react";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { useHaptics } from "@/hooks/useSystem";
import { fonts, MIN_TOUCH_SIZE, radius, spacing } from "@/themes/theme";
import { ColorSchemeContext, useColors } from "@/themes/useTheme";

import { Chip } from "./Chip";

// The library documents `testIDS` but omits it from its type declarations.
declare module "@react-native-segmented-control/segmented-control" {
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}

export interface SegmentedPickerProps<Value> {
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  disabledValue?: Value;
  /** Defaults to the width of the parent. */
  width?: number;
}

/** A native segmented control, or chips for what it cannot do: large text and a disabled value. */
export function SegmentedPicker<Value extends string | number>({
  values,
  value,
  getLabel,
  onChange,
  disabledValue,
  width,
}: SegmentedPickerProps<Value>): ReactElement {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const playHaptic = useHaptics();
  const { isLargeText, isNarrow } = useLayout();
  const labels = values.map(getLabel);

  if (isLargeText || disabledValue !== undefined) {
    return (
      <View role="radiogroup" style={styles.chips}>
        {values.map((option, index) => (
          <Chip
            key={option}
            label={labels[index]}
            disabled={option === disabledValue}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    );
  }

  const fontStyle = {
    fontFamily: fonts.semiBold,
    fontWeight: "normal",
    fontSize: isNarrow ? 12 : 13,
    color: colors.text,
  } as const;
  return (
    <SegmentedControl
      values={labels}
      // On Android the library uses each test id as the segment's accessibility label.
      testIDS={labels}
      selectedIndex={values.indexOf(value)}
      onChange={({ nativeEvent }) => {
        playHaptic("tap");
        onChange(values[nativeEvent.selectedSegmentIndex]);
      }}
      appearance={colorScheme}
      backgroundColor={colors.fill}
      tintColor={colors.segment}
      fontStyle={fontStyle}
      activeFontStyle={fontStyle}
      sliderStyle={styles.slider}
      style={{ ...styles.control, width }}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  slider: { borderRadius: radius.pill },
  chips: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
