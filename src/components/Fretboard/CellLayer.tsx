import { t } from "i18next";
import { memo, type ReactElement, useMemo } from "react";
import { Pressable } from "react-native";

import { getPositionKey, listPositions, listStrings, type Position } from "@/lib/music/positions";
import { formatForSpeech } from "@/locales/format";
import { applyOpacity, radius } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

import { type Geometry, getFrame } from "./geometry";

export interface CellOptions {
  /** Must keep its identity between renders, or every cell re-renders. */
  onPress: (position: Position) => void;
  /** Makes the cells checkboxes. */
  isChecked?: (position: Position) => boolean;
  /** Follows the string and fret in the cell's accessibility label. */
  getDescription?: (position: Position) => string | undefined;
}

interface CellLayerProps extends CellOptions {
  geometry: Geometry;
  /** Defaults to all strings. */
  activeStrings?: number[];
}

/** One touch target and accessibility element per position. */
export function CellLayer({
  geometry,
  activeStrings,
  onPress,
  isChecked,
  getDescription,
}: CellLayerProps): ReactElement[] {
  const positions = useMemo(
    () =>
      listPositions({ ...geometry, strings: activeStrings ?? listStrings(geometry.stringCount) }),
    [geometry, activeStrings],
  );
  return positions.map((position) => (
    <Cell
      key={getPositionKey(position)}
      geometry={geometry}
      position={position}
      isChecked={isChecked?.(position)}
      description={getDescription?.(position)}
      onPress={onPress}
    />
  ));
}

interface CellProps extends Pick<CellOptions, "onPress"> {
  geometry: Geometry;
  position: Position;
  isChecked: boolean | undefined;
  description: string | undefined;
}

const Cell = memo(function Cell({
  geometry,
  position,
  isChecked,
  description,
  onPress,
}: CellProps): ReactElement {
  const styles = useStyles();
  const label = t("common.position", { ...position });
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-label={description === undefined ? label : `${label}, ${formatForSpeech(description)}`}
      aria-checked={isChecked}
      onPress={() => onPress(position)}
      style={({ pressed }) => [
        styles.cell,
        getFrame(geometry, position),
        pressed && styles.pressed,
      ]}
    />
  );
});

const useStyles = createStyleHook((colors) => ({
  cell: { position: "absolute", borderRadius: radius.sm },
  pressed: { backgroundColor: applyOpacity(colors.accent, 0.18) },
}));
