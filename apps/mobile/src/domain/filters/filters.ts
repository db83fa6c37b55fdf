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
import { getSourceFinder } from "@/domain/tasks/inheritance";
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

/** A task without a context or contact matches through its nearest ancestor that has one. */
export const getFilterMatcher = weakMapMemoize(
  (
    { contextIds, contactId, contactRole }: ItemFilter,
    tasks: RowMap<Task>,
    contexts: RowMap<Context>,
    contacts: RowMap<Contact>,
  ): FilterMatcher => {
    const includedContexts =
      contextIds.length > 0 ? listSubtrees(getContextTree(contexts), contextIds) : [];
    const includedIds = new Set<string | null | undefined>(includedContexts.map(({ id }) => id));
    const findContextSource = getSourceFinder(tasks, "contextId", contexts);
    const findContactSource = getSourceFinder(tasks, "contactId", contacts);

    function matchesContact(task: Task): boolean {
      const source = findContactSource(task);
      return (
        source?.contactId === contactId &&
        (contactRole === null || getContactRole(source) === contactRole)
      );
    }

    return {
      matchesEvent: (event) =>
        (includedIds.size === 0 || includedIds.has(event.contextId)) &&
        (contactId === null || event.contactId === contactId),
      matchesTask: (task) =>
        (includedIds.size === 0 || includedIds.has(findContextSource(task)?.contextId)) &&
        (contactId === null || matchesContact(task)),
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
