import { LinearGradient } from "expo-linear-gradient";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";

import { Icon } from "@/components/ui/Icon";
import {
  ChevronDownIcon,
  ChevronLeftIcon,
  ChevronRightIcon,
  ChevronUpIcon,
} from "@/components/ui/icons";
import { clamp } from "@/lib/numbers";
import { applyOpacity, type ColorName, radius } from "@/themes/theme";
import { createStyleHook, useColors } from "@/themes/useTheme";

const FADE_LENGTH = 28;

const EDGES = {
  left: {
    icon: ChevronLeftIcon,
    start: { x: 1, y: 0 },
    end: { x: 0, y: 0 },
    frame: { left: 0, top: 0, bottom: 0, width: FADE_LENGTH },
  },
  right: {
    icon: ChevronRightIcon,
    start: { x: 0, y: 0 },
    end: { x: 1, y: 0 },
    frame: { right: 0, top: 0, bottom: 0, width: FADE_LENGTH },
  },
  top: {
    icon: ChevronUpIcon,
    start: { x: 0, y: 1 },
    end: { x: 0, y: 0 },
    frame: { top: 0, left: 0, right: 0, height: FADE_LENGTH },
  },
  bottom: {
    icon: ChevronDownIcon,
    start: { x: 0, y: 0 },
    end: { x: 0, y: 1 },
    frame: { bottom: 0, left: 0, right: 0, height: FADE_LENGTH },
  },
};

interface FretScrollerProps {
  isHorizontal: boolean;
  viewportLength: number;
  contentLength: number;
  /** The content coordinate to centre. The view scrolls when it or `focusKey` changes. */
  focusCoordinate: number;
  focusKey?: unknown;
  /** The colour behind the board, which the edges fade to. */
  backgroundColor: ColorName;
  children: ReactNode;
}

/** Scrolls along the strings, and marks each edge beyond which more frets follow. */
export function FretScroller({
  isHorizontal,
  viewportLength,
  contentLength,
  focusCoordinate,
  focusKey,
  backgroundColor,
  children,
}: FretScrollerProps): ReactElement {
  const scrollRef = useRef<Animated.ScrollView>(null);
  const isReducedMotion = useReducedMotion();
  const hasLayout = useRef(false);
  const maxOffset = contentLength - viewportLength;
  const focusOffset = clamp(focusCoordinate - viewportLength / 2, 0, maxOffset);
  const axis = isHorizontal ? "x" : "y";
  const offset = useSharedValue(focusOffset);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    offset.set(contentOffset[axis]),
  );

  useEffect(() => {
    if (hasLayout.current)
      scrollRef.current?.scrollTo({ [axis]: focusOffset, animated: !isReducedMotion });
  }, [axis, focusOffset, focusKey, isReducedMotion]);

  const size: ViewStyle = isHorizontal ? { width: viewportLength } : { height: viewportLength };
  const edgeProps = { offset, backgroundColor };
  return (
    <View style={size}>
      <Animated.ScrollView
        ref={scrollRef}
        horizontal={isHorizontal}
        nestedScrollEnabled
        onScroll={handleScroll}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => {
          hasLayout.current = true;
          scrollRef.current?.scrollTo({ [axis]: focusOffset, animated: false });
        }}
      >
        {children}
      </Animated.ScrollView>
      <OverflowEdge edge={isHorizontal ? "left" : "top"} limitOffset={0} {...edgeProps} />
      <OverflowEdge
        edge={isHorizontal ? "right" : "bottom"}
        limitOffset={maxOffset}
        {...edgeProps}
      />
    </View>
  );
}

interface OverflowEdgeProps {
  edge: keyof typeof EDGES;
  offset: SharedValue<number>;
  /** The scroll offset at which nothing is hidden beyond this edge. */
  limitOffset: number;
  backgroundColor: ColorName;
}

function OverflowEdge({
  edge,
  offset,
  limitOffset,
  backgroundColor,
}: OverflowEdgeProps): ReactElement {
  const styles = useStyles();
  const color = useColors()[backgroundColor];
  const { icon, start, end, frame } = EDGES[edge];
  const direction = limitOffset === 0 ? 1 : -1;
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp((direction * (offset.get() - limitOffset)) / FADE_LENGTH, 0, 1),
  }));
  const isSide = edge === "left" || edge === "right";
  return (
    <Animated.View style={[styles.edge, frame, !isSide && styles.centered, opacityStyle]}>
      <LinearGradient
        colors={[applyOpacity(color, 0), color]}
        start={start}
        end={end}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        <Icon glyph={icon} size={14} strokeWidth={3} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  edge: { position: "absolute", alignItems: "center", pointerEvents: "none" },
  centered: { justifyContent: "center" },
  badge: { padding: 4, borderRadius: radius.pill, backgroundColor: colors.fill },
}));
