import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Switch, useWindowDimensions, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { useHaptics } from "@/hooks/useSystem";
import { spacing } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

import { AppText } from "./AppText";
import { SegmentedPicker, type SegmentedPickerProps } from "./SegmentedPicker";

/** The longest word of any label fits in this width at the default text size. */
const MIN_LABEL_WIDTH = 88;

interface SettingRowProps {
  label: string;
  description?: string;
  children: ReactNode;
}

/** A label beside its control. The control wraps below when both do not fit. */
export function SettingRow({ label, description, children }: SettingRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function SegmentedRow<Value extends string | number>({
  label,
  ...pickerProps
}: SegmentedPickerProps<Value> & { label: string }): ReactElement {
  const { isNarrow } = useLayout();
  return (
    <SettingRow label={label}>
      <SegmentedPicker width={isNarrow ? 156 : 200} {...pickerProps} />
    </SettingRow>
  );
}

interface SwitchRowProps extends Omit<SettingRowProps, "children"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const playHaptic = useHaptics();
  return (
    <SettingRow {...props}>
      <Switch
        accessible
        // Switch does not translate aria-label for its native view.
        accessibilityLabel={props.label}
        style={styles.switch}
        value={value}
        onValueChange={(nextValue) => {
          onChange(nextValue);
          playHaptic("tap");
        }}
        hitSlop={spacing.sm}
        trackColor={{ false: colors.fret, true: colors.switchOn }}
        thumbColor={colors.thumb}
      />
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: 6,
    alignContent: "center",
  },
  label: { flexGrow: 1 },
  // On iOS a switch aligns itself to the top of its row by default.
  switch: { alignSelf: "center" },
});
