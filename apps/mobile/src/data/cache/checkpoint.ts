import { chunk, difference, isPlainObject, isSubset, mapValues } from "es-toolkit";

import { getUserKeyPrefix, listKeys } from "@/data/storage/storage-keys";
import type { Row, TableName } from "@/domain/tables/rows";
import { parseJson } from "@/lib/json";
import type { CacheStorage } from "@/platform/storage/types";

import type { StoredSnapshot } from "./cache-format";
import { EMPTY_ROWS, type RowsByTable, TABLE_NAMES } from "./server-rows";

type RowChunk = { table: TableName; rows: Row[] };
type SnapshotFields = Omit<StoredSnapshot, "rows">;
type Manifest = SnapshotFields & {
  chunkKeys: string[];
  /** Release 1.0.0 lists the chunks of old events and diary entries here. */
  historyChunkKeys?: string[];
};

/** Bounds the time for which serializing or parsing one stored value blocks the main thread. */
export const MAX_ROWS_PER_CHUNK = 1000;

/**
 * Stores a checkpoint: a complete snapshot that is too large to write after every change. Its rows
 * are stored in immutable chunks, and a manifest lists their keys.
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
  async readCheckpoint(): Promise<StoredSnapshot | undefined> {
    const manifest = await this.readManifest();
    if (!manifest) {
      return undefined;
    }
    const chunks = await Promise.all(listChunkKeys(manifest).map((key) => this.readValue(key)));
    return joinChunks(manifest, chunks);
  }

  /** The previous checkpoint stays readable until this one is complete. */
  async writeCheckpoint(snapshot: StoredSnapshot): Promise<void> {
    try {
      await this.storage.multiSet(this.generateEntries(snapshot));
    } finally {
      await this.removeUnusedChunks();
    }
  }

  /** Returns whether the checkpoint of `cursor` is complete. Another browser tab may replace it. */
  async hasCheckpoint(cursor: string | null): Promise<boolean> {
    const manifest = await this.readManifest();
    const keys = await listKeys(this.storage, this.keyPrefix);
    return manifest?.cursor === cursor && isSubset(keys, listChunkKeys(manifest));
  }

  async removeCheckpoint(): Promise<void> {
    await this.removeValues(await listKeys(this.storage, this.keyPrefix));
  }

  /** Serializes each chunk lazily, and yields the manifest last. */
  private *generateEntries({ rows, ...fields }: StoredSnapshot): Generator<[string, string]> {
    const chunkKeys: string[] = [];
    for (const table of TABLE_NAMES) {
      for (const chunkRows of chunk<Row>(rows[table], MAX_ROWS_PER_CHUNK)) {
        const key = `${this.keyPrefix}:${this.createId()}`;
        chunkKeys.push(key);
        yield [key, JSON.stringify({ table, rows: chunkRows } satisfies RowChunk)];
      }
    }
    yield [this.manifestKey, JSON.stringify({ ...fields, chunkKeys } satisfies Manifest)];
  }

  private async removeUnusedChunks(): Promise<void> {
    // In this order, a checkpoint that another browser tab writes in between keeps its chunks.
    const keys = await listKeys(this.storage, this.keyPrefix);
    const manifest = await this.readManifest();
    const usedKeys = manifest ? [this.manifestKey, ...listChunkKeys(manifest)] : [];
    await this.removeValues(difference(keys, usedKeys));
  }

  private async readManifest(): Promise<Manifest | undefined> {
    const value = await this.readValue(this.manifestKey);
    return isPlainObject(value) ? (value as Manifest) : undefined;
  }

  private async readValue(key: string): Promise<unknown> {
    return parseJson(await this.storage.getItem(key));
  }

  private async removeValues(keys: string[]): Promise<void> {
    await Promise.all(keys.map((key) => this.storage.removeItem(key)));
  }
}

function listChunkKeys({ chunkKeys, historyChunkKeys = [] }: Manifest): string[] {
  return chunkKeys.concat(historyChunkKeys);
}

function joinChunks(fields: SnapshotFields, chunks: unknown[]): StoredSnapshot | undefined {
  if (!chunks.every(isPlainObject)) {
    return undefined;
  }
  const rows = mapValues(EMPTY_ROWS, (): Row[] => []);
  (chunks as RowChunk[]).forEach((rowChunk) => rows[rowChunk.table].push(...rowChunk.rows));
  return { ...fields, rows: rows as RowsByTable };
}
