import { DAYS_PER_WEEK, isSupportedTimeZone, MONDAY } from "@/lib/time";

import type { LocaleSettings } from "./locale-settings";

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** In a browser, expo-localization reports neither the clock format nor the first weekday. */
export function getDeviceLocaleSettings(): LocaleSettings {
  const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();
  // eslint-disable-next-line no-restricted-properties -- This file never runs on Hermes.
  const localeInfo: LocaleWithWeekInfo = new Intl.Locale(locale);
  return {
    locale,
    timeZone: timeZone && isSupportedTimeZone(timeZone) ? timeZone : "UTC",
    timeFormat: hour12 ? "12h" : "24h",
    // `firstDay` is 7 for Sunday. Some browsers have no week information.
    firstDayOfWeek: (localeInfo.getWeekInfo?.().firstDay ?? MONDAY) % DAYS_PER_WEEK,
  };
}
