// Each sample is the device storage of one format version. A released sample is never edited.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROW_DEFAULTS } from "@/api/row-defaults.generated";
import { TABLE_NAMES } from "@/data/cache/server-rows";
import { hashNotes } from "@/domain/changes/notes";
import { buildTeam } from "@/test/builders";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice, getVisibleTasks, openTestAccount } from "@/test/test-account";

import { claimNewMessages } from "./account/seen-messages";
import { AuthStore } from "./auth/auth-store";

const SAMPLE_DIRECTORY = path.resolve(__dirname, "../../test/stored-formats");
const RELEASE_1_TABLE_COUNT = 13;

async function openSample(fileName: string, device = createTestDevice()) {
  const sample = JSON.parse(readFileSync(path.join(SAMPLE_DIRECTORY, fileName), "utf8"));
  for (const storageName of ["keyValueStorage", "cacheStorage"]) {
    for (const [key, value] of Object.entries(sample[storageName])) {
      await device[storageName].setItem(key, JSON.stringify(value));
    }
  }
  for (const [filePath, uri] of Object.entries(sample.fileStorage ?? {})) {
    await device.fileStorage.storeFile(filePath, uri);
  }
  return restartOffline(device);
}

async function restartOffline(device) {
  const authStore = await AuthStore.open(new MemoryServer().connection, device);
  authStore.close();
  return authStore.state.getState().account!;
}

describe.each(readdirSync(SAMPLE_DIRECTORY))("%s", (fileName) => {
  test("opens with the rows of every table that it has", async () => {
    const { tables } = (await openSample(fileName)).store.state.getState();

    expect(TABLE_NAMES.filter((table) => tables[table].size > 0)).toHaveLength(
      RELEASE_1_TABLE_COUNT,
    );
  });

  test("gives the cached rows every field that has a default", async () => {
    const { tables } = (await openSample(fileName)).store.cache;

    const missingFields = TABLE_NAMES.flatMap((table) =>
      tables[table]
        .values()
        .flatMap((row) => Object.keys(ROW_DEFAULTS[table]).filter((name) => !(name in row))),
    );

    expect(missingFields).toEqual([]);
  });

  test("opens without a connection", async () => {
    const { store } = await openSample(fileName);

    expect(store.hasSynced).toBe(true);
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

describe.each(["version-2.json", "version-2-with-checkpoint.json"])("upgraded %s", (fileName) => {
  test("pulls the rows before its cursor, which release 1.0.0 may have skipped", async () => {
    const device = createTestDevice();
    await openSample(fileName, device);
    const server = new MemoryServer({ teams: [buildTeam({ id: "skipped" })] });

    const account = await openTestAccount(server, device);
    account.close();

    expect(account.store.cache.tables.teams.has("skipped")).toBe(true);
  });

  test("keeps its cursor once it has been saved", async () => {
    const device = createTestDevice();
    await openSample(fileName, device);
    const account = await openTestAccount(new MemoryServer(), device);
    account.close();

    await account.store.saveCache();

    const { store } = await restartOffline(device);
    expect(store.cache.position.cursor).toBe(account.store.cache.position.cursor);
  });
});

describe("a notes edit that release 1.0.0 queued", () => {
  const changeKey = "daybranch:user-1:change:id-0000014";

  async function openWithNotesEdit(device = createTestDevice()) {
    await openSample("version-2.json", device);
    const change = JSON.parse(await device.keyValueStorage.getItem(changeKey));
    await device.keyValueStorage.setItem(
      changeKey,
      JSON.stringify({ ...change, fields: { notes: "Offline" } }),
    );
    return restartOffline(device);
  }

  test("is based on the cached text", async () => {
    const { store } = await openWithNotesEdit();

    expect(store.queue[1].fields).toEqual({ notes: "Offline", baseNotesHash: hashNotes("") });
  });

  test("keeps that base when the cached text is gone", async () => {
    const device = createTestDevice();
    await openWithNotesEdit(device);
    device.cacheStorage.values.clear();

    const { store } = await restartOffline(device);

    expect(store.queue[1].fields.baseNotesHash).toBe(hashNotes(""));
  });
});

test("the history chunks of a 1.0.0 checkpoint open with the other rows", async () => {
  const { store } = await openSample("version-2-with-checkpoint.json");

  expect(store.state.getState().tables.diaryEntries.has("entry-old")).toBe(true);
});

describe("the other device data of release 1.0.0", () => {
  const fileName = "version-2-with-preferences.json";

  test("keeps the filters, views and drafts", async () => {
    const { preferences } = await openSample(fileName);

    expect(preferences.state.getState()).toMatchObject({
      "tasks.filter": { contextIds: ["context-1"] },
      "calendar.view": "month",
      commentDrafts: { "task-1": "Unsent comment" },
    });
  });

  test("keeps the content of the queued upload", async () => {
    const { uploadQueue } = await openSample(fileName);

    const content = await uploadQueue.getContent(uploadQueue.uploads[0]);

    expect(content?.uri).toBe("file:///Plan.pdf");
  });

  test("keeps the downloaded file version", async () => {
    const { downloads } = await openSample(fileName);

    await downloads.reloadVersionIds();

    expect(downloads.state.getState().versionIds).toEqual(["version-1"]);
  });

  test("keeps the cached plan", async () => {
    const { queryClient } = await openSample(fileName);

    expect(queryClient.getQueryData(["plan"])).toMatchObject({ tier: "free" });
  });

  test("does not report a seen message as new", async () => {
    const device = createTestDevice();
    const account = await openSample(fileName, device);

    expect(await claimNewMessages(account, device.keyValueStorage)).toEqual([]);
  });
});
