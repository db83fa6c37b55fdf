import { sortBy } from "es-toolkit";

import type { ContextColor } from "@/domain/contexts/actions";
import type { OutsideCalendar, RowMap } from "@/domain/tables/rows";
import { foldText } from "@/lib/text";

export type CalendarSettings = Pick<OutsideCalendar, "name" | "color" | "contextId" | "isHidden">;

/** Starts the id of each calendar and event that is read from the phone. */
export const PHONE_ID_PREFIX = "phone-";

const DEFAULT_COLORS = ["amber", "blue", "violet", "rose", "teal"] as const;

export function isPhoneRow({ id }: { id: string }): boolean {
  return id.startsWith(PHONE_ID_PREFIX);
}

export function listCalendars(calendars: RowMap<OutsideCalendar>): OutsideCalendar[] {
  return sortBy(calendars.values(), [({ name }) => foldText(name), "id"]);
}

/** Returns the default color of the calendar at `index`. Green is left to the user's own events. */
export function getDefaultCalendarColor(index: number): ContextColor {
  return DEFAULT_COLORS[index % DEFAULT_COLORS.length] ?? DEFAULT_COLORS[0];
}
