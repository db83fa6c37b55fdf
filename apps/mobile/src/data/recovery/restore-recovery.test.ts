import type { Account } from "@/data/account/account";
import { isOffered } from "@/data/queue/pending-change";
import { CACHE_SAVE_DELAY_MS } from "@/data/sync/sync-engine";
import { createRow, updateRow } from "@/domain/changes/changes";
import {
  buildComment,
  buildDiaryEntry,
  buildFile,
  buildFileLink,
  buildFileVersion,
  buildTask,
  buildTeam,
  NOW_MS,
  type TestData,
} from "@/test/builders";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice, getVisibleTasks, openTestAccount } from "@/test/test-account";

import { MISSING_ITEMS_KEY } from "./restore-recovery";

const LOST_TASK = buildTask({ id: "lost", title: "Lost", notes: "Only copy" });
const ASSIGNED_TASK = buildTask({ id: "assigned", title: "Review", ownerId: "user-2" });
const LOST_FILE = {
  tasks: [LOST_TASK],
  files: [buildFile({ id: "file-1" })],
  fileVersions: [buildFileVersion({ id: "version-1" })],
  fileLinks: [buildFileLink({ taskId: "lost" })],
};

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, doNotFake: ["queueMicrotask", "nextTick"] }));

async function setUpAccount(data: TestData = { tasks: [LOST_TASK] }) {
  const device = createTestDevice();
  const server = new MemoryServer(data);
  const account = await openTestAccount(server, device);
  const restoreBackup = (backup: TestData = {}) => {
    server.restoreBackup(backup);
    return account.engine.requestSync();
  };
  const restartApp = async () => {
    await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);
    account.close();
    return openTestAccount(server, device);
  };
  return { device, server, account, restoreBackup, restartApp };
}

const listOffers = ({ store }: Account) => store.queue.filter(isOffered);
const listMissingItems = ({ preferences }: Account) =>
  preferences.state.getState()[MISSING_ITEMS_KEY];

async function sendBack(account: Account) {
  await account.store.changeQueue.clearRejections(listOffers(account).map(({ id }) => id));
  await account.engine.requestSync();
}

test("a lost row and its queued edit wait for consent, while other changes sync", async () => {
  const { server, account, restoreBackup } = await setUpAccount();
  await account.store.commitAction(() => [
    updateRow("tasks", "lost", { title: "Renamed" }),
    createRow("tasks", "new", { title: "New" }),
  ]);

  await restoreBackup();

  expect(server.listRows("tasks")).toMatchObject([{ id: "new" }]);
});

test("a change that was confirmed just before the restore is offered, not repeated", async () => {
  const { account, restoreBackup } = await setUpAccount();
  await account.store.commitAction(() => [updateRow("tasks", "lost", { title: "Renamed" })]);
  await account.engine.requestSync();

  await restoreBackup();

  expect(account.store.queue).toMatchObject([{ kind: "create", fields: { title: "Renamed" } }]);
});

test("a lost row never leaves the screen", async () => {
  const { account, restoreBackup } = await setUpAccount();
  const shownNotes = new Set();
  account.store.state.subscribe(({ tables }) => shownNotes.add(tables.tasks.get("lost")?.notes));

  await restoreBackup();
  await sendBack(account);

  expect([...shownNotes]).toEqual(["Only copy"]);
});

test("the offer survives a restart", async () => {
  const { restoreBackup, restartApp } = await setUpAccount();
  await restoreBackup();

  expect(listOffers(await restartApp())).toMatchObject([{ rowId: "lost" }]);
});

test("the offer survives a second restore", async () => {
  const { account, restoreBackup } = await setUpAccount();
  await restoreBackup();

  await restoreBackup();

  expect(listOffers(account)).toMatchObject([{ rowId: "lost" }]);
});

test("the offer survives a change in another browser tab", async () => {
  const { account, restoreBackup } = await setUpAccount();
  await restoreBackup();

  await account.store.changeQueue.reloadChanges();

  expect(listOffers(account)).toHaveLength(1);
});

test("rows are sent back while the queue's storage is full", async () => {
  const { device, server, account, restoreBackup } = await setUpAccount();
  device.keyValueStorage.remainingWriteCount = 0;
  await restoreBackup();

  await sendBack(account);

  expect(server.getRow("tasks", "lost")).toMatchObject({ notes: "Only copy" });
});

test("a discarded row is not offered again", async () => {
  const { account, restoreBackup, restartApp } = await setUpAccount();
  await restoreBackup();

  await account.store.changeQueue.discardChanges(listOffers(account).map(({ id }) => id));

  expect(getVisibleTasks(await restartApp()).size).toBe(0);
});

test("the offer ends when another device sends the row back", async () => {
  const { server, account, restoreBackup } = await setUpAccount();
  await restoreBackup();

  server.putRow("tasks", LOST_TASK);
  await account.engine.requestSync();

  expect(account.store.state.getState().queue).toEqual([]);
});

test("a conflicting text that only the server has causes no offer", async () => {
  const { account, restoreBackup } = await setUpAccount();

  await restoreBackup({ tasks: [{ ...LOST_TASK, conflictingNotes: ["Sent by the laptop"] }] });

  expect(listOffers(account)).toEqual([]);
});

test("a row that was purged before the backup is not offered", async () => {
  const { server, account } = await setUpAccount();
  server.restoreBackup({});
  server.removeRow("tasks", "lost");

  await account.engine.requestSync();

  expect(listOffers(account)).toEqual([]);
});

test("an assignee offers only the progress of a task", async () => {
  const task = { ...ASSIGNED_TASK, title: "Renamed", percentDone: 50 };
  const { account, restoreBackup } = await setUpAccount({ tasks: [task] });

  await restoreBackup({ tasks: [ASSIGNED_TASK] });

  expect(listOffers(account).map(({ fields }) => fields)).toEqual([{ percentDone: 50 }]);
});

test("time on a teammate's lost task is offered under that task's title", async () => {
  const diaryEntries = [buildDiaryEntry({ taskId: "assigned" })];
  const { account, restoreBackup } = await setUpAccount({ tasks: [ASSIGNED_TASK], diaryEntries });

  await restoreBackup();

  expect(listOffers(account)).toMatchObject([
    { fields: { taskId: null }, recovery: { taskTitle: "Review" } },
  ]);
});

test("names the lost rows that the device cannot send back", async () => {
  const { account, restoreBackup } = await setUpAccount({
    ...LOST_FILE,
    tasks: [ASSIGNED_TASK],
    comments: [buildComment({ authorId: "user-2", body: "Looks good" })],
    teams: [buildTeam()],
  });

  await restoreBackup();

  expect(listMissingItems(account).map(({ name }) => name)).toEqual([
    "Proposal.pdf",
    "Studio North",
    "Review",
    "Looks good",
  ]);
});

test("a lost file whose content is on the device is offered as an upload to its task", async () => {
  const { account, restoreBackup } = await setUpAccount(LOST_FILE);
  await account.downloads.storeVersion("version-1", "file:///Proposal.pdf");

  await restoreBackup();

  const [upload] = account.uploadQueue.uploads;
  expect(upload).toMatchObject({ fileId: "file-1", taskId: "lost", failure: "database_restored" });
  expect(await account.uploadQueue.getContent(upload)).toMatchObject({
    uri: "file:///Proposal.pdf",
  });
});
