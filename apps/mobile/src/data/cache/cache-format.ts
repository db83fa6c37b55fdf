import { mapValues } from "es-toolkit";

import { ROW_DEFAULTS } from "@/api/row-defaults.generated";
import type { Tables } from "@/domain/tables/rows";

import { createTables, type RowsByTable, type RowUpdates } from "./server-rows";

/** The format of the snapshots that this release writes. */
export const CACHE_FORMAT = {
  formatVersion: 3,
  rowSchema: JSON.stringify(mapValues(ROW_DEFAULTS, (defaults) => Object.keys(defaults).join())),
};

const READABLE_FORMAT_VERSIONS = [2, 3];

export type PullPosition = {
  cursor: string | null;
  databaseEpoch: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
};

export type CacheSnapshot = {
  tables: Tables;
  position: PullPosition;
  lastSyncedAtMs: number | null;
};

export type StoredSnapshot = PullPosition &
  RowUpdates & {
    formatVersion: number;
    /** Names the tables and fields that the writing release knew. Format 2 lacks it. */
    rowSchema?: string;
    lastSyncedAtMs: number | null;
    /** If set, the snapshot contains only the rows changed since the checkpoint with this cursor. */
    checkpointCursor?: string | null;
  };

export function isReadable(snapshot: StoredSnapshot | undefined): snapshot is StoredSnapshot {
  return snapshot !== undefined && READABLE_FORMAT_VERSIONS.includes(snapshot.formatVersion);
}

export function hasCurrentRowSchema({ rowSchema }: StoredSnapshot): boolean {
  return rowSchema === CACHE_FORMAT.rowSchema;
}

/**
 * Gives each row the defaults of the fields that it lacks. It also clears the cursor, because the
 * previous release advanced it past the rows of tables that it did not store.
 */
export function upgradeSnapshot(snapshot: CacheSnapshot): CacheSnapshot {
  const rows = mapValues(snapshot.tables, (tableRows, table) =>
    tableRows.values().map((row) => ({ ...ROW_DEFAULTS[table], ...row })),
  );
  const position = { ...snapshot.position, cursor: null };
  return { ...snapshot, tables: createTables(rows as RowsByTable), position };
}
