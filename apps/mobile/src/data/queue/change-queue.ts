import { Mutex } from "async-mutex";
import { difference, isPlainObject, noop, partition, sortBy } from "es-toolkit";

import { RecordStore } from "@/data/storage/record-store";
import { getQueueKeyPrefix } from "@/data/storage/storage-keys";
import { addNotesBases } from "@/domain/changes/notes";
import type { Tables } from "@/domain/tables/rows";
import type { KeyValueStorage } from "@/platform/storage/types";

import {
  getRowKey,
  isRejected,
  type PendingChange,
  type Rejection,
  type RowReference,
  selectChangesToDiscard,
  selectChangesToRetry,
} from "./pending-change";

const QUEUE_FORMAT_VERSION = 1;

/** The changes that the cached rows do not include yet, in memory and in device storage. */
export class ChangeQueue {
  /** Ordered by `sequence`. */
  changes: readonly PendingChange[] = [];
  unreadableCount = 0;
  /** Called after each update of the queue, with the rows that gained or lost a change. */
  onUpdate: (staleRows: readonly RowReference[]) => void = noop;
  /** The changes that a pull has confirmed. They stay in storage until the cache is saved. */
  private readonly confirmedIds = new Set<string>();
  private readonly mutex = new Mutex();

  private constructor(private readonly records: RecordStore<PendingChange>) {}

  static async open(storage: KeyValueStorage, userId: string): Promise<ChangeQueue> {
    const keyPrefix = getQueueKeyPrefix(userId);
    const queue = new ChangeQueue(new RecordStore(storage, keyPrefix, QUEUE_FORMAT_VERSION));
    await queue.reloadChanges();
    return queue;
  }

  /**
   * Stores and then appends the result of `buildChanges`, which runs after every earlier call has
   * ended. Throws `StorageWriteError` if the device cannot store them.
   */
  addChanges(buildChanges: () => PendingChange[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const addedChanges = buildChanges();
      await this.records.addRecords(addedChanges);
      this.setChanges([...this.changes, ...addedChanges], addedChanges);
    });
  }

  /**
   * Replaces the recovery changes, which precede all others. They are kept in memory only: they
   * can exceed the storage's size, and the next start derives them again from the saved cache.
   */
  setRecoveryChanges(recoveryChanges: PendingChange[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      const [storedChanges, previousChanges] = partition(this.changes, isStored);
      this.setChanges(
        [...recoveryChanges, ...storedChanges],
        [...previousChanges, ...recoveryChanges],
      );
    });
  }

  /** Adds the stored changes that memory lacks, and drops rejections that another tab resolved. */
  reloadChanges(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const storedIds = new Set(await this.records.listIds());
      const knownIds = new Set([...this.confirmedIds, ...this.changes.map(({ id }) => id)]);
      const unknownIds = [...storedIds].filter((id) => !knownIds.has(id));
      const records = await this.records.readRecords(unknownIds);
      const addedChanges = records.filter(({ fields }) => isPlainObject(fields));
      // Without its discarded create, an update would create the row on the server.
      const rejectedRowKeys = new Set(this.changes.filter(isRejected).map(getRowKey));
      const [resolvedChanges, keptChanges] = partition(
        this.changes,
        (change) =>
          isStored(change) && !storedIds.has(change.id) && rejectedRowKeys.has(getRowKey(change)),
      );
      this.unreadableCount = unknownIds.length - addedChanges.length;
      const changes = sortBy([...keptChanges, ...addedChanges], ["sequence"]);
      this.setChanges(changes, [...addedChanges, ...resolvedChanges]);
    });
  }

  /** Gives the notes edits that release 1.0.0 queued a base. Must run before a pull replaces it. */
  upgradeChanges(cachedTables: Tables): Promise<void> {
    return this.replaceChanges(() =>
      difference(addNotesBases(cachedTables, this.changes), this.changes),
    );
  }

  markRejected(rejectionsById: ReadonlyMap<string, Rejection>): Promise<void> {
    return this.replaceChanges(() =>
      this.changes.flatMap((change) => {
        const rejection = rejectionsById.get(change.id);
        return rejection ? { ...change, rejection, attempts: change.attempts + 1 } : [];
      }),
    );
  }

  clearRejections(changeIds: string[]): Promise<void> {
    return this.replaceChanges(() => {
      const changes = selectChangesToRetry(this.changes, new Set(changeIds));
      return changes.map((change) => ({ ...change, rejection: null }));
    });
  }

  discardChanges(changeIds: string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const discardedChanges = selectChangesToDiscard(this.changes, new Set(changeIds));
      await this.records.removeRecords(discardedChanges.map(({ id }) => id));
      this.setChanges(difference(this.changes, discardedChanges), discardedChanges);
    });
  }

  /**
   * Removes the changes with `ids` from memory and returns them. It does not call `onUpdate`, so
   * that the caller can publish their pulled rows in the same update.
   */
  confirmChanges(ids: ReadonlySet<string>): PendingChange[] {
    const [confirmedChanges, changes] = partition(this.changes, ({ id }) => ids.has(id));
    confirmedChanges.forEach(({ id }) => this.confirmedIds.add(id));
    this.changes = changes;
    return confirmedChanges;
  }

  listConfirmedIds(): string[] {
    return [...this.confirmedIds];
  }

  /** Removes confirmed changes from storage. The saved cache must include their results. */
  removeConfirmedChanges(ids: string[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // `requeueConfirmedChanges` may have run during the save.
      await this.records.removeRecords(ids.filter((id) => this.confirmedIds.has(id)));
      ids.forEach((id) => this.confirmedIds.delete(id));
    });
  }

  /** Queues the confirmed changes that are still in storage again. */
  requeueConfirmedChanges(): Promise<void> {
    this.confirmedIds.clear();
    return this.reloadChanges();
  }

  private replaceChanges(buildReplacements: () => PendingChange[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const replacements = buildReplacements();
      const replacementsById = new Map(replacements.map((change) => [change.id, change]));
      const changes = this.changes.map((change) => replacementsById.get(change.id) ?? change);
      this.setChanges(changes, []);
      // If this write fails, the stored change keeps its previous `rejection` and loses no data.
      await Promise.allSettled([this.records.writeRecords(replacements.filter(isStored))]);
    });
  }

  private setChanges(changes: PendingChange[], staleRows: RowReference[]): void {
    this.changes = changes;
    this.onUpdate(staleRows);
  }
}

function isStored(change: PendingChange): boolean {
  return change.recovery === undefined;
}
