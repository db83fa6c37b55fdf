import { chunk, delay, mapValues } from "es-toolkit";

import { getUserKeyPrefix } from "@/data/storage-keys";
import type { Row, Schemas, TableName } from "@/domain/rows";
import { parseJson } from "@/lib/json";
import type { CacheStorage } from "@/lib/storage/types";

import { EMPTY_ROWS, TABLE_NAMES } from "./server-rows";

type Rows = Schemas["PulledRows"];
type RowChunk = { table: TableName; rows: Row[] };

/** The most rows that one `JSON.stringify` takes, so that a save never holds up a tap. */
export const MAX_ROWS_PER_CHUNK = 1000;

/** Stores a checkpoint: a complete snapshot that is too large to write after every change. */
export class CheckpointStorage<Snapshot extends { cursor: string | null; rows: Rows }> {
  private readonly key: string;
  /** Repeats the checkpoint's cursor, so that it can be compared without reading the rows. */
  private readonly cursorKey: string;

  constructor(
    private readonly storage: CacheStorage,
    userId: string,
  ) {
    this.key = `${getUserKeyPrefix(userId)}checkpoint`;
    this.cursorKey = `${this.key}-cursor`;
  }

  /** Returns `undefined` if the checkpoint is missing or unreadable. */
  async readCheckpoint(): Promise<Snapshot | undefined> {
    const value = parseJson((await this.storage.getItem(this.key)) ?? null);
    if (!Array.isArray(value)) {
      return undefined;
    }
    const [header, ...chunks] = value as [Snapshot, ...RowChunk[]];
    const rows = mapValues(EMPTY_ROWS, (): Row[] => []);
    chunks.forEach((rowChunk) => rows[rowChunk.table].push(...rowChunk.rows));
    return { ...header, rows };
  }

  /** Writes one value, and yields to the event loop between its chunks of rows. */
  async writeCheckpoint({ rows, ...header }: Snapshot): Promise<void> {
    const texts = [JSON.stringify(header)];
    for (const table of TABLE_NAMES) {
      for (const chunkRows of chunk<Row>(rows[table], MAX_ROWS_PER_CHUNK)) {
        await delay(0);
        texts.push(JSON.stringify({ table, rows: chunkRows } satisfies RowChunk));
      }
    }
    await this.storage.setItem(this.key, `[${texts.join()}]`);
    await this.storage.setItem(this.cursorKey, String(header.cursor));
  }

  /** Returns false if another browser tab has replaced `checkpoint`. */
  async hasCheckpoint(checkpoint: Snapshot): Promise<boolean> {
    return (await this.storage.getItem(this.cursorKey)) === String(checkpoint.cursor);
  }

  async removeCheckpoint(): Promise<void> {
    await this.storage.removeItem(this.key);
    await this.storage.removeItem(this.cursorKey);
  }
}

/**
 * Returns the `rows` that were added or replaced since `checkpointRows`, or null if a row was
 * removed or they exceed one chunk. It relies on a row keeping its index until one is removed.
 */
export function selectChangedRows(rows: Rows, checkpointRows: Rows): Rows | null {
  const hasRemovedRow = TABLE_NAMES.some((table) =>
    checkpointRows[table].some((row, index) => row.id !== rows[table][index]?.id),
  );
  const changedRows = mapValues(rows, (tableRows: Row[], table) =>
    tableRows.filter((row, index) => row !== checkpointRows[table][index]),
  );
  const changedCount = Object.values(changedRows).flat().length;
  return hasRemovedRow || changedCount > MAX_ROWS_PER_CHUNK ? null : (changedRows as Rows);
}

/** Lists `changedRows` after the rows that they replace. `ServerRows` keeps the last of an id. */
export function appendChangedRows(checkpointRows: Rows, changedRows: Rows): Rows {
  return mapValues(checkpointRows, (rows: Row[], table) => rows.concat(changedRows[table])) as Rows;
}
