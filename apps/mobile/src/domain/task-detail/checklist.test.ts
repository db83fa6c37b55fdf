import { buildTables, USER_ID } from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import { listChecklistTasks } from "./checklist";

test("lists a deeper subtask only once it is done", () => {
  const outline = buildOutline(["Trip", "  Pack", "    Tent", "    Stove", "  Book"], {
    Tent: { status: "done" },
  });

  const checklist = listChecklistTasks(buildTables({ tasks: outline }).tasks, USER_ID, "Trip");

  expect(checklist.map(({ title }) => title)).toEqual(["Pack", "Book", "Tent"]);
});
