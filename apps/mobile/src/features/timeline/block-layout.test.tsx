import { findFrameAt, type Point } from "@/components/drag/grid-geometry";
import type { ScheduleBlock } from "@/domain/schedule/blocks";
import { getMinuteOffset } from "@/features/time-grid/timeline-metrics";
import { TODAY } from "@/test/builders";

import { layOutBlocks, listDragTargets } from "./block-layout";

const WIDE = 200;
const NARROW = 50;
const END_Y = getMinuteOffset(60);

function buildBlock(key: string, startMinute: number, endMinute: number) {
  return { key, startMinute, endMinute, item: { task: null } } as ScheduleBlock;
}

function findTarget(blocks: ScheduleBlock[], areaWidth: number, point: Point) {
  const layouts = layOutBlocks([{ date: TODAY, allDayItems: [], blocks }], areaWidth);
  return findFrameAt(listDragTargets(layouts), point);
}

const first = buildBlock("first", 0, 60);

test.each([
  ["wide", WIDE],
  ["narrow", NARROW],
])("the resize handle of a %s block is 44 points in each direction", (_name, width) => {
  const right = width === WIDE ? WIDE : (NARROW + 44) / 2;
  const corners = [
    { x: right - 43.5, y: END_Y - 21 },
    { x: right - 0.5, y: END_Y + 22 },
  ];

  const kinds = corners.map((corner) => findTarget([first], width, corner)?.item.kind);

  expect(kinds).toEqual(["blockEnd", "blockEnd"]);
});

test("the handle of a narrow block leaves the next block movable", () => {
  const target = findTarget([first, buildBlock("next", 60, 90)], NARROW, { x: 25, y: END_Y + 4 });

  expect(target?.item).toEqual({ kind: "block", id: "next" });
});

test("the handle of a wide block leaves the next block resizable", () => {
  const target = findTarget([first, buildBlock("next", 60, 75)], WIDE, { x: 180, y: END_Y + 12 });

  expect(target?.item).toEqual({ kind: "blockEnd", id: "next" });
});

test("only the handle of a narrow block needs a long press", () => {
  const targets = [WIDE, NARROW].map((width) =>
    findTarget([first], width, { x: width - 20, y: END_Y - 4 }),
  );

  expect(targets).toMatchObject([{ needsLongPress: false }, { needsLongPress: true }]);
});

test.each([-4, 4])("the middle of the lower edge resizes at an offset of %i", (offset) => {
  expect(findTarget([first], WIDE, { x: WIDE / 2, y: END_Y + offset })?.item.kind).toBe("blockEnd");
});

test("an outside event can be neither moved nor resized", () => {
  const block = {
    ...first,
    item: { task: null, event: { subscriptionId: "work" } },
  } as ScheduleBlock;

  const layouts = layOutBlocks([{ date: TODAY, allDayItems: [], blocks: [block] }], WIDE);

  expect(listDragTargets(layouts)).toEqual([]);
});

test.each([
  ["are stacked in a narrow day", NARROW, 30, [50, 46]],
  ["divide a narrow day if they start close together", NARROW, 15, [25, 25]],
  ["divide a wide day", WIDE, 30, [100, 100]],
])("overlapping blocks %s", (_name, areaWidth, startMinute, expectedWidths) => {
  const blocks = [first, buildBlock("next", startMinute, 120)];

  const layouts = layOutBlocks([{ date: TODAY, allDayItems: [], blocks }], areaWidth);

  expect(layouts.map(({ width }) => width)).toEqual(expectedWidths);
});

test("a drag on a stack moves the upper block, also over the end of the lower one", () => {
  const target = findTarget([first, buildBlock("next", 30, 120)], NARROW, { x: 25, y: END_Y - 4 });

  expect(target?.item).toEqual({ kind: "block", id: "next" });
});

test.each([
  [1, true],
  [1.3, false],
])("at a font scale of %f, hasSpaceForControls at a width of 110 is %s", (fontScale, expected) => {
  const [layout] = layOutBlocks(
    [{ date: TODAY, allDayItems: [], blocks: [first] }],
    110,
    fontScale,
  );

  expect(layout?.hasSpaceForControls).toBe(expected);
});
