import { sumBy } from "es-toolkit";

import { isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import type { DaySchedule } from "@/domain/schedule/schedule";
import { createBlockEndLookup } from "@/domain/schedule/working-day";
import { formatInstant, getDayRange, getOverlapMinutes, MS_PER_MINUTE } from "@/lib/time";

import { isPlannable } from "./block-status";
import {
  getEstimatedDurationMs,
  getRemainingWorkingHours,
  isWorkingDay,
  listOccupyingItems,
  type PlanningInput,
} from "./working-hours";

export type DayLoad = {
  bookedMinutes: number;
  /** The working hours that have not passed; null on a day off. */
  capacityMinutes: number | null;
};

/**
 * Sums the events and blocks inside the working hours of `day`, or all those of a day off, and the
 * time that a plan would reserve for each task that is due then and has no coming block.
 */
export function getDayLoad(input: PlanningInput, { date, allDayItems }: DaySchedule): DayLoad {
  const { tables, user, nowMs } = input;
  const now = formatInstant(nowMs);
  const isDayOff = !isWorkingDay(user, date);
  const hours = isDayOff ? getDayRange(date, user.timeZone) : getRemainingWorkingHours(input, date);
  const getLastBlockEnd = createBlockEndLookup(tables.events, user.id);

  function getUnscheduledMinutes({ task, isFutureOccurrence }: ScheduleItem): number {
    const needsTime =
      task &&
      isPlannable(input, task) &&
      (isFutureOccurrence || (getLastBlockEnd(task) ?? now) <= now);
    return needsTime ? getEstimatedDurationMs(task) / MS_PER_MINUTE : 0;
  }

  const openItems = allDayItems.filter((item) => !isItemDone(item));
  const timedMinutes = sumBy(listOccupyingItems(input, hours), (item) =>
    getOverlapMinutes(item, hours),
  );
  return {
    bookedMinutes: timedMinutes + sumBy(openItems, getUnscheduledMinutes),
    capacityMinutes: isDayOff ? null : (hours.endMs - hours.startMs) / MS_PER_MINUTE,
  };
}
