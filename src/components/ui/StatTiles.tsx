import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { spacing } from "@/themes/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Grid } from "./Grid";

export function StatTiles({ stats }: { stats: { label: string; value: string }[] }): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <Grid columnCount={isLargeText ? 2 : stats.length} gap={spacing.md}>
      {stats.map(({ label, value }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.tile}>
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </Card>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 0,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
