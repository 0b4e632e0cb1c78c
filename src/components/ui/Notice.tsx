import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useSystem";
import { applyOpacity, radius, spacing } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconGlyph } from "./Icon";
import { TriangleAlertIcon } from "./icons";
import { Column } from "./Stack";

interface NoticeProps {
  message: string;
  icon?: IconGlyph;
  /** A `TextButton` that resolves or dismisses the notice. */
  children?: ReactNode;
}

/** An inline warning, announced when it appears. */
export function Notice({ message, icon = TriangleAlertIcon, children }: NoticeProps): ReactElement {
  const backgroundColor = applyOpacity(useColors().warning, 0.12);
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon glyph={icon} color="warning" />
      <Column isFlexible>
        <AppText variant="caption">{message}</AppText>
        {children !== undefined && <View style={styles.action}>{children}</View>}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
    borderCurve: "continuous",
  },
  action: { alignItems: "flex-start", marginBottom: -spacing.md },
});
