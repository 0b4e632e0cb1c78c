import { MAX_FRET, OCTAVE_FRET } from "@/lib/music/positions";
import { clamp } from "@/lib/numbers";

import type { Geometry } from "./geometry";

/** The thickness of the strips that hold the string and fret numbers. */
export const LABEL_SIZE = 22;
/** Space at both ends of the board for markers that are wider than their cell. */
export const BOARD_PADDING = 4;
const MIN_TAPPABLE_SPACING = 40;
const MAX_SPACING = 72;
const MIN_DISPLAYED_FRET_COUNT = 6;
const MAX_FITTED_FRET_COUNT = OCTAVE_FRET + 1;

/** The board's content and the space for it, labels included. */
export interface FitOptions extends Pick<
  Geometry,
  "stringCount" | "fretFrom" | "fretTo" | "isLeftHanded"
> {
  width: number;
  height: number;
}

/** Returns the length of board that is visible at once in `size` points along the strings. */
export function getViewportLength(size: number): number {
  return size - LABEL_SIZE - 2 * BOARD_PADDING;
}

/** Horizontal, with up to 13 frets across the width. A short range gains neighbouring frets. */
export function fitDisplayGeometry({ width, height, ...board }: FitOptions): Geometry {
  const missingCount = Math.max(MIN_DISPLAYED_FRET_COUNT - (board.fretTo - board.fretFrom + 1), 0);
  const fretFrom = clamp(
    board.fretFrom - Math.floor(missingCount / 2),
    0,
    MAX_FRET + 1 - MIN_DISPLAYED_FRET_COUNT,
  );
  const fretTo = Math.max(board.fretTo, fretFrom + MIN_DISPLAYED_FRET_COUNT - 1);
  return {
    ...board,
    fretFrom,
    fretTo,
    orientation: "horizontal",
    fretSpacing: getViewportLength(width) / Math.min(fretTo - fretFrom + 1, MAX_FITTED_FRET_COUNT),
    stringSpacing: clamp((height - LABEL_SIZE) / board.stringCount, 18, MAX_SPACING),
  };
}

/** Horizontal with cells of at least 40 pt, scrolling if the range needs more than the width. */
export function fitScrollingGeometry(
  { width, height, ...board }: FitOptions,
  minStringSpacing = MIN_TAPPABLE_SPACING,
): Geometry {
  const fretCount = board.fretTo - board.fretFrom + 1;
  return {
    ...board,
    orientation: "horizontal",
    fretSpacing: clamp(getViewportLength(width) / fretCount, MIN_TAPPABLE_SPACING, 2 * MAX_SPACING),
    stringSpacing: clamp((height - LABEL_SIZE) / board.stringCount, minStringSpacing, MAX_SPACING),
  };
}

/** Horizontal if the whole range fits at 40 pt per cell, otherwise vertical. */
export function fitTappableGeometry(options: FitOptions): Geometry {
  const { width, height, ...board } = options;
  const fretCount = board.fretTo - board.fretFrom + 1;
  const fitsHorizontally =
    fretCount * MIN_TAPPABLE_SPACING <= getViewportLength(width) &&
    board.stringCount * MIN_TAPPABLE_SPACING <= height - LABEL_SIZE;
  if (fitsHorizontally) return fitScrollingGeometry(options);
  return {
    ...board,
    orientation: "vertical",
    fretSpacing: clamp(getViewportLength(height) / fretCount, MIN_TAPPABLE_SPACING, MAX_SPACING),
    stringSpacing: Math.min((width - LABEL_SIZE) / board.stringCount, MAX_SPACING),
  };
}

/** Horizontal and unlabelled, filling exactly `width` by `height`. */
export function fitMiniatureGeometry({ width, height, ...board }: FitOptions): Geometry {
  return {
    ...board,
    orientation: "horizontal",
    fretSpacing: width / (board.fretTo - board.fretFrom + 1),
    stringSpacing: height / board.stringCount,
  };
}

/** Horizontal with near-square cells, frets 0 to 12 across the width where they stay legible. */
export function fitHeatmapGeometry({ width, height: _height, ...board }: FitOptions): Geometry {
  const fretSpacing = Math.max(getViewportLength(width) / (MAX_FITTED_FRET_COUNT + 1), 21);
  return {
    ...board,
    orientation: "horizontal",
    fretSpacing,
    stringSpacing: Math.max(fretSpacing, 26),
  };
}
