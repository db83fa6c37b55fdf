import { mapValues } from "es-toolkit";

import type { RowChange } from "./changes";
import type { OccurrenceExclusions } from "./occurrence-exclusions";
import type { Tables } from "./rows";

/** Returns the changes that undo `changes`. `tables` is the data from before they were applied. */
export function invertChanges(tables: Tables, changes: RowChange[]): RowChange[] {
  return changes.flatMap((change) => invertChange(tables, change) ?? []).reverse();
}

function invertChange(tables: Tables, change: RowChange): RowChange | undefined {
  if (change.kind === "create") {
    return { ...change, kind: "delete", fields: {} };
  }
  if (change.kind === "delete") {
    return { ...change, kind: "update", fields: { deletedAt: null } };
  }
  const row: Record<string, unknown> | undefined = tables[change.table].get(change.rowId);
  if (row === undefined) {
    return undefined;
  }
  if (change.fields.deletedAt === null && row.deletedAt !== null) {
    return { ...change, kind: "delete", fields: {} };
  }
  const fields = mapValues(change.fields, (_, field) => row[field]);
  const exclusions = change.fields.occurrenceExclusions as OccurrenceExclusions | undefined;
  const event = tables.events.get(change.rowId);
  if (exclusions && event) {
    fields.occurrenceExclusions = mapValues(exclusions, (_, start) =>
      event.excludedOccurrenceStarts.includes(start),
    );
  }
  return { ...change, fields };
}
