import { partition } from "es-toolkit";

import type { CalendarEvent } from "@/domain/tables/rows";
import type { TimeRange } from "@/lib/time";

import { isPhoneRow } from "./calendars";
import { isOutsideEvent } from "./outside-events";

/** `event` is null for the block of a task. */
type Candidate = { event: CalendarEvent | null };
type Occurrence = Candidate & TimeRange & { title: string };

/** The user's own item is preferred, and then a subscription, which every device has. */
function getSourceRank({ event }: Candidate): number {
  return Number(isOutsideEvent(event)) + Number(event !== null && isPhoneRow(event));
}

function getCalendarId({ event }: Candidate): string | null {
  return event?.subscriptionId ?? null;
}

/** Of the `items` that share a key, keeps those from the preferred calendar. */
function omitDuplicates<Item extends Candidate>(
  items: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const preferredItems = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    const other = preferredItems.get(key);
    if (!other || getSourceRank(item) < getSourceRank(other)) {
      preferredItems.set(key, item);
    }
  }
  return preferredItems.size === items.length
    ? items
    : items.filter(
        (item) => getCalendarId(item) === getCalendarId(preferredItems.get(getKey(item)) ?? item),
      );
}

/** Omits each outside event whose title and times another calendar, or the user, has too. */
export function omitDuplicateOccurrences<Item extends Occurrence>(items: Item[]): Item[] {
  if (!items.some(({ event }) => isOutsideEvent(event))) {
    return items;
  }
  return omitDuplicates(
    items,
    ({ startMs, endMs, title }) => `${startMs} ${endMs} ${title.trim().toLowerCase()}`,
  );
}

/** Keeps the row with the rule of each series, or else its row closest to `nowMs`. */
function selectSeriesRows(events: CalendarEvent[], nowMs: number): CalendarEvent[] {
  const getDistanceMs = ({ recurrenceRule, start }: CalendarEvent): number =>
    recurrenceRule ? 0 : Math.abs(Date.parse(start) - nowMs);
  const eventsBySeriesId = new Map<string | null, CalendarEvent>();
  for (const event of events) {
    const other = eventsBySeriesId.get(event.seriesId);
    if (!other || getDistanceMs(event) < getDistanceMs(other)) {
      eventsBySeriesId.set(event.seriesId, event);
    }
  }
  return [...eventsBySeriesId.values()];
}

/** Keeps one row of each outside event or series, from one calendar. */
export function omitDuplicateRows(events: CalendarEvent[], nowMs: number): CalendarEvent[] {
  if (!events.some(isOutsideEvent)) {
    return events;
  }
  const [seriesRows, otherRows] = partition(
    events,
    (event) => isOutsideEvent(event) && event.seriesId !== null,
  );
  // Starts are not comparable, because the phone has only the occurrences around today.
  const series = omitDuplicates(
    selectSeriesRows(seriesRows, nowMs).map((event) => ({ event })),
    ({ event }) => event.title,
  );
  return omitDuplicates(
    [...otherRows.map((event) => ({ event })), ...series],
    ({ event }) => `${event.start} ${event.title}`,
  ).map(({ event }) => event);
}
