import { memo, type ReactElement } from "react";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import {
  DOUBLE_INLAY_FRETS,
  listStrings,
  type Position,
  SINGLE_INLAY_FRETS,
} from "@/lib/music/positions";
import { useColors } from "@/themes/useTheme";

import { type Geometry, getBoardSize, getFrame, getPoint, listFrets } from "./geometry";

interface BoardDrawingProps {
  geometry: Geometry;
  /** The other strings are dimmed. Defaults to all strings. */
  activeStrings?: readonly number[];
}

function listInlays(geometry: Geometry): Position[] {
  const middle = (geometry.stringCount + 1) / 2;
  const doubleOffset = geometry.stringCount % 2 === 0 ? 1 : 1.5;
  return listFrets(geometry).flatMap((fret) => {
    if (SINGLE_INLAY_FRETS.includes(fret)) return [{ string: middle, fret }];
    if (!DOUBLE_INLAY_FRETS.includes(fret)) return [];
    return [-doubleOffset, doubleOffset].map((offset) => ({ string: middle + offset, fret }));
  });
}

/** The static board: frets, inlays, strings and nut. */
export const BoardDrawing = memo(function BoardDrawing({
  geometry,
  activeStrings,
}: BoardDrawingProps): ReactElement {
  const colors = useColors();
  const { stringCount, fretFrom, fretTo } = geometry;
  // Line weights shrink with the cells, so that a miniature keeps its proportions.
  const scale = Math.min(Math.max(geometry.stringSpacing, geometry.fretSpacing) / 30, 1);
  const surface = getFrame(
    geometry,
    { string: 1, fret: Math.max(fretFrom, 1) },
    { string: stringCount, fret: fretTo },
  );

  function getLine(from: Position, to: Position): Record<"x1" | "y1" | "x2" | "y2", number> {
    const [start, end] = [getPoint(geometry, from), getPoint(geometry, to)];
    return { x1: start.x, y1: start.y, x2: end.x, y2: end.y };
  }
  function getFretLine(fret: number): ReturnType<typeof getLine> {
    return getLine(
      { string: 0.5, fret: fret + 0.5 },
      { string: stringCount + 0.5, fret: fret + 0.5 },
    );
  }

  return (
    <Svg {...getBoardSize(geometry)}>
      <Rect
        x={surface.left}
        y={surface.top}
        width={surface.width}
        height={surface.height}
        rx={6 * scale}
        fill={colors.fretboard}
      />
      {listFrets(geometry)
        .slice(0, -1)
        .map((fret) => (
          <Line key={fret} {...getFretLine(fret)} stroke={colors.fret} strokeWidth={1.5 * scale} />
        ))}
      {listInlays(geometry).map((inlay, index) => {
        const { x, y } = getPoint(geometry, inlay);
        return <Circle key={index} cx={x} cy={y} r={4.5 * scale} fill={colors.fret} />;
      })}
      {listStrings(stringCount).map((string) => (
        <Line
          key={string}
          {...getLine(
            { string, fret: fretFrom === 0 ? -0.25 : fretFrom - 0.5 },
            { string, fret: fretTo + 0.5 },
          )}
          stroke={colors.string}
          strokeWidth={(0.8 + 0.25 * string) * scale}
          opacity={activeStrings === undefined || activeStrings.includes(string) ? 1 : 0.25}
        />
      ))}
      {fretFrom <= 1 && (
        <Line
          {...getFretLine(0)}
          stroke={colors.text}
          strokeWidth={(fretFrom === 0 ? 4 : 8) * scale}
        />
      )}
    </Svg>
  );
});
