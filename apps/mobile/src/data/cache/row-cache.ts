import { Mutex } from "async-mutex";

import type { Schemas, Tables } from "@/domain/tables/rows";

import type { CacheSnapshot, PullPosition } from "./cache-format";
import { applyRowUpdates, createTables, EMPTY_ROWS } from "./server-rows";
import type { SnapshotStorage } from "./snapshot-storage";

const INITIAL_POSITION: PullPosition = { cursor: null, databaseEpoch: null, clockOffsetMs: 0 };

/** This device's copy of the server's rows. It contains no local change. */
export class RowCache {
  /** The rows at the end of the last complete pull. */
  tables: Tables;
  position: PullPosition;
  /** Null until the first pull has ended. */
  lastSyncedAtMs: number | null;
  /** The rows up to `position`, which is ahead of `tables` while a pull has more pages. */
  pulledTables: Tables;
  /** During the pull after `restartPull`, the earlier rows that it has not reported as removed. */
  formerTables: Tables | null = null;
  /** The rows before the first restart since the last save. A second restore may follow at once. */
  private preRestoreTables: Tables | null = null;
  private isRemoved = false;
  private readonly saveMutex = new Mutex();

  private constructor(
    private readonly storage: SnapshotStorage,
    snapshot: CacheSnapshot | undefined,
  ) {
    this.tables = snapshot?.tables ?? createTables(EMPTY_ROWS);
    this.pulledTables = this.tables;
    this.position = snapshot?.position ?? INITIAL_POSITION;
    this.lastSyncedAtMs = snapshot?.lastSyncedAtMs ?? null;
  }

  static async open(storage: SnapshotStorage): Promise<RowCache> {
    return new RowCache(storage, await storage.loadSnapshot());
  }

  shiftClock(durationMs: number): void {
    this.position = { ...this.position, clockOffsetMs: this.position.clockOffsetMs + durationMs };
  }

  /** Adds one page of a pull. `tables` include it after `completePull`. */
  applyPage(page: Schemas["PullResponse"]): void {
    this.pulledTables = applyRowUpdates(this.pulledTables, page);
    this.formerTables &&= applyRowUpdates(this.formerTables, { ...page, rows: EMPTY_ROWS });
    this.position = { ...this.position, cursor: page.cursor, databaseEpoch: page.databaseEpoch };
  }

  completePull(nowMs: number): void {
    this.tables = this.pulledTables;
    this.formerTables = null;
    this.lastSyncedAtMs = nowMs;
  }

  /** Makes the next pull start without a cursor. `tables` do not change until it is complete. */
  restartPull(): void {
    this.preRestoreTables ??= this.tables;
    this.formerTables = this.preRestoreTables;
    this.pulledTables = createTables(EMPTY_ROWS);
    this.position = { ...this.position, cursor: null, databaseEpoch: null };
  }

  /** Returns whether the rows reached storage. */
  saveRows(): Promise<boolean> {
    const { pulledTables: tables, position, lastSyncedAtMs } = this;
    this.preRestoreTables = null;
    return this.saveMutex.runExclusive(
      async () =>
        !this.isRemoved && this.storage.saveSnapshot({ tables, position, lastSyncedAtMs }),
    );
  }

  /** Waits for a running save and disables later ones, which would write the rows back. */
  removeRows(): Promise<void> {
    this.isRemoved = true;
    return this.saveMutex.runExclusive(() => this.storage.removeSnapshot());
  }
}
