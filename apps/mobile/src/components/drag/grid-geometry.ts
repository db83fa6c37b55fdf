export type Point = { x: number; y: number };
export type Frame = Point & { width: number; height: number };

/** A drop grid as measured when a drag starts. `frame` and `origin` are in window coordinates. */
export type GridMeasurement = {
  frame: Frame;
  /** The width of the labels to the left of the first column. */
  gutterWidth: number;
  /** The distance from the top of the scrollable content to the first row. */
  topInset: number;
  columnCount: number;
  rowCount: number;
  rowHeight: number;
  origin: Point;
  originScrollY: number;
  /** Whether the item is from another view, which the grid may have covered since the drag began. */
  isItemExternal?: boolean;
};

export type GridCell = {
  columnIndex: number;
  rowIndex: number;
  /** The row offset of a drag that started inside the grid; 0 for any other drag. */
  rowDelta: number;
};

const AUTO_SCROLL_EDGE_HEIGHT = 56;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.6;

function clampToRange(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

function isInFrame(point: Point, frame: Frame): boolean {
  "worklet";
  const isInHorizontalRange = point.x >= frame.x && point.x <= frame.x + frame.width;
  return isInHorizontalRange && point.y >= frame.y && point.y <= frame.y + frame.height;
}

export function findFrameAt<Value extends Frame>(frames: Value[], point: Point): Value | undefined {
  "worklet";
  return frames.find((frame) => isInFrame(point, frame));
}

function getRowIndex(grid: GridMeasurement, windowY: number, scrollY: number): number {
  "worklet";
  const contentY = windowY - grid.frame.y + scrollY - grid.topInset;
  return clampToRange(Math.floor(contentY / grid.rowHeight), 0, grid.rowCount - 1);
}

/**
 * Returns the cell under `pointer`, or null outside the grid. A drag that started inside the grid
 * never leaves it, and its row changes only after half a row of travel.
 */
export function findGridCell(
  grid: GridMeasurement,
  pointer: Point,
  scrollY: number,
): GridCell | null {
  "worklet";
  const { frame, origin, gutterWidth, columnCount } = grid;
  const columnWidth = (frame.width - gutterWidth) / columnCount;
  const columnPosition = (pointer.x - frame.x - gutterWidth) / columnWidth;
  const columnIndex = clampToRange(Math.floor(columnPosition), 0, columnCount - 1);

  if (grid.isItemExternal || !isInFrame(origin, frame)) {
    const rowIndex = getRowIndex(grid, pointer.y, scrollY);
    return isInFrame(pointer, frame) ? { columnIndex, rowIndex, rowDelta: 0 } : null;
  }

  const originRowIndex = getRowIndex(grid, origin.y, grid.originScrollY);
  const distance = pointer.y - origin.y + scrollY - grid.originScrollY;
  const rowPosition = originRowIndex + Math.round(distance / grid.rowHeight);
  const rowIndex = clampToRange(rowPosition, 0, grid.rowCount - 1);
  return { columnIndex, rowIndex, rowDelta: rowIndex - originRowIndex };
}

export function isSameCell(first: GridCell | null, second: GridCell | null): boolean {
  "worklet";
  return first?.rowIndex === second?.rowIndex && first?.columnIndex === second?.columnIndex;
}

/** Returns points per millisecond: negative near the top of `frame`, positive near its bottom. */
export function getAutoScrollVelocity(frame: Frame, pointerY: number): number {
  "worklet";
  const topDepth = Math.max(0, frame.y + AUTO_SCROLL_EDGE_HEIGHT - pointerY);
  const bottomDepth = Math.max(0, pointerY - (frame.y + frame.height - AUTO_SCROLL_EDGE_HEIGHT));
  const depthRatio = clampToRange((bottomDepth - topDepth) / AUTO_SCROLL_EDGE_HEIGHT, -1, 1);
  return depthRatio * Math.abs(depthRatio) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
