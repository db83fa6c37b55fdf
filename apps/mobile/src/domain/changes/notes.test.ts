import { applyAction, buildActionContext, buildTables, buildTask } from "@/test/builders";

import { createRow, updateRow } from "./changes";
import { addNotesBases, hashNotes, setNotesBase } from "./notes";
import { listConflictedRows, resolveConflict, undoResolution } from "./notes-conflicts";

const TASK = buildTask({ id: "a", notes: "Laptop", conflictingNotes: ["Phone"] });
const TABLES = buildTables({ tasks: [TASK] });
const CONFLICT = { table: "tasks", rowId: "a", currentText: "Laptop", otherText: "Phone" } as const;

const editNotes = (notes: string) => updateRow("tasks", "a", { notes });
const listBases = (changes) =>
  addNotesBases(TABLES, changes).map(({ fields }) => fields.baseNotesHash);

test("the hash is the unsigned CRC-32 of the UTF-8 bytes", () => {
  expect(hashNotes("März 🌱")).toBe(1819627275);
});

test("each edit is based on the text before it", () => {
  expect(listBases([editNotes("One"), editNotes("Two")])).toEqual(["Laptop", "One"].map(hashNotes));
});

test("an edit of a row that the same action creates is based on the created text", () => {
  const changes = [
    createRow("tasks", "b", { title: "B", notes: "Copied" }),
    updateRow("tasks", "b", { notes: "Edited" }),
  ];

  expect(listBases(changes)).toEqual([undefined, hashNotes("Copied")]);
});

test("an input's base is kept although the row has changed", () => {
  expect(listBases(setNotesBase([editNotes("Typed")], "Shown"))).toEqual([hashNotes("Shown")]);
});

test("an edit of another field has no base", () => {
  expect(listBases([updateRow("tasks", "a", { title: "A" })])).toEqual([undefined]);
});

describe.each([
  ["keepBoth", "Laptop\n\nPhone"],
  ["useOther", "Phone"],
  ["dismiss", "Laptop"],
] as const)("%s", (resolution, expectedNotes) => {
  const resolve = () =>
    applyAction(buildActionContext({ tasks: [TASK] }), () => resolveConflict(CONFLICT, resolution));

  test("sets the notes and ends the conflict", () => {
    expect(resolve().tables.tasks.get("a")).toMatchObject({
      notes: expectedNotes,
      conflictingNotes: [],
    });
  });

  test("can be undone", () => {
    const { tables } = applyAction(resolve(), () => undoResolution(CONFLICT, resolution));

    expect(tables.tasks.get("a")).toEqual({ ...TASK, updatedAt: expect.any(String) });
  });
});

test("an assignee has no conflicts to resolve", () => {
  expect(listConflictedRows(TABLES, "tasks", "assignee")).toEqual([]);
});
