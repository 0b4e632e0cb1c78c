import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, spacing } from "@/themes/theme";

const SHORT_SCREEN_HEIGHT = 680;
const TALL_SCREEN_HEIGHT = 1000;
const NARROW_CONTENT_WIDTH = 330;
const LARGE_FONT_SCALE = 1.3;

interface Layout {
  /** The width between the page margins, ignoring `MAX_CONTENT_WIDTH`. */
  fullWidth: number;
  /** The width of the page's content column. */
  contentWidth: number;
  /** The width inside a card in the content column. */
  cardWidth: number;
  /** The window height without the system bars. */
  safeHeight: number;
  heightClass: "short" | "regular" | "tall";
  isShort: boolean;
  isNarrow: boolean;
  isLargeText: boolean;
}

/** Derives sizes from the window rather than from onLayout, so the first frame is already final. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const fullWidth = width - insets.left - insets.right - 2 * spacing.lg;
  const contentWidth = Math.min(fullWidth, MAX_CONTENT_WIDTH);
  const safeHeight = height - insets.top - insets.bottom;
  const isShort = safeHeight < SHORT_SCREEN_HEIGHT;
  const isTall = safeHeight > TALL_SCREEN_HEIGHT;
  return {
    fullWidth,
    contentWidth,
    cardWidth: contentWidth - 2 * (spacing.lg + 1),
    safeHeight,
    heightClass: isShort ? "short" : isTall ? "tall" : "regular",
    isShort,
    isNarrow: contentWidth < NARROW_CONTENT_WIDTH,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
