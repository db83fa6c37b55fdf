import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { CalendarDate } from "@/lib/time";
import { motion } from "@/theme";

import { installDragGuards } from "./pointer-input";

type PeriodSwipeProps = {
  /** The first day of the displayed period. */
  startDate: CalendarDate;
  /** `periodCount` is 1 for the next period and -1 for the previous one. */
  onSwipe: (periodCount: number) => void;
  children: ReactNode;
};

const ACTIVATION_DISTANCE = 16;
const MAX_VERTICAL_DISTANCE = 12;
const COMMIT_DISTANCE = 48;
/** The release velocity is multiplied by this duration and added to the swipe distance. */
const PROJECTION_SECONDS = 0.1;
const MAX_OFFSET = 96;
const MAX_FADE = 0.7;
const SETTLE_TIMING = { duration: motion.enterMs, easing: Easing.out(Easing.cubic) };

/** Follows a horizontal swipe. A later period slides in from the right, an earlier from the left. */
export function PeriodSwipe({ startDate, onSwipe, children }: PeriodSwipeProps): ReactElement {
  const offsetX = useSharedValue(0);
  const isSwiping = useSharedValue(false);
  useEffect(() => installDragGuards(() => isSwiping.get()), [isSwiping]);

  const previousDateRef = useRef(startDate);
  useLayoutEffect(() => {
    if (startDate !== previousDateRef.current) {
      offsetX.set(startDate > previousDateRef.current ? MAX_OFFSET : -MAX_OFFSET);
      offsetX.set(withTiming(0, SETTLE_TIMING));
      previousDateRef.current = startDate;
    }
  }, [startDate, offsetX]);

  const swipe = Gesture.Pan()
    .withTestId("period-swipe")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) => {
      "worklet";
      isSwiping.set(true);
      offsetX.set(clamp(translationX / 2, -MAX_OFFSET, MAX_OFFSET));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      "worklet";
      isSwiping.set(false);
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isReleased && Math.abs(distance) >= COMMIT_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(distance));
      } else {
        offsetX.set(withTiming(0, SETTLE_TIMING));
      }
    });

  const offsetStyle = useAnimatedStyle(() => ({
    opacity: 1 - (Math.abs(offsetX.get()) / MAX_OFFSET) * MAX_FADE,
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.period, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  period: { flex: 1 },
});
