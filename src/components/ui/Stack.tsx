import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/themes/theme";

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
  /** Centres the children on both axes. */
  isCentered?: boolean;
}

export function Column({ gap, isFlexible, isCentered, style, ...props }: StackProps): ReactElement {
  return (
    <View
      style={[
        gap && { gap: spacing[gap] },
        isFlexible && styles.flexible,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

export function Row({ gap = "sm", style, ...props }: StackProps): ReactElement {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

/** Takes a share of the free height of a scrolling page, and never shrinks below its content. */
export function Spacer({ style, ...props }: StackProps): ReactElement {
  return <Column style={[styles.spacer, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  flexible: { flex: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
  spacer: { flexGrow: 1, justifyContent: "center" },
});
