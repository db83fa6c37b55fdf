import { type Account, openAccount } from "@/data/account/account";

import { createTestId, USER_ID } from "./builders";
import { FakeFileTransport, MemoryFileStorage } from "./memory-files";
import { type MemoryServer, TEST_TOKEN } from "./memory-server";
import { MemoryStorage } from "./memory-storage";

export function createTestDevice() {
  return {
    keyValueStorage: new MemoryStorage(),
    cacheStorage: new MemoryStorage(),
    fileStorage: new MemoryFileStorage(),
    fileTransport: new FakeFileTransport(),
    createId: createTestId,
    getTimeMs: () => Date.now(),
  };
}

/** Opens the test user's account on `device` and runs one sync cycle, as an app start does. */
export async function openTestAccount(server: MemoryServer, device = createTestDevice()) {
  const account = await openAccount({
    session: { token: TEST_TOKEN, userId: USER_ID },
    server: server.connection,
    device,
    onUnauthorized: () => account.close(),
  });
  await account.engine.requestSync();
  return account;
}

export function getVisibleTasks(account: Account) {
  return account.store.state.getState().tables.tasks;
}
