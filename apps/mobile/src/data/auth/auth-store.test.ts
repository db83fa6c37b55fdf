import { SESSION_KEY } from "@/data/account/auth-session";
import { createRow } from "@/domain/changes/changes";
import { buildUser } from "@/test/builders";
import { createErrorResponse, MemoryServer } from "@/test/memory-server";
import { createTestDevice } from "@/test/test-account";

import { AuthStore, HAS_SIGNED_IN_KEY } from "./auth-store";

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

function listStoredKeys({ keyValueStorage, cacheStorage }) {
  return [...keyValueStorage.values.keys(), ...cacheStorage.values.keys()];
}

test("a 401 ends the session and remembers its address", async () => {
  const { authStore } = await setUpUnsyncedChange(401);

  expect(authStore.state.getState()).toMatchObject({
    account: null,
    expiredEmail: "user@example.com",
  });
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

test("sign-out leaves no user data on the device", async () => {
  const { device, authStore } = await setUpUnsyncedChange(503);

  await authStore.signOut();
  await jest.runAllTimersAsync();

  expect(listStoredKeys(device)).toEqual([HAS_SIGNED_IN_KEY]);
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

describe("after an offline sign-out", () => {
  async function signOutOffline() {
    const { device, server, authStore } = await setUpUnsyncedChange(503);
    server.isReachable = false;
    await authStore.signOut();
    server.isReachable = true;
    const revokeToken = jest.fn();
    server.setRoute("POST /auth/signout", revokeToken);
    return { device, server, authStore, revokeToken };
  }

  test("a retry revokes the token and then removes it", async () => {
    const { device, revokeToken } = await signOutOffline();

    await jest.runAllTimersAsync();

    expect(revokeToken).toHaveBeenCalledTimes(1);
    expect(listStoredKeys(device)).toEqual([HAS_SIGNED_IN_KEY]);
  });

  test("a restart revokes the token", async () => {
    const { device, server, authStore, revokeToken } = await signOutOffline();
    authStore.close();

    await AuthStore.open(server.connection, device);
    await jest.runAllTimersAsync();

    expect(revokeToken).toHaveBeenCalledTimes(1);
  });
});

describe("when the server rejects the token", () => {
  async function rejectToken(code: "unauthorized" | "account_deleted", signOutStatus = 401) {
    const { device, server, authStore } = await setUpUnsyncedChange(503);
    server.setRoute("POST /sync", () => createErrorResponse(401, code));
    server.setRoute("POST /auth/signout", () => createErrorResponse(signOutStatus, code));
    await authStore.state.getState().account!.engine.requestSync();
    await jest.advanceTimersByTimeAsync(0);
    return { device, server, authStore };
  }

  test("a recorded deletion erases the data", async () => {
    const { device } = await rejectToken("account_deleted");

    expect(listStoredKeys(device)).toEqual([HAS_SIGNED_IN_KEY]);
  });

  test("an unknown account keeps its cache and queue", async () => {
    const { device } = await rejectToken("unauthorized");

    expect(device.cacheStorage.values.size).toBeGreaterThan(0);
    expect([...device.keyValueStorage.values.values()].join()).toContain("Unsynced");
  });

  test("a deletion that is reported only after a restart erases the data", async () => {
    const { device, server, authStore } = await rejectToken("unauthorized", 503);
    authStore.close();
    server.setRoute("POST /auth/signout", () => createErrorResponse(401, "account_deleted"));

    await AuthStore.open(server.connection, device);
    await jest.runAllTimersAsync();

    expect(listStoredKeys(device)).toEqual([HAS_SIGNED_IN_KEY]);
  });
});

describe("when another user's reset link replaces the session", () => {
  const OTHER_USER_RESPONSE = { token: "other-token", user: buildUser({ id: "user-2" }) };

  test("the first user's token is revoked", async () => {
    const { server, authStore } = await setUpUnsyncedChange(503);

    await authStore.startSession(OTHER_USER_RESPONSE);

    expect(server.listRequests("POST /auth/signout")).toHaveLength(1);
  });

  test("the first user's data is synced and then removed", async () => {
    const { device, server, authStore } = await setUpUnsyncedChange(503);

    await authStore.startSession(OTHER_USER_RESPONSE);

    expect(server.listRows("tasks")).toMatchObject([{ title: "Unsynced" }]);
    expect(listStoredKeys(device)).toEqual([HAS_SIGNED_IN_KEY, SESSION_KEY]);
  });

  test("a row that a restored server lacks is offered after the next sign-in", async () => {
    const { server, authStore } = await setUpUnsyncedChange(503);
    await authStore.state.getState().account!.engine.requestSync();
    server.restoreBackup({});

    await authStore.startSession(OTHER_USER_RESPONSE);

    const { store } = await signIn(authStore);
    expect(store.queue).toMatchObject([{ rowId: "a", rejection: { reason: "database_restored" } }]);
  });

  test("only a change that cannot sync stays on the device", async () => {
    const { device, server, authStore } = await setUpUnsyncedChange(503);
    server.getRejectionReason = () => "open_task_limit";

    await authStore.startSession(OTHER_USER_RESPONSE);

    expect([...device.keyValueStorage.values.values()].join()).toContain("Unsynced");
    expect(device.cacheStorage.values.size).toBe(0);
  });
});
