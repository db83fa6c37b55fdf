import { StorageWriteError } from "@/data/storage/record-store";
import { CACHE_SAVE_DELAY_MS } from "@/data/sync/sync-engine";
import { createRow, updateRow } from "@/domain/changes/changes";
import { formatInstant } from "@/lib/time";
import { buildTask, NOW_MS, USER_ID } from "@/test/builders";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice, getVisibleTasks, openTestAccount } from "@/test/test-account";

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, doNotFake: ["queueMicrotask", "nextTick"] }));

async function setUpAccount(tasks = [buildTask({ id: "a", title: "Original" })]) {
  const device = createTestDevice();
  const server = new MemoryServer({ tasks });
  const account = await openTestAccount(server, device);
  const restartOffline = () => {
    account.close();
    server.isReachable = false;
    return openTestAccount(server, device);
  };
  return { device, server, account, restartOffline };
}

const renameTask = (title: string) => () => [updateRow("tasks", "a", { title })];

test("offline edits survive a restart in their order", async () => {
  const { server, account, restartOffline } = await setUpAccount();
  server.isReachable = false;
  await account.commitAction(renameTask("First"));
  await account.commitAction(renameTask("Second"));

  expect(getVisibleTasks(await restartOffline()).get("a")?.title).toBe("Second");
});

test("an accepted change survives a crash before the cache is saved", async () => {
  const { account, restartOffline } = await setUpAccount();
  await account.commitAction(renameTask("Edited"));
  await account.engine.requestSync();

  expect(getVisibleTasks(await restartOffline()).get("a")?.title).toBe("Edited");
});

test("an accepted change survives a failed cache save", async () => {
  const { device, account, restartOffline } = await setUpAccount();
  device.cacheStorage.remainingWriteCount = 0;
  await account.commitAction(renameTask("Edited"));
  await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);

  expect(getVisibleTasks(await restartOffline()).get("a")?.title).toBe("Edited");
});

test("an accepted change leaves storage once the cache is saved", async () => {
  const { device, account } = await setUpAccount();
  await account.commitAction(renameTask("Edited"));

  await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);

  expect(await device.keyValueStorage.getAllKeys()).toEqual([]);
});

test("an action that does not fit in storage leaves none of its changes", async () => {
  const { device, account, restartOffline } = await setUpAccount([]);
  device.keyValueStorage.remainingWriteCount = 1;

  const commit = account.commitAction(() => [
    createRow("tasks", "a", { title: "A" }),
    createRow("tasks", "b", { title: "B" }),
  ]);

  await expect(commit).rejects.toThrow(StorageWriteError);
  expect(getVisibleTasks(await restartOffline()).size).toBe(0);
});

test("the other changes sync when one stored entry is unreadable", async () => {
  const { device, server, account } = await setUpAccount();
  account.close();
  await device.keyValueStorage.setItem(`daybranch:${USER_ID}:change:truncated`, '{"formatVer');
  await account.commitAction(renameTask("Edited"));

  await openTestAccount(server, device);

  expect(server.getRow("tasks", "a")?.title).toBe("Edited");
});

test("an unreadable cache is rebuilt by a pull", async () => {
  const { device, server } = await setUpAccount();
  await device.cacheStorage.setItem(`daybranch:${USER_ID}:cache`, "{}");

  const restartedAccount = await openTestAccount(server, device);

  expect(getVisibleTasks(restartedAccount).get("a")?.title).toBe("Original");
});

test("the cache still opens after a year offline", async () => {
  const { restartOffline } = await setUpAccount();

  jest.setSystemTime(Date.parse("2028-01-12"));

  expect(getVisibleTasks(await restartOffline()).size).toBe(1);
});

test("a browser tab sends the change that a closed tab left behind", async () => {
  const { device, server, account } = await setUpAccount();
  const otherTab = await openTestAccount(server, device);
  otherTab.close();
  await otherTab.commitAction(renameTask("From the other tab"));

  await account.store.changeQueue.reloadChanges();
  await account.engine.requestSync();

  expect(server.getRow("tasks", "a")?.title).toBe("From the other tab");
});

test("an edit and its sync keep the identity of the other rows", async () => {
  const { account } = await setUpAccount([buildTask({ id: "a" }), buildTask({ id: "b" })]);
  const otherTask = getVisibleTasks(account).get("b");

  await account.commitAction(renameTask("Edited"));
  await account.engine.requestSync();

  expect(getVisibleTasks(account).get("b")).toBe(otherTask);
});

test("the pull that confirms an edit keeps the identity of the table", async () => {
  const { account } = await setUpAccount();
  await account.commitAction(renameTask("Edited"));
  const tasks = getVisibleTasks(account);

  await account.engine.requestSync();

  expect(getVisibleTasks(account)).toBe(tasks);
});

test("a cycle without new rows notifies subscribers once", async () => {
  const { account } = await setUpAccount();
  const listener = jest.fn();
  account.store.state.subscribe(listener);

  await account.engine.requestSync();

  expect(listener).toHaveBeenCalledTimes(1);
});

test("an edit is stamped later than the row it edits", async () => {
  const updatedAt = formatInstant(NOW_MS + 500);
  const { account } = await setUpAccount([buildTask({ id: "a", updatedAt })]);

  await account.commitAction(renameTask("Edited"));

  expect(getVisibleTasks(account).get("a")?.updatedAt).toBe(formatInstant(NOW_MS + 501));
});

test("an action sees the result of one that is still being stored", async () => {
  const { account } = await setUpAccount();

  void account.commitAction(renameTask("First"));
  await account.commitAction(({ tables }) => renameTask(`${tables.tasks.get("a")?.title}!`)());

  expect(getVisibleTasks(account).get("a")?.title).toBe("First!");
});

test("an edit during the pull after a server restore is shown", async () => {
  const { account } = await setUpAccount();
  await account.store.resetServerRows();

  await account.store.commitAction(renameTask("Edited"));

  expect(getVisibleTasks(account).get("a")?.title).toBe("Edited");
});

test("a queued edit does not bring back a removed row", async () => {
  const { server, account } = await setUpAccount();
  server.getRejectionReason = () => "not_found";
  server.removeRow("tasks", "a");

  await account.commitAction(renameTask("Edited"));
  await account.engine.requestSync();

  expect(getVisibleTasks(account).size).toBe(0);
});
