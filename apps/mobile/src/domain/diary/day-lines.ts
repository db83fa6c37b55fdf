import { groupBy } from "es-toolkit";

import type { DiaryEntry, RowMap, Task } from "@/domain/tables/rows";
import { MS_PER_MINUTE } from "@/lib/time";

/** Completions that follow each other within this time were made together. */
const MAX_COMPLETION_GAP_MS = 5 * MS_PER_MINUTE;
const MIN_GROUP_SIZE = 2;

/** Subtasks of `parent` that were completed together. `entries` may include that of `parent`. */
export type CompletionGroup = {
  id: string;
  parent: Task;
  subtaskCount: number;
  entries: DiaryEntry[];
};

export type DayLine = DiaryEntry | CompletionGroup;

/** An entry with a note or a rating has something to show, so it keeps its own line. */
function isPlainCompletion(entry: DiaryEntry | undefined): boolean {
  return entry?.source === "auto_complete" && entry.note === "" && entry.rating === null;
}

/** Splits `entries` so that consecutive completions that were made together share a batch. */
function splitIntoBatches(entries: readonly DiaryEntry[]): DiaryEntry[][] {
  const batches: DiaryEntry[][] = [];
  for (const entry of entries) {
    const batch = batches.at(-1) ?? [];
    const previous = batch.at(-1);
    const gapMs = previous ? Date.parse(entry.end) - Date.parse(previous.end) : Infinity;
    if (gapMs <= MAX_COMPLETION_GAP_MS && [previous, entry].every(isPlainCompletion)) {
      batch.push(entry);
    } else {
      batches.push([entry]);
    }
  }
  return batches;
}

function groupSiblings(batch: DiaryEntry[], tasks: RowMap<Task>): DayLine[] {
  const getParentId = (entry: DiaryEntry): string => tasks.get(entry.taskId ?? "")?.parentId ?? "";
  const groupsByParentId = new Map<string | null, CompletionGroup>();
  for (const [parentId, siblings] of Object.entries(groupBy(batch, getParentId))) {
    const parent = tasks.get(parentId);
    if (parent && siblings.length >= MIN_GROUP_SIZE) {
      const id = `group:${siblings[0]?.id}`;
      groupsByParentId.set(parentId, { id, parent, subtaskCount: siblings.length, entries: [] });
    }
  }

  const lines = new Set<DayLine>();
  for (const entry of batch) {
    const group = groupsByParentId.get(getParentId(entry)) ?? groupsByParentId.get(entry.taskId);
    group?.entries.push(entry);
    lines.add(group ?? entry);
  }
  return Array.from(lines);
}

/** Returns the lines of a day with these `entries`, which are in chronological order. */
export function listDayLines(entries: readonly DiaryEntry[], tasks: RowMap<Task>): DayLine[] {
  return splitIntoBatches(entries).flatMap((batch) => groupSiblings(batch, tasks));
}
