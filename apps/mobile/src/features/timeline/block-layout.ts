import { sortBy } from "es-toolkit";

import type { DragTarget } from "@/components/drag/DragArea";
import type { Frame } from "@/components/drag/grid-geometry";
import type { ScheduleBlock } from "@/domain/schedule/blocks";
import { isItemDone, isItemEditable } from "@/domain/schedule/items";
import { assignLanes } from "@/domain/schedule/overlap-layout";
import type { DaySchedule } from "@/domain/schedule/schedule";
import {
  getRenderedInterval,
  getVerticalBounds,
  NARROW_BLOCK_WIDTH,
  SHORT_BLOCK_HEIGHT,
} from "@/features/time-grid/timeline-metrics";
import type { CalendarDate } from "@/lib/time";
import { sizes, spacing } from "@/theme";

/** The frame is measured from 00:00 on the first day. */
export type BlockLayout = Frame & {
  block: ScheduleBlock;
  date: CalendarDate;
  /** Whether the block is drawn over an earlier one. */
  isStacked: boolean;
  isResizable: boolean;
  hasSpaceForControls: boolean;
};

export const HANDLE_SIZE = sizes.touchTarget;
/** The distance from a block's lower edge within which a drag resizes it, along its whole width. */
const EDGE_REACH = spacing.sm + spacing.xxs;
/** Beside other days, a narrower block leaves its whole width to the title. */
const MIN_MULTI_DAY_CONTROLS_WIDTH = 132;
/** The minutes of a block that the next one in a stack must leave visible, for its title. */
const MIN_STACK_START_GAP = 30;
const STACK_INDENT = spacing.xs;

/**
 * Lays out the blocks of `days` in `areaWidth`, in drawing order. Overlapping blocks divide their
 * day's width. If that would make them narrower than a touch target, and their starts are far
 * enough apart, each is drawn over the previous one instead.
 */
export function layOutBlocks(
  days: readonly DaySchedule[],
  areaWidth: number,
  fontScale = 1,
): BlockLayout[] {
  const dayWidth = areaWidth / days.length;
  const minControlsWidth = days.length === 1 ? NARROW_BLOCK_WIDTH : MIN_MULTI_DAY_CONTROLS_WIDTH;
  return days.flatMap(({ date, blocks }, dayIndex) =>
    assignLanes(blocks, getRenderedInterval).map(
      ({ value: block, laneIndex, laneSpan, laneCount, minStartGap }) => {
        const { top: y, height } = getVerticalBounds(block);
        const laneWidth = dayWidth / laneCount;
        const isInStack = laneWidth < sizes.touchTarget && minStartGap >= MIN_STACK_START_GAP;
        const offset = laneIndex * (isInStack ? STACK_INDENT : laneWidth);
        const x = dayWidth * dayIndex + offset;
        const width = isInStack ? dayWidth - offset : laneWidth * laneSpan;
        const isStacked = isInStack && blocks.some((other) => isCovering(block, other));
        const isEndCovered = isInStack && blocks.some((other) => isCoveringEnd(other, block));
        const hasSpaceForHandle = width >= NARROW_BLOCK_WIDTH || height >= SHORT_BLOCK_HEIGHT;
        const isResizable =
          hasSpaceForHandle &&
          !isEndCovered &&
          !block.continuesOnNextDay &&
          !isItemDone(block.item) &&
          isItemEditable(block.item);
        const hasSpaceForControls = width >= minControlsWidth * fontScale;
        return { block, date, x, y, width, height, isStacked, isResizable, hasSpaceForControls };
      },
    ),
  );
}

/** Returns whether `upper` starts during `lower`, and so is drawn over it in a stack. */
function isCovering(upper: ScheduleBlock, lower: ScheduleBlock): boolean {
  return upper.startMinute > lower.startMinute && upper.startMinute < lower.endMinute;
}

function isCoveringEnd(upper: ScheduleBlock, lower: ScheduleBlock): boolean {
  return isCovering(upper, lower) && upper.endMinute >= lower.endMinute;
}

type RankedTarget = DragTarget & { rank: number };

/** Where targets overlap, the lower rank takes precedence. */
const RANKS = { handleInBlock: 0, wideBlockHandle: 1, edgeInBlock: 2, block: 3, belowBlock: 4 };

/**
 * A resize handle is a square centered on its block's bottom edge: at the right of a wide block,
 * and across a narrow one. On a narrow block it requires a long press, so that it does not block
 * scrolling. So does the rest of the bottom edge.
 */
function listBlockTargets(layout: BlockLayout): RankedTarget[] {
  const { block, x, y, width, height, isResizable } = layout;
  const item = { kind: "block", id: block.key } as const;
  const body = { item, x, y, width, height, needsLongPress: true, rank: RANKS.block };
  if (!isResizable) {
    return [body];
  }

  const isNarrow = width < NARROW_BLOCK_WIDTH;
  const innerWidth = isNarrow ? width : HANDLE_SIZE;
  const innerHeight = Math.min(HANDLE_SIZE / 2, isNarrow ? height / 3 : height);
  const handleInBlock: RankedTarget = {
    item: { ...item, kind: "blockEnd" },
    x: x + width - innerWidth,
    y: y + height - innerHeight,
    width: innerWidth,
    height: innerHeight,
    needsLongPress: isNarrow,
    rank: RANKS.handleInBlock,
  };
  const handle = {
    ...handleInBlock,
    x: handleInBlock.x + (innerWidth - HANDLE_SIZE) / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    rank: isNarrow ? RANKS.belowBlock : RANKS.wideBlockHandle,
  };
  const edgeHeight = Math.min(EDGE_REACH, height / 3);
  const edge = {
    ...handleInBlock,
    x,
    y: y + height - edgeHeight,
    width,
    height: edgeHeight,
    needsLongPress: true,
    rank: RANKS.edgeInBlock,
  };
  const belowEdge = { ...edge, y: y + height, rank: RANKS.belowBlock };
  return [body, handleInBlock, handle, edge, belowEdge];
}

/** Returns where each block can be moved or resized, in order of precedence. */
export function listDragTargets(layouts: BlockLayout[]): DragTarget[] {
  const movableLayouts = layouts.filter(({ block }) => isItemEditable(block.item));
  // Within a rank, the block that is drawn last takes precedence.
  return sortBy(movableLayouts.reverse().flatMap(listBlockTargets), ["rank"]);
}
