// One restore of a real backup, after which three devices send back what it lacks.
import { keyBy, mapValues, omit, pick } from "es-toolkit";

import { isOffered } from "@/data/queue/pending-change";
import { deleteRow, updateRow } from "@/domain/changes/changes";
import { editEvent } from "@/domain/events/actions";
import { completeTasks } from "@/domain/tasks/progress";

import { SimulatedDevice } from "./simulated-device";
import { address, createBackup } from "./test-server";
import { ApiUser } from "../../../../e2e/support/api-user";
import { createTeam } from "../../../../e2e/support/teams";

const TABLES = ["users", "contexts", "contacts", "tasks", "events", "diaryEntries", "comments"];
const TIMES = { start: "2027-01-12T09:00:00.000Z", end: "2027-01-12T10:00:00.000Z" };

async function openDevice(user: ApiUser) {
  const device = new SimulatedDevice({ apiUrl: address.apiUrl, user, appliedChanges: new Map() });
  await device.restartApp();
  await device.runCycle();
  return device;
}

async function pullContent(user: ApiUser) {
  return mapValues(pick(await user.pullTables(), TABLES), (rows) =>
    keyBy(
      rows.map((row) => omit(row, ["updatedAt", "deletionStoredAt"])),
      ({ id }) => id,
    ),
  );
}

async function sendBack(device: SimulatedDevice) {
  await device.runCycle();
  const offeredIds = device.account.store.queue.filter(isOffered).map(({ id }) => id);
  await device.account.store.changeQueue.clearRejections(offeredIds);
  await device.runCycle();
  expect(device.account.engine.state.getState().failure).toBeNull();
  return offeredIds.length;
}

async function addBackedUpRows(owner: ApiUser) {
  const titles = ["Edited", "Moved", "Completed", "Deleted"];
  const [editedId, movedId, completedId, deletedId] = await owner.pushRows(
    "tasks",
    titles.map((title) => ({ title })),
  );
  const [seriesId] = await owner.pushRows("events", [
    { title: "Standup", ...TIMES, recurrenceRule: "FREQ=DAILY", timeZone: "UTC" },
  ]);
  return { editedId, movedId, completedId, deletedId, seriesId };
}

async function addLostWork(owner: ApiUser, teammate: ApiUser, phone: SimulatedDevice, ids) {
  const [contextId] = await owner.pushRows("contexts", [{ name: "Acme", color: "teal" }]);
  const [contactId] = await owner.pushRows("contacts", [{ name: "Marta", phones: ["123"] }]);
  const [projectId, trashedId] = await owner.pushRows("tasks", [
    { title: "Project", notes: "Only copy", contextId, contactId, contactRole: "for_them" },
    { title: "Trashed" },
  ]);
  const [assignedId] = await owner.pushRows("tasks", [
    { title: "Assigned", parentId: projectId, assigneeId: teammate.id },
    { title: "Trashed subtask", parentId: trashedId },
    { id: ids.editedId, notes: "Newer notes" },
    { id: ids.movedId, parentId: projectId, notes: "Lost notes" },
  ]);
  await teammate.pushRows("tasks", [{ id: assignedId, status: "accepted", percentDone: 40 }]);
  await teammate.pushRows("comments", [{ taskId: assignedId, body: "Started" }]);
  await owner.pushRows("comments", [{ taskId: assignedId, body: "Thanks" }]);
  await owner.pushRows("diaryEntries", [
    { ...TIMES, taskId: projectId, note: "Kick-off" },
    { ...TIMES, taskId: trashedId },
  ]);
  await owner.pushRows("users", [{ id: owner.id, theme: "dark" }]);

  await phone.runCycle();
  await phone.commitAction(() => [trashedId, ids.deletedId].map((id) => deleteRow("tasks", id)));
  await phone.commitAction((context) => completeTasks(context, [ids.completedId]));
  await phone.commitAction((context) => {
    const event = context.tables.events.get(ids.seriesId);
    const occurrenceStartMs = Date.parse("2027-01-14T09:00:00.000Z");
    return editEvent(context, { event, occurrenceStartMs, scope: "this" }, { title: "Demo" });
  });
  await phone.runCycle();
  return projectId;
}

async function runScenario() {
  const [owner, teammate] = await Promise.all([ApiUser.signUp(address), ApiUser.signUp(address)]);
  await createTeam(owner, teammate);
  const ids = await addBackedUpRows(owner);
  const staleTablet = await openDevice(owner);
  await owner.pushRows("tasks", [{ id: ids.editedId, priority: 1 }]);
  const restoreBackup = createBackup();

  const phone = await openDevice(owner);
  const projectId = await addLostWork(owner, teammate, phone, ids);
  const [laptop, teammatePhone] = await Promise.all([owner, teammate].map(openDevice));
  const expectedContent = await pullContent(owner);
  await phone.commitAction(() => [updateRow("tasks", projectId, { title: "Queued rename" })]);
  expectedContent.tasks[projectId].title = "Queued rename";

  await restoreBackup();
  await owner.pushRows("tasks", [{ id: ids.editedId, title: "Renamed after the restore" }]);
  expectedContent.tasks[ids.editedId].title = "Renamed after the restore";
  await owner.pushRows("tasks", [{ id: ids.movedId, notes: "Typed after the restore" }]);
  expectedContent.tasks[ids.movedId].notes = "Typed after the restore";
  expectedContent.tasks[ids.movedId].conflictingNotes = ["Lost notes"];

  await sendBack(phone);
  await sendBack(teammatePhone);
  const offerCounts = { laptop: await sendBack(laptop), staleTablet: await sendBack(staleTablet) };
  const devices = [phone, laptop, staleTablet, teammatePhone];
  devices.forEach((device) => device.account.close());
  return { devices, offerCounts, expectedContent, content: await pullContent(owner) };
}

let result: Awaited<ReturnType<typeof runScenario>>;

beforeAll(async () => {
  result = await runScenario();
});

test("every row returns whole, with the queued edit and the edits made after the restore", () => {
  expect(result.content).toEqual(result.expectedContent);
});

test("the server rejects nothing", () => {
  expect(result.devices.flatMap((device) => device.account.store.queue)).toEqual([]);
});

test("a device that has nothing newer makes no offer", () => {
  expect(result.offerCounts).toEqual({ laptop: 0, staleTablet: 0 });
});
