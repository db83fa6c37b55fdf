import { weakMapMemoize } from "reselect";

import { type RowChange, updateRow } from "@/domain/changes/changes";
import { getUniqueContextName } from "@/domain/contexts/context-names";
import { getContextTree } from "@/domain/contexts/context-tree";
import {
  type Contact,
  type Context,
  findActiveRow,
  type RowMap,
  type Tables,
} from "@/domain/tables/rows";
import type { InheritedField } from "@/domain/tasks/inheritance";
import { listSubtree } from "@/domain/tree/tree";

import { type LoggedPeriod, sumIntervals } from "./logged-time";

/** Limits a report to one contact, or to one context and the contexts inside it. */
export type ReportFilter = { field: InheritedField; rowId: string };

/** The billing fields that contexts and contacts share. */
export type ClientFields = Pick<
  Context,
  | "hourlyRate"
  | "monthlyBudgetMinutes"
  | "statementRoundingMinutes"
  | "statementHasNotes"
  | "statementExcludedEntryIds"
>;

export function findFilterRow(
  { contexts, contacts }: Pick<Tables, "contexts" | "contacts">,
  { field, rowId }: ReportFilter,
): Context | Contact | undefined {
  return field === "contextId" ? findActiveRow(contexts, rowId) : findActiveRow(contacts, rowId);
}

export function updateFilterRow(
  { field, rowId }: ReportFilter,
  fields: Partial<ClientFields>,
): RowChange {
  return updateRow(field === "contextId" ? "contexts" : "contacts", rowId, fields);
}

/** Returns the name that titles the report of `filter`; empty if its row is deleted. */
export function getFilterName(
  tables: Pick<Tables, "contexts" | "contacts">,
  filter: ReportFilter,
): string {
  const row = findFilterRow(tables, filter);
  return row && "parentId" in row ? getUniqueContextName(tables.contexts, row) : (row?.name ?? "");
}

/** Returns the part of `period` that counts toward the total of the row in `filter`. */
export const filterLoggedPeriod = weakMapMemoize(
  (period: LoggedPeriod, contexts: RowMap<Context>, { field, rowId }: ReportFilter) => {
    const subtree = field === "contextId" ? listSubtree(getContextTree(contexts), rowId) : [];
    const rowIds = new Set<string | null>([rowId, ...subtree.map((context) => context.id)]);
    return sumIntervals(period.intervals.filter((interval) => rowIds.has(interval[field])));
  },
);
