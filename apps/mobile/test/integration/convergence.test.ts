// Two users on three devices make random changes under random faults, against the real server.
// SYNC_SEED_COUNT and SYNC_FIRST_SEED select the scenarios.
import { mapValues, partition, range, sortBy, uniqBy } from "es-toolkit";
import fc from "fast-check";

import { getDiaryDay } from "@/domain/diary/day";
import { confirmEstimates } from "@/domain/reports/estimates";
import { listActiveRows } from "@/domain/tables/rows";

import * as invariants from "./invariants";
import { runStep, stepsArbitrary, TASK_POOL_SIZE } from "./random-steps";
import { type AppliedChange, SimulatedDevice } from "./simulated-device";
import { address } from "./test-server";
import {
  listExpectedCompletions,
  listExpectedRuns,
  runTimeSteps,
  TIMED_TASK_COUNT,
  timeStepsArbitrary,
} from "./time-steps";
import { ApiUser } from "../../../../e2e/support/api-user";
import { createTeam } from "../../../../e2e/support/teams";

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const PAST_DATE = "2026-03-04";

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

  const appliedChanges = await startDevices([lead, lead, member]);
  return { devices, users, userIds: users.map(({ id }) => id), taskIds, appliedChanges };
}

/** Starts one device for each of `users`, and returns the map that records their applied changes. */
async function startDevices(users: ApiUser[]) {
  const appliedChanges = new Map<string, AppliedChange>();
  devices = users.map(
    (user) => new SimulatedDevice({ apiUrl: address.apiUrl, user, appliedChanges }),
  );
  await Promise.all(devices.map((device) => device.restartApp()));
  await syncAllDevices();
  return appliedChanges;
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

test.each(range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  "timers and completions lose and double no minute with seed %d",
  async (seed) => {
    const user = await ApiUser.signUp(address);
    const taskIds = await user.pushRows(
      "tasks",
      range(TIMED_TASK_COUNT).map(() => ({ title: "Task" })),
    );
    await startDevices([user, user, user]);
    const [steps] = fc.sample(timeStepsArbitrary, { seed, numRuns: 1, unbiased: true });

    const changes = await runTimeSteps({ devices, taskIds }, steps, Date.parse(PAST_DATE));
    await syncAllDevices();
    await syncAllDevices();

    const rows = await user.pullTables();
    devices.forEach((device) => invariants.expectSameRows(device, rows));
    const [device] = devices;
    const entries = sortBy(listActiveRows(device.tables.diaryEntries), ["end"]);
    const [{ timerTaskId, timerStartedAt }] = rows.users;
    const currentRuns = timerStartedAt
      ? [{ taskId: timerTaskId, start: timerStartedAt, end: undefined }]
      : [];
    const [runs, completions] = partition(entries, (entry) => entry.source === "manual");
    expect([...runs, ...currentRuns]).toMatchObject(listExpectedRuns(changes));
    expect(completions).toMatchObject(listExpectedCompletions(changes));

    // An offline device estimates without knowing the others' time, until the user confirms it.
    await device.commitAction((context) =>
      confirmEstimates(
        context,
        completions.map(({ id }) => id),
      ),
    );
    expect(getDiaryDay(device.tables.diaryEntries, PAST_DATE, "UTC").overlappingEntryIds.size).toBe(
      0,
    );
  },
);
