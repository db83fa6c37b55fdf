import { uniq } from "es-toolkit";

import type { RowChange } from "@/domain/changes/changes";
import { NAME_FIELDS } from "@/domain/tables/row-name";
import type { Tables } from "@/domain/tables/rows";

const DETAIL_FIELDS = ["displayName", "organization", "phones", "emails", "location", "notes"];

/** A task that is no longer shared is removed from the cache, but its messages store its title. */
function findFormerTask({ messages }: Tables, taskId: string): { title: string } | undefined {
  const message = messages.values().findLast(({ refId }) => refId === taskId);
  return message && { title: message.subject };
}

/** Returns the name of the changed row, followed by the other text fields of `change`. */
export function listChangeTexts(change: RowChange, tables: Tables): string[] {
  const row = tables[change.table].get(change.rowId) ?? findFormerTask(tables, change.rowId);
  const fields: Record<string, unknown> = { ...row, ...change.fields };
  const values = [
    ...NAME_FIELDS.map((name) => fields[name]),
    ...DETAIL_FIELDS.flatMap((name) => change.fields[name]),
  ];
  return uniq(values.filter((value) => typeof value === "string")).filter(Boolean);
}
