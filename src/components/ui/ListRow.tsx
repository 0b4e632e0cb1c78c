import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/themes/theme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { ChevronRightIcon } from "./icons";
import { Column } from "./Stack";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Partial<
  Pick<TouchableProps, "label" | "onPress" | "role" | "aria-checked" | "style">
> {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  label,
  onPress,
  style,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing === undefined && onPress ? (
        <Icon glyph={ChevronRightIcon} color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label ?? [title, subtitle].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
