import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { applyOpacity, type ColorName, radius } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  glyph: Glyph,
  color = "text",
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactElement {
  return <Glyph color={useColors()[color]} size={size} strokeWidth={strokeWidth} />;
}

/** An icon in a circle that is tinted with the icon's colour. */
export function IconBadge({ glyph, color = "accent", size = 44 }: IconProps): ReactElement {
  const backgroundColor = applyOpacity(useColors()[color], 0.14);
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon glyph={glyph} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
