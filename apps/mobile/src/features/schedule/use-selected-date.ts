import { useState } from "react";

import type { CalendarDate } from "@/lib/time";

/** The selected date. It defaults to `today`, and advances at midnight while it equals `today`. */
export function useSelectedDate(today: CalendarDate): [CalendarDate, (date: CalendarDate) => void] {
  const [otherDate, setOtherDate] = useState<CalendarDate | null>(null);
  if (otherDate === today) {
    setOtherDate(null);
  }
  return [otherDate ?? today, setOtherDate];
}
