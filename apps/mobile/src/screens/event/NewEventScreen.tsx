import { type ReactElement, useState } from "react";

import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useGetTables } from "@/data/hooks/rows";
import { createEvent } from "@/domain/events/actions";
import { createEmptyDraft, type EventDraft, getDraftFields } from "@/domain/events/draft";
import { DEFAULT_BLOCK_MS } from "@/domain/schedule/slots";
import { getSuggestedTimeMs } from "@/domain/schedule/suggested-time";
import { findActiveRow } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";

import { EventForm } from "./EventForm";

/** With `isAllDay`, the times are UTC midnights, as in a row. */
type NewEventScreenProps = {
  startMs?: number;
  endMs?: number;
  isAllDay: boolean;
  contextId?: string;
  contactId?: string;
};

export function NewEventScreen(props: NewEventScreenProps): ReactElement {
  const runAction = useRunAction();
  const user = useCurrentUser();
  const getTables = useGetTables();
  const nowMs = useNowMs();
  const [initialDraft] = useState(() => {
    const startMs = props.startMs ?? getSuggestedTimeMs(user, nowMs);
    const endMs = props.endMs ?? startMs + DEFAULT_BLOCK_MS;
    const { contexts, contacts } = getTables();
    return {
      ...createEmptyDraft({ startMs, endMs }, props.isAllDay, user),
      contextId: findActiveRow(contexts, props.contextId)?.id ?? null,
      contactId: findActiveRow(contacts, props.contactId)?.id ?? null,
    };
  });

  async function saveEvent(draft: EventDraft): Promise<boolean> {
    const fields = getDraftFields(draft, user.timeZone);
    return (await runAction((context) => createEvent(context, fields))) !== null;
  }

  return <EventForm initialDraft={initialDraft} onSave={saveEvent} />;
}
