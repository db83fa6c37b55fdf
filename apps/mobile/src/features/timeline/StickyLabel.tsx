import type { ReactElement, ReactNode } from "react";
import Animated, { clamp, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { TOP_PADDING } from "@/features/time-grid/timeline-metrics";
import { sizes } from "@/theme";

type StickyLabelProps = {
  /** The distance of the block from the 00:00 line. */
  top: number;
  height: number;
  scrollY: SharedValue<number>;
  children: ReactNode;
};

/** The label stops this far above the end of its block. */
const RESERVED_HEIGHT = sizes.touchTarget;

/** Keeps the label of a long or overnight block in view after the block's top scrolls away. */
export function StickyLabel({ top, height, scrollY, children }: StickyLabelProps): ReactElement {
  const offsetStyle = useAnimatedStyle(() => {
    const hiddenHeight = scrollY.get() - TOP_PADDING - top;
    return { transform: [{ translateY: clamp(hiddenHeight, 0, height - RESERVED_HEIGHT) }] };
  });
  return <Animated.View style={offsetStyle}>{children}</Animated.View>;
}
