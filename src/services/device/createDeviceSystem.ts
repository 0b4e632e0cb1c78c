import Constants from "expo-constants";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";
import { AccessibilityInfo, Appearance, AppState, Linking } from "react-native";
import { createStore } from "zustand/vanilla";

import type { HapticKind, System, SystemStatus } from "../system";

const HAPTIC_EFFECTS: Record<HapticKind, () => Promise<void>> = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

const ORIENTATION_LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
};

function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => {});
}

/** Also holds the splash screen until `hideSplashScreen`, so call it before the first render. */
export function createDeviceSystem(): System {
  ignoreRejection(SplashScreen.preventAutoHideAsync());

  const status = createStore<SystemStatus>(() => ({
    isForeground: true,
    isScreenReaderEnabled: false,
  }));
  // "inactive" counts as foreground: iOS reports it for Control Centre and permission prompts.
  AppState.addEventListener("change", (state) =>
    status.setState({ isForeground: state !== "background" }),
  );
  function setScreenReaderEnabled(isScreenReaderEnabled: boolean): void {
    status.setState({ isScreenReaderEnabled });
  }
  AccessibilityInfo.addEventListener("screenReaderChanged", setScreenReaderEnabled);
  ignoreRejection(AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled));

  return {
    appVersion: Constants.expoConfig?.version ?? "",
    status,
    playHaptic: (kind) => ignoreRejection(HAPTIC_EFFECTS[kind]()),
    announce: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    keepAwake(tag) {
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },
    lockOrientation: (orientation) => ignoreRejection(lockAsync(ORIENTATION_LOCKS[orientation])),
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
    setWindowColor: (color) => ignoreRejection(setBackgroundColorAsync(color)),
    hideSplashScreen: SplashScreen.hide,
    openAppSettings: () => ignoreRejection(Linking.openSettings()),
  };
}
