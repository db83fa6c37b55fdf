import { sortBy, uniqBy } from "es-toolkit";

import type { CalendarEvent } from "@/domain/tables/rows";
import type { TimeRange } from "@/lib/time";

import { isPhoneRow } from "./calendars";
import { isOutsideEvent } from "./outside-events";

type Occurrence = TimeRange & { title: string; event: CalendarEvent | null };

/** The user's own item is preferred, and then a subscription, which every device has. */
function getSourceRank({ event }: Occurrence): number {
  return Number(isOutsideEvent(event)) + Number(event !== null && isPhoneRow(event));
}

/** Omits each outside event whose title and times another calendar, or the user, has too. */
export function omitDuplicateOccurrences<Item extends Occurrence>(items: Item[]): Item[] {
  if (!items.some(({ event }) => isOutsideEvent(event))) {
    return items;
  }
  const getKey = ({ startMs, endMs, title }: Item): string =>
    `${startMs} ${endMs} ${title.trim().toLowerCase()}`;
  const getCalendarId = ({ event }: Item): string | null => event?.subscriptionId ?? null;
  const preferredItems = uniqBy(sortBy(items, [getSourceRank]), getKey);
  const calendarIdsByKey = new Map(
    preferredItems.map((item) => [getKey(item), getCalendarId(item)]),
  );
  return items.filter((item) => calendarIdsByKey.get(getKey(item)) === getCalendarId(item));
}

/**
 * Keeps one row of each outside event or series. The phone has a row for every occurrence, of which
 * the one closest to `nowMs` stands for its series.
 */
export function omitDuplicateRows(events: CalendarEvent[], nowMs: number): CalendarEvent[] {
  const getDistanceMs = ({ recurrenceRule, start }: CalendarEvent): number =>
    recurrenceRule ? 0 : Math.abs(Date.parse(start) - nowMs);
  const outsideEventsByKey = new Map<string, CalendarEvent>();
  for (const event of events.filter(isOutsideEvent)) {
    const key = event.seriesId ? event.title : `${event.start} ${event.title}`;
    const other = outsideEventsByKey.get(key);
    if (!other || getDistanceMs(event) < getDistanceMs(other)) {
      outsideEventsByKey.set(key, event);
    }
  }
  return [...events.filter((event) => !isOutsideEvent(event)), ...outsideEventsByKey.values()];
}
