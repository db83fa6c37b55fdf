import { type ReactElement, useState } from "react";

import { useToday } from "@/data/hooks/clock";
import { useTableSelector } from "@/data/hooks/rows";
import { getFilterMatcher, type ItemFilter } from "@/domain/filters/filters";
import { filterSchedule } from "@/domain/schedule/schedule";
import { useSchedule } from "@/features/schedule/use-schedule";
import { UpcomingList } from "@/features/upcoming/UpcomingList";
import { addDays } from "@/lib/time";

const PAGE_DAY_COUNT = 14;
const MAX_DAY_COUNT = 364;

type UpcomingTabProps = {
  filter: ItemFilter;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onToggleSelected: (taskId: string) => void;
  onTaskIdsChange: (taskIds: string[]) => void;
};

/** The days from tomorrow on, of which more load as the list scrolls. */
export function UpcomingTab({ filter, ...selectionProps }: UpcomingTabProps): ReactElement {
  const today = useToday();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const matcher = useTableSelector(({ tasks, contexts, contacts }) =>
    getFilterMatcher(filter, tasks, contexts, contacts),
  );
  const days = filterSchedule(useSchedule(addDays(today, 1), dayCount), matcher);

  return (
    <UpcomingList
      {...selectionProps}
      days={days}
      today={today}
      onEndReached={() => setDayCount(Math.min(dayCount + PAGE_DAY_COUNT, MAX_DAY_COUNT))}
    />
  );
}
