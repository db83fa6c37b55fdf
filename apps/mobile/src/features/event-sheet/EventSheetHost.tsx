import { type ReactElement, useEffect, useState } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { useRow } from "@/data/hooks/rows";
import { getOccurrenceItem } from "@/domain/schedule/items";
import { closeEventSheet, useEventSheetState } from "@/features/navigation/event-sheet";

import { EventDetails } from "./EventDetails";
import { EventTaskSheet } from "./EventTaskSheet";

/** Shows the event that `openEventSheet` requests, and the quick add that it leads to. */
export function EventSheetHost(): ReactElement | null {
  const { isOpen, request } = useEventSheetState();
  const event = useRow("events", request?.eventId);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const hasEvent = event?.deletedAt === null;
  // Otherwise the sheet would reopen when a deleted event is restored, or after the next sign-in.
  useEffect(() => (hasEvent ? closeEventSheet : undefined), [hasEvent]);

  function openQuickAdd(): void {
    closeEventSheet();
    setIsAddingTask(true);
  }

  if (!request || !hasEvent) {
    return null;
  }
  const item = getOccurrenceItem(event, request.fromMs);
  return (
    <>
      <Sheet isOpen={isOpen} onClose={closeEventSheet} label={event.title}>
        <EventDetails item={item} onAddTask={openQuickAdd} />
      </Sheet>
      <EventTaskSheet item={item} isOpen={isAddingTask} onClose={() => setIsAddingTask(false)} />
    </>
  );
}
