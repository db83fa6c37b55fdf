import { buildTables } from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import {
  findVisibleTask,
  listVisibleNodes,
  listVisibleOpenNodes,
  listVisibleSubtasks,
  selectVisibleTasks,
} from "./visible-tasks";

const { tasks } = buildTables({
  tasks: buildOutline(["Parent", "  Declined", "  Deleted", "    Trashed"], {
    Declined: { ownerId: "owner", assigneeId: "assignee", status: "declined" },
    Deleted: { deletedAt: "2027-01-11T09:00:00.000Z" },
  }),
});

describe.each(
  Object.entries({
    listVisibleNodes: (userId: string) => listVisibleNodes(tasks, userId).map(({ row }) => row),
    listVisibleOpenNodes: (userId: string) =>
      listVisibleOpenNodes(tasks, userId).map(({ row }) => row),
    selectVisibleTasks: (userId: string) => selectVisibleTasks(tasks, userId, tasks.values()),
    listVisibleSubtasks: (userId: string) => listVisibleSubtasks(tasks, userId, "Parent"),
    findVisibleTask: (userId: string) =>
      tasks.values().map(({ id }) => findVisibleTask(tasks, userId, id)),
  }),
)("%s", (_, listTasks) => {
  test("hides a declined task from its assignee", () => {
    expect(listTasks("assignee")).not.toContain(tasks.get("Declined"));
  });

  test("shows a declined task to its owner", () => {
    expect(listTasks("owner")).toContain(tasks.get("Declined"));
  });
});

test("selectVisibleTasks omits a candidate that is in Trash through an ancestor", () => {
  expect(selectVisibleTasks(tasks, "owner", [tasks.get("Trashed")!])).toEqual([]);
});

test("selectVisibleTasks puts the candidates in manual order", () => {
  const visibleTasks = selectVisibleTasks(tasks, "owner", tasks.values().reverse());

  expect(visibleTasks.map((task) => task.id)).toEqual(["Parent", "Declined"]);
});
