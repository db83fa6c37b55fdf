import { isPlainObject, omit } from "es-toolkit";

import { parseJson } from "@/lib/json";
import type { KeyValueStorage } from "@/platform/storage/types";

import { listKeys } from "./storage-keys";

/** A write to device storage failed, and none of it was kept. */
export class StorageWriteError extends Error {}

/**
 * Stores JSON records with a `formatVersion`. Each has its own key, `keyPrefix` plus its id, so
 * that browser tabs cannot overwrite each other's records.
 */
export class RecordStore<Item extends { id: string }> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly formatVersion: number,
  ) {}

  async listIds(): Promise<string[]> {
    const keys = await listKeys(this.storage, this.keyPrefix);
    return keys.map((key) => key.slice(this.keyPrefix.length));
  }

  /** Skips a record that is missing, malformed or of another `formatVersion`, without removing it. */
  async readRecords(ids: string[]): Promise<Item[]> {
    if (ids.length === 0) {
      return [];
    }
    const entries = await this.storage.multiGet(ids.map((id) => this.keyPrefix + id));
    return entries
      .map(([, text]) => parseJson(text))
      .filter(isPlainObject)
      .filter((record) => record.formatVersion === this.formatVersion)
      .map((record) => omit(record, ["formatVersion"]) as Item);
  }

  /** Stores all of the new `records`, or stores none and throws `StorageWriteError`. */
  async addRecords(records: Item[]): Promise<void> {
    try {
      await this.writeRecords(records);
    } catch (cause) {
      // `multiSet` is atomic only on Android.
      await Promise.allSettled([this.removeRecords(records.map(({ id }) => id))]);
      throw new StorageWriteError(`Could not store ${records.length} records`, { cause });
    }
  }

  async writeRecords(records: Item[]): Promise<void> {
    const { keyPrefix, formatVersion } = this;
    if (records.length > 0) {
      await this.storage.multiSet(
        records.map((record) => [
          keyPrefix + record.id,
          JSON.stringify({ formatVersion, ...record }),
        ]),
      );
    }
  }

  async removeRecords(ids: string[]): Promise<void> {
    if (ids.length > 0) {
      await this.storage.multiRemove(ids.map((id) => this.keyPrefix + id));
    }
  }
}
