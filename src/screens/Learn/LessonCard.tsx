import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { TouchableCard } from "@/components/ui/Card";
import { Icon, IconBadge } from "@/components/ui/Icon";
import { BookOpenIcon, CheckIcon, ChevronRightIcon, ShuffleIcon } from "@/components/ui/icons";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Column } from "@/components/ui/Stack";
import type { LessonEntry } from "@/hooks/useLessonPath";
import { useActiveTuning, useSetting } from "@/hooks/usePreferences";
import { formatLessonTitle } from "@/locales/lessonText";
import { spacing } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

const SECTION_COLORS = { naturals: "accent", accidentals: "indigo", upperFrets: "blue" } as const;

export function LessonCard({
  entry,
  isRecommended,
}: {
  entry: LessonEntry;
  isRecommended?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { lesson, number, progress } = entry;
  const { masteredCount, totalCount, dueCount } = progress;
  const isComplete = masteredCount === totalCount;
  const title = formatLessonTitle(lesson, useActiveTuning().openNotes, useSetting("noteNaming"));
  const detail = [
    t("learn.lessonNumber", { number }),
    dueCount > 0
      ? t("learn.dueCount", { dueCount })
      : t("learn.masteredCount", { masteredCount, totalCount }),
  ].join(" · ");
  const icon = lesson.kind === "study" ? BookOpenIcon : ShuffleIcon;

  return (
    <TouchableCard
      label={[...(isRecommended ? [t("learn.upNext")] : []), title, detail].join(", ")}
      onPress={() => navigation.navigate("Lesson", { lessonId: lesson.id })}
      style={[styles.card, isRecommended && styles.recommended]}
    >
      <IconBadge
        glyph={isComplete ? CheckIcon : icon}
        color={isComplete ? "success" : SECTION_COLORS[lesson.section]}
      />
      <Column isFlexible>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
        {masteredCount > 0 && !isComplete && (
          <ProgressBar
            fraction={masteredCount / totalCount}
            color="success"
            height={4}
            style={styles.bar}
          />
        )}
      </Column>
      <Icon glyph={ChevronRightIcon} color="secondaryText" />
    </TouchableCard>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.md },
  recommended: { borderColor: colors.accent },
  bar: { marginTop: spacing.xs },
}));
