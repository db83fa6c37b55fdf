import { useState } from "react";

import type { CalendarDate } from "@/lib/time";

/** A selected date that starts as `today` and, while it is today, follows it past midnight. */
export function useSelectedDate(today: CalendarDate): [CalendarDate, (date: CalendarDate) => void] {
  const [otherDate, setOtherDate] = useState<CalendarDate | null>(null);
  if (otherDate === today) {
    setOtherDate(null);
  }
  return [otherDate ?? today, setOtherDate];
}
