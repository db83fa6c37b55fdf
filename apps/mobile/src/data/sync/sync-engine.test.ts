import { createRow, updateRow } from "@/domain/changes/changes";
import { formatInstant, MS_PER_HOUR, MS_PER_SECOND } from "@/lib/time";
import { buildTask, buildTasks, NOW_MS } from "@/test/builders";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice, getVisibleTasks, openTestAccount } from "@/test/test-account";

import { CACHE_SAVE_DELAY_MS } from "./sync-engine";

beforeEach(() => jest.useFakeTimers({ now: NOW_MS, doNotFake: ["queueMicrotask", "nextTick"] }));

function buildCreates(count: number, notes = "") {
  return Array.from({ length: count }, (_, index) =>
    createRow("tasks", `task-${index}`, { title: `Task ${index}`, notes }),
  );
}

test.each([502, 503, 429])("50 changes that meet HTTP %d arrive later", async (status) => {
  const server = new MemoryServer();
  const account = await openTestAccount(server);
  server.failureStatus = status;
  await account.commitAction(() => buildCreates(50));
  await account.engine.requestSync();

  server.failureStatus = null;
  await jest.advanceTimersByTimeAsync(5 * MS_PER_SECOND);

  expect(server.listRows("tasks")).toHaveLength(50);
});

test("a create whose response was lost, then edited, is one task with the edit", async () => {
  const server = new MemoryServer();
  const account = await openTestAccount(server);
  server.dropsResponses = true;
  await account.commitAction(() => [createRow("tasks", "a", { title: "Draft" })]);
  await account.engine.requestSync();

  server.dropsResponses = false;
  await account.commitAction(() => [updateRow("tasks", "a", { title: "Final" })]);
  await account.engine.requestSync();

  expect(server.listRows("tasks")).toMatchObject([{ title: "Final" }]);
});

test("retries after 5 s, 30 s, 2 min and then every 10 min", async () => {
  const server = new MemoryServer();
  server.isReachable = false;
  await openTestAccount(server);

  const delaysSeconds = [];
  for (let index = 0; index < 5; index += 1) {
    const startMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysSeconds.push((Date.now() - startMs) / MS_PER_SECOND);
  }

  expect(delaysSeconds).toEqual([5, 30, 120, 600, 600]);
});

test("requests made during a cycle share one further cycle", async () => {
  const server = new MemoryServer();
  const { engine } = await openTestAccount(server);
  server.requests.length = 0;

  await Promise.all([1, 2, 3, 4].map(() => engine.requestSync()));

  expect(server.listRequests("GET /sync")).toHaveLength(2);
});

test("splits the queue into batches of at most 500 changes", async () => {
  const server = new MemoryServer();
  const account = await openTestAccount(server);

  await account.commitAction(() => buildCreates(1200));
  await account.engine.requestSync();

  const batchSizes = server.listRequests("POST /sync").map(({ body }) => body.changes.length);
  expect(batchSizes).toEqual([500, 500, 200]);
});

test("keeps a batch of long notes under 10 MB", async () => {
  const server = new MemoryServer();
  const account = await openTestAccount(server);

  await account.commitAction(() => buildCreates(200, "語".repeat(20_000)));
  await account.engine.requestSync();

  const bodies = server.listRequests("POST /sync").map(({ body }) => JSON.stringify(body));
  expect(Math.max(...bodies.map((body) => Buffer.byteLength(body)))).toBeLessThan(10 * 1024 ** 2);
});

test("shows no task until the last page of the first pull", async () => {
  const server = new MemoryServer({ tasks: buildTasks(5) });
  server.pageSize = 2;
  server.isReachable = false;
  const account = await openTestAccount(server);
  const taskCounts = new Set();
  account.store.state.subscribe((state) => taskCounts.add(state.tables.tasks.size));

  server.isReachable = true;
  await account.engine.requestSync();

  expect([...taskCounts]).toEqual([5]);
});

test("stamps changes with the server's time when the device clock is an hour fast", async () => {
  const server = new MemoryServer();
  const device = { ...createTestDevice(), getTimeMs: () => Date.now() + MS_PER_HOUR };
  const account = await openTestAccount(server, device);

  await account.commitAction(() => [createRow("tasks", "a", { title: "A" })]);

  expect(getVisibleTasks(account).get("a")?.updatedAt).toBe(formatInstant(NOW_MS));
});

test("a new database epoch pulls from the start, and keeps the lost rows and the queue", async () => {
  const device = createTestDevice();
  const server = new MemoryServer({ tasks: [buildTask({ id: "after-backup" })] });
  const account = await openTestAccount(server, device);
  account.close();
  await account.commitAction(() => [createRow("tasks", "queued", { title: "Queued" })]);

  const restoredServer = new MemoryServer({ tasks: [buildTask({ id: "in-backup" })] });
  restoredServer.databaseEpoch = "epoch-2";
  const restartedAccount = await openTestAccount(restoredServer, device);

  expect(
    getVisibleTasks(restartedAccount)
      .values()
      .map((task) => task.id),
  ).toEqual(["in-backup", "after-backup", "queued"]);
});

test("a 200 response that is not a push result accepts no change", async () => {
  const server = new MemoryServer();
  const account = await openTestAccount(server);
  server.setRoute("POST /sync", () => ({ status: "maintenance" }));
  jest.spyOn(console, "error").mockImplementation();

  await account.commitAction(() => buildCreates(1));
  await account.engine.requestSync();

  expect(account.store.queue).toHaveLength(1);
});

test("pushes the queue while the stored keys cannot be listed", async () => {
  const device = createTestDevice();
  const server = new MemoryServer();
  const account = await openTestAccount(server, device);
  jest.spyOn(device.keyValueStorage, "getAllKeys").mockRejectedValue(new Error("Disk I/O error"));

  await account.commitAction(() => buildCreates(1));
  await account.engine.requestSync();

  expect(server.listRows("tasks")).toHaveLength(1);
});

test("a failed cache save is retried after a cycle without new rows", async () => {
  const device = createTestDevice();
  device.cacheStorage.remainingWriteCount = 0;
  const { engine } = await openTestAccount(new MemoryServer(), device);

  device.cacheStorage.remainingWriteCount = Infinity;
  await engine.requestSync();
  await jest.advanceTimersByTimeAsync(CACHE_SAVE_DELAY_MS);

  expect(device.cacheStorage.values.size).toBe(1);
});
