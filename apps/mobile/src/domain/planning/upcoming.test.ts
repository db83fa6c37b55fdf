import { getSchedule } from "@/domain/schedule/schedule";
import { buildActionContext, buildTask, type TestData, TODAY, USER_ID } from "@/test/builders";
import { ASSIGNED_TO_USER, buildBlock, buildMeeting, FRIDAY, TOMORROW } from "@/test/planning";

import { getDayLoad } from "./day-load";
import { countDayTasks, listUpcomingRows, listUpcomingTasks } from "./upcoming";

function buildFriday(data: TestData) {
  const context = buildActionContext(data);
  const { tasks, events } = context.tables;
  const days = getSchedule(tasks, events, USER_ID, "UTC", FRIDAY, 1, TODAY);
  return {
    day: days[0]!,
    rows: listUpcomingRows(days, USER_ID),
    load: getDayLoad(context, days[0]!),
  };
}

describe("rows", () => {
  test("are the day, its events, its blocks and its due tasks", () => {
    const tasks = [
      buildTask({ title: "Due", dueDate: FRIDAY }),
      buildTask({ title: "Block", ...buildBlock("09:00", "10:00", FRIDAY) }),
    ];

    const { rows } = buildFriday({ tasks, events: [buildMeeting("15:00", "16:00", FRIDAY)] });

    expect(rows).toMatchObject([
      { kind: "day" },
      { kind: "events" },
      { task: { title: "Block" } },
      { task: { title: "Due" } },
    ]);
  });

  test("show a future occurrence as read-only", () => {
    const { rows } = buildFriday({
      tasks: [buildTask({ dueDate: TODAY, recurrenceRule: "FREQ=DAILY" })],
    });

    expect(rows.map(({ kind }) => kind)).toEqual(["day", "events"]);
  });

  test("include an assigned task that its owner has in Someday", () => {
    const task = buildTask({ ...ASSIGNED_TO_USER, dueDate: FRIDAY, isSomeday: true });

    expect(buildFriday({ tasks: [task] }).rows).toMatchObject([{ kind: "day" }, { task }]);
  });
});

test("the upcoming tasks are all those with a date after today", () => {
  const { tables, user } = buildActionContext({
    tasks: [
      buildTask({ title: "Today", dueDate: TODAY }),
      buildTask({ title: "Block", ...buildBlock("09:00", "10:00", TOMORROW) }),
      buildTask({ title: "March", dueDate: "2027-03-01" }),
    ],
  });

  const titles = listUpcomingTasks(tables, user, TODAY).map(({ title }) => title);

  expect(titles.sort()).toEqual(["Block", "March"]);
});

test("a day's task count includes a future occurrence", () => {
  const tasks = [buildTask({ dueDate: TODAY, recurrenceRule: "FREQ=DAILY" })];

  expect(countDayTasks(buildFriday({ tasks }).day, USER_ID)).toBe(1);
});

describe("load", () => {
  test("counts overlapping items each, inside the working hours", () => {
    const tasks = [buildTask(buildBlock("17:00", "20:00", FRIDAY))];

    const { load } = buildFriday({ tasks, events: [buildMeeting("16:00", "18:00", FRIDAY)] });

    expect(load).toEqual({ bookedMinutes: 180, capacityMinutes: 540 });
  });

  test("counts the estimate of a due task", () => {
    expect(
      buildFriday({ tasks: [buildTask({ dueDate: FRIDAY, estimatedMinutes: 45 })] }).load
        .bookedMinutes,
    ).toBe(45);
  });

  test.each([
    ["has a block on an earlier day", buildBlock("09:00", "10:00", TOMORROW)],
    ["a teammate does", { assigneeId: "user-2" }],
  ])("omits a due task that %s", (_, fields) => {
    expect(
      buildFriday({ tasks: [buildTask({ dueDate: FRIDAY, ...fields })] }).load.bookedMinutes,
    ).toBe(0);
  });

  test("counts the evening of a day off", () => {
    const events = [buildMeeting("17:00", "20:00", FRIDAY)];

    expect(buildFriday({ events, user: { workingDays: [1] } }).load.bookedMinutes).toBe(180);
  });

  test("has no capacity on a day off", () => {
    expect(buildFriday({ user: { workingDays: [1, 2, 3, 4] } }).load.capacityMinutes).toBeNull();
  });
});
