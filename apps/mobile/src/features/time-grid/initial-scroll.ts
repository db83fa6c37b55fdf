import { MINUTES_PER_HOUR } from "@/lib/time";
import { sizes } from "@/theme";

export const MAX_HOURS_ABOVE_CURRENT_TIME = 3;
/** In a short window, a larger fraction would put the current time outside the viewport. */
const MAX_WINDOW_SHARE_ABOVE_CURRENT_TIME = 0.25;
const MARGIN_HOURS = 1;

/** Returns the offset at which a timeline opens. `currentMinute` is null unless it shows today. */
export function getInitialScrollOffset(
  currentMinute: number | null,
  workdayStartMinute: number,
  windowHeight: number,
): number {
  const workdayStartHour = workdayStartMinute / MINUTES_PER_HOUR;
  const targetHour = (currentMinute ?? workdayStartMinute) / MINUTES_PER_HOUR;
  const maxPastHours = Math.min(
    MAX_HOURS_ABOVE_CURRENT_TIME,
    (windowHeight * MAX_WINDOW_SHARE_ABOVE_CURRENT_TIME) / sizes.hour,
  );
  const earliestHour = Math.min(targetHour, workdayStartHour) - MARGIN_HOURS;
  return Math.floor(Math.max(0, earliestHour, targetHour - maxPastHours)) * sizes.hour;
}
