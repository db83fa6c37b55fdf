import type { QueryClient } from "@tanstack/react-query";

import { type ApiClient, createApiClient, type ServerConnection } from "@/api/client";
import type { Action, RowChange } from "@/domain/changes";
import type { CacheStorage, KeyValueStorage } from "@/lib/storage/types";

import type { AuthSession } from "./auth/auth-session";
import { RealtimeConnection } from "./realtime/realtime-connection";
import { getUserKeyPrefix, listKeys } from "./storage-keys";
import { LocalStore } from "./store/local-store";
import { PreferenceStore } from "./store/preference-store";
import { QueueStorage } from "./store/queue-storage";
import { RowCache } from "./store/row-cache";
import { SyncEngine } from "./sync/sync-engine";

export type Device = {
  keyValueStorage: KeyValueStorage;
  cacheStorage: CacheStorage;
  createId: () => string;
  getTimeMs: () => number;
};

/** Everything that one signed-in user has open on this device. */
export type Account = {
  session: AuthSession;
  api: ApiClient;
  queryClient: QueryClient;
  store: LocalStore;
  preferences: PreferenceStore;
  engine: SyncEngine;
  realtime: RealtimeConnection;
  /** Queues the changes of `action` and starts a sync. Throws if the device cannot store them. */
  commitAction: (action: Action) => Promise<RowChange[]>;
  /** Stops syncing and keeps the stored data. */
  close: () => void;
  removeStoredData: () => Promise<void>;
};

type AccountOptions = {
  session: AuthSession;
  server: ServerConnection;
  device: Device;
  onUnauthorized: () => void;
};

export async function openAccount(options: AccountOptions): Promise<Account> {
  const { session, server, device, onUnauthorized } = options;
  const { token, userId } = session;
  const { keyValueStorage } = device;

  const api = createApiClient(server, { token, onUnauthorized });
  const rowCache = new RowCache(device.cacheStorage, userId);
  const [store, preferences] = await Promise.all([
    LocalStore.open({
      userId,
      rowCache,
      queueStorage: new QueueStorage(keyValueStorage, userId),
      createId: device.createId,
      getDeviceTimeMs: device.getTimeMs,
    }),
    PreferenceStore.open(keyValueStorage, userId),
  ]);
  const engine = new SyncEngine(store, api);
  const realtime = new RealtimeConnection({
    server,
    token,
    onEvent: (): void => void engine.requestSync(),
    onUnauthorized,
  });

  return {
    session,
    api,
    queryClient: rowCache.queryClient,
    store,
    preferences,
    engine,
    realtime,
    commitAction: async (action) => {
      const changes = await store.commitAction(action);
      void engine.requestSync();
      return changes;
    },
    close: () => {
      engine.stop();
      realtime.disconnect();
    },
    removeStoredData: async () => {
      await rowCache.removeSnapshot();
      const keys = await listKeys(keyValueStorage, getUserKeyPrefix(userId));
      await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)));
    },
  };
}
