import { Mutex } from "async-mutex";
import { once, partition, sortBy } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { PullPosition } from "@/data/cache/cache-format";
import type { LoadedSnapshot, RowCache } from "@/data/cache/row-cache";
import {
  applyRowUpdates,
  createTables,
  EMPTY_ROWS,
  listChangedRows,
} from "@/data/cache/server-rows";
import {
  getRowKey,
  isRejected,
  type PendingChange,
  type Rejection,
  type RowReference,
  selectChangesToDiscard,
  selectChangesToRetry,
} from "@/data/queue/pending-change";
import type { QueueStorage } from "@/data/queue/queue-storage";
import { stampChanges } from "@/data/queue/stamp-changes";
import type { Action, ActionContext, RowChange } from "@/domain/changes/changes";
import type { Schemas, Tables, User } from "@/domain/tables/rows";

import { refreshRows } from "./overlay";

export type LocalState = {
  /** The server rows with the queue laid over them. */
  tables: Tables;
  queue: readonly PendingChange[];
  unreadableChangeCount: number;
  /** Null until the first pull has ended. */
  lastSyncedAtMs: number | null;
  /** True while `tables` lack the history that `open` left in the cache. */
  isLoadingHistory: boolean;
};

type LocalStoreOptions = {
  userId: string;
  queueStorage: QueueStorage;
  rowCache: RowCache;
  createId: () => string;
  getDeviceTimeMs: () => number;
};

const INITIAL_POSITION: PullPosition = { cursor: null, databaseEpoch: null, clockOffsetMs: 0 };

/** One user's data on this device: the cached server rows and the queue of pending changes. */
export class LocalStore {
  readonly state: StoreApi<LocalState>;
  /** Adds the history that `open` left in the cache. It must end before a page is applied. */
  readonly loadHistory: () => Promise<void>;
  position: PullPosition;
  /** The server's rows up to `position`, without any local change. */
  private pulledTables: Tables;
  /** `pulledTables` at the end of the last pull. The queue is laid over these. */
  private serverTables: Tables;
  /** Changes that a pull has confirmed, kept in storage until the cache is saved. */
  private readonly confirmedIds = new Set<string>();
  private isCacheRemoved = false;
  private readonly queueMutex = new Mutex();
  private readonly saveMutex = new Mutex();

  private constructor(
    private readonly options: LocalStoreOptions,
    { tables, position, lastSyncedAtMs, loadCompleteTables }: LoadedSnapshot,
  ) {
    this.pulledTables = tables;
    this.serverTables = tables;
    this.position = position;
    this.state = createStore<LocalState>(() => ({
      tables,
      queue: [],
      unreadableChangeCount: 0,
      lastSyncedAtMs,
      isLoadingHistory: loadCompleteTables !== undefined,
    }));
    this.loadHistory = once(async () => {
      if (loadCompleteTables) {
        this.replaceCachedTables(await loadCompleteTables().catch(() => undefined));
        this.state.setState({ isLoadingHistory: false });
      }
    });
  }

  static async open(options: LocalStoreOptions): Promise<LocalStore> {
    const snapshot = (await options.rowCache.loadSnapshot()) ?? {
      tables: createTables(EMPTY_ROWS),
      position: INITIAL_POSITION,
      lastSyncedAtMs: null,
    };
    const store = new LocalStore(options, snapshot);
    await store.reloadQueue();
    return store;
  }

  get queue(): readonly PendingChange[] {
    return this.state.getState().queue;
  }

  /** False until the first pull has ended. */
  get hasSynced(): boolean {
    return this.state.getState().lastSyncedAtMs !== null;
  }

  getNowMs(): number {
    return this.options.getDeviceTimeMs() + this.position.clockOffsetMs;
  }

  shiftClock(durationMs: number): void {
    this.position = { ...this.position, clockOffsetMs: this.position.clockOffsetMs + durationMs };
  }

  getActionContext(): ActionContext {
    const { userId, createId } = this.options;
    const { tables } = this.state.getState();
    return { tables, user: getUserRow(tables, userId), nowMs: this.getNowMs(), createId };
  }

  /** Stores the changes of `action`, then shows them. Each action sees the previous one's result. */
  commitAction(action: Action): Promise<RowChange[]> {
    return this.queueMutex.runExclusive(async () => {
      const context = this.getActionContext();
      const changes = action(context);
      const pendingChanges = stampChanges(changes, this.queue, context);
      await this.options.queueStorage.addChanges(pendingChanges);
      this.publishQueue([...this.queue, ...pendingChanges], pendingChanges);
      return changes;
    });
  }

  /** Adopts the changes that another browser tab stored, and drops rejections that it resolved. */
  reloadQueue(): Promise<void> {
    return this.queueMutex.runExclusive(async () => {
      const storedIds = new Set(await this.options.queueStorage.listIds());
      const knownIds = new Set([...this.confirmedIds, ...this.queue.map((change) => change.id)]);
      const unknownIds = [...storedIds].filter((id) => !knownIds.has(id));
      const addedChanges = await this.options.queueStorage.readChanges(unknownIds);
      // An edit that outlived its discarded create would create the row on the server.
      const rejectedRowKeys = new Set(this.queue.filter(isRejected).map(getRowKey));
      const [resolvedChanges, keptChanges] = partition(
        this.queue,
        (change) => !storedIds.has(change.id) && rejectedRowKeys.has(getRowKey(change)),
      );
      const unreadableChangeCount = unknownIds.length - addedChanges.length;
      if (unreadableChangeCount !== this.state.getState().unreadableChangeCount) {
        this.state.setState({ unreadableChangeCount });
      }
      if (addedChanges.length > 0 || resolvedChanges.length > 0) {
        const queue = sortBy([...keptChanges, ...addedChanges], ["sequence"]);
        this.publishQueue(queue, [...addedChanges, ...resolvedChanges]);
      }
    });
  }

