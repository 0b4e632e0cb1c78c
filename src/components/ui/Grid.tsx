import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/themes/theme";

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Lays `children` out in rows of equal columns. A child with flexGrow fills its row's height. */
export function Grid({ columnCount, gap = spacing.sm, children }: GridProps): ReactElement {
  // Rounded down, so that floating-point error never wraps the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children).map((child) => (
        <View key={(child as ReactElement).key} style={{ width, padding: gap / 2 }}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap" } });
