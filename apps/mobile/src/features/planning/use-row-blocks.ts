import { isEqual } from "es-toolkit";

import { getRowBlocks, type RowBlock } from "@/domain/planning/block-status";
import type { PlanningInput } from "@/domain/planning/working-hours";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { useStableValue } from "@/lib/use-stable-value";

/** Returns the row blocks of `day` by task id. The result keeps its identity through clock ticks. */
export function useRowBlocks(input: PlanningInput, day: DaySchedule): Record<string, RowBlock> {
  const items = day.blocks.map((block) => block.item);
  return useStableValue(getRowBlocks(input, items), isEqual);
}
