import type { DayLoad } from "@/domain/planning/day-load";
import { useFormatters, useTranslate } from "@/i18n";

/** Returns a function that gives "3 h free" or "1 h over", and "Day off" or "6 h planned" for a day off. */
export function useDescribeFreeTime(): (load: DayLoad) => string {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  return ({ bookedMinutes, capacityMinutes }) => {
    if (capacityMinutes === null) {
      return bookedMinutes === 0
        ? translate("upcoming.dayOff")
        : translate("workingDay.planned", { duration: formatDuration(bookedMinutes) });
    }
    const duration = formatDuration(Math.abs(capacityMinutes - bookedMinutes));
    return translate(bookedMinutes > capacityMinutes ? "upcoming.over" : "upcoming.free", {
      duration,
    });
  };
}