  markRejected(rejectionsById: ReadonlyMap<string, Rejection>): Promise<void> {
    return this.replaceChanges(() =>
      this.queue.flatMap((change) => {
        const rejection = rejectionsById.get(change.id);
        return rejection ? { ...change, rejection, attempts: change.attempts + 1 } : [];
      }),
    );
  }

  clearRejection(changeId: string): Promise<void> {
    return this.replaceChanges(() => {
      const target = this.queue.find((change) => change.id === changeId);
      const changes = target ? selectChangesToRetry(this.queue, target) : [];
      return changes.map((change) => ({ ...change, rejection: null }));
    });
  }

  discardChange(changeId: string): Promise<void> {
    return this.queueMutex.runExclusive(async () => {
      const target = this.queue.find((change) => change.id === changeId);
      const changes = target ? selectChangesToDiscard(this.queue, target) : [];
      await this.options.queueStorage.removeChanges(changes.map((change) => change.id));
      const queue = this.queue.filter((change) => !changes.includes(change));
      this.publishQueue(queue, changes);
    });
  }

  /** Takes one page of a pull. Screens see it after `completePull`. */
  applyPage(page: Schemas["PullResponse"]): void {
    if (this.state.getState().isLoadingHistory) {
      throw new Error("applyPage was called before loadHistory ended");
    }
    this.pulledTables = applyRowUpdates(this.pulledTables, page);
    this.position = { ...this.position, cursor: page.cursor, databaseEpoch: page.databaseEpoch };
  }

  /** Shows the pulled rows in place of `acceptedIds`, the changes accepted before the pull. */
  completePull(acceptedIds: ReadonlySet<string>): void {
    const [confirmedChanges, queue] = partition(this.queue, ({ id }) => acceptedIds.has(id));
    for (const change of confirmedChanges) {
      this.confirmedIds.add(change.id);
    }
    const previousTables = this.serverTables;
    this.serverTables = this.pulledTables;
    const tables = this.hasSynced
      ? this.overlayQueue(queue, [
          ...listChangedRows(this.serverTables, previousTables),
          ...confirmedChanges,
        ])
      : this.overlayQueue(queue, queue, this.serverTables);
    this.state.setState({ queue, tables, lastSyncedAtMs: this.getNowMs() });
  }

  /** Makes the next pull a first pull, and queues again every change that is still in storage. */
  resetServerRows(): void {
    this.pulledTables = createTables(EMPTY_ROWS);
    this.position = { ...this.position, cursor: null, databaseEpoch: null };
    this.confirmedIds.clear();
    this.state.setState({ lastSyncedAtMs: null });
  }

  /** Saves the server rows, then removes the changes they include. Returns whether it succeeded. */
  saveCache(): Promise<boolean> {
    return this.saveMutex.runExclusive(async () => {
      if (this.isCacheRemoved) {
        return false;
      }
      await this.loadHistory();
      const includedIds = [...this.confirmedIds];
      const isSaved = await this.options.rowCache.saveSnapshot({
        tables: this.pulledTables,
        position: this.position,
        lastSyncedAtMs: this.state.getState().lastSyncedAtMs,
      });
      if (isSaved) {
        await this.queueMutex.runExclusive(async () => {
          await this.options.queueStorage.removeChanges(includedIds);
          includedIds.forEach((id) => this.confirmedIds.delete(id));
        });
      }
      return isSaved;
    });
  }

  /** Waits for a running save and refuses later ones, which would write the rows back. */
  removeCache(): Promise<void> {
    this.isCacheRemoved = true;
    return this.saveMutex.runExclusive(() => this.options.rowCache.removeSnapshot());
  }

  /** Without `tables`, the rows on screen stay until a pull from the start has replaced them. */
  private replaceCachedTables(tables: Tables | undefined): void {
    if (!tables) {
      this.resetServerRows();
      return;
    }
    this.pulledTables = tables;
    this.serverTables = tables;
    this.state.setState({ tables: this.overlayQueue(this.queue, this.queue, tables) });
  }

  private replaceChanges(buildReplacements: () => PendingChange[]): Promise<void> {
    return this.queueMutex.runExclusive(async () => {
      const replacements = buildReplacements();
      const replacementsById = new Map(replacements.map((change) => [change.id, change]));
      const queue = this.queue.map((change) => replacementsById.get(change.id) ?? change);
      this.state.setState({ queue });
      // If this write fails, the stored change keeps its earlier rejection state and loses no data.
      await Promise.allSettled([this.options.queueStorage.writeChanges(replacements)]);
    });
  }

  private publishQueue(queue: PendingChange[], staleRows: RowReference[]): void {
    this.state.setState({ queue, tables: this.overlayQueue(queue, staleRows) });
  }

  private overlayQueue(
    queue: readonly PendingChange[],
    staleRows: readonly RowReference[],
    baseTables = this.state.getState().tables,
  ): Tables {
    const { userId } = this.options;
    const author = baseTables.users.get(userId) ?? { id: userId, displayName: "" };
    return refreshRows(baseTables, staleRows, { serverTables: this.serverTables, queue, author });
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
