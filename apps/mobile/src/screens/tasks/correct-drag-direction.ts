import type { PanGesture } from "react-native-gesture-handler";

/** Returns `gesture` unchanged, because only a browser needs the correction. */
export function correctDragDirection(gesture: PanGesture): PanGesture {
  return gesture;
}
