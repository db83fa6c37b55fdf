import { isUndefined, omitBy } from "es-toolkit";

import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { addNotesBases } from "@/domain/changes/notes";
import { formatInstant } from "@/lib/time";

import type { PendingChange } from "./pending-change";

/** The number of `sequence` values per millisecond, since one action can have many changes. */
const SEQUENCE_STEPS_PER_MS = 1000;

/** Sets `updatedAt` later than that of every edited row, so that `changes` win despite clock skew. */
export function stampChanges(
  changes: RowChange[],
  queue: readonly PendingChange[],
  { tables, nowMs, createId }: ActionContext,
): PendingChange[] {
  let updatedAtMs = nowMs;
  for (const { table, rowId } of changes) {
    const row = tables[table].get(rowId);
    updatedAtMs = Math.max(updatedAtMs, row ? Date.parse(row.updatedAt) + 1 : 0);
  }
  const lastSequence = Math.max(queue.at(-1)?.sequence ?? 0, nowMs * SEQUENCE_STEPS_PER_MS);
  return addNotesBases(tables, changes).map((change, index) => ({
    ...change,
    fields: omitBy(change.fields, isUndefined),
    id: createId(),
    sequence: lastSequence + index + 1,
    updatedAt: formatInstant(updatedAtMs),
    attempts: 0,
    rejection: null,
  }));
}
