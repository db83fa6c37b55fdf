import { buildFile, buildFileVersion, buildTables, USER_ID } from "@/test/builders";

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
