import { memoize } from "es-toolkit";

import { MS_PER_DAY, MS_PER_SECOND } from "./units";

// The dayjs time zone plugin depends on `formatToParts`, which Hermes mislabels on iOS.
function createNumericFormatter(timeZone: string | undefined): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    second: "numeric",
  });
}

/** A name that another device stored and this engine rejects is read as this device's own zone. */
const getNumericFormatter = memoize((timeZone: string) =>
  createNumericFormatter(isSupportedTimeZone(timeZone) ? timeZone : undefined),
);

function computeUtcOffsetMs(instantMs: number, timeZone: string): number {
  const text = getNumericFormatter(timeZone).format(instantMs);
  const [month = 1, day, year = 0, hour = 0, minute, second] = text.split(/\D+/).map(Number);
  // With `hour12: false`, some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  return wallClockMs - Math.floor(instantMs / MS_PER_SECOND) * MS_PER_SECOND;
}

const getMidnightOffsetLookup = memoize((timeZone: string) =>
  memoize((dayIndex: number) => computeUtcOffsetMs(dayIndex * MS_PER_DAY, timeZone)),
);

/** Returns how far `timeZone` is ahead of UTC. Only days with a transition bypass the cache. */
export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const getMidnightOffsetMs = getMidnightOffsetLookup(timeZone);
  const dayIndex = Math.floor(instantMs / MS_PER_DAY);
  const offsetMs = getMidnightOffsetMs(dayIndex);
  const hasTransition = offsetMs !== getMidnightOffsetMs(dayIndex + 1);
  return hasTransition ? computeUtcOffsetMs(instantMs, timeZone) : offsetMs;
}

/** iOS rejects some valid IANA names. Memoized, because building a formatter is slow on Hermes. */
export const isSupportedTimeZone = memoize((timeZone: string): boolean => {
  try {
    createNumericFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
});
