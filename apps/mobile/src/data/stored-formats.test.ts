// Each sample is the device storage of one format version. A released sample is never edited.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { TABLE_NAMES } from "@/data/cache/server-rows";
import { buildEvent, buildTask, buildUser } from "@/test/builders";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice, getVisibleTasks } from "@/test/test-account";

import { AuthStore } from "./auth/auth-store";

const SAMPLE_DIRECTORY = path.resolve(__dirname, "../../test/stored-formats");

async function openSample(fileName: string) {
  const sample = JSON.parse(readFileSync(path.join(SAMPLE_DIRECTORY, fileName), "utf8"));
  const device = createTestDevice();
  for (const storageName of ["keyValueStorage", "cacheStorage"]) {
    for (const [key, value] of Object.entries(sample[storageName])) {
      await device[storageName].setItem(key, JSON.stringify(value));
    }
  }
  const authStore = await AuthStore.open(new MemoryServer().connection, device);
  authStore.close();
  return authStore.state.getState().account!;
}

describe.each(readdirSync(SAMPLE_DIRECTORY))("%s", (fileName) => {
  test("opens with the rows of every table", async () => {
    const { tables } = (await openSample(fileName)).store.state.getState();

    expect(TABLE_NAMES.filter((table) => tables[table].size === 0)).toEqual([]);
  });

  test.each([
    ["tasks", buildTask()],
    ["events", buildEvent()],
    ["users", buildUser()],
  ])("gives cached %s every current field", async (table, currentRow) => {
    const { tables } = (await openSample(fileName)).store.state.getState();
    const [cachedRow] = tables[table].values();

    expect(Object.keys(cachedRow).sort()).toEqual(Object.keys(currentRow).sort());
  });

  test("needs no pull from the start", async () => {
    const { store } = await openSample(fileName);

    await store.loadHistory();

    expect(store.position.cursor).toBe("13");
  });

  test("shows the queued changes", async () => {
    const tasks = getVisibleTasks(await openSample(fileName));

    expect([...tasks.values()].map(({ title }) => title)).toEqual([
      "Queued edit",
      "Rejected create",
      "Queued create",
    ]);
  });

  test("keeps the order and the rejections of the queue", async () => {
    const { store } = await openSample(fileName);

    expect(store.queue).toMatchObject([
      { kind: "create", rejection: { reason: "open_task_limit" } },
      { kind: "update", rejection: null },
      { kind: "create", rejection: null },
      { kind: "delete", rejection: null },
    ]);
  });

  test("keeps the queued upload", async () => {
    const { uploadQueue } = await openSample(fileName);

    expect(uploadQueue.uploads).toMatchObject([{ name: "Plan.pdf", fileId: "file-1" }]);
  });
});
