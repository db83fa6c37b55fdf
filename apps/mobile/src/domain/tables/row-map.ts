export type IdentifiedRow = { id: string };

/** A row that differs between two versions of a table; `undefined` in a version that lacks it. */
export type RowDifference<Value> = {
  rowIndex: number;
  previous: Value | undefined;
  row: Value | undefined;
};

/** The rows at `PAGE_SIZE` consecutive row indexes. */
type Page<Value> = (Value | undefined)[];

export const PAGE_SIZE = 256;

/**
 * An immutable table of rows by id. Writing a row, or finding the rows in which two versions
 * differ, reads one page and not the whole table.
 *
 * Each id has a row index: a small integer that is the same in every version of the table. Rows are
 * stored by row index in pages, and versions share the pages in which they do not differ. Only
 * domain/tables and domain/tree use row indexes.
 */
export class RowMap<Value extends IdentifiedRow> {
  private constructor(
    /** Shared by all versions. Append-only, so it may contain ids that this version lacks. */
    private readonly rowIndexesById: Map<string, number>,
    private readonly pages: readonly Page<Value>[],
    readonly size: number,
  ) {}

  /** Creates the first version of a table. Of several `rows` with one id, it keeps the last. */
  static from<Value extends IdentifiedRow>(rows: readonly Value[]): RowMap<Value> {
    return new RowMap<Value>(new Map(), [], 0).withRows(rows);
  }

  /** An object that all versions of this table share, for use as a cache key. */
  get tableKey(): object {
    return this.rowIndexesById;
  }

  /** The number of row indexes that all versions have assigned so far. */
  get rowIndexCount(): number {
    return this.rowIndexesById.size;
  }

  getRowIndex(rowId: string): number | undefined {
    return this.rowIndexesById.get(rowId);
  }

  get(rowId: string): Value | undefined {
    const rowIndex = this.rowIndexesById.get(rowId);
    return rowIndex === undefined
      ? undefined
      : this.pages[Math.floor(rowIndex / PAGE_SIZE)]?.[rowIndex % PAGE_SIZE];
  }

  has(rowId: string): boolean {
    return this.get(rowId) !== undefined;
  }

  /** Returns an array that has each row at its row index. */
  listRowsByIndex(): (Value | undefined)[] {
    // `concat` copies whole arrays, while `flat` visits each element.
    return new Array<Value | undefined>().concat(...this.pages);
  }

  /** Returns the rows in the order in which their ids were first written. */
  values(): Value[] {
    return this.listRowsByIndex().filter((row) => row !== undefined);
  }

  /** Returns a version without `removedIds` and then with `rows`; this one if both are empty. */
  withRows(rows: readonly Value[], removedIds: readonly string[] = []): RowMap<Value> {
    if (rows.length === 0 && removedIds.length === 0) {
      return this;
    }
    const { rowIndexesById, pages: sharedPages } = this;
    const pages = sharedPages.slice();
    let { size } = this;

    function writeRow(rowId: string, row: Value | undefined): void {
      let rowIndex = rowIndexesById.get(rowId);
      if (rowIndex === undefined) {
        rowIndex = rowIndexesById.size;
        rowIndexesById.set(rowId, rowIndex);
      }
      const offset = rowIndex % PAGE_SIZE;
      const page = getWritablePage(pages, sharedPages, (rowIndex - offset) / PAGE_SIZE);
      size += (row ? 1 : 0) - (page[offset] ? 1 : 0);
      page[offset] = row;
    }

    removedIds.forEach((rowId) => writeRow(rowId, undefined));
    rows.forEach((row) => writeRow(row.id, row));
    return new RowMap(rowIndexesById, pages, size);
  }

  /** Returns a version with `mapRow` of each row. It must keep the id, or remove the row with `undefined`. */
  mapRows(mapRow: (row: Value) => Value | undefined): RowMap<Value> {
    let { size } = this;
    const pages = this.pages.map((page) =>
      page.map((row) => {
        const nextRow = row && mapRow(row);
        size -= row && !nextRow ? 1 : 0;
        return nextRow;
      }),
    );
    return new RowMap(this.rowIndexesById, pages, size);
  }

  /** Returns the rows that are not the same object in `other`, another version of this table. */
  listChanges(other: RowMap<Value>): RowDifference<Value>[] {
    if (other.rowIndexesById !== this.rowIndexesById) {
      throw new Error("other is not a version of this table");
    }
    const differences: RowDifference<Value>[] = [];
    const pageCount = Math.max(this.pages.length, other.pages.length);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      const page = this.pages[pageIndex];
      const otherPage = other.pages[pageIndex];
      if (page === otherPage) {
        continue;
      }
      for (let offset = 0; offset < PAGE_SIZE; offset += 1) {
        if (page?.[offset] !== otherPage?.[offset]) {
          const rowIndex = pageIndex * PAGE_SIZE + offset;
          differences.push({ rowIndex, previous: otherPage?.[offset], row: page?.[offset] });
        }
      }
    }
    return differences;
  }
}

/** Returns `pages[pageIndex]`, after creating it, or copying it if it is one of `sharedPages`. */
function getWritablePage<Value>(
  pages: Page<Value>[],
  sharedPages: readonly Page<Value>[],
  pageIndex: number,
): Page<Value> {
  let page = pages[pageIndex];
  while (!page) {
    pages.push(new Array<undefined>(PAGE_SIZE).fill(undefined));
    page = pages[pageIndex];
  }
  if (page === sharedPages[pageIndex]) {
    page = page.slice();
    pages[pageIndex] = page;
  }
  return page;
}
