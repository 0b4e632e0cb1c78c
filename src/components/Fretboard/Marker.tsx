import { memo, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconGlyph } from "@/components/ui/Icon";
import { CheckIcon, XIcon } from "@/components/ui/icons";
import type { Position } from "@/lib/music/positions";
import { clamp } from "@/lib/numbers";
import { type ColorName, radius, SELECTION_SPRING } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

import { type Geometry, getPoint } from "./geometry";

const PULSE_DURATION_MS = 1100;

interface Appearance {
  background: ColorName;
  foreground: ColorName;
  /** Shown when the marker has no label. */
  icon?: IconGlyph;
}

const APPEARANCES = {
  target: { background: "accent", foreground: "inverseText" },
  selected: { background: "accent", foreground: "inverseText" },
  root: { background: "accent", foreground: "inverseText" },
  note: { background: "text", foreground: "inverseText" },
  mastered: { background: "success", foreground: "inverseText" },
  correct: { background: "success", foreground: "inverseText", icon: CheckIcon },
  wrong: { background: "error", foreground: "inverseText", icon: XIcon },
  missed: { background: "page", foreground: "warning" },
} satisfies Record<string, Appearance>;

export interface MarkerSpec extends Position {
  kind: keyof typeof APPEARANCES;
  /** Two names joined by "/" are stacked. */
  label?: string;
}

/** Static markers can be adjacent and stay inside their cell; the others may overflow it. */
function getMarkerSize({ fretSpacing, stringSpacing }: Geometry, isStatic: boolean): number {
  const cellSize = Math.min(fretSpacing, stringSpacing);
  return clamp(
    cellSize - 6,
    isStatic ? Math.min(cellSize - 1, 28) : Math.min(cellSize + 5, 30),
    44,
  );
}

export const Marker = memo(function Marker({
  geometry,
  kind,
  label,
  ...position
}: MarkerSpec & { geometry: Geometry }): ReactElement {
  const colors = useColors();
  const { background, foreground, icon }: Appearance = APPEARANCES[kind];
  // A board can hold 200 notes, so only the kinds that respond to the player are animated.
  const isStatic = kind === "note" || kind === "root" || kind === "mastered";
  const size = getMarkerSize(geometry, isStatic);
  const { x, y } = getPoint(geometry, position);
  const lines = label?.split("/") ?? [];
  const fontSize = size * (lines.length > 1 ? 0.36 : 0.48);

  const circle = (
    <View
      style={[
        styles.circle,
        { backgroundColor: colors[background] },
        kind === "missed" && [styles.outline, { borderColor: colors.warning }],
      ]}
    >
      {icon && label === undefined && (
        <Icon glyph={icon} color={foreground} size={size / 2} strokeWidth={3} />
      )}
      {lines.map((line) => (
        <AppText
          key={line}
          variant="label"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.1 }}
        >
          {line}
        </AppText>
      ))}
    </View>
  );

  return (
    <View
      aria-hidden
      style={[styles.marker, { left: x - size / 2, top: y - size / 2, width: size, height: size }]}
    >
      {kind === "target" && <Halo />}
      {isStatic ? circle : <SpringEntry key={kind}>{circle}</SpringEntry>}
    </View>
  );
});

function SpringEntry({ children }: { children: ReactElement }): ReactElement {
  const scale = useSharedValue(0.6);
  useEffect(() => scale.set(withSpring(1, SELECTION_SPRING)), [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>{children}</Animated.View>;
}

function Halo(): ReactElement {
  const backgroundColor = useColors().accent;
  const scale = useSharedValue(1.2);
  useEffect(
    () => scale.set(withRepeat(withTiming(1.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [scale],
  );
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[styles.circle, styles.halo, { backgroundColor }, scaleStyle]} />;
}

const styles = StyleSheet.create({
  marker: { position: "absolute", pointerEvents: "none" },
  circle: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  outline: { borderWidth: 2, borderStyle: "dashed" },
  halo: { opacity: 0.25 },
});
