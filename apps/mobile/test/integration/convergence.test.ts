// Two users on three devices make random changes under random faults, against the real server.
// SYNC_SEED_COUNT and SYNC_FIRST_SEED select the scenarios.
import { mapValues, range, uniqBy } from "es-toolkit";
import fc from "fast-check";

import * as invariants from "./invariants";
import { runStep, stepsArbitrary, TASK_POOL_SIZE } from "./random-steps";
import { type AppliedChange, SimulatedDevice } from "./simulated-device";
import { setUpServer } from "./test-server";
import { ApiUser } from "../../../../e2e/support/api-user";
import { createTeam } from "../../../../e2e/support/teams";

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);

const address = setUpServer();
let devices: SimulatedDevice[] = [];

afterEach(() => devices.forEach((device) => device.account.close()));

async function setUpScenario() {
  const users = await Promise.all([ApiUser.signUp(address), ApiUser.signUp(address)]);
  const [lead, member] = users;
  await createTeam(lead, member);
  const taskIds = [
    ...(await lead.pushRows(
      "tasks",
      range(TASK_POOL_SIZE - 1).map(() => ({ title: "Task" })),
    )),
    ...(await member.pushRows("tasks", [{ title: "Task" }])),
  ];

  const appliedChanges = new Map<string, AppliedChange>();
  devices = [lead, lead, member].map(
    (user) => new SimulatedDevice({ apiUrl: address.apiUrl, user, appliedChanges }),
  );
  await Promise.all(devices.map((device) => device.restartApp()));
  await syncAllDevices();
  return { devices, users, userIds: users.map(({ id }) => id), taskIds, appliedChanges };
}

function syncAllDevices() {
  return Promise.all(devices.map((device) => device.runCycle()));
}

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  "devices converge and lose nothing with seed %d",
  async (seed) => {
    const scenario = await setUpScenario();
    const [steps] = fc.sample(stepsArbitrary, { seed, numRuns: 1, unbiased: true });

    for (const step of steps) {
      await runStep(scenario, step);
    }
    await syncAllDevices();

    for (const device of devices) {
      invariants.expectNoLostChange(device);
      invariants.expectNoInvalidChange(device);
      await device.discardRejections();
    }
    await syncAllDevices();

    const [leadRows, memberRows] = await Promise.all(
      scenario.users.map((user) => user.pullTables()),
    );
    [leadRows, leadRows, memberRows].forEach((rows, index) =>
      invariants.expectSameRows(devices[index], rows),
    );
    const { tasks, comments, messages } = mapValues(leadRows, (rows, table) =>
      uniqBy([...rows, ...memberRows[table]], (row) => row.id),
    );
    const changes = [...scenario.appliedChanges.values()];
    invariants.expectLastWriteWins(tasks, changes, "title");
    invariants.expectLastWriteWins(tasks, changes, "notes");
    invariants.expectDeletionsPersist(tasks, changes);
    invariants.expectNoCycle(tasks);
    invariants.expectEachCommentOnce(comments, changes);
    invariants.expectNoDuplicateMessage(messages, changes);
  },
);
