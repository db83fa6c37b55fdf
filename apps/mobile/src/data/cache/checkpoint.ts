import { chunk, difference, isPlainObject, isSubset, mapValues } from "es-toolkit";

import { getUserKeyPrefix, listKeys } from "@/data/storage/storage-keys";
import type { Row, TableName } from "@/domain/tables/rows";
import { parseJson } from "@/lib/json";
import type { CacheStorage } from "@/platform/storage/types";

import { type StoredSnapshot, upgradeSnapshot } from "./cache-format";
import { splitHistory } from "./history";
import { EMPTY_ROWS, type RowsByTable, TABLE_NAMES } from "./server-rows";

type RowChunk = { table: TableName; rows: Row[] };
type SnapshotFields = Omit<StoredSnapshot, "rows">;
type Manifest = SnapshotFields & { chunkKeys: string[]; historyChunkKeys: string[] };

export type StoredCheckpoint = {
  /** Every row but the history. */
  snapshot: StoredSnapshot;
  /** Unset if there is no history. It resolves to `undefined` if the history is unreadable. */
  readHistory?: () => Promise<StoredSnapshot | undefined>;
};

/** The most rows in one stored value, so that writing or parsing it never holds up a tap. */
export const MAX_ROWS_PER_CHUNK = 1000;

/**
 * Stores a checkpoint: a complete snapshot that is too large to write after every change. Its rows
 * are in chunks that are never overwritten, and a manifest names the chunks that belong together.
 */
export class CheckpointStorage {
  private readonly keyPrefix: string;
  private readonly manifestKey: string;

  constructor(
    private readonly storage: CacheStorage,
    userId: string,
    private readonly createId: () => string,
  ) {
    this.keyPrefix = `${getUserKeyPrefix(userId)}checkpoint`;
    this.manifestKey = `${this.keyPrefix}:manifest`;
  }

  /** Returns `undefined` if the checkpoint is missing, incomplete or unreadable. */
  async readCheckpoint(): Promise<StoredCheckpoint | undefined> {
    const manifest = await this.readManifest();
    if (!manifest) {
      return this.readVersion1Checkpoint();
    }
    const { chunkKeys, historyChunkKeys, ...fields } = manifest;
    const snapshot = await this.readChunks(fields, chunkKeys);
    if (!snapshot) {
      return undefined;
    }
    return historyChunkKeys.length === 0
      ? { snapshot }
      : { snapshot, readHistory: () => this.readChunks(fields, historyChunkKeys) };
  }

  /** The earlier checkpoint stays readable until this one is complete. */
  async writeCheckpoint(snapshot: StoredSnapshot): Promise<void> {
    try {
      await this.storage.multiSet(this.generateEntries(snapshot));
    } finally {
      await this.removeUnusedChunks();
    }
  }

  /** Returns whether the checkpoint of `cursor` is whole. Another browser tab may replace it. */
  async hasCheckpoint(cursor: string | null): Promise<boolean> {
    const manifest = await this.readManifest();
    const keys = await listKeys(this.storage, this.keyPrefix);
    return manifest?.cursor === cursor && isSubset(keys, listChunkKeys(manifest));
  }

  async removeCheckpoint(): Promise<void> {
    await this.removeValues(await listKeys(this.storage, this.keyPrefix));
  }

  /** Serializes each chunk only when the storage asks for it. The manifest comes last. */
  private *generateEntries({ rows, ...fields }: StoredSnapshot): Generator<[string, string]> {
    const { currentRows, historyRows } = splitHistory(rows, fields.lastSyncedAtMs ?? 0);
    const chunkKeys = yield* this.generateChunks(currentRows);
    const historyChunkKeys = yield* this.generateChunks(historyRows);
    const manifest: Manifest = { ...fields, chunkKeys, historyChunkKeys };
    yield [this.manifestKey, JSON.stringify(manifest)];
  }

  /** Yields the chunks of `rows`, and returns their keys. */
  private *generateChunks(rows: RowsByTable): Generator<[string, string], string[]> {
    const keys: string[] = [];
    for (const table of TABLE_NAMES) {
      for (const chunkRows of chunk<Row>(rows[table], MAX_ROWS_PER_CHUNK)) {
        const key = `${this.keyPrefix}:${this.createId()}`;
        keys.push(key);
        yield [key, JSON.stringify({ table, rows: chunkRows } satisfies RowChunk)];
      }
    }
    return keys;
  }

  private async readChunks(
    fields: SnapshotFields,
    keys: string[],
  ): Promise<StoredSnapshot | undefined> {
    return joinChunks(fields, await Promise.all(keys.map((key) => this.readValue(key))));
  }

  private async removeUnusedChunks(): Promise<void> {
    // In this order, a checkpoint that another browser tab writes in between keeps its chunks.
    const keys = await listKeys(this.storage, this.keyPrefix);
    const manifest = await this.readManifest();
    const usedKeys = manifest ? [this.manifestKey, ...listChunkKeys(manifest)] : [this.keyPrefix];
    await this.removeValues(difference(keys, usedKeys));
  }

  private async readManifest(): Promise<Manifest | undefined> {
    const value = await this.readValue(this.manifestKey);
    return isPlainObject(value) ? (value as Manifest) : undefined;
  }

  /** Format version 1 has the fields and all chunks in one value, whose key is `keyPrefix`. */
  private async readVersion1Checkpoint(): Promise<StoredCheckpoint | undefined> {
    const value = await this.readValue(this.keyPrefix);
    const snapshot = Array.isArray(value) ? joinChunks(value[0], value.slice(1)) : undefined;
    return snapshot && { snapshot };
  }

  private async readValue(key: string): Promise<unknown> {
    return parseJson(await this.storage.getItem(key));
  }

  private async removeValues(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => this.storage.removeItem(key)));
  }
}

function listChunkKeys({ chunkKeys, historyChunkKeys }: Manifest): string[] {
  return chunkKeys.concat(historyChunkKeys);
}

function joinChunks(fields: SnapshotFields, chunks: unknown[]): StoredSnapshot | undefined {
  if (!chunks.every(isPlainObject)) {
    return undefined;
  }
  const rows = mapValues(EMPTY_ROWS, (): Row[] => []);
  (chunks as RowChunk[]).forEach((rowChunk) => rows[rowChunk.table].push(...rowChunk.rows));
  return upgradeSnapshot({ ...fields, rows: rows as RowsByTable });
}
