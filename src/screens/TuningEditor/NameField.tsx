import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Section } from "@/components/ui/Section";
import { useAnnouncement } from "@/hooks/useSystem";
import { fonts, radius, spacing, typography } from "@/themes/theme";
import { createStyleHook, useColors } from "@/themes/useTheme";

interface NameFieldProps {
  value: string;
  error: string | null;
  onChange: (name: string) => void;
}

export function NameField({ value, error, onChange }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(error);
  return (
    <Section title={t("editor.name")}>
      <TextInput
        aria-label={t("editor.name")}
        value={value}
        onChangeText={onChange}
        placeholder={t("editor.namePlaceholder")}
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.accent}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxFontSizeMultiplier={2}
        style={[styles.input, error !== null && styles.invalid]}
      />
      {error !== null && (
        <AppText variant="caption" color="error" style={styles.error}>
          {error}
        </AppText>
      )}
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    fontFamily: fonts.regular,
    fontSize: typography.headline.fontSize,
    color: colors.text,
    backgroundColor: colors.fill,
    borderWidth: 1.5,
    borderColor: colors.fill,
    borderRadius: radius.md,
    borderCurve: "continuous",
  },
  invalid: { borderColor: colors.error },
  error: { marginHorizontal: spacing.xs },
}));
