import { act, fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { DragItem } from "@/components/drag/drag-context";
import type { Frame, Point } from "@/components/drag/grid-geometry";
import {
  DAY_HEIGHT,
  getMinuteOffset,
  GUTTER_WIDTH,
  TOP_PADDING,
} from "@/components/schedule/timeline-metrics";

import { advanceTime } from "./render-app";

const COLUMN_WIDTH = 50;
const SLOTS_FRAME = { x: 200, y: 200, width: 7 * COLUMN_WIDTH, height: DAY_HEIGHT };
const TIMELINE_FRAME = {
  x: SLOTS_FRAME.x - GUTTER_WIDTH,
  y: SLOTS_FRAME.y - TOP_PADDING,
  width: GUTTER_WIDTH + SLOTS_FRAME.width,
  height: TOP_PADDING + DAY_HEIGHT,
};

export const OUTSIDE_TIMELINE = { x: 10, y: 10 };

/** Jest has no layout, so this reports a timeline that shows all 24 hours without scrolling. */
export function mockTimelineLayout() {
  jest.spyOn(View.prototype, "measure").mockImplementation(function (this: View, callback: any) {
    const frame: Frame = this.props.testID === "empty-slots" ? SLOTS_FRAME : TIMELINE_FRAME;
    callback(0, 0, frame.width, frame.height, frame.x, frame.y);
  });
}

/** Returns the window position of `time`, such as "10:00", in the column at `dayIndex`. */
export function getTimelinePoint(time: string, dayIndex = 0): Point {
  const [hours, minutes] = time.split(":").map(Number);
  return {
    x: SLOTS_FRAME.x + (dayIndex + 0.5) * COLUMN_WIDTH,
    y: SLOTS_FRAME.y + getMinuteOffset(hours! * 60 + minutes!),
  };
}

export async function dragItem(
  item: DragItem,
  from: Point,
  to: Point,
  endState: State = State.END,
) {
  const start = { absoluteX: from.x, absoluteY: from.y };
  const end = { absoluteX: to.x, absoluteY: to.y };
  act(() =>
    fireGestureHandler(getByGestureTestId(`drag-${item.kind}-${item.id}`), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...end, state: State.ACTIVE },
      { ...end, state: endState },
    ]),
  );
  await advanceTime(0);
}

export function pressEmptySlot({ x: pageX, y: pageY }: Point) {
  fireEvent.press(screen.getByTestId("empty-slots"), { nativeEvent: { pageX, pageY } });
}
