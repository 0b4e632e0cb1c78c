import type { StoreApi } from "zustand/vanilla";

export interface SystemStatus {
  isForeground: boolean;
  isScreenReaderEnabled: boolean;
}

export type HapticKind = "tap" | "success" | "error";
export type Orientation = "portrait" | "landscape";

/** Operating system features other than storage and audio. No method throws. */
export interface System {
  readonly appVersion: string;
  readonly status: StoreApi<SystemStatus>;
  playHaptic(kind: HapticKind): void;
  /** Speaks `text` if a screen reader is enabled. */
  announce(text: string): void;
  /** Keeps the display on until the returned function is called. */
  keepAwake(tag: string): () => void;
  lockOrientation(orientation: Orientation): void;
  /** Sets the appearance of native controls, the keyboard and the system bars. */
  setAppearance(appearance: "system" | "light" | "dark"): void;
  setWindowColor(color: string): void;
  hideSplashScreen(): void;
  openAppSettings(): void;
}
