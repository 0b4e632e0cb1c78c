import { createStore } from "zustand/vanilla";

import type { HapticKind, Orientation, System, SystemStatus } from "@/services/system";

import { expo } from "../app.json";

/** Records what the app asks of the operating system. */
export class FakeSystem implements System {
  readonly appVersion = expo.version;
  readonly status = createStore<SystemStatus>(() => ({
    isForeground: true,
    isScreenReaderEnabled: false,
  }));
  readonly display = createStore(() => ({
    orientation: "portrait" as Orientation,
    appearance: "system",
    windowColor: "",
    isSplashVisible: true,
  }));
  readonly haptics: HapticKind[] = [];
  readonly announcements: string[] = [];
  readonly keepAwakeTags = new Set<string>();
  openedSettingsCount = 0;

  playHaptic = (kind: HapticKind): void => void this.haptics.push(kind);
  announce = (text: string): void => void this.announcements.push(text);
  lockOrientation = (orientation: Orientation): void => this.display.setState({ orientation });
  setAppearance = (appearance: string): void => this.display.setState({ appearance });
  setWindowColor = (windowColor: string): void => this.display.setState({ windowColor });
  hideSplashScreen = (): void => this.display.setState({ isSplashVisible: false });

  openAppSettings = (): void => {
    this.openedSettingsCount += 1;
  };

  keepAwake = (tag: string): (() => void) => {
    this.keepAwakeTags.add(tag);
    return () => this.keepAwakeTags.delete(tag);
  };
}
