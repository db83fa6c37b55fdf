// An outside event is a read-only row of `events` whose `subscriptionId` names its calendar. The
// phone's calendars have rows of the same two kinds, so screens need not tell them apart.
import { weakMapMemoize } from "reselect";

import { memoizeIncrementally } from "@/domain/tables/memoize-incrementally";
import type { CalendarEvent, OutsideCalendar, RowMap, Tables } from "@/domain/tables/rows";

/** Rows that exist only in memory, on the phone that has read them. */
export type PhoneRows = { calendars: readonly OutsideCalendar[]; events: readonly CalendarEvent[] };

export const NO_PHONE_ROWS: PhoneRows = { calendars: [], events: [] };

const MAX_UPDATE_COUNT = 500;

/** A copy keeps its identity across merges, so that the indexes of `events` need no rebuild. */
const copiesByEvent = new WeakMap<CalendarEvent, CalendarEvent>();

export function isOutsideEvent(event: CalendarEvent | null): boolean {
  return Boolean(event?.subscriptionId);
}

function copyWithContext(event: CalendarEvent, contextId: string): CalendarEvent {
  let copy = copiesByEvent.get(event);
  if (copy?.contextId !== contextId) {
    copy = { ...event, contextId };
    copiesByEvent.set(event, copy);
  }
  return copy;
}

function applyCalendarSettings(
  events: RowMap<CalendarEvent>,
  calendars: RowMap<OutsideCalendar>,
): RowMap<CalendarEvent> {
  const calendarsById = new Map<string | null, OutsideCalendar>(
    calendars.values().map((calendar) => [calendar.id, calendar]),
  );
  return events.mapRows((event) => {
    const calendar = calendarsById.get(event.subscriptionId);
    if (calendar?.isHidden) {
      return undefined;
    }
    return calendar?.contextId ? copyWithContext(event, calendar.contextId) : event;
  });
}

const mergeCalendars = weakMapMemoize((subscriptions: RowMap<OutsideCalendar>, phone: PhoneRows) =>
  subscriptions.withRows(phone.calendars),
);

const getEventMerger = weakMapMemoize((calendars: RowMap<OutsideCalendar>, phone: PhoneRows) =>
  memoizeIncrementally<CalendarEvent, RowMap<CalendarEvent>>({
    build: (events) => applyCalendarSettings(events.withRows(phone.events), calendars),
    update: (result, { previous, row }) =>
      isOutsideEvent(row ?? null)
        ? null
        : result.withRows(row ? [row] : [], previous ? [previous.id] : []),
    maxUpdateCount: MAX_UPDATE_COUNT,
  }),
);

/**
 * Returns `tables` with the rows of `phone`. The events of a hidden calendar are omitted, and the
 * others have their calendar's context.
 */
export const mergeOutsideCalendars = weakMapMemoize((tables: Tables, phone: PhoneRows): Tables => {
  const calendarSubscriptions = mergeCalendars(tables.calendarSubscriptions, phone);
  if (calendarSubscriptions.size === 0) {
    return tables;
  }
  const events = getEventMerger(calendarSubscriptions, phone)(tables.events);
  return { ...tables, calendarSubscriptions, events };
});
