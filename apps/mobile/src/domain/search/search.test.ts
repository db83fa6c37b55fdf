import {
  buildContact,
  buildDiaryEntry,
  buildEvent,
  buildFile,
  buildTables,
  buildTask,
  type TestData,
  USER_ID,
} from "@/test/builders";

import { searchTables } from "./search";

const DELETED_AT = "2027-01-11T09:00:00.000Z";

function searchData(data: TestData, query: string, limit = Infinity) {
  return searchTables(buildTables(data), { userId: USER_ID, query, limit });
}

test.each([
  ["Café Müller", "cafe MULLER"],
  ["Cafe", "café"],
  ["Cafe\u0301 order", "café order"],
  ["Hauptstraße", "strasse"],
  ["ОТЧЁТ", "отчёт"],
  ["Costs (net) $5.*", "(net) $5.*"],
])("finds %s by %s", (title, query) => {
  expect(searchData({ tasks: [buildTask({ title })] }, query).tasks.totalCount).toBe(1);
});

test("requires every word, in the title or the notes", () => {
  const match = buildTask({ title: "Call Marta", notes: "About the budget" });

  const results = searchData({ tasks: [match, buildTask({ title: "Call Jonas" })] }, "budget call");

  expect(results.tasks.rows).toEqual([match]);
});

test("finds a task by the title that it got after an earlier search", () => {
  const task = buildTask({ title: "Offer" });
  const tables = buildTables({ tasks: [task] });
  const request = { userId: USER_ID, query: "invoice", limit: Infinity };
  searchTables(tables, request);

  const tasks = tables.tasks.withRows([{ ...task, title: "Invoice" }]);

  expect(searchTables({ ...tables, tasks }, request).tasks.totalCount).toBe(1);
});

test("finds a file by its name unless it is deleted", () => {
  const file = buildFile({ name: "Proposal.pdf" });
  const deletedFile = buildFile({ name: "Old proposal.pdf", deletedAt: DELETED_AT });

  expect(searchData({ files: [file, deletedFile] }, "proposal").files.rows).toEqual([file]);
});

test("lists open tasks before done ones", () => {
  const doneTask = buildTask({ title: "Invoice", status: "done", sortOrder: 1 });
  const openTask = buildTask({ title: "Invoice", sortOrder: 2 });

  expect(searchData({ tasks: [doneTask, openTask] }, "invoice").tasks.rows).toEqual([
    openTask,
    doneTask,
  ]);
});

test("omits a task whose parent is in Trash", () => {
  const parent = buildTask({ deletedAt: DELETED_AT });
  const child = buildTask({ title: "Invoice", parentId: parent.id });

  expect(searchData({ tasks: [parent, child] }, "invoice").tasks.rows).toEqual([]);
});

test("omits a deleted event", () => {
  const events = [buildEvent({ title: "Dentist", deletedAt: DELETED_AT })];

  expect(searchData({ events }, "dentist").events.rows).toEqual([]);
});

test("finds a phone number typed without its spaces", () => {
  const contact = buildContact({ phones: ["+49 30 5550-142"] });

  expect(searchData({ contacts: [contact] }, "305550142").contacts.rows).toEqual([contact]);
});

test("finds the latest entries among many more than the limit", () => {
  const diaryEntries = ["08", "03", "01", "09", "05", "02", "07"].map((day) =>
    buildDiaryEntry({ id: day, note: "Reading", start: `2027-01-${day}T09:00:00.000Z` }),
  );

  const { rows } = searchData({ diaryEntries }, "read", 2).diaryEntries;

  expect(rows.map((row) => row.id)).toEqual(["09", "08"]);
});

test("returns the latest entries up to the limit, with the total count", () => {
  const diaryEntries = ["02", "03", "01"].map((day) =>
    buildDiaryEntry({ note: "Reading", start: `2027-01-${day}T09:00:00.000Z` }),
  );

  expect(searchData({ diaryEntries }, "read", 2).diaryEntries).toEqual({
    rows: [diaryEntries[1], diaryEntries[0]],
    totalCount: 3,
  });
});
