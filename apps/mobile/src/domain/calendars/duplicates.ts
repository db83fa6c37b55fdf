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

function normalizeTitle(title: string): string {
  return title.trim().toLowerCase();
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
    ({ startMs, endMs, title }) => `${startMs} ${endMs} ${normalizeTitle(title)}`,
  );
}

/** Keeps the row with the rule of each outside series, or else its row closest to `nowMs`. */
function selectSeriesRows(events: CalendarEvent[], nowMs: number): CalendarEvent[] {
  const getDistanceMs = ({ recurrenceRule, start }: CalendarEvent): number =>
    recurrenceRule ? 0 : Math.abs(Date.parse(start) - nowMs);
  const eventsByKey = new Map<string, CalendarEvent>();
  for (const event of events) {
    const key = isOutsideEvent(event) ? (event.seriesId ?? event.id) : event.id;
    const other = eventsByKey.get(key);
    if (!other || getDistanceMs(event) < getDistanceMs(other)) {
      eventsByKey.set(key, event);
    }
  }
  return [...eventsByKey.values()];
}

/**
 * Keeps one row of each outside event or series, from one calendar. Two outside series are also
 * compared by title alone, because the phone has only the occurrences around today.
 */
export function omitDuplicateRows(events: CalendarEvent[], nowMs: number): CalendarEvent[] {
  if (!events.some(isOutsideEvent)) {
    return events;
  }
  const candidates = selectSeriesRows(events, nowMs).map((event) => ({ event }));
  const distinctCandidates = omitDuplicates(
    candidates,
    ({ event }) => `${event.start} ${normalizeTitle(event.title)}`,
  );
  return omitDuplicates(distinctCandidates, ({ event }) =>
    isOutsideEvent(event) && event.seriesId ? normalizeTitle(event.title) : event.id,
  ).map(({ event }) => event);
}
