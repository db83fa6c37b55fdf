import { mapValues } from "es-toolkit";

import type { Row, Schemas, TableName, Tables } from "@/domain/rows";

import type { RowReference } from "./pending-change";

export const EMPTY_ROWS: Schemas["PulledRows"] = {
  users: [],
  tasks: [],
  contexts: [],
  events: [],
  contacts: [],
  diaryEntries: [],
  comments: [],
  messages: [],
  files: [],
  fileVersions: [],
  fileLinks: [],
  teams: [],
  teamMembers: [],
};

export const TABLE_NAMES = Object.keys(EMPTY_ROWS) as TableName[];

/** The rows as the server last sent them, without any local change. */
export class ServerRows {
  private readonly tables = mapValues(EMPTY_ROWS, () => new Map<string, Row>());

  constructor(rows: Schemas["PulledRows"]) {
    for (const table of TABLE_NAMES) {
      for (const row of rows[table]) {
        this.tables[table].set(row.id, row);
      }
    }
  }

  getRow({ table, rowId }: RowReference): Row | undefined {
    return this.tables[table].get(rowId);
  }

  /** Returns the rows that `page` wrote or removed. */
  applyPage(page: Schemas["PullResponse"]): RowReference[] {
    // A newer server may know tables that this release does not.
    const references = page.removedRows.filter(({ table }) => table in this.tables);
    for (const { table, rowId } of references) {
      this.tables[table].delete(rowId);
    }
    for (const table of TABLE_NAMES) {
      for (const row of page.rows[table]) {
        this.tables[table].set(row.id, row);
        references.push({ table, rowId: row.id });
      }
    }
    return references;
  }

  copyTables(): Tables {
    return mapValues(this.tables, (rows) => new Map(rows)) as Tables;
  }

  listRows(): Schemas["PulledRows"] {
    return mapValues(this.tables, (rows) => Array.from(rows.values())) as Schemas["PulledRows"];
  }
}
