import { useRejection } from "@/data/store/hooks";
import type { RejectedChange } from "@/data/store/pending-change";
import type { ScheduleItem } from "@/domain/schedule/items";

/** Returns the rejected change of the row that stores the time of `item`. */
export function useItemRejection(item: ScheduleItem): RejectedChange | undefined {
  return useRejection(item.event ? "events" : "tasks", item.event ? item.event.id : item.task.id);
}
