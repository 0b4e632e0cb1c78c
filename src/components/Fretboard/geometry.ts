import { createRange } from "@/lib/arrays";
import type { Position } from "@/lib/music/positions";

export interface Geometry {
  stringCount: number;
  fretFrom: number;
  fretTo: number;
  /** Vertical is a chord diagram: nut on top, last string on the left. */
  orientation: "horizontal" | "vertical";
  /** Mirrors left and right in both orientations. */
  isLeftHanded: boolean;
  fretSpacing: number;
  stringSpacing: number;
}

interface Point {
  x: number;
  y: number;
}

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function listFrets({ fretFrom, fretTo }: Geometry): number[] {
  return createRange(fretFrom, fretTo);
}

/** Returns the board's size along the strings. */
export function getBoardLength({ fretFrom, fretTo, fretSpacing }: Geometry): number {
  return (fretTo - fretFrom + 1) * fretSpacing;
}

export function getBoardSize(geometry: Geometry): { width: number; height: number } {
  const length = getBoardLength(geometry);
  const breadth = geometry.stringCount * geometry.stringSpacing;
  return geometry.orientation === "horizontal"
    ? { width: length, height: breadth }
    : { width: breadth, height: length };
}

/** Returns the centre of a cell. Fractional coordinates address the points between centres. */
export function getPoint(geometry: Geometry, { string, fret }: Position): Point {
  const { width } = getBoardSize(geometry);
  const along = (fret - geometry.fretFrom + 0.5) * geometry.fretSpacing;
  const across = (string - 0.5) * geometry.stringSpacing;
  const { x, y } =
    geometry.orientation === "horizontal"
      ? { x: along, y: across }
      : { x: width - across, y: along };
  return { x: geometry.isLeftHanded ? width - x : x, y };
}

/** Returns the rectangle that covers the cells from `first` to `last`. */
export function getFrame(geometry: Geometry, first: Position, last: Position = first): Frame {
  const start = getPoint(geometry, { string: first.string - 0.5, fret: first.fret - 0.5 });
  const end = getPoint(geometry, { string: last.string + 0.5, fret: last.fret + 0.5 });
  return {
    left: Math.min(start.x, end.x),
    top: Math.min(start.y, end.y),
    width: Math.abs(end.x - start.x),
    height: Math.abs(end.y - start.y),
  };
}
