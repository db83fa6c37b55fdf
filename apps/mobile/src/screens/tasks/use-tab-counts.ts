import { pick } from "es-toolkit";
import { useDeferredValue } from "react";

import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import type { ItemFilter } from "@/domain/filters/filters";
import { countTasksByTab, type ListTab } from "@/domain/task-list/list-tabs";

/** The counts read every list, so they follow in a deferred render and never delay the rows. */
export function useTabCounts(filter: ItemFilter): Partial<Record<ListTab, number>> {
  const user = useCurrentUser();
  const today = useToday();
  const currentTables = useTableSelector((tables) =>
    pick(tables, ["tasks", "events", "contexts", "contacts"]),
  );
  const tables = useDeferredValue(currentTables, null);
  return tables ? countTasksByTab(tables, user, today, filter) : {};
}
