import { buildMessage, buildTables, buildTask, TODAY, USER_ID } from "@/test/builders";
import { TEAMMATE_ID } from "@/test/team";

import { getMessageDetails } from "./message-details";

test("only the latest assignment message of a task asks for an answer", () => {
  const task = buildTask({ ownerId: TEAMMATE_ID, assigneeId: USER_ID, status: "assigned" });
  const messages = ["08:00", "09:00"].map((time) =>
    buildMessage({ kind: "task_assigned", refId: task.id, createdAt: `${TODAY}T${time}:00.000Z` }),
  );
  const tables = buildTables({ tasks: [task], messages });

  expect(messages.map((message) => getMessageDetails(tables, message).unansweredTask)).toEqual([
    undefined,
    task,
  ]);
});
