import { updateRow } from "@/domain/changes/changes";
import { buildMessage, buildTables } from "@/test/builders";

import { listChangeTexts } from "./change-text";

test("names a task that is no longer shared by the subject of its message", () => {
  const tables = buildTables({ messages: [buildMessage({ refId: "task-1", subject: "Budget" })] });
  const change = updateRow("tasks", "task-1", { percentDone: 50 });

  expect(listChangeTexts(change, tables)).toEqual(["Budget"]);
});
