import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DOUBLE_INLAY_FRETS, listStrings, SINGLE_INLAY_FRETS } from "@/lib/music/positions";

import { LABEL_SIZE } from "./fitGeometry";
import { type Geometry, getBoardSize, getFrame, listFrets } from "./geometry";

interface AxisLabelsProps {
  geometry: Geometry;
  axis: "string" | "fret";
}

/** The string or fret numbers, in a strip beside the board. */
export const AxisLabels = memo(function AxisLabels({
  geometry,
  axis,
}: AxisLabelsProps): ReactElement {
  const isRow = (axis === "fret") === (geometry.orientation === "horizontal");
  const numbers = axis === "fret" ? listFrets(geometry) : listStrings(geometry.stringCount);
  const thickness = isRow ? { top: 0, height: LABEL_SIZE } : { left: 0, width: LABEL_SIZE };
  return (
    <View aria-hidden style={[getBoardSize(geometry), thickness]}>
      {numbers.map((number) => {
        const frame = getFrame(geometry, { string: 1, fret: geometry.fretFrom, [axis]: number });
        const hasInlay =
          axis === "fret" && [...SINGLE_INLAY_FRETS, ...DOUBLE_INLAY_FRETS].includes(number);
        return (
          <View key={number} style={[styles.label, frame, thickness]}>
            <AppText
              variant={hasInlay ? "microBold" : "micro"}
              color={hasInlay ? "text" : "secondaryText"}
              maxFontSizeMultiplier={1.3}
            >
              {number}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { position: "absolute", alignItems: "center", justifyContent: "center" },
});
