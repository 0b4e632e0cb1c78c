import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { MAX_CONTENT_WIDTH, radius, spacing } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { XIcon } from "./icons";

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const SHEET_SPRING = { duration: 280, dampingRatio: 1 };

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that closes by its button, its backdrop, a drag or Android's back key. */
export function Sheet({ isVisible, ...props }: SheetProps): ReactElement {
  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }: Omit<SheetProps, "isVisible">): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withSpring(0, SHEET_SPRING)), [offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const drag = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else offset.set(withSpring(0, SHEET_SPRING));
    });

  return (
    // On Android a modal is a separate window and needs its own gesture root.
    <GestureHandlerRootView style={[styles.backdrop, { paddingTop: insets.top + spacing.sm }]}>
      <Pressable aria-hidden accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, offsetStyle]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={XIcon} label={t("common.close")} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: "flex-end",
    alignItems: "center",
    backgroundColor: colors.backdrop,
  },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    backgroundColor: colors.sheet,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderCurve: "continuous",
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fret,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
}));
