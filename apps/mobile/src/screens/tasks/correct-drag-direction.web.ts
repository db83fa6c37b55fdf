import type { PanGesture } from "react-native-gesture-handler";

/**
 * Gives the `onUpdate` handler of `gesture` the last vertical step as its `velocityY`.
 *
 * `ReorderableList` auto-scrolls only in the direction of `velocityY`, and takes 0 for upwards. In a
 * browser the velocity is 0 when moves are over 40 ms apart, as in a slow drag or on a slow device.
 */
export function correctDragDirection(gesture: PanGesture): PanGesture {
  const setUpdateHandler = gesture.onUpdate.bind(gesture);
  const lastMove = { y: 0, stepY: 0 };

  gesture.onUpdate = (handleUpdate): PanGesture =>
    setUpdateHandler((event) => {
      "worklet";
      if (event.absoluteY !== lastMove.y) {
        lastMove.stepY = event.absoluteY - lastMove.y;
        lastMove.y = event.absoluteY;
      }
      handleUpdate({ ...event, velocityY: lastMove.stepY });
    });
  return gesture;
}
