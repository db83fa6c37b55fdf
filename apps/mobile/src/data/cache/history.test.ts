import { openAccount } from "@/data/account/account";
import type { LocalStore } from "@/data/store/local-store";
import { updateRow } from "@/domain/changes/changes";
import { buildDiaryEntry, buildEvent, buildTasks, NOW_MS, USER_ID } from "@/test/builders";
import { MemoryServer, TEST_TOKEN } from "@/test/memory-server";
import { createTestDevice, openTestAccount } from "@/test/test-account";

import { MAX_ROWS_PER_CHUNK } from "./checkpoint";
import { splitHistory } from "./history";
import { EMPTY_ROWS } from "./server-rows";

const OLD_RANGE = { start: "2025-03-03T09:00:00.000Z", end: "2025-03-03T10:00:00.000Z" };
const OLD_ENTRY = buildDiaryEntry({ ...OLD_RANGE, note: "Old" });
const RECENT_ENTRY = buildDiaryEntry({ note: "Recent" });

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, doNotFake: ["queueMicrotask", "nextTick"] }));

async function setUpLargeAccount() {
  const device = createTestDevice();
  const server = new MemoryServer({
    tasks: buildTasks(MAX_ROWS_PER_CHUNK),
    diaryEntries: [RECENT_ENTRY, OLD_ENTRY],
  });
  const account = await openTestAccount(server, device);
  const restartOffline = () => {
    account.close();
    server.isReachable = false;
    const session = { token: TEST_TOKEN, userId: USER_ID };
    return openAccount({ session, server: server.connection, device, onUnauthorized: jest.fn() });
  };
  return { device, server, account, restartOffline };
}

function listNotes(store: LocalStore) {
  const { diaryEntries } = store.state.getState().tables;
  return diaryEntries.values().map((entry) => entry.note);
}

test("an old event is history unless it repeats or schedules a task", () => {
  const singleEvent = buildEvent(OLD_RANGE);
  const events = [
    singleEvent,
    buildEvent({ ...OLD_RANGE, recurrenceRule: "FREQ=WEEKLY" }),
    buildEvent({ ...OLD_RANGE, taskId: "task" }),
  ];

  const { historyRows } = splitHistory({ ...EMPTY_ROWS, events }, NOW_MS);

  expect(historyRows.events).toEqual([singleEvent]);
});

test("a large account opens without its history", async () => {
  const { restartOffline } = await setUpLargeAccount();

  const { store } = await restartOffline();

  expect(listNotes(store)).toEqual(["Recent"]);
});

test("the first cycle adds the history, also offline", async () => {
  const { restartOffline } = await setUpLargeAccount();
  const { store, engine } = await restartOffline();

  await engine.requestSync();

  expect(listNotes(store)).toEqual(["Recent", "Old"]);
});

test("a save right after the start keeps the history", async () => {
  const { restartOffline } = await setUpLargeAccount();
  await (await restartOffline()).store.saveCache();

  const { store } = await restartOffline();
  await store.loadHistory();

  expect(listNotes(store)).toEqual(["Recent", "Old"]);
});

test("the history does not bring back a row that a later pull removed", async () => {
  const { server, account, restartOffline } = await setUpLargeAccount();
  server.removeRow("diaryEntries", OLD_ENTRY.id);
  await account.engine.requestSync();
  await account.store.saveCache();

  const { store } = await restartOffline();
  await store.loadHistory();

  expect(listNotes(store)).toEqual(["Recent"]);
});

test("a queued edit is laid over the history", async () => {
  const { account, restartOffline } = await setUpLargeAccount();
  const edit = updateRow("diaryEntries", OLD_ENTRY.id, { note: "Edited" });
  await account.store.commitAction(() => [edit]);

  const { store } = await restartOffline();
  await store.loadHistory();

  expect(listNotes(store)).toEqual(["Recent", "Edited"]);
});

test("an unreadable history is rebuilt by a pull", async () => {
  const { device, server, restartOffline } = await setUpLargeAccount();
  const { store, engine } = await restartOffline();
  await device.cacheStorage.clear();

  server.isReachable = true;
  await engine.requestSync();

  expect(listNotes(store)).toEqual(["Recent", "Old"]);
});
