import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BoardDrawing } from "@/components/Fretboard/BoardDrawing";
import { fitMiniatureGeometry } from "@/components/Fretboard/fitGeometry";
import { getBoardSize, getFrame } from "@/components/Fretboard/geometry";
import { useGeometry } from "@/components/Fretboard/useGeometry";
import { MAX_FRET, type Position } from "@/lib/music/positions";
import { useColors } from "@/themes/useTheme";

interface RegionPreviewProps {
  stringCount: number;
  positions: Position[];
  width: number;
}

/** A miniature of the whole fretboard with `positions` highlighted. */
export function RegionPreview({ stringCount, positions, width }: RegionPreviewProps): ReactElement {
  const colors = useColors();
  const geometry = useGeometry(fitMiniatureGeometry, {
    stringCount,
    fretFrom: 0,
    fretTo: MAX_FRET,
    width,
    height: width * 0.23,
  });
  // One path, so that adjacent cells merge without seams.
  const outline = positions
    .map((position) => getFrame(geometry, position))
    .map((cell) => `M${cell.left} ${cell.top}h${cell.width}v${cell.height}h${-cell.width}z`)
    .join("");
  return (
    <View aria-hidden>
      <BoardDrawing geometry={geometry} />
      <Svg {...getBoardSize(geometry)} style={StyleSheet.absoluteFill}>
        <Path d={outline} fill={colors.accent} opacity={0.35} />
      </Svg>
    </View>
  );
}
