import { compact, isEqual, sumBy, uniqWith } from "es-toolkit";

import { applyChanges } from "@/domain/changes/apply-changes";
import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { getEntryRange, listEntriesInRange } from "@/domain/diary/entries";
import { createEntry, deleteEntry, editEntry, getWorkFields } from "@/domain/diary/entry-actions";
import { listFreeRanges } from "@/domain/schedule/free-time";
import { listTimedItems } from "@/domain/schedule/items";
import { findTaskBlock } from "@/domain/schedule/planned-time";
import { type DiaryEntry, findActiveRow, type Tables, type User } from "@/domain/tables/rows";
import { findActiveTask } from "@/domain/tasks/task-tree";
import {
  floorToMinute,
  getDateInZone,
  getDayRange,
  MS_PER_MINUTE,
  serializeTimeRange,
  type TimeRange,
} from "@/lib/time";

type EstimateContext = { tables: Pick<Tables, "diaryEntries" | "tasks" | "events">; user: User };

/**
 * One way to resolve an estimated entry: as the task's `block`, with the task's estimated `length`,
 * as the time `sinceLastEntry` that has a duration, to `keep` it, or with `none` of its time.
 */
export type Correction = {
  kind: "block" | "length" | "sinceLastEntry" | "keep" | "none";
  /** The time to log, in order. Entries inside the chosen time split it into several ranges. */
  ranges: TimeRange[];
  minutes: number;
  /** Whether a part of the chosen time is missing, because it is logged already or still ahead. */
  isPartial: boolean;
};

const NO_TIME: Correction = { kind: "none", ranges: [], minutes: 0, isPartial: false };

/** Returns the parts of `range` that neither another entry nor the running timer covers. */
function listUnloggedRanges(
  { tables, user }: EstimateContext,
  entry: DiaryEntry,
  range: TimeRange,
): TimeRange[] {
  const loggedRanges = listEntriesInRange(tables.diaryEntries, range)
    .filter(({ id }) => id !== entry.id)
    .map(getEntryRange);
  if (user.timerStartedAt) {
    loggedRanges.push({ startMs: floorToMinute(Date.parse(user.timerStartedAt)), endMs: Infinity });
  }
  return listFreeRanges(loggedRanges, range);
}

function createCorrection(
  context: EstimateContext,
  entry: DiaryEntry,
  kind: Correction["kind"],
  { startMs, endMs }: TimeRange,
): Correction {
  // Work on a task ends with its completion.
  const pastRange = { startMs, endMs: Math.min(endMs, getEntryRange(entry).endMs) };
  const ranges = listUnloggedRanges(context, entry, pastRange);
  const durationMs = sumBy(ranges, (range) => range.endMs - range.startMs);
  return {
    kind,
    ranges,
    minutes: durationMs / MS_PER_MINUTE,
    isPartial: durationMs < endMs - startMs,
  };
}

/** Returns the corrections of `entry` that differ from each other, the likeliest first. */
export function listCorrections(context: EstimateContext, entry: DiaryEntry): Correction[] {
  const { tables, user } = context;
  const range = getEntryRange(entry);
  const { endMs } = range;
  const date = getDateInZone(endMs - 1, user.timeZone);
  const day = getDayRange(date, user.timeZone);
  const task = findActiveTask(tables.tasks, entry.taskId);
  const correctTo = (kind: Correction["kind"], chosenRange: TimeRange): Correction =>
    createCorrection(context, entry, kind, chosenRange);

  const block =
    task &&
    findTaskBlock(task, listTimedItems(tables.tasks, tables.events, user.id, day), date, user);
  const lengthMs = (task?.estimatedMinutes ?? 0) * MS_PER_MINUTE;
  const length = correctTo("length", { startMs: endMs - lengthMs, endMs });
  const lastGap = listUnloggedRanges(context, entry, { startMs: day.startMs, endMs }).at(-1);
  const hasLastEntry = lastGap?.endMs === endMs && lastGap.startMs > day.startMs;
  const keep = correctTo("keep", range);

  const alternatives = compact([
    block && correctTo("block", block),
    !length.isPartial && length,
    hasLastEntry && correctTo("sinceLastEntry", lastGap),
  ]).filter(({ ranges }) => !isEqual(ranges, keep.ranges));
  const corrections = uniqWith([...alternatives, keep], (first, second) =>
    isEqual(first.ranges, second.ranges),
  );
  return [...corrections.filter(({ minutes }) => minutes > 0), NO_TIME];
}

/** The entry takes the last of `ranges`, and each earlier one becomes a manual entry like it. */
function writeRanges(context: ActionContext, entry: DiaryEntry, ranges: TimeRange[]): RowChange[] {
  const lastRange = ranges.at(-1);
  if (!lastRange) {
    // A manual entry, such as that of a forgotten timer, must have a duration.
    return entry.source === "manual"
      ? deleteEntry(entry.id)
      : editEntry(entry.id, { start: entry.end, end: entry.end });
  }
  const fields = { ...getWorkFields(entry), rating: entry.rating };
  return [
    ...editEntry(entry.id, serializeTimeRange(lastRange)),
    ...ranges
      .slice(0, -1)
      .flatMap((range) => createEntry(context, { ...fields, ...serializeTimeRange(range) })),
  ];
}

/** Applies the correction of this `kind`. Does nothing if the entry is no longer estimated. */
export function correctEstimate(
  context: ActionContext,
  entryId: string,
  kind: Correction["kind"],
): RowChange[] {
  const entry = findActiveRow(context.tables.diaryEntries, entryId);
  if (!entry?.isEstimated) {
    return [];
  }
  const correction = listCorrections(context, entry).find((candidate) => candidate.kind === kind);
  return correction ? writeRanges(context, entry, correction.ranges) : [];
}

/** Keeps each estimate among `entryIds`. Time in which two of them overlap is kept once. */
export function confirmEstimates(context: ActionContext, entryIds: readonly string[]): RowChange[] {
  let currentContext = context;
  return entryIds.flatMap((entryId) => {
    const entry = findActiveRow(currentContext.tables.diaryEntries, entryId);
    if (!entry?.isEstimated) {
      return [];
    }
    const ranges = listUnloggedRanges(currentContext, entry, getEntryRange(entry));
    const changes = writeRanges(currentContext, entry, ranges);
    currentContext = { ...context, tables: applyChanges(currentContext, changes) };
    return changes;
  });
}
