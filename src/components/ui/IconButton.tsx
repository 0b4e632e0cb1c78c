import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { type ReactElement, useContext } from "react";

import { MIN_TOUCH_SIZE, radius } from "@/themes/theme";
import { ColorSchemeContext, createStyleHook } from "@/themes/useTheme";

import { Icon, type IconGlyph } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

/** A round glass button, with a solid fill where glass is unavailable. */
export function IconButton({ icon, ...props }: TouchableProps & { icon: IconGlyph }): ReactElement {
  const styles = useStyles();
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <Touchable {...props}>
      <GlassView
        colorScheme={colorScheme}
        style={[styles.circle, !isLiquidGlassAvailable() && styles.solid]}
      >
        <Icon glyph={icon} size={22} />
      </GlassView>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  solid: { backgroundColor: colors.fill },
}));
