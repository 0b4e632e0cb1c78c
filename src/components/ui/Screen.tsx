import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, spacing } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

interface ScreenProps {
  header: ReactNode;
  /** Lifts the limit on the content width. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A page that keeps clear of the system bars and the keyboard. */
export function Screen({ header, isFullWidth, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.column,
          !isFullWidth && styles.limitedWidth,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling part of a screen. Its content is at least as tall as the viewport. */
export function ScreenBody({
  isCompact,
  children,
}: {
  isCompact?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.body, isCompact && styles.compactBody]}
    >
      {children}
    </ScrollView>
  );
}

/** The main actions of a screen, pinned below its body. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  page: { flex: 1, alignItems: "center", backgroundColor: colors.page },
  column: { flex: 1, width: "100%" },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  compactBody: { gap: spacing.xs, paddingBottom: 0 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
