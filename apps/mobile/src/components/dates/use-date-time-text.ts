import { useState } from "react";

import { useFormatters, useLocaleSettings } from "@/i18n";
import { getDateInZone } from "@/lib/time";

/** Returns the date or time of `valueMs`. A date has its year unless that is the current one. */
export function useDateTimeText(mode: "date" | "time", valueMs: number): string {
  const { timeZone } = useLocaleSettings();
  const { formatDate, formatTime } = useFormatters();
  const [today] = useState(() => getDateInZone(Date.now(), timeZone));
  return mode === "date"
    ? formatDate(getDateInZone(valueMs, timeZone), today)
    : formatTime(valueMs);
}
