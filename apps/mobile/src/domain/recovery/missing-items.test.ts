import {
  buildFile,
  buildFileVersion,
  buildSharedTimeEntry,
  buildTables,
  buildTask,
  USER_ID,
} from "@/test/builders";

import { isRecovered, listMissingItems } from "./missing-items";

test.each([
  ["the same", 1024, true],
  ["another", 2048, false],
])(
  "after an upload of %s size (%d bytes), a lost version counts as recovered: %s",
  (_, sizeBytes, expected) => {
    const lostVersion = buildFileVersion({ sizeBytes: 1024 });
    const formerTables = buildTables({ files: [buildFile({ id: lostVersion.fileId })] });
    const comparison = { formerTables, serverTables: buildTables(), userId: USER_ID };
    const [item] = listMissingItems(comparison, [lostVersion]);

    const tables = buildTables({ fileVersions: [buildFileVersion({ sizeBytes })] });

    expect(isRecovered(tables, item)).toBe(expected);
  },
);

test("names the lost hours of an assignee", () => {
  const task = buildTask({ title: "Logo" });
  const sharedTimeEntries = [buildSharedTimeEntry({ taskId: task.id })];
  const formerTables = buildTables({ tasks: [task], sharedTimeEntries });

  const items = listMissingItems(
    { formerTables, serverTables: buildTables(), userId: USER_ID },
    [],
  );

  expect(items).toMatchObject([{ table: "sharedTimeEntries", name: "Logo · Jonas Berg" }]);
});
