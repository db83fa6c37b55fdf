// A link can contain any text, so these return undefined for a missing or malformed value.
import { type CalendarDate, getUtcDate, getUtcMidnightMs } from "./time";

export function parseInstantParam(value: string | undefined): number | undefined {
  const instantMs = Date.parse(value ?? "");
  return Number.isNaN(instantMs) ? undefined : instantMs;
}

export function parseDateParam(value: string | undefined): CalendarDate | undefined {
  const midnightMs = getUtcMidnightMs(value ?? "");
  return !Number.isNaN(midnightMs) && getUtcDate(midnightMs) === value ? value : undefined;
}
