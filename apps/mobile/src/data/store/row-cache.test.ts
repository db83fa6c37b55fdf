import { range } from "es-toolkit";

import type { Task } from "@/domain/rows";
import { buildTask, USER_ID } from "@/test/builders";
import { MemoryStorage } from "@/test/memory-storage";

import { MAX_ROWS_PER_CHUNK } from "./checkpoint";
import { RowCache } from "./row-cache";
import { EMPTY_ROWS, ServerRows } from "./server-rows";

const MANY_TASKS = range(MAX_ROWS_PER_CHUNK + 1).map((index) => buildTask({ id: `task-${index}` }));
const EDITED_TASKS = MANY_TASKS.map((task, index) =>
  index === 0 ? { ...task, title: "Edited" } : task,
);
const REPLACED_TASKS = MANY_TASKS.map((task) => ({ ...task, title: "Replaced" }));

function saveTasks(cache: RowCache, cursor: string, tasks: Task[]) {
  const position = { cursor, databaseEpoch: "epoch", clockOffsetMs: 0, lastSyncedAtMs: 1 };
  return cache.saveSnapshot({ ...position, rows: { ...EMPTY_ROWS, tasks } });
}

/** Returns what the next start of the app reads from `storage`. */
async function loadTasks(storage: MemoryStorage) {
  const snapshot = await new RowCache(storage, USER_ID).loadSnapshot();
  return (
    snapshot && { cursor: snapshot.cursor, tasks: new ServerRows(snapshot.rows).listRows().tasks }
  );
}

async function setUpLargeCache() {
  const storage = new MemoryStorage();
  const cache = new RowCache(storage, USER_ID);
  await saveTasks(cache, "1", MANY_TASKS);
  return { storage, cache };
}

test("an edit to a large account does not write the unchanged rows again", async () => {
  const { storage, cache } = await setUpLargeCache();
  const setItem = jest.spyOn(storage, "setItem");

  await saveTasks(cache, "2", EDITED_TASKS);

  expect(setItem.mock.calls.join().match(/task-\d+/g)).toEqual(["task-0"]);
});

test.each([
  ["an edited row", EDITED_TASKS],
  ["an added row", [...MANY_TASKS, buildTask({ id: "added" })]],
  ["the removal of the first row", MANY_TASKS.slice(1)],
  ["the removal of the last row", MANY_TASKS.slice(0, -1)],
  ["an edit to every row", REPLACED_TASKS],
])("a large account keeps %s across a restart", async (_, tasks) => {
  const { storage, cache } = await setUpLargeCache();

  await saveTasks(cache, "2", tasks);

  expect(await loadTasks(storage)).toEqual({ cursor: "2", tasks });
});

test("a failed checkpoint is reported and leaves the earlier rows", async () => {
  const { storage, cache } = await setUpLargeCache();
  storage.remainingWriteCount = 0;

  expect(await saveTasks(cache, "2", REPLACED_TASKS)).toBe(false);
  expect(await loadTasks(storage)).toEqual({ cursor: "1", tasks: MANY_TASKS });
});

test("a crash after a checkpoint does not lay older changes over it", async () => {
  const { storage, cache } = await setUpLargeCache();
  await saveTasks(cache, "2", EDITED_TASKS);
  storage.remainingWriteCount = 1;

  await saveTasks(cache, "3", REPLACED_TASKS);

  expect(await loadTasks(storage)).toEqual({ cursor: "3", tasks: REPLACED_TASKS });
});

test("a tab's save is complete after another tab has replaced the checkpoint", async () => {
  const { storage, cache } = await setUpLargeCache();
  await saveTasks(new RowCache(storage, USER_ID), "2", REPLACED_TASKS);

  await saveTasks(cache, "3", EDITED_TASKS);

  expect(await loadTasks(storage)).toEqual({ cursor: "3", tasks: EDITED_TASKS });
});

test("an unreadable checkpoint is replaced by the next save", async () => {
  const { storage } = await setUpLargeCache();
  await storage.setItem(`daybranch:${USER_ID}:checkpoint`, "[{");
  const cache = new RowCache(storage, USER_ID);
  expect(await cache.loadSnapshot()).toBeUndefined();

  await saveTasks(cache, "2", []);

  expect(await loadTasks(storage)).toEqual({ cursor: "2", tasks: [] });
});

test("removing the snapshot of a large account leaves nothing in storage", async () => {
  const { storage, cache } = await setUpLargeCache();

  await cache.removeSnapshot();

  expect(await storage.getAllKeys()).toEqual([]);
});
