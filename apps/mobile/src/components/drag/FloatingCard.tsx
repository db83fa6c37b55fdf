import type { ReactElement, ReactNode } from "react";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { createThemedStyles, radius, shadows, sizes, spacing } from "@/theme";

import type { Frame, Point } from "./grid-geometry";

type FloatingCardProps = {
  pointer: SharedValue<Point | null>;
  containerFrame: SharedValue<Frame | null>;
  children: ReactNode;
};

const MAX_WIDTH = 240;
const EDGE_MARGIN = spacing.sm;
/** The card's offset above the pointer, so that it overlaps neither finger nor drop target. */
const POINTER_OFFSET_Y = sizes.touchTarget + spacing.xl;

export function FloatingCard({
  pointer,
  containerFrame,
  children,
}: FloatingCardProps): ReactElement {
  const styles = useStyles();
  const cardWidth = useSharedValue(0);

  const positionStyle = useAnimatedStyle(() => {
    const point = pointer.get();
    const frame = containerFrame.get();
    const width = cardWidth.get();
    if (!point || !frame || width === 0) {
      return { opacity: 0 };
    }
    const maxLeft = frame.width - width - EDGE_MARGIN;
    const translateX = clamp(point.x - frame.x - width / 2, EDGE_MARGIN, maxLeft);
    const translateY = point.y - frame.y - POINTER_OFFSET_Y;
    return { opacity: 1, transform: [{ translateX }, { translateY }] };
  });

  return (
    <Animated.View
      aria-hidden
      testID="floating-card"
      onLayout={(event) => cardWidth.set(event.nativeEvent.layout.width)}
      style={[styles.card, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    position: "absolute",
    top: 0,
    left: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: MAX_WIDTH,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: isDark ? colors.separator : colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
}));
