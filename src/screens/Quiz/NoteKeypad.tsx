import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Grid } from "@/components/ui/Grid";
import { Icon } from "@/components/ui/Icon";
import { CheckIcon, XIcon } from "@/components/ui/icons";
import { Touchable } from "@/components/ui/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { useNoteNames } from "@/hooks/useNoteNames";
import { PITCH_CLASSES } from "@/lib/music/notes";
import { getAnsweredPitchClass } from "@/lib/quiz/grading";
import type { Question } from "@/lib/quiz/types";
import { radius, spacing } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

const KEY_HEIGHTS = { short: 48, regular: 62, tall: 88 };
const KEY_STATES = {
  idle: { background: "fill", foreground: "text", icon: null },
  inactive: { background: "fill", foreground: "secondaryText", icon: null },
  correct: { background: "success", foreground: "inverseText", icon: CheckIcon },
  wrong: { background: "error", foreground: "inverseText", icon: XIcon },
} as const;

interface NoteKeypadProps {
  feedback: Question | undefined;
  onPress: (pitchClass: number) => void;
}

export function NoteKeypad({ feedback, onPress }: NoteKeypadProps): ReactElement {
  const { formatPitchClass } = useNoteNames();
  const { isShort, heightClass } = useLayout();

  function getKeyState(pitchClass: number): keyof typeof KEY_STATES {
    if (!feedback) return "idle";
    if (pitchClass === feedback.targetPitchClass) return "correct";
    return pitchClass === getAnsweredPitchClass(feedback.givenAnswer) ? "wrong" : "inactive";
  }

  return (
    <Grid columnCount={4} gap={isShort ? 6 : spacing.sm}>
      {PITCH_CLASSES.map((pitchClass) => (
        <NoteKey
          key={pitchClass}
          label={formatPitchClass(pitchClass)}
          state={getKeyState(pitchClass)}
          height={KEY_HEIGHTS[heightClass]}
          onPress={() => onPress(pitchClass)}
        />
      ))}
    </Grid>
  );
}

interface NoteKeyProps {
  label: string;
  state: keyof typeof KEY_STATES;
  height: number;
  onPress: () => void;
}

function NoteKey({ label, state, height, onPress }: NoteKeyProps): ReactElement {
  const { background, foreground, icon } = KEY_STATES[state];
  const backgroundColor = useColors()[background];
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundColor, { duration: 100 }),
  }));
  const hasTwoSpellings = label.includes("/");
  return (
    <Touchable label={label} hasHaptic={false} onPress={onPress}>
      <Animated.View style={[styles.key, { height }, !hasTwoSpellings && styles.row, colorStyle]}>
        {icon && <Icon glyph={icon} color={foreground} size={16} strokeWidth={2.5} />}
        <AppText
          variant={hasTwoSpellings ? "label" : "heading"}
          color={foreground}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {label}
        </AppText>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.lg,
    borderCurve: "continuous",
  },
  row: { flexDirection: "row", gap: spacing.xs },
});
