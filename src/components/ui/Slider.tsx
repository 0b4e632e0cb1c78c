import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { clamp } from "@/lib/numbers";
import { MIN_TOUCH_SIZE, radius, shadows } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

const THUMB_WIDTH = 38;
const DRAG_THRESHOLD = 4;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface SliderProps {
  /** One value, or the two ends of a range in ascending order. */
  values: number[];
  /** The accessibility label of each thumb. */
  labels: string[];
  minimum: number;
  maximum: number;
  width: number;
  onChange: (values: number[]) => void;
}

/** An integer slider with one or two thumbs. */
export function Slider({
  values,
  labels,
  minimum,
  maximum,
  width,
  onChange,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const draggedIndex = useSharedValue(0);
  // Each thumb of a range is offset by one thumb width, so equal values never overlap.
  const stepWidth = (width - values.length * THUMB_WIDTH) / (maximum - minimum);
  const centers = values.map(
    (value, index) => (value - minimum) * stepWidth + (index + 0.5) * THUMB_WIDTH,
  );

  function setValue(index: number, requestedValue: number): void {
    const value = clamp(requestedValue, values[index - 1] ?? minimum, values[index + 1] ?? maximum);
    if (value !== values[index])
      onChange(values.map((other, otherIndex) => (otherIndex === index ? value : other)));
  }

  function selectNearestThumb({ x }: { x: number }): void {
    draggedIndex.set(values.length > 1 && x > (centers[0] + centers[1]) / 2 ? 1 : 0);
  }

  function moveThumb({ x }: { x: number }): void {
    const index = draggedIndex.get();
    setValue(index, minimum + Math.round((x - (index + 0.5) * THUMB_WIDTH) / stepWidth));
  }

  // A vertical drag is left to the enclosing scroll view.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(selectNearestThumb)
    .onUpdate(moveThumb);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onBegin(selectNearestThumb)
    .onStart(moveThumb);

  const fillStart = values.length > 1 ? centers[0] : 0;
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View collapsable={false} style={[styles.slider, { width }]}>
        <View style={[styles.track, { width }]} />
        <View
          style={[
            styles.track,
            styles.fill,
            { left: fillStart, width: centers[centers.length - 1] - fillStart },
          ]}
        />
        {values.map((value, index) => (
          <View
            key={labels[index]}
            accessible
            // iOS gives no adjustable trait to role="slider".
            accessibilityRole="adjustable"
            aria-label={labels[index]}
            aria-valuemin={minimum}
            aria-valuemax={maximum}
            aria-valuenow={value}
            aria-valuetext={String(value)}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              setValue(index, value + (nativeEvent.actionName === "increment" ? 1 : -1))
            }
            style={[styles.thumb, { left: centers[index] - THUMB_WIDTH / 2 }]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  slider: { height: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: {
    position: "absolute",
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  fill: { backgroundColor: colors.text },
  thumb: {
    position: "absolute",
    width: THUMB_WIDTH,
    height: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.thumb,
  },
}));
