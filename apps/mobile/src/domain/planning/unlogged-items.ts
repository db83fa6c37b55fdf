import { partition } from "es-toolkit";

import type { ScheduleItem } from "@/domain/schedule/items";
import { listUnloggedItems } from "@/domain/schedule/planned-time";
import type { DiaryEntry } from "@/domain/tables/rows";

import { isTimeToConfirm } from "./close-day";
import type { PlanningInput } from "./working-hours";

export type UnloggedItems = {
  /** The items for which `isTimeToConfirm` is true. */
  spentItems: ScheduleItem[];
  /** The other blocks: their task is open, was completed before them, or has time at another hour. */
  uncertainItems: ScheduleItem[];
};

/** Partitions the `items` that have ended and have no entry among `entries`. */
export function partitionUnloggedItems(
  input: PlanningInput,
  items: readonly ScheduleItem[],
  entries: readonly DiaryEntry[],
): UnloggedItems {
  const [spentItems, uncertainItems] = partition(
    listUnloggedItems(items, entries, input.nowMs),
    (item) => isTimeToConfirm(input, item),
  );
  return { spentItems, uncertainItems };
}
