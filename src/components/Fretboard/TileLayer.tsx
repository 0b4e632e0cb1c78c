import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { listBoardPositions, type Position } from "@/lib/music/positions";
import { applyOpacity, type Colors } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

import { type Frame, type Geometry, getBoardSize, getFrame, getPoint } from "./geometry";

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

function formatRoundedRectangle(cell: Frame, inset: number): string {
  const corner = Math.min(cell.width, cell.height) / 4.5;
  const width = cell.width - 2 * (inset + corner);
  const height = cell.height - 2 * (inset + corner);
  const arc = `a${corner} ${corner} 0 0 1`;
  return (
    `M${cell.left + inset + corner} ${cell.top + inset}` +
    `h${width}${arc} ${corner} ${corner}v${height}${arc} ${-corner} ${corner}` +
    `h${-width}${arc} ${-corner} ${-corner}v${-height}${arc} ${corner} ${-corner}z`
  );
}

/** One coloured tile per position, drawn as one path per level rather than 200 native views. */
export function TileLayer({ geometry, getLevel }: TileLayerProps): ReactElement {
  const colors = useColors();
  const positionsByLevel = new Map<TileLevel, Position[]>();
  for (const position of listBoardPositions(geometry)) {
    const level = getLevel(position);
    if (!positionsByLevel.has(level)) positionsByLevel.set(level, []);
    positionsByLevel.get(level)?.push(position);
  }
  const exclamationMarks = positionsByLevel
    .get("weak")
    ?.map((position) => getPoint(geometry, position))
    .map(({ x, y }) => `M${x} ${y - 4}v4.5m0 3.5v0.1`);

  return (
    <Svg {...getBoardSize(geometry)}>
      {[...positionsByLevel].map(([level, positions]) => {
        const inset = TILE_GAP / 2 + (level === 0 ? 0.5 : 0);
        return (
          <Path
            key={level}
            d={positions
              .map((position) => formatRoundedRectangle(getFrame(geometry, position), inset))
              .join("")}
            fill={getTileColor(level, colors)}
            stroke={level === 0 ? colors.fret : "none"}
          />
        );
      })}
      {exclamationMarks && (
        <Path
          d={exclamationMarks.join("")}
          stroke={colors.warning}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
