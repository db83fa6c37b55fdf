import { buildActionContext, buildTask } from "@/test/builders";
import { FRIDAY } from "@/test/planning";

import { getTaskFollowUpDate } from "./working-hours";

const SATURDAY = "2027-01-16";
const SUNDAY = "2027-01-17";
const MONDAY = "2027-01-18";

test.each([
  ["was due on Friday", { dueDate: FRIDAY }, MONDAY],
  ["is due on Sunday", { dueDate: SUNDAY }, SUNDAY],
  ["repeats daily", { dueDate: FRIDAY, recurrenceRule: "FREQ=DAILY" }, SATURDAY],
  ["repeats weekly", { dueDate: FRIDAY, recurrenceRule: "FREQ=WEEKLY" }, MONDAY],
])("gives the follow-up date of Friday for a task that %s", (_, fields, expectedDate) => {
  const { user } = buildActionContext();

  expect(getTaskFollowUpDate(user, buildTask(fields), FRIDAY)).toBe(expectedDate);
});
