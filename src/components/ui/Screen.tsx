import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { applyOpacity, MAX_CONTENT_WIDTH, spacing } from "@/themes/theme";
import { createStyleHook, useColors } from "@/themes/useTheme";

interface ScreenProps {
  header: ReactNode;
  /** Lifts the limit on the content width. */
  isFullWidth?: boolean;
  /** A `ScreenBody`, optionally followed by a `ScreenFooter`. The last one clears the home bar. */
  children: ReactNode;
}

/** A page that keeps clear of the system bars and the keyboard. */
export function Screen({ header, isFullWidth, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.column,
          !isFullWidth && styles.limitedWidth,
          { paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {header}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  /** Set when a `ScreenFooter` follows. Otherwise the content scrolls under the home bar. */
  hasFooter?: boolean;
  /** For content that is sized to fill the viewport. Implies `hasFooter`. */
  isCompact?: boolean;
  children: ReactNode;
}

/** The scrolling part of a screen. Its content is at least as tall as the viewport. */
export function ScreenBody({ hasFooter, isCompact, children }: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  const { page } = useColors();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = spacing.md + (hasFooter ? 0 : bottom);
  return (
    <View style={styles.column}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.body, isCompact ? styles.compactBody : { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {hasFooter && <LinearGradient colors={[applyOpacity(page, 0), page]} style={styles.fade} />}
    </View>
  );
}

/** The main actions of a screen, pinned below its body. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = spacing.md + useSafeAreaInsets().bottom;
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  page: { flex: 1, alignItems: "center", backgroundColor: colors.page },
  column: { flex: 1, width: "100%" },
  limitedWidth: { maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  compactBody: { gap: spacing.xs },
  fade: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.md,
    pointerEvents: "none",
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
