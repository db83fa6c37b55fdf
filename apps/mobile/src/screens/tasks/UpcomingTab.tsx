import { type ReactElement, useEffect, useState } from "react";

import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { getFilterMatcher, type ItemFilter } from "@/domain/filters/filters";
import { listUpcomingRows } from "@/domain/planning/upcoming";
import { filterSchedule } from "@/domain/schedule/schedule";
import { useSchedule } from "@/features/schedule/use-schedule";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import { UpcomingList } from "@/features/upcoming/UpcomingList";
import { addDays } from "@/lib/time";
import { useStableValue } from "@/lib/use-stable-value";

const PAGE_DAY_COUNT = 14;
const MAX_DAY_COUNT = 364;

type UpcomingTabProps = {
  filter: ItemFilter;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onToggleSelected: (taskId: string) => void;
  /** Receives the task of each loaded row, in order. A task can have several rows. */
  onTaskIdsChange: (taskIds: string[]) => void;
};

/** The days from tomorrow on, of which more load as the list scrolls. */
export function UpcomingTab({
  filter,
  onTaskIdsChange,
  ...selectionProps
}: UpcomingTabProps): ReactElement {
  const today = useToday();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const matcher = useTableSelector(({ tasks, contexts, contacts }) =>
    getFilterMatcher(filter, tasks, contexts, contacts),
  );
  const days = filterSchedule(useSchedule(addDays(today, 1), dayCount), matcher);
  const rows = listUpcomingRows(days, useCurrentUser().id, useRecentlyCompletedIds());
  const taskIds = useStableValue(rows.flatMap((row) => (row.kind === "task" ? row.task.id : [])));
  useEffect(() => onTaskIdsChange(taskIds), [taskIds, onTaskIdsChange]);

  return (
    <UpcomingList
      {...selectionProps}
      days={days}
      today={today}
      onEndReached={() => setDayCount(Math.min(dayCount + PAGE_DAY_COUNT, MAX_DAY_COUNT))}
    />
  );
}
