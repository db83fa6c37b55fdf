import { range } from "es-toolkit";

import { PAGE_SIZE, RowMap } from "./row-map";

const buildRow = (id: string, text = "") => ({ id, text });
const buildRows = (count: number) => range(count).map((index) => buildRow(`row-${index}`));

test("keeps the last of the rows with one id, at the position of the first", () => {
  const table = RowMap.from([buildRow("A", "old"), buildRow("B"), buildRow("A", "new")]);

  expect(table.values()).toEqual([buildRow("A", "new"), buildRow("B")]);
});

test("finds every row of a table with several pages", () => {
  const rows = buildRows(2 * PAGE_SIZE + 1);
  const table = RowMap.from(rows);

  expect(rows.map((row) => table.get(row.id))).toEqual(rows);
});

test("mapRows replaces and removes rows", () => {
  const table = RowMap.from([buildRow("A"), buildRow("B")]);

  const nextTable = table.mapRows(({ id }) => (id === "A" ? undefined : buildRow(id, "new")));

  expect([nextTable.size, nextTable.values()]).toEqual([1, [buildRow("B", "new")]]);
});

describe("withRows", () => {
  test("replaces, adds and removes rows", () => {
    const table = RowMap.from([buildRow("A"), buildRow("B")]);

    const nextTable = table.withRows([buildRow("B", "new"), buildRow("C")], ["A"]);

    expect(nextTable.values()).toEqual([buildRow("B", "new"), buildRow("C")]);
  });

  test("leaves the earlier version as it was", () => {
    const table = RowMap.from([buildRow("A"), buildRow("B")]);

    table.withRows([buildRow("B", "new"), buildRow("C")], ["A"]);

    expect(table.values()).toEqual([buildRow("A"), buildRow("B")]);
  });

  test("counts a replaced row once and an unknown removed id not at all", () => {
    const table = RowMap.from([buildRow("A"), buildRow("B"), buildRow("C")]);

    expect(table.withRows([buildRow("A", "new")], ["B", "unknown"]).size).toBe(2);
  });

  test("keeps a row at its index after another version has allocated entire pages", () => {
    const table = RowMap.from([buildRow("A")]);
    table.withRows(buildRows(3 * PAGE_SIZE));

    const nextTable = table.withRows([buildRow("B")]);

    expect(nextTable.listRowsByIndex()[nextTable.getRowIndex("B")!]).toEqual(buildRow("B"));
  });
});

describe("listChanges", () => {
  test("lists the removed, replaced and added rows of every page", () => {
    const rows = buildRows(2 * PAGE_SIZE);
    const table = RowMap.from(rows);
    const editedRow = { ...rows.at(-1)!, text: "new" };

    const nextTable = table.withRows([editedRow, buildRow("added")], ["row-0"]);

    expect(nextTable.listChanges(table)).toEqual([
      { rowIndex: 0, previous: rows[0], row: undefined },
      { rowIndex: rows.length - 1, previous: rows.at(-1), row: editedRow },
      { rowIndex: rows.length, previous: undefined, row: buildRow("added") },
    ]);
  });

  test("rejects a table whose rowIndexes are unrelated", () => {
    expect(() => RowMap.from([]).listChanges(RowMap.from([]))).toThrow("not a version");
  });
});
