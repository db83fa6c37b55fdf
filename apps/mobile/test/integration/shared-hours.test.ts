import { unassignTask } from "@/domain/assignment/actions";
import { startTimer, stopTimer } from "@/domain/diary/timer";
import { getTaskLoggedTime } from "@/domain/reports/logged-time";
import { buildStatement } from "@/domain/reports/statement";
import { MS_PER_HOUR } from "@/lib/time";

import { SimulatedDevice } from "./simulated-device";
import { address } from "./test-server";
import { ApiUser } from "../../../../e2e/support/api-user";
import { createTeam } from "../../../../e2e/support/teams";

let devices: SimulatedDevice[];

afterEach(() => devices.forEach((device) => device.account.close()));

async function startDevice(user: ApiUser) {
  const device = new SimulatedDevice({ apiUrl: address.apiUrl, user, appliedChanges: new Map() });
  await device.restartApp();
  await device.runCycle();
  return device;
}

test("the owner can bill a timer that was started offline before a take-back", async () => {
  const [owner, assignee] = await Promise.all([ApiUser.signUp(address), ApiUser.signUp(address)]);
  await createTeam(owner, assignee);
  const [taskId] = await owner.pushRows("tasks", [{ title: "Logo", assigneeId: assignee.id }]);
  devices = await Promise.all([owner, assignee].map(startDevice));
  const [ownerDevice, assigneeDevice] = devices;
  await assigneeDevice.commitAction((context) =>
    startTimer({ ...context, nowMs: context.nowMs - 2 * MS_PER_HOUR }, taskId),
  );
  await ownerDevice.commitAction((context) =>
    unassignTask(context, taskId, { includeSubtasks: false }),
  );
  await ownerDevice.runCycle();
  await assigneeDevice.runCycle();

  await assigneeDevice.commitAction(stopTimer);
  await assigneeDevice.runCycle();
  await ownerDevice.runCycle();

  const loggedTime = getTaskLoggedTime(ownerDevice.tables, taskId);
  // The clock can reach the next minute between the start and the take-back.
  expect([120, 121]).toContain(buildStatement(loggedTime, { hourlyRate: 60 }).amount);
});
