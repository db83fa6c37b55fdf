import { isPlainObject, omit } from "es-toolkit";

import { getQueueKeyPrefix, listKeys } from "@/data/storage/storage-keys";
import { parseJson } from "@/lib/json";
import type { KeyValueStorage } from "@/platform/storage/types";

import type { PendingChange } from "./pending-change";

const QUEUE_FORMAT_VERSION = 1;

type StoredChange = PendingChange & { formatVersion: number };

/** The device could not store a change, so the change was not made. */
export class StorageWriteError extends Error {}

/** Stores each change under its own key, so that browser tabs cannot overwrite each other's. */
export class QueueStorage {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = getQueueKeyPrefix(userId);
  }

  async listIds(): Promise<string[]> {
    const keys = await listKeys(this.storage, this.keyPrefix);
    return keys.map((key) => key.slice(this.keyPrefix.length));
  }

  /** Skips unreadable entries and leaves them in storage: a later release may have written them. */
  async readChanges(changeIds: string[]): Promise<PendingChange[]> {
    if (changeIds.length === 0) {
      return [];
    }
    const entries = await this.storage.multiGet(changeIds.map((id) => this.keyPrefix + id));
    return entries
      .map(([, text]) => parseJson(text))
      .filter(isStoredChange)
      .map((change) => omit(change, ["formatVersion"]));
  }

  /** Stores all of `changes` or, throwing `StorageWriteError`, none. */
  async addChanges(changes: PendingChange[]): Promise<void> {
    try {
      await this.writeChanges(changes);
    } catch (cause) {
      // `multiSet` is atomic only on Android.
      await Promise.allSettled([this.removeChanges(changes.map((change) => change.id))]);
      throw new StorageWriteError(`Could not store ${changes.length} changes`, { cause });
    }
  }

  async writeChanges(changes: PendingChange[]): Promise<void> {
    if (changes.length > 0) {
      await this.storage.multiSet(
        changes.map((change) => [
          this.keyPrefix + change.id,
          JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, ...change }),
        ]),
      );
    }
  }

  async removeChanges(changeIds: string[]): Promise<void> {
    if (changeIds.length > 0) {
      await this.storage.multiRemove(changeIds.map((id) => this.keyPrefix + id));
    }
  }
}

function isStoredChange(value: unknown): value is StoredChange {
  return (
    isPlainObject(value) &&
    value.formatVersion === QUEUE_FORMAT_VERSION &&
    isPlainObject(value.fields)
  );
}
