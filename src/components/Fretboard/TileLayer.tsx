import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { getPositionKey, listPositions, listStrings, type Position } from "@/lib/music/positions";
import { applyOpacity, type Colors } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

import { type Geometry, getBoardSize, getFrame, getPoint } from "./geometry";

const TILE_GAP = 3;

/** 0 is untried and 1 to 3 are increasingly strong. "weak" is flagged with an exclamation mark. */
export type TileLevel = 0 | 1 | 2 | 3 | "weak" | "suggested";

export function getTileColor(level: TileLevel, colors: Colors): string {
  if (level === 0) return "none";
  if (level === "suggested") return colors.accent;
  if (level === "weak") return applyOpacity(colors.warning, 0.2);
  return applyOpacity(colors.success, [0.3, 0.62, 1][level - 1]);
}

interface TileLayerProps {
  geometry: Geometry;
  getLevel: (position: Position) => TileLevel;
}

/** One coloured tile per position, for the mastery map and the heatmap. */
export function TileLayer({ geometry, getLevel }: TileLayerProps): ReactElement {
  const colors = useColors();
  const tiles = listPositions({ ...geometry, strings: listStrings(geometry.stringCount) }).map(
    (position) => ({
      position,
      level: getLevel(position),
    }),
  );
  const exclamationMarks = tiles
    .filter(({ level }) => level === "weak")
    .map(({ position }) => getPoint(geometry, position))
    .map(({ x, y }) => `M${x} ${y - 4}v4.5m0 3.5v0.1`);

  return (
    <Svg {...getBoardSize(geometry)}>
      {tiles.map(({ position, level }) => {
        const { left, top, width, height } = getFrame(geometry, position);
        const inset = TILE_GAP / 2 + (level === 0 ? 0.5 : 0);
        return (
          <Rect
            key={getPositionKey(position)}
            x={left + inset}
            y={top + inset}
            width={width - 2 * inset}
            height={height - 2 * inset}
            rx={Math.min(width, height) / 4.5}
            fill={getTileColor(level, colors)}
            stroke={level === 0 ? colors.fret : "none"}
          />
        );
      })}
      <Path
        d={exclamationMarks.join("")}
        stroke={colors.warning}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
