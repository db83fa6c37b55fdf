import { buildActionContext, buildEvent, buildTask, type TestData, TODAY } from "@/test/builders";

import { buildWidgetTimeline } from "./widget-timeline";

const TOMORROW = "2027-01-13";
const proposal = buildTask({
  title: "Draft the proposal",
  scheduledStart: `${TODAY}T11:30:00.000Z`,
  scheduledEnd: `${TODAY}T12:30:00.000Z`,
});
const lunch = buildEvent({
  title: "Lunch",
  start: `${TODAY}T13:00:00.000Z`,
  end: `${TODAY}T14:00:00.000Z`,
});

function getEntryAt(time: string, data: TestData) {
  const timeline = buildWidgetTimeline(buildActionContext(data));
  return timeline.findLast(({ startMs }) => startMs <= Date.parse(`${time}Z`))!;
}

test("Today lists the scheduled, overdue, due and undated tasks in that order", () => {
  const tasks = [
    buildTask({ title: "Undated" }),
    buildTask({ title: "Due", dueDate: TODAY }),
    buildTask({ title: "Overdue", dueDate: "2027-01-01" }),
    proposal,
  ];

  expect(getEntryAt(`${TODAY}T11:00`, { tasks }).today.tasks).toMatchObject([
    { title: "Draft the proposal", time: "11:30" },
    { title: "Overdue", time: "" },
    { title: "Due" },
    { title: "Undated" },
  ]);
});

test("Today counts the done tasks without listing them", () => {
  const done = buildTask({ status: "done", dueDate: TODAY, completedAt: `${TODAY}T08:00:00.000Z` });

  const { today } = getEntryAt(`${TODAY}T11:00`, { tasks: [done, proposal] });

  expect(today).toMatchObject({ progress: "1 of 2", tasks: [{ rowId: proposal.id }] });
});

test("tomorrow's task appears at midnight in the user's time zone", () => {
  const data = { user: { timeZone: "Europe/Berlin" }, tasks: [buildTask({ dueDate: TOMORROW })] };

  expect(getEntryAt(`${TODAY}T22:59`, data).today.tasks).toHaveLength(0);
  expect(getEntryAt(`${TODAY}T23:00`, data).today.tasks).toHaveLength(1);
});

test("a task with an open subtask is completed only in the app", () => {
  const subtask = buildTask({ parentId: proposal.id });

  const { today } = getEntryAt(`${TODAY}T11:00`, { tasks: [proposal, subtask] });

  expect(today.tasks[0]).toMatchObject({ rowId: proposal.id, needsApp: true });
});

test.each([
  ["11:20", { heading: "Next · 11:30", title: "Draft the proposal", footer: "Then 13:00 Lunch" }],
  ["11:30", { heading: "Now · until 12:30", title: "Draft the proposal" }],
  ["12:30", { heading: "Next · 13:00", title: "Lunch", footer: "Then Draft the proposal" }],
])("Next follows the schedule at %s", (time, expected) => {
  const { next } = getEntryAt(`${TODAY}T${time}`, { tasks: [proposal], events: [lunch] });

  expect(next).toMatchObject(expected);
});

test("Next offers a task without a time once the schedule has ended", () => {
  const task = buildTask({ title: "Call the printer", dueDate: TODAY });

  const { next } = getEntryAt(`${TODAY}T14:00`, { tasks: [task], events: [lunch] });

  expect(next).toMatchObject({ title: "Call the printer", url: `daybranch://task/${task.id}` });
});

test("Next offers an open task whose block has ended", () => {
  const { next } = getEntryAt(`${TODAY}T14:00`, { tasks: [proposal] });

  expect(next).toMatchObject({ heading: "Next", title: "Draft the proposal" });
});

test("Next says so when nothing remains", () => {
  expect(getEntryAt(`${TODAY}T14:00`, { events: [lunch] }).next.title).toBe("Nothing else today");
});

test("Today shows the next of a task's blocks", () => {
  const endedBlock = buildEvent({
    taskId: proposal.id,
    start: `${TODAY}T07:00:00.000Z`,
    end: `${TODAY}T08:00:00.000Z`,
  });

  const { today } = getEntryAt(`${TODAY}T11:20`, { tasks: [proposal], events: [endedBlock] });

  expect(today.tasks).toMatchObject([{ time: "11:30" }]);
});

test("the timeline ends with a notice instead of an old day", () => {
  const { today } = getEntryAt("2027-01-20T09:00", { tasks: [proposal] });

  expect(today).toMatchObject({ tasks: [], emptyMessage: "Open Daybranch to see your day" });
});

test("an outside event that is marked free does not occupy Next", () => {
  const officeHours = buildEvent({
    start: `${TODAY}T09:00:00.000Z`,
    end: `${TODAY}T17:00:00.000Z`,
    subscriptionId: "work",
    isFree: true,
  });

  expect(getEntryAt(`${TODAY}T12:00`, { events: [officeHours, lunch] }).next.title).toBe("Lunch");
});
