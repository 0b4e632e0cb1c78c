import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "@/themes/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { ChevronLeftIcon } from "./icons";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to a back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeftIcon}
      label={t("common.back")}
      onPress={() => navigation.goBack()}
    />
  );
}

export function Header({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.title}>
        <AppText variant="headline" role="heading" isCentered>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

export function LargeHeader({
  title,
  trailing,
}: Pick<HeaderProps, "title" | "trailing">): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="largeTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, alignItems: "flex-end" },
});
