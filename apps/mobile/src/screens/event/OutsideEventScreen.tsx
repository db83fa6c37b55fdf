import { type ReactElement, useState } from "react";

import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { StackScreen } from "@/components/layout/StackScreen";
import { useNowMs } from "@/data/hooks/clock";
import { getOccurrenceItem } from "@/domain/schedule/items";
import type { CalendarEvent } from "@/domain/tables/rows";
import { EventDetails } from "@/features/event-sheet/EventDetails";
import { EventTaskSheet } from "@/features/event-sheet/EventTaskSheet";

type OutsideEventScreenProps = { event: CalendarEvent; requestedStartMs?: number };

/** What a link to a read-only event opens, such as one from a widget. */
export function OutsideEventScreen({
  event,
  requestedStartMs,
}: OutsideEventScreenProps): ReactElement {
  const [openedAtMs] = useState(useNowMs());
  const [isAddingTask, setIsAddingTask] = useState(false);
  const item = getOccurrenceItem(event, requestedStartMs ?? openedAtMs);
  return (
    <StackScreen documentTitle={event.title}>
      <ScreenScrollView>
        <EventDetails item={item} onAddTask={() => setIsAddingTask(true)} />
      </ScreenScrollView>
      <EventTaskSheet item={item} isOpen={isAddingTask} onClose={() => setIsAddingTask(false)} />
    </StackScreen>
  );
}
