import { getCalendars, getLocales } from "expo-localization";

import { isSupportedTimeZone } from "@/lib/time";

import type { LocaleSettings } from "./locale-settings";

const MONDAY = 1;

export function getDeviceLocaleSettings(): LocaleSettings {
  const [{ languageTag }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  return {
    locale: languageTag,
    timeZone: timeZone && isSupportedTimeZone(timeZone) ? timeZone : "UTC",
    timeFormat: uses24hourClock === false ? "12h" : "24h",
    // expo-localization numbers weekdays from 1 for Sunday.
    firstDayOfWeek: firstWeekday ? firstWeekday - 1 : MONDAY,
  };
}
