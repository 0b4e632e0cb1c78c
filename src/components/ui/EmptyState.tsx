import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, spacing } from "@/themes/theme";

import { AppText } from "./AppText";
import { IconBadge, type IconGlyph } from "./Icon";

interface EmptyStateProps {
  icon: IconGlyph;
  color?: ColorName;
  title: string;
  message: string;
  /** The action that leads out of the state. */
  children?: ReactNode;
}

/** Fills a screen that has no content to show. */
export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge glyph={icon} color={color} size={72} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    maxWidth: 360,
    padding: spacing.lg,
  },
  action: { minWidth: 200, marginTop: spacing.sm },
});
