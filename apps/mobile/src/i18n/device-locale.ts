import { getCalendars, getLocales } from "expo-localization";

import { MONDAY } from "@/lib/time";

import type { LocaleSettings } from "./locale-settings";

export function getDeviceLocaleSettings(): LocaleSettings {
  const [{ languageTag }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    locale: languageTag,
    // A name that this engine rejects is kept: `getUtcOffsetMs` reads it as the device's own zone.
    timeZone: timeZone ?? "UTC",
    timeFormat: uses24hourClock === false ? "12h" : "24h",
    // expo-localization numbers weekdays from 1 for Sunday.
    firstDayOfWeek: firstWeekday ? firstWeekday - 1 : MONDAY,
  };
}
