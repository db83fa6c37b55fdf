import { clamp } from "es-toolkit";
import { type ReactElement, useRef } from "react";
import { type GestureResponderEvent, Pressable, StyleSheet, type View } from "react-native";

import { measureFrame } from "@/components/drag/measure-frame";
import { MINUTES_PER_DAY } from "@/lib/time";

type EmptySlotsProps = {
  dayCount: number;
  onPress: (dayIndex: number, minuteOfDay: number) => void;
};

/** A tap has no preview and is too imprecise for 15 minutes, so it snaps to 30 minutes. */
const TAP_STEP_MINUTES = 30;

/** Returns which of `count` equal parts contains `fraction`, a position from 0 to 1. */
function getPartIndex(fraction: number, count: number): number {
  return clamp(Math.floor(fraction * count), 0, count - 1);
}

/** The tappable area behind the blocks. Screen readers use the screen's add button instead. */
export function EmptySlots({ dayCount, onPress }: EmptySlotsProps): ReactElement {
  const areaRef = useRef<View>(null);

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    measureFrame(areaRef.current, ({ x, y, width, height }) => {
      const stepIndex = getPartIndex((pageY - y) / height, MINUTES_PER_DAY / TAP_STEP_MINUTES);
      onPress(getPartIndex((pageX - x) / width, dayCount), stepIndex * TAP_STEP_MINUTES);
    });
  }

  return (
    <Pressable
      ref={areaRef}
      testID="empty-slots"
      accessible={false}
      tabIndex={-1}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    />
  );
}
