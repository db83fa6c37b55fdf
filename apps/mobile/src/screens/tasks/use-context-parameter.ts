import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { EMPTY_FILTER } from "@/domain/filters/filters";

import type { TaskListSettings } from "./use-task-list-settings";

/** Shows the open tasks of the route's `contextId`, then clears it so that the filter can change. */
export function useContextParameter({ setFilter, showOpenTasks }: TaskListSettings): void {
  const { contextId } = useLocalSearchParams<{ contextId?: string }>();
  const showContext = useEffectEvent((id: string) => {
    setFilter({ ...EMPTY_FILTER, contextIds: [id] });
    showOpenTasks();
    router.setParams({ contextId: undefined });
  });

  useEffect(() => {
    if (contextId) {
      showContext(contextId);
    }
  }, [contextId]);
}
