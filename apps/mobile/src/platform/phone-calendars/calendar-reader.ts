import { compact, unescape } from "es-toolkit";
// Expo Go contains only the legacy module.
import {
  Availability,
  EntityTypes,
  type Event,
  getCalendarPermissionsAsync,
  getCalendarsAsync,
  getEventsAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

import { MS_PER_DAY, type TimeRange } from "@/lib/time";

import type { CalendarReader, PhoneEvent } from "./types";

/** iOS sends "cancelled", while the library's enum has "canceled". */
const CANCELLED_STATUS_PATTERN = /^cancell?ed$/;
const MARKUP_PATTERN = /<br\s*\/?>|<\/(a|b|i|u|p|li|div|span)>/i;

function getUtcMidnightOfLocalDate(instantMs: number): number {
  const date = new Date(instantMs);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

function getEventRange({ startDate, endDate, allDay }: Event): TimeRange {
  const startMs = new Date(startDate).getTime();
  const endMs = new Date(endDate).getTime();
  // On iOS an all-day event runs from local midnight to 23:59:59. Android uses UTC midnights.
  if (allDay && Platform.OS === "ios") {
    return {
      startMs: getUtcMidnightOfLocalDate(startMs),
      endMs: getUtcMidnightOfLocalDate(Math.max(startMs, endMs - 1)) + MS_PER_DAY,
    };
  }
  return { startMs, endMs };
}

/** Google Calendar stores a formatted description as HTML. */
function convertToPlainText(notes: string): string {
  if (!MARKUP_PATTERN.test(notes)) {
    return notes;
  }
  const text = notes
    .replace(/<a\s[^<>]*href="([^"]+)"[^<>]*>([^<]*)/gi, (_, url: string, label: string) =>
      label === url ? url : `${label} (${url})`,
    )
    .replace(/<(br|p|div|li)\b[^<>]*>/gi, "\n")
    .replace(/<\/?[a-z-]+(\s[^<>]*)?>/gi, "");
  return unescape(text.replaceAll("&nbsp;", " ")).trim();
}

function convertEvent(event: Event): PhoneEvent {
  // Both systems omit an empty field, whatever the library's types say.
  const { title, location, notes, url }: Partial<Event> = event;
  return {
    ...getEventRange(event),
    id: event.id,
    calendarId: event.calendarId,
    title: title?.trim() ?? "",
    location: location ?? "",
    notes: compact([convertToPlainText(notes ?? ""), url]).join("\n\n"),
    allDay: event.allDay,
    isRepeating: Boolean(event.recurrenceRule),
    isFree: event.availability === Availability.FREE,
  };
}

export const calendarReader: CalendarReader | undefined = {
  async getPermission() {
    const { granted, canAskAgain } = await getCalendarPermissionsAsync();
    if (granted) {
      return "granted";
    }
    return canAskAgain ? "undetermined" : "denied";
  },

  requestPermission: () => requestCalendarPermissionsAsync(),

  async listCalendars() {
    // Without an entity type, iOS also requires access to Reminders.
    const calendars = await getCalendarsAsync(EntityTypes.EVENT);
    // Android returns no events for a calendar that is not visible.
    return calendars
      .filter(({ isVisible }) => isVisible !== false)
      .map(({ id, title, source }) => ({ id, name: title, accountName: source.name }));
  },

  async listEvents(calendarIds, { startMs, endMs }) {
    // The library throws for an empty list.
    if (calendarIds.length === 0) {
      return [];
    }
    const events = await getEventsAsync(calendarIds, new Date(startMs), new Date(endMs));
    return events.filter(({ status }) => !CANCELLED_STATUS_PATTERN.test(status)).map(convertEvent);
  },
};
