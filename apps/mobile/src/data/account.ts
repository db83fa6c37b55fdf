import type { QueryClient } from "@tanstack/react-query";

import { type ApiClient, createApiClient, type ServerConnection } from "@/api/client";
import type { Action, RowChange } from "@/domain/changes";
import type { FileTransport } from "@/lib/files/types";
import type { CacheStorage, FileStorage, KeyValueStorage } from "@/lib/storage/types";
import { yieldToPaint } from "@/lib/yield-to-paint";

import type { AuthSession } from "./auth/auth-session";
import { DownloadStore } from "./downloads/download-store";
import { FileClient } from "./file-client";
import { RealtimeConnection } from "./realtime/realtime-connection";
import { getUserKeyPrefix, listKeys } from "./storage-keys";
import { LocalStore } from "./store/local-store";
import { PreferenceStore } from "./store/preference-store";
import { QueueStorage } from "./store/queue-storage";
import { RowCache } from "./store/row-cache";
import { SyncEngine } from "./sync/sync-engine";
import { UploadQueue } from "./uploads/upload-queue";
import { UploadStorage } from "./uploads/upload-storage";
import { Uploader } from "./uploads/uploader";

export type Device = {
  keyValueStorage: KeyValueStorage;
  cacheStorage: CacheStorage;
  fileStorage: FileStorage;
  fileTransport: FileTransport;
  createId: () => string;
  getTimeMs: () => number;
};

/** Everything that one signed-in user has open on this device. */
export type Account = {
  session: AuthSession;
  api: ApiClient;
  fileClient: FileClient;
  queryClient: QueryClient;
  store: LocalStore;
  preferences: PreferenceStore;
  engine: SyncEngine;
  realtime: RealtimeConnection;
  uploadQueue: UploadQueue;
  uploader: Uploader;
  downloads: DownloadStore;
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
  const fileClient = new FileClient({
    transport: device.fileTransport,
    serverUrl: server.url,
    token,
    onUnauthorized,
  });
  const rowCache = new RowCache(device.cacheStorage, userId, device.createId);
  const uploadStorage = new UploadStorage(keyValueStorage, device.fileStorage, userId);
  const [store, preferences, uploadQueue] = await Promise.all([
    LocalStore.open({
      userId,
      rowCache,
      queueStorage: new QueueStorage(keyValueStorage, userId),
      createId: device.createId,
      getDeviceTimeMs: device.getTimeMs,
    }),
    PreferenceStore.open(keyValueStorage, userId),
    UploadQueue.open(uploadStorage, device.createId),
  ]);
  const engine = new SyncEngine(store, api);
  const downloads = new DownloadStore({
    userId,
    fileStorage: device.fileStorage,
    fileClient,
    store,
  });
  const uploader = new Uploader({ queue: uploadQueue, store, engine, fileClient, downloads });
  const realtime = new RealtimeConnection({
    server,
    token,
    onEvent: (): void => void engine.requestSync(),
    onUnauthorized,
  });

  return {
    session,
    api,
    fileClient,
    queryClient: rowCache.queryClient,
    store,
    preferences,
    engine,
    realtime,
    uploadQueue,
    uploader,
    downloads,
    commitAction: async (action) => {
      const changes = await store.commitAction(action);
      void yieldToPaint().then(() => engine.requestSync());
      return changes;
    },
    close: () => {
      engine.stop();
      uploader.stop();
      realtime.disconnect();
    },
    removeStoredData: async () => {
      await store.removeCache();
      const keys = await listKeys(keyValueStorage, getUserKeyPrefix(userId));
      await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)));
      await uploadStorage.removeAllContent();
      await downloads.removeAllVersions();
      await device.fileStorage.removeTemporaryFiles();
    },
  };
}
