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

/** The days from tomorrow on, of which more load as the list scrolls. */
export function UpcomingTab({ filter }: { filter: ItemFilter }): ReactElement {
  const today = useToday();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const days = useSchedule(addDays(today, 1), dayCount);
  const matcher = useTableSelector(({ tasks, contexts, contacts }) =>
    getFilterMatcher(filter, tasks, contexts, contacts),
  );
  return (
    <UpcomingList
      days={filterSchedule(days, matcher)}
      today={today}
      onEndReached={() => setDayCount(Math.min(dayCount + PAGE_DAY_COUNT, MAX_DAY_COUNT))}
    />
  );
}
