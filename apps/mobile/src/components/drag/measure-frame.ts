import type { View } from "react-native";

import type { Frame } from "./grid-geometry";

/**
 * Reports the frame of `view` in the coordinates of a gesture's `absoluteX` and `absoluteY`. The
 * root view fills the window, so these are page coordinates, whatever the status bar's height.
 */
export function measureFrame(view: View | null, onMeasure: (frame: Frame) => void): void {
  view?.measure((_left, _top, width, height, x, y) => onMeasure({ x, y, width, height }));
}
