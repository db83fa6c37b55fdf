import { findGridCell, getAutoScrollVelocity, type GridMeasurement } from "./grid-geometry";

const FRAME = { x: 100, y: 200, width: 400, height: 500 };

function buildGrid(overrides: Partial<GridMeasurement> = {}): GridMeasurement {
  return {
    frame: FRAME,
    gutterWidth: 50,
    topInset: 0,
    columnCount: 7,
    rowCount: 96,
    rowHeight: 16,
    origin: { x: 0, y: 0 },
    originScrollY: 0,
    ...overrides,
  };
}

describe("a drag that starts outside the grid", () => {
  test("finds the cell under the pointer", () => {
    const cell = findGridCell(buildGrid(), { x: 260, y: 250 }, 0);

    expect(cell).toMatchObject({ columnIndex: 2, rowIndex: 3 });
  });

  test("adds the scroll offset to the row", () => {
    expect(findGridCell(buildGrid(), { x: 260, y: 250 }, 160)?.rowIndex).toBe(13);
  });

  test("treats the gutter as the first column", () => {
    expect(findGridCell(buildGrid(), { x: 110, y: 250 }, 0)?.columnIndex).toBe(0);
  });

  test("finds no cell outside the frame", () => {
    expect(findGridCell(buildGrid(), { x: 99, y: 250 }, 0)).toBeNull();
  });
});

describe("a drag that starts inside the grid", () => {
  const grid = buildGrid({ origin: { x: 200, y: 263 } });

  test("ignores a small movement across a row boundary", () => {
    expect(findGridCell(grid, { x: 200, y: 266 }, 0)?.rowDelta).toBe(0);
  });

  test("counts scrolled distance as travel", () => {
    expect(findGridCell(grid, { x: 200, y: 279 }, 32)?.rowDelta).toBe(3);
  });

  test("stays in the nearest cell when the pointer leaves the frame", () => {
    expect(findGridCell(grid, { x: 900, y: 0 }, 0)).toMatchObject({ columnIndex: 6, rowIndex: 0 });
  });
});

test.each([
  { position: "top edge", pointerY: 210, expectedSign: -1 },
  { position: "middle", pointerY: 450, expectedSign: 0 },
  { position: "bottom edge", pointerY: 690, expectedSign: 1 },
])("auto-scroll velocity has sign $expectedSign at the $position", ({ pointerY, expectedSign }) => {
  expect(Math.sign(getAutoScrollVelocity(FRAME, pointerY))).toBe(expectedSign);
});
