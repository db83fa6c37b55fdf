import { createRow } from "@/domain/changes/changes";
import { buildUser } from "@/test/builders";
import { MemoryServer } from "@/test/memory-server";
import { createTestDevice } from "@/test/test-account";

import { AuthStore } from "./auth-store";

beforeEach(() => jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] }));

async function signIn(authStore: AuthStore, user = buildUser()) {
  await authStore.startSession({ token: "token", user });
  const account = authStore.state.getState().account!;
  await account.engine.requestSync();
  return account;
}

/** Signs in, then queues a change while the server answers `failureStatus`. */
async function setUpUnsyncedChange(failureStatus: number) {
  const device = createTestDevice();
  const server = new MemoryServer();
  const authStore = await AuthStore.open(server.connection, device);
  const account = await signIn(authStore);
  server.failureStatus = failureStatus;
  await account.commitAction(() => [createRow("tasks", "a", { title: "Unsynced" })]);
  await account.engine.requestSync();
  server.failureStatus = null;
  return { device, server, authStore };
}

test("a 401 ends the session and remembers its address", async () => {
  const { authStore } = await setUpUnsyncedChange(401);

  expect(authStore.state.getState()).toEqual({ account: null, expiredEmail: "user@example.com" });
});

test("changes queued before a 401 sync after the next sign-in", async () => {
  const { server, authStore } = await setUpUnsyncedChange(401);

  await signIn(authStore);

  expect(server.listRows("tasks")).toMatchObject([{ title: "Unsynced" }]);
});

test("another user who signs in does not send the first user's queue", async () => {
  const { server, authStore } = await setUpUnsyncedChange(401);

  await signIn(authStore, buildUser({ id: "user-2" }));

  expect(server.listRows("tasks")).toEqual([]);
});

test("sign-out leaves nothing on the device", async () => {
  const { device, authStore } = await setUpUnsyncedChange(503);

  await authStore.signOut();
  await jest.runAllTimersAsync();

  expect([...device.keyValueStorage.values, ...device.cacheStorage.values]).toEqual([]);
});

test("a restart restores the session", async () => {
  const { device, server } = await setUpUnsyncedChange(503);

  const authStore = await AuthStore.open(server.connection, device);

  expect(authStore.state.getState().account?.session.token).toBe("token");
});

test("a cache save that overlaps a sign-out leaves no rows on the device", async () => {
  const { device, authStore } = await setUpUnsyncedChange(503);
  const { store } = authStore.state.getState().account!;

  await Promise.all([store.saveCache(), store.saveCache(), authStore.signOut()]);

  expect(device.cacheStorage.values.size).toBe(0);
});

test("the queue syncs after a sign-in whose session cannot be stored", async () => {
  const { device, server, authStore } = await setUpUnsyncedChange(401);
  device.keyValueStorage.remainingWriteCount = 0;

  await signIn(authStore);

  expect(server.listRows("tasks")).toMatchObject([{ title: "Unsynced" }]);
});

test("a session that another tab ended closes here too", async () => {
  const { device, server, authStore } = await setUpUnsyncedChange(503);
  const otherTabStore = await AuthStore.open(server.connection, device);
  await otherTabStore.signOut();

  await authStore.reloadSession();

  expect(authStore.state.getState().account).toBeNull();
});

test("a session that another tab started opens here too", async () => {
  const device = createTestDevice();
  const { connection } = new MemoryServer();
  const authStore = await AuthStore.open(connection, device);
  await signIn(await AuthStore.open(connection, device));

  await authStore.reloadSession();

  expect(authStore.state.getState().account?.session.token).toBe("token");
});
