import { uniq } from "es-toolkit";

import { type ActionContext, type RowChange, updateRow } from "@/domain/changes/changes";
import { getContextTree } from "@/domain/contexts/context-tree";
import {
  type Contact,
  type Context,
  findActiveRow,
  listActiveRows,
  type RowMap,
  type Tables,
  type User,
} from "@/domain/tables/rows";
import { listAncestors } from "@/domain/tree/tree";
import { getDefaultCurrency, keepFaceValue } from "@/lib/money";

import { findFilterRow, type ReportFilter, updateFilterRow } from "./report-filter";
import type { Statement } from "./statement";

export type RateFields = Pick<Context, "hourlyRate" | "monthlyBudgetMinutes">;

export function getCurrency({ currency, locale }: User): string {
  return currency ?? getDefaultCurrency(locale);
}

/** Returns the nearest ancestor of `contextId` that has a rate. */
export function findRateAncestor(
  contexts: RowMap<Context>,
  contextId: string,
): Context | undefined {
  const ancestors = listAncestors(getContextTree(contexts), contextId);
  return ancestors.findLast((ancestor) => ancestor.hourlyRate !== null);
}

function findEffectiveRate(contexts: RowMap<Context>, row: Context | Contact): number | null {
  return row.hourlyRate ?? findRateAncestor(contexts, row.id)?.hourlyRate ?? null;
}

/**
 * Returns the rate of the row in `filter`, which a context inherits from its parent. Returns null if
 * its time is not billed: it has no rate, or overrides the inherited one with 0.
 */
export function findHourlyRate(
  tables: Pick<Tables, "contexts" | "contacts">,
  filter: ReportFilter,
): number | null {
  const row = findFilterRow(tables, filter);
  return (row && findEffectiveRate(tables.contexts, row)) || null;
}

/** Returns the contexts whose time `statement` bills at a rate other than their own. */
export function listContextsWithOtherRate(
  contexts: RowMap<Context>,
  { hourlyRate, lines }: Statement,
): Context[] {
  if (hourlyRate === null) {
    return [];
  }
  return uniq(lines.map(({ interval }) => interval.contextId))
    .flatMap((contextId) => findActiveRow(contexts, contextId) ?? [])
    .filter((context) => (findEffectiveRate(contexts, context) ?? hourlyRate) !== hourlyRate);
}

export function setRateFields(filter: ReportFilter, fields: Partial<RateFields>): RowChange[] {
  return Object.keys(fields).length > 0 ? [updateFilterRow(filter, fields)] : [];
}

/** Sets the currency of all rates. Each keeps its face value; nothing is converted. */
export function setCurrency({ tables, user }: ActionContext, currency: string): RowChange[] {
  if (currency === user.currency) {
    return [];
  }
  const rateChanges = (["contexts", "contacts"] as const).flatMap((table) =>
    listActiveRows<Context | Contact>(tables[table]).flatMap((row) => {
      const hourlyRate =
        row.hourlyRate && keepFaceValue(row.hourlyRate, getCurrency(user), currency);
      return hourlyRate === row.hourlyRate ? [] : updateRow(table, row.id, { hourlyRate });
    }),
  );
  return [updateRow("users", user.id, { currency }), ...rateChanges];
}
