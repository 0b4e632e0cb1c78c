import type { ReactElement } from "react";

import { getPositionKey } from "@/lib/music/positions";

import { BoardDrawing } from "./BoardDrawing";
import { BoardFrame, type BoardFrameProps } from "./BoardFrame";
import { CellLayer, type CellOptions } from "./CellLayer";
import { Marker, type MarkerSpec } from "./Marker";

interface FretboardProps extends Omit<BoardFrameProps, "children"> {
  /** The other strings are dimmed and cannot be tapped. Defaults to all strings. */
  activeStrings?: number[];
  markers: readonly MarkerSpec[];
  /** Makes the positions tappable. */
  cells?: CellOptions;
}

export function Fretboard({
  activeStrings,
  markers,
  cells,
  ...frameProps
}: FretboardProps): ReactElement {
  const { geometry } = frameProps;
  return (
    <BoardFrame {...frameProps}>
      <BoardDrawing geometry={geometry} activeStrings={activeStrings} />
      {markers.map((marker) => (
        <Marker key={getPositionKey(marker)} geometry={geometry} {...marker} />
      ))}
      {cells && <CellLayer geometry={geometry} activeStrings={activeStrings} {...cells} />}
    </BoardFrame>
  );
}
