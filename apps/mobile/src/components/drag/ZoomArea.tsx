import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "@/theme";

type ZoomAreaProps = {
  /** `offset` is 1 for a swipe to the left, and -1 for one to the right. */
  onSwipe: (offset: number) => void;
  onSwipeDown: () => void;
  children: ReactNode;
};

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Limits `offset` so that content of `length` at `scale` still covers the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms `children` on a pinch or a double tap. A drag pans while zoomed in, and else is a swipe. */
export function ZoomArea({ onSwipe, onSwipeDown, children }: ZoomAreaProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, { duration: motion.enterMs }));
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      if (!isSuccessful || scale.get() > 1) {
        return;
      }
      if (translationY > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationX))) {
        scheduleOnRN(onSwipeDown);
      } else if (Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
});
