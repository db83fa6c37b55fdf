import { router } from "expo-router";
import { type ComponentType, memo, type ReactElement } from "react";

import { Avatar } from "@/components/primitives/Avatar";
import { Text } from "@/components/primitives/Text";
import { useToday } from "@/data/hooks/clock";
import { useRow } from "@/data/hooks/rows";
import { getOccurrenceItem } from "@/domain/schedule/items";
import { findExcerpt } from "@/domain/search/highlight";
import type { SearchedTableName } from "@/domain/search/search";
import { FileIcon } from "@/features/files/FileIcon";
import { useCurrentVersion } from "@/features/files/use-current-version";
import { openEventSheet } from "@/features/navigation/event-sheet";
import { openEntry } from "@/features/navigation/open-entry";
import { useIsPaneTask } from "@/features/navigation/task-pane";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { TaskCheckbox } from "@/features/tasks/TaskCheckbox";
import { TaskMetadata } from "@/features/tasks/TaskMetadata";
import { useSubtaskProgress } from "@/features/tasks/use-subtask-progress";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { getDateInZone, getDayRange } from "@/lib/time";

import { SearchResultRow } from "./SearchResultRow";

type ResultProps = { rowId: string; query: string };

export const RESULT_COMPONENTS: Record<SearchedTableName, ComponentType<ResultProps>> = {
  tasks: memo(TaskResult),
  contacts: memo(ContactResult),
  files: memo(FileResult),
  events: memo(EventResult),
  diaryEntries: memo(DiaryEntryResult),
};

function TaskResult({ rowId, query }: ResultProps): ReactElement | null {
  const translate = useTranslate();
  const openTask = useOpenTask();
  const isPaneTask = useIsPaneTask(rowId);
  const progress = useSubtaskProgress(rowId);
  const task = useRow("tasks", rowId);
  if (!task) {
    return null;
  }
  return (
    <SearchResultRow
      query={query}
      leading={<TaskCheckbox task={task} progress={progress} />}
      title={task.title}
      details={[task.notes]}
      metadata={<TaskMetadata showParent task={task} />}
      value={task.status === "done" ? translate("search.done") : undefined}
      isMarked={isPaneTask}
      onPress={() => openTask(rowId)}
    />
  );
}

function ContactResult({ rowId, query }: ResultProps): ReactElement | null {
  const contact = useRow("contacts", rowId);
  if (!contact) {
    return null;
  }
  return (
    <SearchResultRow
      query={query}
      leading={<Avatar name={contact.name} />}
      title={contact.name}
      details={[contact.organization, ...contact.emails, ...contact.phones, contact.notes]}
      onPress={() => router.navigate(`/contact/${rowId}`)}
    />
  );
}

function FileResult({ rowId, query }: ResultProps): ReactElement | null {
  const { formatBytes } = useFormatters();
  const file = useRow("files", rowId);
  const version = useCurrentVersion(rowId);
  if (!file) {
    return null;
  }
  return (
    <SearchResultRow
      query={query}
      leading={<FileIcon mimeType={version?.mimeType} />}
      title={file.name}
      details={[]}
      value={version && formatBytes(version.sizeBytes)}
      onPress={() => router.navigate(`/file/${rowId}`)}
    />
  );
}

function EventResult({ rowId, query }: ResultProps): ReactElement | null {
  const formatStartDate = useFormatStartDate();
  const today = useToday();
  const { timeZone } = useLocaleSettings();
  const event = useRow("events", rowId);
  const task = useRow("tasks", event?.taskId);
  const calendar = useRow("calendarSubscriptions", event?.subscriptionId);
  if (!event) {
    return null;
  }
  const fromMs = getDayRange(today, event.allDay ? "UTC" : timeZone).startMs;
  return (
    <SearchResultRow
      query={query}
      icon={event.recurrenceRule ? "repeat-outline" : "calendar-outline"}
      title={(task ?? event).title}
      details={[event.location, event.notes]}
      metadata={
        calendar && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {calendar.name}
          </Text>
        )
      }
      value={formatStartDate(getOccurrenceItem(event, fromMs).startMs, event.allDay)}
      onPress={() => openEventSheet(rowId, fromMs)}
    />
  );
}

function DiaryEntryResult({ rowId, query }: ResultProps): ReactElement | null {
  const formatStartDate = useFormatStartDate();
  const entry = useRow("diaryEntries", rowId);
  if (!entry) {
    return null;
  }
  return (
    <SearchResultRow
      query={query}
      icon="time-outline"
      title={findExcerpt(entry.note, query) ?? entry.taskTitle ?? ""}
      details={[]}
      value={formatStartDate(Date.parse(entry.start))}
      onPress={() => openEntry(rowId)}
    />
  );
}

function useFormatStartDate(): (startMs: number, allDay?: boolean) => string {
  const { formatRelativeDate } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const today = useToday();
  return (startMs, allDay) =>
    formatRelativeDate(getDateInZone(startMs, allDay ? "UTC" : timeZone), today);
}
