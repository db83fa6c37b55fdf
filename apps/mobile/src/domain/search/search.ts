import { forEachRight } from "es-toolkit";

import { listSortedContacts } from "@/domain/contacts/contact-list";
import { listRecentFiles } from "@/domain/files/file-list";
import type { Row, RowMap, Tables, Task } from "@/domain/rows";
import { listVisibleNodes } from "@/domain/tasks/visible-tasks";

import {
  filterContacts,
  filterDiaryEntries,
  filterEvents,
  filterFiles,
  filterTasks,
} from "./row-filters";

export type SearchedTableName = "tasks" | "contacts" | "files" | "events" | "diaryEntries";

type Matches<Value> = { rows: Value[]; totalCount: number };
export type SearchResults = { [Name in SearchedTableName]: Matches<Row<Name>> };

type SearchRequest = {
  userId: string;
  query: string;
  /** The largest number of rows returned for each table. */
  limit: number;
};

/**
 * Returns the rows that hold every word of `query`, ignoring case and accents: open tasks before
 * done ones, contacts by name, and files, events and diary entries latest first.
 */
export function searchTables(
  tables: Pick<Tables, SearchedTableName | "fileVersions">,
  { userId, query, limit }: SearchRequest,
): SearchResults {
  return {
    tasks: selectFirst(searchTasks(tables.tasks, userId, query), limit),
    contacts: selectFirst(filterContacts(listSortedContacts(tables.contacts), query), limit),
    files: selectFirst(
      filterFiles(listRecentFiles(tables.files, tables.fileVersions), query),
      limit,
    ),
    events: selectLatest(filterEvents(tables.events.values(), query), limit),
    diaryEntries: selectLatest(filterDiaryEntries(tables.diaryEntries.values(), query), limit),
  };
}

function searchTasks(tasks: RowMap<Task>, userId: string, query: string): Task[] {
  const openTasks: Task[] = [];
  const doneTasks: Task[] = [];
  const visibleTasks = listVisibleNodes(tasks, userId).map((node) => node.row);
  filterTasks(visibleTasks, query).forEach((task) => {
    if (task.status === "done") {
      doneTasks.push(task);
    } else {
      openTasks.push(task);
    }
  });
  return openTasks.concat(doneTasks);
}

function selectFirst<Value>(rows: Value[], limit: number): Matches<Value> {
  return { rows: rows.slice(0, limit), totalCount: rows.length };
}

function selectLatest<Value extends { start: string }>(
  rows: Value[],
  limit: number,
): Matches<Value> {
  let latestRows: Value[] = [];
  let earliestStart = "";
  const dropEarlierRows = (): void => {
    latestRows = latestRows
      .sort((first, second) => (first.start < second.start ? 1 : -1))
      .slice(0, limit);
    earliestStart = latestRows.at(-1)?.start ?? "";
  };
  // Sorting every match would cost more than finding it. New rows are at the end of a table, so
  // from that end most rows fail the first comparison.
  forEachRight(rows, (row) => {
    if (row.start <= earliestStart) {
      return;
    }
    latestRows.push(row);
    if (latestRows.length === 2 * limit) {
      dropEarlierRows();
    }
  });
  dropEarlierRows();
  return { rows: latestRows, totalCount: rows.length };
}
