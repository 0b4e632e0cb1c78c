import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/themes/theme";

import { AxisLabels } from "./AxisLabels";
import { BOARD_PADDING, getViewportLength, LABEL_SIZE } from "./fitGeometry";
import { FretScroller } from "./FretScroller";
import { type Geometry, getBoardLength, getBoardSize, getPoint } from "./geometry";

export interface BoardFrameProps {
  geometry: Geometry;
  /** The space along the strings, labels included. A longer board scrolls. */
  availableLength: number;
  /** The fret to scroll to, whenever it or `focusKey` changes. Defaults to the first fret. */
  focusFret?: number;
  focusKey?: unknown;
  backgroundColor?: ColorName;
  children: ReactNode;
}

/** Surrounds layers drawn in board coordinates with fixed string numbers and scrolling frets. */
export function BoardFrame({
  geometry,
  availableLength,
  focusFret = geometry.fretFrom,
  focusKey,
  backgroundColor = "page",
  children,
}: BoardFrameProps): ReactElement {
  const isHorizontal = geometry.orientation === "horizontal";
  const rowDirection = geometry.isLeftHanded ? "row-reverse" : "row";
  const viewportLength = getViewportLength(availableLength);
  const boardLength = getBoardLength(geometry);
  const focusPoint = getPoint(geometry, { string: 1, fret: focusFret });

  const board = (
    <View
      style={
        isHorizontal
          ? { paddingHorizontal: BOARD_PADDING, paddingBottom: 2 * BOARD_PADDING }
          : { paddingVertical: BOARD_PADDING, flexDirection: rowDirection }
      }
    >
      <AxisLabels geometry={geometry} axis="fret" />
      <View style={getBoardSize(geometry)}>{children}</View>
    </View>
  );

  return (
    <View style={{ alignSelf: "center", flexDirection: isHorizontal ? rowDirection : "column" }}>
      <View
        style={
          isHorizontal
            ? { marginTop: LABEL_SIZE }
            : { marginLeft: geometry.isLeftHanded ? 0 : LABEL_SIZE }
        }
      >
        <AxisLabels geometry={geometry} axis="string" />
      </View>
      {Math.round(boardLength - viewportLength) > 0 ? (
        <FretScroller
          isHorizontal={isHorizontal}
          viewportLength={viewportLength + 2 * BOARD_PADDING}
          contentLength={boardLength + 2 * BOARD_PADDING}
          focusCoordinate={(isHorizontal ? focusPoint.x : focusPoint.y) + BOARD_PADDING}
          focusKey={focusKey}
          backgroundColor={backgroundColor}
        >
          {board}
        </FretScroller>
      ) : (
        board
      )}
    </View>
  );
}
