import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Button";
import { CardHeader, Divider } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ChevronRightIcon } from "@/components/ui/icons";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { Column, Row } from "@/components/ui/Stack";
import type { ProgressFilter } from "@/lib/progress/progressFilter";
import type { Session } from "@/lib/quiz/types";
import { formatDateTime } from "@/locales/format";
import { radius, spacing } from "@/themes/theme";
import { createStyleHook, useColors } from "@/themes/useTheme";

import { useSessionPages } from "./useSessionPages";

/** A virtualized list of sessions, drawn as one card below `children`. */
export function SessionList({
  filter,
  children,
}: {
  filter: ProgressFilter;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { sessions, isLoading, hasFailure, loadNextArchive, retryFailedArchives } =
    useSessionPages(filter);
  return (
    <FlatList
      data={sessions}
      renderItem={renderSession}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={loadNextArchive}
      contentContainerStyle={[styles.list, { paddingBottom: bottom + spacing.md }]}
      ListHeaderComponent={
        <Column gap="md">
          {children}
          <View style={[styles.segment, styles.firstSegment]}>
            <CardHeader title={t("progress.sessions")}>
              <AppText variant="caption" color="secondaryText">
                {t("common.stringCount", { ...filter })}
              </AppText>
            </CardHeader>
          </View>
        </Column>
      }
      ListFooterComponent={
        <Column gap="md">
          <View style={[styles.segment, styles.lastSegment]} />
          {isLoading && (
            <ActivityIndicator
              accessibilityLabel={t("common.loading")}
              color={colors.secondaryText}
            />
          )}
          {hasFailure && (
            <Notice message={t("progress.archiveUnreadable")}>
              <TextButton label={t("common.tryAgain")} onPress={retryFailedArchives} />
            </Notice>
          )}
        </Column>
      }
    />
  );
}

function renderSession({ item }: { item: Session }): ReactElement {
  return <SessionRow session={item} />;
}

const SessionRow = memo(function SessionRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isCompleted = session.status === "completed";
  const title = t(`common.mode.${session.setup.mode}`);
  const date = formatDateTime(session.startedAt);
  const score = t("common.score", {
    correctCount: session.correctCount,
    questionCount: session.answeredCount,
  });
  const status = t(isCompleted ? "progress.completed" : "progress.abandoned");
  return (
    <View style={styles.segment}>
      <Divider />
      <ListRow
        title={title}
        subtitle={date}
        label={[title, date, score, status].join(", ")}
        onPress={() => navigation.navigate("QuizResult", { session, isFromHistory: true })}
        trailing={
          <Row gap="xs">
            <View style={styles.score}>
              <AppText variant="label" isNumeric>
                {score}
              </AppText>
              <AppText variant="caption" color={isCompleted ? "secondaryText" : "warning"}>
                {status}
              </AppText>
            </View>
            <Icon glyph={ChevronRightIcon} color="secondaryText" />
          </Row>
        }
      />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSegment: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  lastSegment: {
    height: radius.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  score: { alignItems: "flex-end" },
}));
