import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, View } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { motion } from "@/theme";

import { advanceTime } from "./render-app";

const LIST_PAN_ID = "task-list-pan";
const ROW_HEIGHT = 52;
const MOVE_STEP_COUNT = 4;
const FRAME_MS = 20;
const DROP_ANIMATION_MS = 500;

/** The centre of that day after `mockMiniCalendarLayout`. */
export const JANUARY_14_POINT = { x: 175, y: 625 };

/** Reports five weeks from Monday, 28 December, in cells of 50 points. */
export function mockMiniCalendarLayout() {
  jest
    .spyOn(View.prototype, "measure")
    .mockImplementation((callback) => callback(0, 0, 350, 250, 0, 500));
}

export function listTaskTitles() {
  return screen.queryAllByTestId("task-title").map((title) => title.props.children);
}

/** Reports the position of each row, which only a device would measure. */
function layOutRows() {
  screen.getAllByTestId("task-cell").forEach((cell, index) => {
    const layout = { x: 0, y: index * ROW_HEIGHT, width: 390, height: ROW_HEIGHT };
    fireEvent(cell, "layout", { nativeEvent: { layout } });
  });
}

async function emitPanEvent(testId: string, event: object) {
  const { handlerTag } = getByGestureTestId(testId);
  const eventName = "oldState" in event ? "onGestureHandlerStateChange" : "onGestureHandlerEvent";
  const defaults = { handlerTag, y: 0, absoluteX: 0, translationX: 0, translationY: 0 };
  act(() => DeviceEventEmitter.emit(eventName, { ...defaults, ...event }));
  await advanceTime(FRAME_MS);
}

export async function liftTaskHandle(taskId: string) {
  layOutRows();
  await emitPanEvent(LIST_PAN_ID, { oldState: State.UNDETERMINED, state: State.BEGAN });
  await emitPanEvent(`drag-handle-${taskId}`, { oldState: State.BEGAN, state: State.ACTIVE });
  await emitPanEvent(LIST_PAN_ID, { oldState: State.BEGAN, state: State.ACTIVE });
}

/** Drags the handle of `taskId` by `rowOffset` rows and `offsetX` points. */
export async function dragTaskHandle(taskId: string, { rowOffset = 0, offsetX = 0 }) {
  await liftTaskHandle(taskId);
  for (let step = 0; step <= MOVE_STEP_COUNT; step += 1) {
    const translationY = (rowOffset * ROW_HEIGHT * step) / MOVE_STEP_COUNT;
    await emitPanEvent(LIST_PAN_ID, { state: State.ACTIVE, absoluteX: offsetX, translationY });
  }
  await emitPanEvent(`drag-handle-${taskId}`, { oldState: State.ACTIVE, state: State.END });
  await emitPanEvent(LIST_PAN_ID, { oldState: State.ACTIVE, state: State.END });
  await advanceTime(DROP_ANIMATION_MS);
}

/** Starts and ends a pan on the handle of `taskId` before any scheduled callback runs. */
export async function flickTaskHandle(taskId: string) {
  fireGestureHandler(getByGestureTestId(`drag-handle-${taskId}`));
  await advanceTime(DROP_ANIMATION_MS);
}

export async function swipeRow(rowId: string, translationX: number, endState: State = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${rowId}`), [
      { state: State.ACTIVE, translationX },
      { state: endState, translationX },
    ]),
  );
  await advanceTime(motion.exitMs);
}
