import type { QueryClient } from "@tanstack/react-query";

import { type ApiClient, createApiClient, type ServerConnection } from "@/api/client";
import { RowCache } from "@/data/cache/row-cache";
import { SnapshotStorage } from "@/data/cache/snapshot-storage";
import { PhoneCalendarStore } from "@/data/calendars/phone-calendar-store";
import { DownloadStore } from "@/data/downloads/download-store";
import { ChangeQueue } from "@/data/queue/change-queue";
import { RealtimeConnection } from "@/data/realtime/realtime-connection";
import { RestoreRecovery } from "@/data/recovery/restore-recovery";
import { PreferenceStore } from "@/data/storage/preference-store";
import { getUserKeyPrefix, listKeys } from "@/data/storage/storage-keys";
import { LocalStore } from "@/data/store/local-store";
import { SyncEngine } from "@/data/sync/sync-engine";
import { FileClient } from "@/data/transfers/file-client";
import { UploadQueue } from "@/data/uploads/upload-queue";
import { UploadStorage } from "@/data/uploads/upload-storage";
import { Uploader } from "@/data/uploads/uploader";
import type { Action, RowChange } from "@/domain/changes/changes";
import type { FileTransport } from "@/platform/files/types";
import type { CalendarReader } from "@/platform/phone-calendars/types";
import type { CacheStorage, FileStorage, KeyValueStorage } from "@/platform/storage/types";
import { yieldToPaint } from "@/platform/yield-to-paint";

import type { AuthSession } from "./auth-session";

export type Device = {
  keyValueStorage: KeyValueStorage;
  cacheStorage: CacheStorage;
  fileStorage: FileStorage;
  fileTransport: FileTransport;
  /** Only a phone has one. */
  calendarReader?: CalendarReader;
  createId: () => string;
  getTimeMs: () => number;
};

/** The stores and connections of one signed-in user. */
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
  phoneCalendars: PhoneCalendarStore | undefined;
  /** Queues the changes of `action` and starts a sync. Throws if the device cannot store them. */
  commitAction: (action: Action) => Promise<RowChange[]>;
  /** Stops syncing and keeps the stored data. */
  close: () => void;
  removeStoredData: () => Promise<void>;
  /** Like `removeStoredData`, but keeps whatever has not synced or a restored server lacks. */
  removeSyncedData: () => Promise<void>;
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
  const { keyValueStorage, calendarReader: reader } = device;

  const api = createApiClient(server, { token, onUnauthorized });
  const fileClient = new FileClient({
    transport: device.fileTransport,
    serverUrl: server.url,
    token,
    onUnauthorized,
  });
  const snapshotStorage = new SnapshotStorage(device.cacheStorage, userId, device.createId);
  const uploadStorage = new UploadStorage(keyValueStorage, device.fileStorage, userId);
  const [changeQueue, cache, preferences, uploadQueue] = await Promise.all([
    ChangeQueue.open(keyValueStorage, userId),
    RowCache.open(snapshotStorage),
    PreferenceStore.open(keyValueStorage, userId),
    UploadQueue.open(uploadStorage, device.createId),
  ]);
  await changeQueue.upgradeChanges(cache.tables);
  const store = new LocalStore(changeQueue, cache, {
    userId,
    createId: device.createId,
    getDeviceTimeMs: device.getTimeMs,
  });
  const downloads = new DownloadStore({
    userId,
    fileStorage: device.fileStorage,
    fileClient,
    store,
  });
  const recovery = new RestoreRecovery({
    userId,
    store,
    api,
    preferences,
    downloads,
    uploadQueue,
    createId: device.createId,
  });
  const engine = new SyncEngine(store, api, () => recovery.reviewPull());
  const uploader = new Uploader({ queue: uploadQueue, store, engine, fileClient, downloads });
  const realtime = new RealtimeConnection({
    server,
    token,
    onEvent: (): void => void engine.requestSync(),
    onUnauthorized,
  });

  function hasUnsyncedData(): boolean {
    return store.queue.length + changeQueue.unreadableCount + uploadQueue.uploads.length > 0;
  }

  async function removeServerData(): Promise<void> {
    await cache.removeRows();
    await downloads.removeAllVersions();
    await device.fileStorage.removeTemporaryFiles();
  }

  async function removeStoredData(): Promise<void> {
    await removeServerData();
    const keys = await listKeys(keyValueStorage, getUserKeyPrefix(userId));
    await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)));
    await uploadStorage.removeAllContent();
  }

  async function removeSyncedData(): Promise<void> {
    if (!store.isRecovering) {
      await (hasUnsyncedData() ? removeServerData() : removeStoredData());
    }
  }

  return {
    session,
    api,
    fileClient,
    queryClient: snapshotStorage.queryClient,
    store,
    preferences,
    engine,
    realtime,
    uploadQueue,
    uploader,
    downloads,
    phoneCalendars: reader && new PhoneCalendarStore({ userId, reader, store, preferences }),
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
    removeStoredData,
    removeSyncedData,
  };
}
