import { range } from "es-toolkit";

import type { Tables, Task } from "@/domain/tables/rows";
import { buildTask, createTestId, USER_ID } from "@/test/builders";
import { MemoryStorage } from "@/test/memory-storage";

import { MAX_ROWS_PER_CHUNK } from "./checkpoint";
import { createTables, EMPTY_ROWS } from "./server-rows";
import { SnapshotStorage } from "./snapshot-storage";

/** Two chunks and the manifest. */
const CHECKPOINT_WRITE_COUNT = 3;

const MANY_TASKS = range(MAX_ROWS_PER_CHUNK + 1).map((index) => buildTask({ id: `task-${index}` }));
const LARGE_TABLES = createTables({ ...EMPTY_ROWS, tasks: MANY_TASKS });
const EDITED_TABLES = updateTasks([buildTask({ id: "task-0", title: "Edited" })]);
const REPLACED_TABLES = updateTasks(MANY_TASKS.map((task) => ({ ...task, title: "Replaced" })));

function updateTasks(tasks: Task[], removedIds: string[] = []): Tables {
  return { ...LARGE_TABLES, tasks: LARGE_TABLES.tasks.withRows(tasks, removedIds) };
}

function createCache(storage: MemoryStorage) {
  return new SnapshotStorage(storage, USER_ID, createTestId);
}

function saveTables(cache: SnapshotStorage, cursor: string, tables: Tables) {
  const position = { cursor, databaseEpoch: "epoch", clockOffsetMs: 0 };
  return cache.saveSnapshot({ tables, position, lastSyncedAtMs: 1 });
}

/** Returns what the next start of the app reads from `storage`. */
async function loadTasks(storage: MemoryStorage) {
  const snapshot = await createCache(storage).loadSnapshot();
  return snapshot && { cursor: snapshot.position.cursor, tasks: snapshot.tables.tasks.values() };
}

function listChunkKeys(storage: MemoryStorage) {
  return [...storage.values.keys()].filter((key) => !/(cache|manifest)$/.test(key));
}

async function setUpLargeCache() {
  const storage = new MemoryStorage();
  const cache = createCache(storage);
  await saveTables(cache, "1", LARGE_TABLES);
  return { storage, cache };
}

test.each([
  ["an edit", EDITED_TABLES],
  ["a removal", updateTasks([], ["task-0"])],
])("%s in a large account does not write the unchanged rows again", async (_, tables) => {
  const { storage, cache } = await setUpLargeCache();
  const setItem = jest.spyOn(storage, "setItem");

  await saveTables(cache, "2", tables);

  expect(setItem.mock.calls.join().match(/task-\d+/g)).toEqual(["task-0"]);
});

test("no stored value contains more than one chunk of rows", async () => {
  const { storage } = await setUpLargeCache();

  const rowCounts = [...storage.values.values()].map((text) => text.split(/task-\d+/).length - 1);

  expect(Math.max(...rowCounts)).toBe(MAX_ROWS_PER_CHUNK);
});

test.each([
  ["an edited row", EDITED_TABLES],
  ["an added row", updateTasks([buildTask({ id: "added" })])],
  ["a removal", updateTasks([], ["task-0"])],
  ["an edit to every row", REPLACED_TABLES],
  ["a pull from the start", createTables({ ...EMPTY_ROWS, tasks: [buildTask({ id: "backup" })] })],
])("a large account keeps %s across a restart", async (_, tables) => {
  const { storage, cache } = await setUpLargeCache();

  await saveTables(cache, "2", tables);

  expect(await loadTasks(storage)).toEqual({ cursor: "2", tasks: tables.tasks.values() });
});

test.each(range(CHECKPOINT_WRITE_COUNT))(
  "a checkpoint that fails after %d writes is reported and leaves storage as it was",
  async (writeCount) => {
    const { storage, cache } = await setUpLargeCache();
    const expectedValues = new Map(storage.values);
    storage.remainingWriteCount = writeCount;

    expect(await saveTables(cache, "2", REPLACED_TABLES)).toBe(false);
    expect(storage.values).toEqual(expectedValues);
  },
);

test("a new checkpoint removes the chunks of the earlier one", async () => {
  const { storage, cache } = await setUpLargeCache();

  await saveTables(cache, "2", REPLACED_TABLES);

  expect(listChunkKeys(storage)).toHaveLength(2);
});

test("a crash after a checkpoint does not apply older changes to it", async () => {
  const { storage, cache } = await setUpLargeCache();
  await saveTables(cache, "2", EDITED_TABLES);
  storage.remainingWriteCount = CHECKPOINT_WRITE_COUNT;

  await saveTables(cache, "3", REPLACED_TABLES);

  expect(await loadTasks(storage)).toEqual({ cursor: "3", tasks: REPLACED_TABLES.tasks.values() });
});

test("a tab's save is complete after another tab has replaced the checkpoint", async () => {
  const { storage, cache } = await setUpLargeCache();
  await saveTables(createCache(storage), "2", REPLACED_TABLES);

  await saveTables(cache, "3", EDITED_TABLES);

  expect(await loadTasks(storage)).toEqual({ cursor: "3", tasks: EDITED_TABLES.tasks.values() });
});

test("a checkpoint with an unreadable chunk gives no rows", async () => {
  const { storage } = await setUpLargeCache();

  await storage.setItem(listChunkKeys(storage)[0]!, '{"table');

  expect(await loadTasks(storage)).toBeUndefined();
});

test("a checkpoint with a missing chunk is replaced by the next save", async () => {
  const { storage, cache } = await setUpLargeCache();
  await storage.removeItem(listChunkKeys(storage)[0]!);

  await saveTables(cache, "2", EDITED_TABLES);

  expect(await loadTasks(storage)).toEqual({ cursor: "2", tasks: EDITED_TABLES.tasks.values() });
});

test("removing the snapshot of a large account leaves nothing in storage", async () => {
  const { storage, cache } = await setUpLargeCache();

  await cache.removeSnapshot();

  expect(await storage.getAllKeys()).toEqual([]);
});
