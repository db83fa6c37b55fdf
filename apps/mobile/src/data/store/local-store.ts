import { createStore, type StoreApi } from "zustand/vanilla";

import type { RowCache } from "@/data/cache/row-cache";
import { listChangedRows } from "@/data/cache/server-rows";
import type { ChangeQueue } from "@/data/queue/change-queue";
import type { PendingChange, RowReference } from "@/data/queue/pending-change";
import { stampChanges } from "@/data/queue/stamp-changes";
import {
  mergeOutsideCalendars,
  NO_PHONE_ROWS,
  type PhoneRows,
} from "@/domain/calendars/outside-events";
import type { Action, ActionContext, RowChange } from "@/domain/changes/changes";
import { addRepeatAnchors } from "@/domain/recurrence/task-anchor";
import type { Tables, User } from "@/domain/tables/rows";

import { refreshRows } from "./overlay";

export type LocalState = {
  /** The cached rows with the queued changes applied. */
  syncedTables: Tables;
  /** What screens and actions read: `syncedTables` after `mergeOutsideCalendars`. */
  tables: Tables;
  queue: readonly PendingChange[];
  unreadableChangeCount: number;
  /** Null until the first pull has ended. */
  lastSyncedAtMs: number | null;
};

type LocalStoreOptions = {
  userId: string;
  createId: () => string;
  getDeviceTimeMs: () => number;
};

/** Combines `cache` and `changeQueue` into the `state` that screens read. */
export class LocalStore {
  readonly state: StoreApi<LocalState>;
  private phoneRows = NO_PHONE_ROWS;

  constructor(
    readonly changeQueue: ChangeQueue,
    readonly cache: RowCache,
    private readonly options: LocalStoreOptions,
  ) {
    this.state = createStore(() => this.buildState(cache.tables, this.queue));
    changeQueue.onUpdate = (staleRows): void => this.refreshState(staleRows);
  }

  get queue(): readonly PendingChange[] {
    return this.changeQueue.changes;
  }

  /** False until the first pull has ended. */
  get hasSynced(): boolean {
    return this.cache.lastSyncedAtMs !== null;
  }

  /** True while the saved cache may be the only copy of rows that a restored server has lost. */
  get isRecovering(): boolean {
    return this.cache.formerTables !== null || this.queue.some(({ recovery }) => recovery);
  }

  /** Returns the device's time, corrected by its offset from the server's. */
  getNowMs(): number {
    return this.options.getDeviceTimeMs() + this.cache.position.clockOffsetMs;
  }

  getActionContext(): ActionContext {
    const { userId, createId } = this.options;
    const { tables } = this.state.getState();
    return { tables, user: getUserRow(tables, userId), nowMs: this.getNowMs(), createId };
  }

  /** Stores the changes of `action`, then publishes them. Each action sees the previous result. */
  async commitAction(action: Action): Promise<RowChange[]> {
    let changes: RowChange[] = [];
    await this.changeQueue.addChanges(() => {
      const context = this.getActionContext();
      changes = addRepeatAnchors(context, action(context));
      return stampChanges(changes, this.queue, context);
    });
    return changes;
  }

  /** Replaces the changes with `acceptedIds`, accepted before the pull, with the pulled rows. */
  completePull(acceptedIds: ReadonlySet<string>): void {
    const { cache, changeQueue } = this;
    const isFromStart = !this.hasSynced || cache.formerTables !== null;
    const previousTables = cache.tables;
    cache.completePull(this.getNowMs());
    const confirmedChanges = changeQueue.confirmChanges(acceptedIds);
    if (isFromStart) {
      this.state.setState(this.buildState(cache.tables, this.queue));
    } else {
      this.refreshState([...listChangedRows(cache.tables, previousTables), ...confirmedChanges]);
    }
  }

  setPhoneRows(rows: PhoneRows): void {
    this.phoneRows = rows;
    this.refreshState([]);
  }

  /** Makes the next pull start without a cursor, and queues every change that is still in storage again. */
  resetServerRows(): Promise<void> {
    this.cache.restartPull();
    return this.changeQueue.requeueConfirmedChanges();
  }

  /** Saves the cache, then removes the changes that it includes. Returns false if that failed. */
  async saveCache(): Promise<boolean> {
    if (this.isRecovering) {
      return true;
    }
    const confirmedIds = this.changeQueue.listConfirmedIds();
    const isSaved = await this.cache.saveRows();
    if (isSaved) {
      await this.changeQueue.removeConfirmedChanges(confirmedIds);
    }
    return isSaved;
  }

  private refreshState(staleRows: readonly RowReference[]): void {
    this.state.setState(({ syncedTables }) => this.buildState(syncedTables, staleRows));
  }

  /** Returns a state whose tables are `baseTables` with `staleRows` recomputed. */
  private buildState(baseTables: Tables, staleRows: readonly RowReference[]): LocalState {
    const { cache, queue } = this;
    const { userId } = this.options;
    const author = baseTables.users.get(userId) ?? { id: userId, displayName: "" };
    const syncedTables = refreshRows(baseTables, staleRows, {
      serverTables: cache.tables,
      queue,
      author,
    });
    return {
      syncedTables,
      tables: mergeOutsideCalendars(syncedTables, this.phoneRows),
      queue,
      unreadableChangeCount: this.changeQueue.unreadableCount,
      lastSyncedAtMs: cache.lastSyncedAtMs,
    };
  }
}

/** Returns the signed-in user's row, which exists once the first pull has ended. */
export function getUserRow(tables: Tables, userId: string): User {
  const user = tables.users.get(userId);
  if (!user) {
    throw new Error(`The row of userId ${userId} has not been pulled yet`);
  }
  return user;
}
