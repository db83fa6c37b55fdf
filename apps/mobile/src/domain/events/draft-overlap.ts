import { getMinIntervalDays } from "@/domain/recurrence/repeat-choices";
import { replaceRuleEnd } from "@/domain/recurrence/repeat-options";
import {
  addDays,
  type CalendarDate,
  convertToWallClockMs,
  getDateInZone,
  getMinuteOfDay,
  moveInstantToDate,
  MS_PER_DAY,
} from "@/lib/time";

import { type EventDraft, getDraftFields, getLastInstantMs } from "./draft";

/** The values with which each occurrence lasts a day at most, and the series ends on `lastDate`. */
export type OverlapCorrection = Pick<EventDraft, "range" | "repeat"> & { lastDate: CalendarDate };

/**
 * Returns null unless an occurrence of `draft` ends after the next one starts. The user has then
 * most likely entered the end of the series as the end of the event.
 */
export function findOverlapCorrection(
  draft: EventDraft,
  timeZone: string,
): OverlapCorrection | null {
  const { start, end, allDay, recurrenceRule } = getDraftFields(draft, timeZone);
  const { startMs } = draft.range;
  const startDate = getDateInZone(startMs, timeZone);
  const getWallClockMs = (instant: string): number =>
    convertToWallClockMs(Date.parse(instant), allDay ? "UTC" : timeZone);
  const dayCount = (getWallClockMs(end) - getWallClockMs(start)) / MS_PER_DAY;
  if (
    !recurrenceRule ||
    dayCount <= 1 ||
    dayCount <= getMinIntervalDays(recurrenceRule, startDate, timeZone)
  ) {
    return null;
  }

  const endMs = allDay ? getLastInstantMs(draft.range) : draft.range.endMs;
  const isOvernight =
    !allDay && getMinuteOfDay(endMs, timeZone) <= getMinuteOfDay(startMs, timeZone);
  const nightCount = isOvernight ? 1 : 0;
  const firstEndMs = moveInstantToDate(endMs, addDays(startDate, nightCount), timeZone);
  const lastDate = addDays(getDateInZone(endMs, timeZone), -nightCount);
  return {
    lastDate,
    range: { startMs, endMs: Math.max(startMs, firstEndMs) },
    repeat: {
      rule: replaceRuleEnd(recurrenceRule, { kind: "date", date: lastDate }),
      date: startDate,
    },
  };
}
