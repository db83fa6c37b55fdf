import { buildTables, USER_ID } from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import { formatTaskText } from "./task-text";

function formatTrip(lines, fieldsById = {}) {
  const { tasks } = buildTables({ tasks: buildOutline(lines, fieldsById) });
  return formatTaskText(tasks, "Trip", {
    userId: USER_ID,
    describeDates: (task) => task.dueDate ?? "",
  });
}

test("starts with the title, dates and notes", () => {
  const text = formatTrip(["Trip"], { Trip: { dueDate: "2027-01-15", notes: "By train" } });

  expect(text).toBe("Trip (2027-01-15)\n\nBy train");
});

test("lists the subtasks as a nested checklist", () => {
  const text = formatTrip(["Trip", "  Pack", "    Tent", "Other"], { Tent: { status: "done" } });

  expect(text).toBe("Trip\n\n- [ ] Pack\n  - [x] Tent");
});
