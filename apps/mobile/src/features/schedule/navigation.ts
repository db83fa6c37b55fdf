import { omit } from "es-toolkit";
import { router } from "expo-router";

import { useAccount } from "@/data/account/account-context";
import { useCurrentUser } from "@/data/hooks/rows";
import { EMPTY_FILTER, getFilterDefaults, type ItemFilter } from "@/domain/filters/filters";
import type { ScheduleItem } from "@/domain/schedule/items";
import { getDefaultBlockRange } from "@/domain/schedule/slots";
import { openEventSheet } from "@/features/navigation/event-sheet";
import { useOpenTask } from "@/features/navigation/use-open-task";
import {
  type CalendarDate,
  getDateInZone,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
  serializeTimeRange,
  type TimeRange,
} from "@/lib/time";

/** The event takes the context and contact of `filter`, which would otherwise hide it. */
export function openNewEvent(range: TimeRange, filter = EMPTY_FILTER): void {
  const params = {
    ...serializeTimeRange(range),
    ...omit(getFilterDefaults(filter), ["contactRole"]),
  };
  router.navigate({ pathname: "/event/new", params });
}

/** The new event starts at the next full hour today, and with the workday on any other date. */
export function useOpenNewEventOnDate(filter?: ItemFilter): (date: CalendarDate) => void {
  const { timeZone, workdayStartMinute } = useCurrentUser();
  const { store } = useAccount();
  return (date) => {
    const nowMs = store.getNowMs();
    const nextHour = Math.floor(getMinuteOfDay(nowMs, timeZone) / MINUTES_PER_HOUR) + 1;
    const isToday = date === getDateInZone(nowMs, timeZone);
    const minuteOfDay = isToday ? nextHour * MINUTES_PER_HOUR : workdayStartMinute;
    openNewEvent(getDefaultBlockRange(date, minuteOfDay, timeZone), filter);
  };
}

/** Like every task block, a personal block opens its task. */
export function useOpenItem(): (item: ScheduleItem) => void {
  const openTask = useOpenTask();
  return ({ task, event, startMs }) => {
    if (task) {
      openTask(task.id);
    } else if (event) {
      openEventSheet(event.id, startMs);
    }
  };
}
