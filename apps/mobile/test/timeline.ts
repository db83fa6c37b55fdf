import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, View } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Frame, Point } from "@/components/drag/grid-geometry";
import {
  DAY_HEIGHT,
  getMinuteOffset,
  GUTTER_WIDTH,
  TOP_PADDING,
} from "@/features/time-grid/timeline-metrics";
import { HANDLE_SIZE } from "@/features/timeline/block-layout";

import { advanceTime } from "./render-app";

/** A timeline assumes the width of the window until it is laid out. */
const COLUMN_WIDTH = (Dimensions.get("window").width - GUTTER_WIDTH) / 7;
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

/** Returns the position of the resize handle of a block that ends at `time` on Working Day. */
export function getHandlePoint(time: string): Point {
  return { ...getTimelinePoint(time), x: SLOTS_FRAME.x + SLOTS_FRAME.width - HANDLE_SIZE / 2 };
}

async function firePan(testId: string, from: Point, to: Point, endState: State = State.END) {
  const start = { absoluteX: from.x, absoluteY: from.y };
  const end = { absoluteX: to.x, absoluteY: to.y };
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      { ...end, state: State.ACTIVE },
      { ...end, state: endState },
    ]),
  );
  await advanceTime(0);
}

export function dragTask(taskId: string, to: Point, endState?: State) {
  return firePan(`drag-task-${taskId}`, OUTSIDE_TIMELINE, to, endState);
}

/** Drags the block or the resize handle that is at `from`. */
export function dragBlock(from: Point, to: Point) {
  // `fireGestureHandler` sends no touch events.
  const { handlers } = getByGestureTestId("drag-area");
  const touch = { x: from.x - SLOTS_FRAME.x, y: from.y - SLOTS_FRAME.y };
  handlers.onTouchesDown({ changedTouches: [touch] }, { fail: jest.fn() });
  return firePan("drag-area", from, to);
}

export function pressEmptySlot({ x: pageX, y: pageY }: Point) {
  fireEvent.press(screen.getByTestId("empty-slots"), { nativeEvent: { pageX, pageY } });
}
