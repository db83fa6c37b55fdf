import { pick } from "es-toolkit";

import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { PLANNING_TABLE_NAMES, type PlanningInput } from "@/domain/planning/working-hours";

/** Re-renders each minute, and when a table that planning reads changes. */
export function usePlanningInput(): PlanningInput {
  const tables = useTableSelector((allTables) => pick(allTables, PLANNING_TABLE_NAMES));
  const user = useCurrentUser();
  const nowMs = useNowMs();
  return { tables, user, nowMs };
}
