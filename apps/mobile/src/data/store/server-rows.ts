import { mapValues } from "es-toolkit";

import { RowMap } from "@/domain/row-map";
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

export function createTables(rows: Schemas["PulledRows"]): Tables {
  return mapValues(EMPTY_ROWS, (_, table) => RowMap.from<Row>(rows[table])) as Tables;
}

/** The rows as the server last sent them, without any local change. */
export class ServerRows {
  tables: Tables;

  constructor(rows: Schemas["PulledRows"]) {
    this.tables = createTables(rows);
  }

  /** Returns the rows that `page` wrote or removed. */
  applyPage(page: Schemas["PullResponse"]): RowReference[] {
    // A newer server may know tables that this release does not.
    return TABLE_NAMES.flatMap((table) => {
      const rows: RowMap<Row> = this.tables[table];
      const removedRows = page.removedRows.filter((reference) => reference.table === table);
      const removedIds = removedRows.map(({ rowId }) => rowId);
      this.tables = { ...this.tables, [table]: rows.withRows(page.rows[table], removedIds) };
      return removedRows.concat(page.rows[table].map(({ id }) => ({ table, rowId: id })));
    });
  }

  listRows(): Schemas["PulledRows"] {
    return mapValues(this.tables, (rows) => rows.values()) as Schemas["PulledRows"];
  }
}
