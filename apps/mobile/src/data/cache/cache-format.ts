import type { RowUpdates } from "./server-rows";

export const CACHE_FORMAT_VERSION = 2;

export type PullPosition = {
  cursor: string | null;
  databaseEpoch: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
};

export type StoredSnapshot = PullPosition &
  RowUpdates & {
    formatVersion: number;
    lastSyncedAtMs: number | null;
    /** If set, the snapshot contains only the rows changed since the checkpoint with this cursor. */
    checkpointCursor?: string | null;
  };

/** Returns `undefined` if `formatVersion` is unknown, for example that of a later release. */
export function upgradeSnapshot(snapshot: StoredSnapshot | undefined): StoredSnapshot | undefined {
  return snapshot?.formatVersion === CACHE_FORMAT_VERSION ? snapshot : undefined;
}
