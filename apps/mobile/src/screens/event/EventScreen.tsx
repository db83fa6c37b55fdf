import { type ReactElement, useState } from "react";

import { useAccount } from "@/data/account/account-context";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useRow } from "@/data/hooks/rows";
import { isOutsideEvent } from "@/domain/calendars/outside-events";
import {
  createOccurrenceDraft,
  type EventDraft,
  getDraftEdit,
  resolveOccurrenceStartMs,
} from "@/domain/events/draft";
import { getSeriesRule, listSeriesRows } from "@/domain/events/series-rows";
import type { CalendarEvent } from "@/domain/tables/rows";
import { useEventActions } from "@/features/events/use-event-actions";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";

import { EventForm } from "./EventForm";
import { OutsideEventScreen } from "./OutsideEventScreen";

/** Without `requestedStartMs`, a repeating event opens at its next occurrence. */
type OccurrenceProps = { requestedStartMs?: number };

export function EventScreen({
  eventId,
  requestedStartMs,
}: OccurrenceProps & { eventId: string }): ReactElement {
  const event = useRow("events", eventId);
  if (!event) {
    return <MissingRowScreen />;
  }
  if (isOutsideEvent(event)) {
    return <OutsideEventScreen event={event} requestedStartMs={requestedStartMs} />;
  }
  return (
    <OccurrenceForm
      key={event.conflictingNotes.length}
      event={event}
      requestedStartMs={requestedStartMs}
    />
  );
}

function OccurrenceForm({
  event,
  requestedStartMs,
}: OccurrenceProps & { event: CalendarEvent }): ReactElement {
  const { editEvent, deleteEvent } = useEventActions();
  const { timeZone } = useCurrentUser();
  const { store } = useAccount();
  const nowMs = useNowMs();
  // `startMs` refers to this snapshot of the series, which a later sync does not update.
  const [openedEvent] = useState(event);
  const [startMs] = useState(() => resolveOccurrenceStartMs(event, requestedStartMs ?? nowMs));
  const [initialDraft] = useState(() => {
    const seriesRows = listSeriesRows(store.getActionContext().tables.events, event);
    return createOccurrenceDraft(event, startMs, timeZone, getSeriesRule(seriesRows, event));
  });

  async function saveEvent(draft: EventDraft): Promise<boolean> {
    const edit = getDraftEdit(initialDraft, draft, timeZone);
    if (Object.keys(edit).length === 0) {
      return true;
    }
    return editEvent(openedEvent, startMs, edit);
  }

  return (
    <EventForm
      event={event}
      initialDraft={initialDraft}
      onSave={saveEvent}
      onDelete={() => deleteEvent(openedEvent, startMs)}
    />
  );
}
