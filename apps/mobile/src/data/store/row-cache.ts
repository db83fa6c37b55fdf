import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";

import { createQueryClient } from "@/data/query-client";
import type { Schemas } from "@/domain/rows";
import type { CacheStorage } from "@/lib/storage/types";

import { getUserKeyPrefix } from "../storage-keys";

const CACHE_FORMAT_VERSION = 1;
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

type StoredSnapshot = CacheSnapshot & { formatVersion: number };

/** The persisted query cache. It holds the server rows and their cursor as one value. */
export class RowCache {
  readonly queryClient = createQueryClient();
  private readonly persister: Persister;
  private hasWriteFailed = false;

  constructor(storage: CacheStorage, userId: string) {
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
      await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
    } catch {
      return undefined;
    }
    const snapshot = queryClient.getQueryData<StoredSnapshot>(SNAPSHOT_QUERY_KEY);
    return snapshot?.formatVersion === CACHE_FORMAT_VERSION ? snapshot : undefined;
  }

  /** Returns whether `snapshot` reached storage. Calls must not overlap. */
  async saveSnapshot(snapshot: CacheSnapshot): Promise<boolean> {
    const { queryClient, persister } = this;
    queryClient.setQueryData<StoredSnapshot>(SNAPSHOT_QUERY_KEY, {
      formatVersion: CACHE_FORMAT_VERSION,
      ...snapshot,
    });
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
  }
}
