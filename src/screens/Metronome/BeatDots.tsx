import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { useAppContext } from "@/hooks/useAppContext";
import { useLayout } from "@/hooks/useLayout";
import { createRange } from "@/lib/arrays";
import { getBeatPosition } from "@/lib/metronome/beatAnchor";
import { MS_PER_MINUTE } from "@/lib/metronome/config";
import type { MetronomeEngine } from "@/services/audio/metronomeEngine";
import { radius } from "@/themes/theme";
import { useColors } from "@/themes/useTheme";

const STOPPED = -1;
/** The position runs this many beats ahead of an anchor: over 60 hours at the fastest tempo. */
const EXTRAPOLATED_BEAT_COUNT = 1_000_000;
const MAX_SLOT_SIZE = 56;

interface BeatDotsProps {
  engine: MetronomeEngine;
  beatsPerBar: number;
  accentFirst: boolean;
}

/** One dot per beat. The UI thread extrapolates the audio position between the engine's anchors. */
export function BeatDots({ engine, beatsPerBar, accentFirst }: BeatDotsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppContext();
  const { contentWidth, isShort } = useLayout();
  const elapsedBeats = useSharedValue(STOPPED);
  const soundingBeatsPerBar = useSharedValue(beatsPerBar);
  const beatPosition = useDerivedValue(() =>
    elapsedBeats.get() < 0 ? STOPPED : elapsedBeats.get() % soundingBeatsPerBar.get(),
  );

  useEffect(
    () =>
      engine.subscribe(() => {
        const { anchor } = engine.getSnapshot();
        if (!anchor) return elapsedBeats.set(STOPPED);
        const position = getBeatPosition(anchor, clock.getMonotonicMs());
        const duration = (EXTRAPOLATED_BEAT_COUNT * MS_PER_MINUTE) / anchor.bpm;
        soundingBeatsPerBar.set(anchor.beatsPerBar);
        elapsedBeats.set(position);
        elapsedBeats.set(
          withTiming(position + EXTRAPOLATED_BEAT_COUNT, {
            duration,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }),
    [engine, clock, elapsedBeats, soundingBeatsPerBar],
  );

  const slotSize = Math.min(contentWidth / beatsPerBar, isShort ? 40 : MAX_SLOT_SIZE);
  return (
    <View
      accessible
      role="img"
      aria-label={t(accentFirst ? "metronome.accentedBeats" : "metronome.evenBeats", {
        beatsPerBar,
      })}
      style={[styles.row, { height: isShort ? 40 : MAX_SLOT_SIZE }]}
    >
      {createRange(0, beatsPerBar - 1).map((index) => (
        <Dot
          key={index}
          index={index}
          slotSize={slotSize}
          isAccented={accentFirst && index === 0}
          beatPosition={beatPosition}
        />
      ))}
    </View>
  );
}

interface DotProps {
  index: number;
  slotSize: number;
  isAccented: boolean;
  beatPosition: Readonly<SharedValue<number>>;
}

function Dot({ index, slotSize, isAccented, beatPosition }: DotProps): ReactElement {
  const colors = useColors();
  const isReducedMotion = useReducedMotion();
  const activeColor = isAccented ? colors.accent : colors.text;
  const idleColor = colors.fret;
  const pulseStyle = useAnimatedStyle(() => {
    const phase = beatPosition.get() - index;
    const isActive = phase >= 0 && phase < 1;
    return {
      backgroundColor: isActive ? activeColor : idleColor,
      transform: [{ scale: isActive && !isReducedMotion ? 1 + 0.4 * (1 - phase) ** 2 : 1 }],
    };
  });
  const size = slotSize * (isAccented ? 0.7 : 0.52);
  return (
    <View style={[styles.slot, { width: slotSize }]}>
      <Animated.View style={[styles.dot, { width: size, height: size }, pulseStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  slot: { alignItems: "center" },
  dot: { borderRadius: radius.pill },
});
