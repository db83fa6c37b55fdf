import { useDevicePreference } from "@/data/hooks/use-device-preference";
import type { CalendarDate } from "@/lib/time";

/** The last day that the user closed on this device. */
export function useClosedDate(): [CalendarDate | null, (date: CalendarDate) => void] {
  return useDevicePreference<CalendarDate | null>("workingDay.closedDate", null);
}
