import { type ReactElement, useState } from "react";

import { useNowMs, useToday } from "@/data/hooks/clock";
import { useCurrentUser, useRow, useTable } from "@/data/hooks/rows";
import { createEntry, getNewEntryRange } from "@/domain/diary/entry-actions";
import { getOccurrenceItem } from "@/domain/schedule/items";
import { useRunAction } from "@/features/actions/use-run-action";
import type { CalendarDate } from "@/lib/time";

import {
  type EntryValues,
  getEntryFields,
  getEventEntryValues,
  getNewEntryValues,
} from "./entry-values";
import { EntryForm } from "./EntryForm";

type NewDiaryEntryScreenProps = {
  date?: CalendarDate;
  taskId?: string;
  eventId?: string;
  occurrenceStartMs?: number;
};

export function NewDiaryEntryScreen({
  date,
  taskId,
  eventId,
  occurrenceStartMs,
}: NewDiaryEntryScreenProps): ReactElement {
  const runAction = useRunAction();
  const user = useCurrentUser();
  const entries = useTable("diaryEntries");
  const task = useRow("tasks", taskId);
  const event = useRow("events", eventId);
  const nowMs = useNowMs();
  const today = useToday();
  const [range] = useState(() => getNewEntryRange(entries, user, date ?? today, nowMs));

  async function saveEntry(values: EntryValues): Promise<boolean> {
    return (await runAction((context) => createEntry(context, getEntryFields(values)))) !== null;
  }

  const initialValues = event
    ? getEventEntryValues(getOccurrenceItem(event, occurrenceStartMs ?? nowMs), range)
    : getNewEntryValues(range, task?.id ?? null);
  return <EntryForm initialValues={initialValues} onSave={saveEntry} />;
}
