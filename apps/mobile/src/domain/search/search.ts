import { forEachRight, partition } from "es-toolkit";

import { omitDuplicateRows } from "@/domain/calendars/duplicates";
import { listMatchingContacts, searchContacts } from "@/domain/contacts/contact-list";
import { filterFiles, listRecentFiles } from "@/domain/files/file-list";
import type { CalendarEvent, DiaryEntry, Row, RowMap, Tables, Task } from "@/domain/tables/rows";
import { createTextIndex } from "@/domain/tables/text-index";
import { selectVisibleTasks } from "@/domain/tasks/visible-tasks";

export type SearchedTableName = "tasks" | "contacts" | "files" | "events" | "diaryEntries";

type Matches<Value> = { rows: Value[]; totalCount: number };
export type SearchResults = { [Name in SearchedTableName]: Matches<Row<Name>> };

type SearchRequest = {
  userId: string;
  query: string;
  /** The largest number of rows returned for each table. */
  limit: number;
  nowMs: number;
};

const listMatchingTasks = createTextIndex<Task>((task) => `${task.title}\n${task.notes}`);

const listMatchingEvents = createTextIndex<CalendarEvent>(
  (event) => `${event.title}\n${event.location}\n${event.notes}`,
);

const listMatchingEntries = createTextIndex<DiaryEntry>((entry) =>
  entry.taskTitle === null ? entry.note : `${entry.note}\n${entry.taskTitle}`,
);

/**
 * Each step builds one index that `searchTables` would otherwise build for its first query. A screen
 * can run them one at a time while it is idle.
 */
export const SEARCH_PREPARATION_STEPS: ((tables: Tables) => unknown)[] = [
  ({ tasks }): unknown => listMatchingTasks(tasks, ""),
  ({ diaryEntries }): unknown => listMatchingEntries(diaryEntries, ""),
  ({ events }): unknown => listMatchingEvents(events, ""),
  ({ contacts }): unknown => listMatchingContacts(contacts, ""),
];

/**
 * Returns the rows that contain every word of `query`, ignoring case and accents: open tasks before
 * done ones, contacts by name, and files, events and diary entries latest first.
 */
export function searchTables(
  tables: Pick<Tables, SearchedTableName | "fileVersions">,
  { userId, query, limit, nowMs }: SearchRequest,
): SearchResults {
  const { tasks, contacts, files, fileVersions, events, diaryEntries } = tables;
  return {
    tasks: selectFirst(searchTasks(tasks, userId, query), limit),
    contacts: selectFirst(searchContacts(contacts, query), limit),
    files: selectFirst(filterFiles(listRecentFiles(files, fileVersions), query), limit),
    events: selectLatest(omitDuplicateRows(listMatchingEvents(events, query), nowMs), limit),
    diaryEntries: selectLatest(listMatchingEntries(diaryEntries, query), limit),
  };
}

function searchTasks(tasks: RowMap<Task>, userId: string, query: string): Task[] {
  const matches = selectVisibleTasks(tasks, userId, listMatchingTasks(tasks, query));
  const [doneTasks, openTasks] = partition(matches, (task) => task.status === "done");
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
