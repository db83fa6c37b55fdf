import { useEffect } from "react";

import { useGetTables } from "@/data/hooks/rows";
import { SEARCH_PREPARATION_STEPS } from "@/domain/search/search";

/** Long enough for a pending frame or key press to be processed. */
const STEP_DELAY_MS = 32;

/** Builds the search indexes one at a time, before the first keystroke. */
export function usePrepareSearch(): void {
  const getTables = useGetTables();
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleStep(stepIndex: number): void {
      const runStep = SEARCH_PREPARATION_STEPS[stepIndex];
      if (runStep) {
        timeoutId = setTimeout(() => {
          runStep(getTables());
          scheduleStep(stepIndex + 1);
        }, STEP_DELAY_MS);
      }
    }

    scheduleStep(0);
    return (): void => clearTimeout(timeoutId);
  }, [getTables]);
}
