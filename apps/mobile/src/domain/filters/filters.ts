import { weakMapMemoize } from "reselect";

import { type ContactRole, getContactRole } from "@/domain/contacts/contact-role";
import { getContextTree } from "@/domain/contexts/context-tree";
import {
  type CalendarEvent,
  type Contact,
  type Context,
  findActiveRow,
  type RowMap,
  type Task,
} from "@/domain/tables/rows";
import { listSubtrees } from "@/domain/tree/tree";

/** The filter that Tasks and Calendar share. An empty value matches everything. */
export type ItemFilter = {
  /** Each context includes its descendants. */
  contextIds: readonly string[];
  contactId: string | null;
  /** Applies to tasks only. */
  contactRole: ContactRole | null;
};

export const EMPTY_FILTER: ItemFilter = { contextIds: [], contactId: null, contactRole: null };

export const STATUS_FILTERS = ["open", "done", "all"] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export type FilterMatcher = {
  matchesTask: (task: Task) => boolean;
  matchesEvent: (event: CalendarEvent) => boolean;
};

export function isFilterActive(filter: ItemFilter): boolean {
  return filter.contextIds.length > 0 || filter.contactId !== null;
}

/** Removes the contexts and the contact that were deleted after `filter` was stored. */
export const pruneFilter = weakMapMemoize(
  (filter: ItemFilter, contexts: RowMap<Context>, contacts: RowMap<Contact>): ItemFilter => ({
    ...(findActiveRow(contacts, filter.contactId) ? filter : EMPTY_FILTER),
    contextIds: filter.contextIds.filter((contextId) => findActiveRow(contexts, contextId)),
  }),
);

export const getFilterMatcher = weakMapMemoize(
  (filter: ItemFilter, contexts: RowMap<Context>): FilterMatcher => {
    const includedContexts = listSubtrees(getContextTree(contexts), filter.contextIds);
    const contextIds = new Set<string | null>(includedContexts.map((context) => context.id));
    const matchesItem = (item: Task | CalendarEvent): boolean =>
      (contextIds.size === 0 || contextIds.has(item.contextId)) &&
      (filter.contactId === null || item.contactId === filter.contactId);
    return {
      matchesEvent: matchesItem,
      matchesTask: (task) =>
        matchesItem(task) &&
        (filter.contactRole === null || getContactRole(task) === filter.contactRole),
    };
  },
);

type FilterDefaults = { contextId?: string; contactId?: string; contactRole?: ContactRole };

/** Returns the fields that keep a task added under `filter` visible. */
export function getFilterDefaults({
  contextIds,
  contactId,
  contactRole,
}: ItemFilter): FilterDefaults {
  return {
    ...(contextIds.length > 0 && { contextId: contextIds[0] }),
    ...(contactId !== null && { contactId, contactRole: contactRole ?? "for_them" }),
  };
}
