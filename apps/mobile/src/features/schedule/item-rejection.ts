import type { RejectedChange } from "@/data/queue/pending-change";
import type { ScheduleItem } from "@/domain/schedule/items";

/** Returns the rejected change of the row that stores the time of `item`. */
export function findItemRejection(
  rejectedChanges: readonly RejectedChange[],
  item: ScheduleItem,
): RejectedChange | undefined {
  if (item.isFutureOccurrence) {
    return undefined;
  }
  const [table, rowId] = item.event ? ["events", item.event.id] : ["tasks", item.task.id];
  return rejectedChanges.find((change) => change.table === table && change.rowId === rowId);
}
