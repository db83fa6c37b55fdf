import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { createQueryClient } from "@/data/query-client";
import { getUserKeyPrefix } from "@/data/storage-keys";
import type { Schemas } from "@/domain/rows";
import type { CacheStorage } from "@/lib/storage/types";

import { appendChangedRows, CheckpointStorage, selectChangedRows } from "./checkpoint";
import { EMPTY_ROWS } from "./server-rows";

const CACHE_FORMAT_VERSION = 2;
/** The fields that an event of format version 1 lacks. */
const ADDED_EVENT_FIELDS = { movedDays: 0, splitIds: [] };
const SNAPSHOT_QUERY_KEY = ["rows"];

/** How far the cached rows have been pulled. */
export type PullPosition = {
  cursor: string | null;
  databaseEpoch: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
};

export type CacheSnapshot = PullPosition & {
  rows: Schemas["PulledRows"];
  lastSyncedAtMs: number | null;
};

type StoredSnapshot = CacheSnapshot & {
  formatVersion: number;
  /** If set, `rows` holds only the rows that changed since the checkpoint with this cursor. */
  checkpointCursor?: string | null;
};

/**
 * The persisted query cache. It holds the server rows and their cursor as one value. A large
 * account keeps most rows in a checkpoint beside it, so that an edit does not write them all again.
 */
export class RowCache {
  readonly queryClient = createQueryClient();
  private readonly persister: Persister;
  private readonly checkpointStorage: CheckpointStorage<StoredSnapshot>;
  private checkpoint: StoredSnapshot | undefined;
  private hasWriteFailed = false;

  constructor(storage: CacheStorage, userId: string) {
    this.checkpointStorage = new CheckpointStorage(storage, userId);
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
    const { queryClient, persister } = this;
    try {
      const [checkpoint] = await Promise.all([
        this.checkpointStorage.readCheckpoint(),
        persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }),
      ]);
      this.checkpoint = upgradeSnapshot(checkpoint);
    } catch {
      return undefined;
    }
    const snapshot = upgradeSnapshot(queryClient.getQueryData(SNAPSHOT_QUERY_KEY));
    if (snapshot && snapshot.checkpointCursor === undefined) {
      this.checkpoint = undefined;
      return snapshot;
    }
    // A crash or another browser tab can leave two values that do not belong together. A checkpoint
    // has its own cursor, so the next pull brings whatever it lacks.
    if (!snapshot || !this.checkpoint || snapshot.checkpointCursor !== this.checkpoint.cursor) {
      return this.checkpoint;
    }
    return { ...snapshot, rows: appendChangedRows(this.checkpoint.rows, snapshot.rows) };
  }

  /** Returns whether `snapshot` reached storage. Calls must not overlap. */
  async saveSnapshot(snapshot: CacheSnapshot): Promise<boolean> {
    const { queryClient, persister } = this;
    try {
      const storedSnapshot = { ...snapshot, formatVersion: CACHE_FORMAT_VERSION };
      queryClient.setQueryData(SNAPSHOT_QUERY_KEY, await this.subtractCheckpoint(storedSnapshot));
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

  /** Returns `snapshot` without the rows of the checkpoint, after writing a new one if it is due. */
  private async subtractCheckpoint(snapshot: StoredSnapshot): Promise<StoredSnapshot> {
    const { checkpoint, checkpointStorage } = this;
    const changedRows = selectChangedRows(snapshot.rows, checkpoint?.rows ?? EMPTY_ROWS);
    if (changedRows && (!checkpoint || (await checkpointStorage.hasCheckpoint(checkpoint)))) {
      return { ...snapshot, rows: changedRows, checkpointCursor: checkpoint?.cursor };
    }
    await checkpointStorage.writeCheckpoint(snapshot);
    this.checkpoint = snapshot;
    return { ...snapshot, rows: EMPTY_ROWS, checkpointCursor: snapshot.cursor };
  }
}

/** Returns `undefined` for a format of a later release. */
function upgradeSnapshot(snapshot: StoredSnapshot | undefined): StoredSnapshot | undefined {
  if (snapshot?.formatVersion === 1) {
    const events = snapshot.rows.events.map((event) => ({ ...ADDED_EVENT_FIELDS, ...event }));
    return { ...snapshot, formatVersion: 2, rows: { ...snapshot.rows, events } };
  }
  return snapshot?.formatVersion === CACHE_FORMAT_VERSION ? snapshot : undefined;
}
