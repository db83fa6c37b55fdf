import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { getUserKeyPrefix } from "@/data/storage/storage-keys";
import type { CacheStorage } from "@/platform/storage/types";

import {
  CACHE_FORMAT,
  type CacheSnapshot,
  hasCurrentRowSchema,
  isReadable,
  type StoredSnapshot,
  upgradeSnapshot,
} from "./cache-format";
import { CheckpointStorage, MAX_ROWS_PER_CHUNK } from "./checkpoint";
import { createQueryClient } from "./query-client";
import {
  applyRowUpdates,
  countRowUpdates,
  createTables,
  EMPTY_ROWS,
  getRowUpdates,
  listRows,
} from "./server-rows";

const SNAPSHOT_QUERY_KEY = ["rows"];

/**
 * Persists the server rows and their cursor as one value of the query cache. Most rows of a large
 * account are in a separate checkpoint, so that an edit does not write them all again.
 */
export class SnapshotStorage {
  readonly queryClient = createQueryClient();
  private readonly persister: Persister;
  private readonly checkpointStorage: CheckpointStorage;
  private checkpoint: CacheSnapshot | undefined;
  private hasWriteFailed = false;

  constructor(storage: CacheStorage, userId: string, createId: () => string) {
    this.checkpointStorage = new CheckpointStorage(storage, userId, createId);
    this.persister = createAsyncStoragePersister({
      storage,
      key: `${getUserKeyPrefix(userId)}cache`,
      throttleTime: 0,
      // The persister reports a write error only through this callback.
      retry: () => {
        this.hasWriteFailed = true;
        return undefined;
      },
    });
  }

  /** Returns `undefined` if the cache is missing or unreadable. A full pull then rebuilds it. */
  async loadSnapshot(): Promise<CacheSnapshot | undefined> {
    try {
      return await this.readSnapshot();
    } catch {
      return undefined;
    }
  }

  /** Returns whether `snapshot` reached storage. Calls must not overlap. */
  async saveSnapshot(snapshot: CacheSnapshot): Promise<boolean> {
    const { queryClient, persister } = this;
    try {
      queryClient.setQueryData(SNAPSHOT_QUERY_KEY, await this.subtractCheckpoint(snapshot));
    } catch {
      return false;
    }
    this.hasWriteFailed = false;
    await persistQueryClientSave({
      queryClient,
      persister,
      // By default a query is dropped once a refetch fails, which is when its data is needed.
      dehydrateOptions: {
        shouldDehydrateQuery: (query) =>
          query.state.data !== undefined && query.gcTime === Infinity,
      },
    });
    return !this.hasWriteFailed;
  }

  async removeSnapshot(): Promise<void> {
    await this.persister.removeClient();
    await this.checkpointStorage.removeCheckpoint();
  }

  private async readSnapshot(): Promise<CacheSnapshot | undefined> {
    const { queryClient, persister } = this;
    const [storedCheckpoint] = await Promise.all([
      this.checkpointStorage.readCheckpoint(),
      persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }),
    ]);
    const storedSnapshot = queryClient.getQueryData<StoredSnapshot>(SNAPSHOT_QUERY_KEY);
    if (isReadable(storedSnapshot) && storedSnapshot.checkpointCursor === undefined) {
      const snapshot = restoreSnapshot(storedSnapshot);
      return hasCurrentRowSchema(storedSnapshot) ? snapshot : upgradeSnapshot(snapshot);
    }
    if (!isReadable(storedCheckpoint)) {
      return undefined;
    }
    this.checkpoint = restoreSnapshot(storedCheckpoint);
    // After a crash or a write by another tab, the cursors can differ. The next pull then starts
    // from the checkpoint's cursor.
    const hasLaterRows =
      isReadable(storedSnapshot) && storedSnapshot.checkpointCursor === storedCheckpoint.cursor;
    const parts = hasLaterRows ? [storedCheckpoint, storedSnapshot] : [storedCheckpoint];
    const snapshot = hasLaterRows
      ? restoreSnapshot(storedSnapshot, this.checkpoint.tables)
      : this.checkpoint;
    return parts.every(hasCurrentRowSchema) ? snapshot : upgradeSnapshot(snapshot);
  }

  /** Returns `snapshot` without the rows of the checkpoint, after writing a new one if it is due. */
  private async subtractCheckpoint(snapshot: CacheSnapshot): Promise<StoredSnapshot> {
    const { checkpoint, checkpointStorage } = this;
    const { tables, position, lastSyncedAtMs } = snapshot;
    const fields = { ...position, lastSyncedAtMs, ...CACHE_FORMAT };

    // A pull without a cursor creates tables with a new `tableKey`.
    if (checkpoint?.tables.users.tableKey === tables.users.tableKey) {
      const checkpointCursor = checkpoint.position.cursor;
      const updates = getRowUpdates(tables, checkpoint.tables);
      const isSmall = countRowUpdates(updates) <= MAX_ROWS_PER_CHUNK;
      if (isSmall && (await checkpointStorage.hasCheckpoint(checkpointCursor))) {
        return { ...fields, ...updates, checkpointCursor };
      }
    }

    const completeSnapshot = { ...fields, rows: listRows(tables) };
    if (!checkpoint && countRowUpdates(completeSnapshot) <= MAX_ROWS_PER_CHUNK) {
      return completeSnapshot;
    }
    await checkpointStorage.writeCheckpoint(completeSnapshot);
    this.checkpoint = snapshot;
    return { ...fields, rows: EMPTY_ROWS, checkpointCursor: position.cursor };
  }
}

function restoreSnapshot(
  storedSnapshot: StoredSnapshot,
  baseTables = createTables(EMPTY_ROWS),
): CacheSnapshot {
  const { cursor, databaseEpoch, clockOffsetMs, lastSyncedAtMs } = storedSnapshot;
  return {
    tables: applyRowUpdates(baseTables, storedSnapshot),
    position: { cursor, databaseEpoch, clockOffsetMs },
    lastSyncedAtMs,
  };
}
