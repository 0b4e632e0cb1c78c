import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { useHaptics } from "@/hooks/useSystem";
import { formatForSpeech } from "@/locales/format";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** Set to false when `onPress` causes a haptic of its own. */
  hasHaptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a pressed state and a light haptic. */
export function Touchable({
  label,
  onPress,
  hasHaptic = true,
  style,
  ...props
}: TouchableProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <Pressable
      role="button"
      aria-label={formatForSpeech(label)}
      onPress={() => {
        if (hasHaptic) playHaptic("tap");
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.35 },
});
