import { usePathname } from "expo-router";
import { type ReactElement, useEffect } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { useRow } from "@/data/hooks/rows";
import { type EventItem, getOccurrenceItem } from "@/domain/schedule/items";
import { closeEventSheet, useEventSheetState } from "@/features/navigation/event-sheet";

import { EventDetails } from "./EventDetails";
import { EventTaskSheet } from "./EventTaskSheet";

/** Shows the event that `openEventSheet` requests, and the quick add that it leads to. */
export function EventSheetHost(): ReactElement {
  const { isOpen, request } = useEventSheetState();
  const event = useRow("events", request?.eventId);
  const pathname = usePathname();
  // Bound to its route, so that it does not cover Plan after the limit prompt.
  const quickAdd = useSheetValue<{ item: EventItem; pathname: string }>();
  const hasEvent = event?.deletedAt === null;
  const item = request && hasEvent && getOccurrenceItem(event, request.fromMs);
  // Otherwise the sheet would reopen when a deleted event is restored, or after the next sign-in.
  useEffect(() => (hasEvent ? closeEventSheet : undefined), [hasEvent]);

  function openQuickAdd(eventItem: EventItem): void {
    closeEventSheet();
    quickAdd.openSheet({ item: eventItem, pathname });
  }

  return (
    <>
      {item && (
        <Sheet isOpen={isOpen} onClose={closeEventSheet} label={item.title}>
          <EventDetails item={item} onAddTask={() => openQuickAdd(item)} />
        </Sheet>
      )}
      {quickAdd.value?.pathname === pathname && (
        <EventTaskSheet {...quickAdd.sheetProps} item={quickAdd.value.item} />
      )}
    </>
  );
}
