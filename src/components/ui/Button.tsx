import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconGlyph } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { background: "text", foreground: "inverseText" },
  secondary: { background: "fill", foreground: "text" },
  destructive: { background: "error", foreground: "inverseText" },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps extends TouchableProps {
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
}

export function Button({ variant = "primary", icon, style, ...props }: ButtonProps): ReactElement {
  const colors = useColors();
  const { isShort } = useLayout();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        { backgroundColor: colors[background], minHeight: isShort ? 46 : 52 },
        style,
      ]}
      {...props}
    >
      {icon && <Icon glyph={icon} color={foreground} />}
      <AppText variant="headline" color={foreground} isCentered style={styles.label}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

/** A low-emphasis action without a background. */
export function TextButton({
  color = "text",
  style,
  ...props
}: TouchableProps & { color?: ColorName }): ReactElement {
  return (
    <Touchable style={[styles.textButton, style]} {...props}>
      <AppText variant="label" color={color}>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  textButton: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
});
