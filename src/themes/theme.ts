const lightColors = {
  page: "#ffffff",
  card: "#ffffff",
  sheet: "#ffffff",
  fill: "#f4f4f5",
  fretboard: "#f4f4f5",
  text: "#1c1917",
  secondaryText: "#6f6863",
  /** Text and icons on `text`, `accent`, `success`, `error` and `warning`. */
  inverseText: "#ffffff",
  border: "rgba(0, 0, 0, 0.09)",
  fret: "#d6d3d1",
  string: "#8c8681",
  accent: "#db2777",
  success: "#15803d",
  error: "#dc2626",
  warning: "#b45309",
  indigo: "#5856d6",
  blue: "#0369d0",
  orange: "#c96400",
  segment: "#ffffff",
  thumb: "#ffffff",
  switchOn: "#34c759",
  backdrop: "rgba(0, 0, 0, 0.4)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: "#000000",
  card: "#1c1c1e",
  sheet: "#1c1c1e",
  fill: "#2c2c2e",
  fretboard: "#242426",
  text: "#f9fafb",
  secondaryText: "#9ca3af",
  inverseText: "#1c1917",
  border: "rgba(255, 255, 255, 0.08)",
  fret: "#48484c",
  string: "#85858c",
  accent: "#ff69b6",
  success: "#4ade80",
  error: "#f87171",
  warning: "#fbbf24",
  indigo: "#9391ff",
  blue: "#4da6ff",
  orange: "#ff9f0a",
  segment: "#636366",
  thumb: "#ffffff",
  switchOn: "#34c759",
  backdrop: "rgba(0, 0, 0, 0.65)",
};

export const palettes = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof palettes;

/** Returns a six-digit hexadecimal `color` with an alpha channel; `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0")}`;
}

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 10, md: 14, lg: 20, xl: 28, pill: 999 };
export const shadows = {
  card: "0 1px 3px rgba(0, 0, 0, 0.05)",
  thumb: "0 1px 5px rgba(0, 0, 0, 0.28)",
};

export const MIN_TOUCH_SIZE = 44;
/** Content is centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 720;
export const SELECTION_SPRING = { duration: 320, dampingRatio: 0.6 };

/** Inter is registered under its PostScript names, by which the iOS segmented control finds it. */
export const fonts = {
  regular: "Inter-Regular",
  semiBold: "Inter-SemiBold",
  bold: "Inter-Bold",
  accidentals: "FretwrenAccidentals",
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 88, lineHeight: 100, letterSpacing: -2 },
  score: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 54, letterSpacing: -1 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  headline: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  microBold: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
};
export type TextVariant = keyof typeof typography;
