import { weakMapMemoize } from "reselect";

import { useTableSelector } from "@/data/hooks/rows";
import type { TimeTables } from "@/domain/reports/logged-time";

const getTimeTables = weakMapMemoize(
  (
    diaryEntries: TimeTables["diaryEntries"],
    sharedTimeEntries: TimeTables["sharedTimeEntries"],
    tasks: TimeTables["tasks"],
    contexts: TimeTables["contexts"],
    contacts: TimeTables["contacts"],
  ): TimeTables => ({ diaryEntries, sharedTimeEntries, tasks, contexts, contacts }),
);

/** All callers get the same object until one of its tables changes, so they share their totals. */
export function useTimeTables(): TimeTables {
  return useTableSelector(({ diaryEntries, sharedTimeEntries, tasks, contexts, contacts }) =>
    getTimeTables(diaryEntries, sharedTimeEntries, tasks, contexts, contacts),
  );
}
