import { router } from "expo-router";
import { create } from "zustand";

import { formatInstant } from "@/lib/time";

/** Names the first occurrence that starts at or after `fromMs`. */
type EventSheetRequest = { eventId: string; fromMs: number };

/** `request` outlives `isOpen`, so that the sheet can animate out. */
type EventSheetState = { isOpen: boolean; request: EventSheetRequest | null };

export const useEventSheetState = create<EventSheetState>(() => ({ isOpen: false, request: null }));

/** Opens the reading view of `EventSheetHost`. */
export function openEventSheet(eventId: string, fromMs: number): void {
  useEventSheetState.setState({ isOpen: true, request: { eventId, fromMs } });
}

export function closeEventSheet(): void {
  useEventSheetState.setState({ isOpen: false });
}

export function openEventForm(eventId: string, occurrenceStartMs: number): void {
  closeEventSheet();
  const params = { id: eventId, occurrenceStart: formatInstant(occurrenceStartMs) };
  router.navigate({ pathname: "/event/[id]", params });
}
