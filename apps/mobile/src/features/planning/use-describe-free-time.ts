import type { DayLoad } from "@/domain/planning/day-load";
import { useFormatters, useTranslate } from "@/i18n";

/** Returns a function that gives "3 h free", "1 h over" or "Day off". */
export function useDescribeFreeTime(): (load: DayLoad) => string {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  return ({ bookedMinutes, capacityMinutes }) => {
    if (capacityMinutes === null) {
      return translate("upcoming.dayOff");
    }
    const duration = formatDuration(Math.abs(capacityMinutes - bookedMinutes));
    return translate(bookedMinutes > capacityMinutes ? "upcoming.over" : "upcoming.free", {
      duration,
    });
  };
}
