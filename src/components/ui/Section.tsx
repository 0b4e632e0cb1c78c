import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/themes/theme";

import { AppText } from "./AppText";
import { Column } from "./Stack";

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="captionBold" color="secondaryText" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
