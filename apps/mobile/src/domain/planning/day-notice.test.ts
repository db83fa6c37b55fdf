import { buildActionContext, buildTask, TODAY } from "@/test/builders";
import { buildBlock, buildMeeting, getInstant } from "@/test/planning";

import { getDayNotice } from "./day-notice";

const UNFINISHED = { doneCount: 0, totalCount: 1 };
const EVENING_MS = Date.parse(getInstant("18:00"));
const tasks = [buildTask(buildBlock("14:00", "15:00"))];

test.each([
  ["a block that is still to come", {}, undefined],
  ["a block that has ended", { nowMs: Date.parse(getInstant("15:00")) }, "slipped"],
  ["an event on a block", { events: [buildMeeting("14:30", "16:00")] }, "displaced"],
  ["the end of the working hours", { nowMs: EVENING_MS }, "hoursEnded"],
  ["the evening of a day off", { nowMs: EVENING_MS, user: { workingDays: [1] } }, "dayOffEnding"],
])("announces the right notice for %s", (_, options, expectedKind) => {
  const context = buildActionContext({ tasks, ...options });

  expect(getDayNotice(context, TODAY, UNFINISHED, null)?.kind).toBe(expectedKind);
});

test("a closed day is not offered for closing again", () => {
  const context = buildActionContext({ tasks, nowMs: EVENING_MS });

  expect(getDayNotice(context, TODAY, UNFINISHED, TODAY)).toBeNull();
});

test("a day whose tasks are done is finished before its working hours end", () => {
  const notice = getDayNotice(buildActionContext(), TODAY, { doneCount: 2, totalCount: 2 }, null);

  expect(notice).toEqual({ kind: "finished", doneCount: 2, canClose: true });
});
