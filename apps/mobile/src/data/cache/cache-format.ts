import type { RowUpdates } from "./server-rows";

export const CACHE_FORMAT_VERSION = 2;
/** The fields that an event of format version 1 lacks. */
const ADDED_EVENT_FIELDS = { movedDays: 0, splitIds: [] };

/** How far the cached rows have been pulled. */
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
    /** If set, the snapshot holds only what changed since the checkpoint with this cursor. */
    checkpointCursor?: string | null;
  };

/** Upgrades one format version at a time. Returns `undefined` for a format of a later release. */
export function upgradeSnapshot(snapshot: StoredSnapshot | undefined): StoredSnapshot | undefined {
  if (snapshot?.formatVersion === 1) {
    const events = snapshot.rows.events.map((event) => ({ ...ADDED_EVENT_FIELDS, ...event }));
    return upgradeSnapshot({ ...snapshot, formatVersion: 2, rows: { ...snapshot.rows, events } });
  }
  return snapshot?.formatVersion === CACHE_FORMAT_VERSION ? snapshot : undefined;
}
