import { type FitOptions, LABEL_SIZE } from "@/components/Fretboard/fitGeometry";
import type { Geometry } from "@/components/Fretboard/geometry";
import { useGeometry } from "@/components/Fretboard/useGeometry";
import { useLayout } from "@/hooks/useLayout";
import type { Session } from "@/lib/quiz/types";

import { QUIZ_HEADER_HEIGHT } from "./QuizHeader";

const MIN_BOARD_HEIGHT = 6 * LABEL_SIZE;
/** The further height that prompts and footers take with large text. */
const LARGE_TEXT_HEIGHT = 110;

/** Fits the session's fretboard into the height that the header and `reservedHeight` leave. */
export function useQuizGeometry(
  fitGeometry: (options: FitOptions) => Geometry,
  { stringCount, setup }: Session,
  reservedHeight: number,
): { geometry: Geometry; availableLength: number; activeStrings: number[] } {
  const { contentWidth: width, safeHeight, isLargeText } = useLayout();
  const height = Math.max(
    safeHeight - QUIZ_HEADER_HEIGHT - reservedHeight - (isLargeText ? LARGE_TEXT_HEIGHT : 0),
    MIN_BOARD_HEIGHT,
  );
  const geometry = useGeometry(fitGeometry, { ...setup, stringCount, width, height });
  return {
    geometry,
    availableLength: geometry.orientation === "horizontal" ? width : height,
    activeStrings: setup.strings,
  };
}
