import { router } from "expo-router";

import type { CalendarDate } from "@/lib/time";

export function openEntry(entryId: string): void {
  router.push({ pathname: "/diary-entry/[id]", params: { id: entryId } });
}

export function openNewEntry(date: CalendarDate): void {
  router.push({ pathname: "/diary-entry/new", params: { date } });
}
