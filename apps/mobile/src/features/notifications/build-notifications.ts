import { compact } from "es-toolkit";

import type { ActionContext } from "@/domain/changes/changes";
import { findOccurrenceDates, type TimedReminder } from "@/domain/reminders/reminder";
import { getOwnTaskRange } from "@/domain/schedule/items";
import type { CalendarEvent, Message, Task } from "@/domain/tables/rows";
import { listRemainingSubtasks } from "@/domain/tasks/progress";
import { getHeadline } from "@/features/messages/describe-message";
import { createFormatters, createTranslator, type Translate } from "@/i18n";
import { stripMarkdown } from "@/lib/markdown";
import { type CalendarDate, getDateInZone, getUtcDate } from "@/lib/time";
import type {
  LocalNotification,
  NotificationLabels,
  ScheduledNotification,
} from "@/platform/notifications/types";

export function buildLabels(translate: Translate): NotificationLabels {
  return {
    done: translate("reminders.done"),
    snooze: translate("reminders.snooze"),
    stop: translate("diary.timer.stop"),
    message: translate("more.rows.messages"),
    task: translate("reminders.taskChannel"),
    event: translate("reminders.eventChannel"),
    timer: translate("diary.timer.title"),
  };
}

export function buildMessageNotification(
  message: Message,
  translate: Translate,
): LocalNotification {
  const headline = getHeadline(message, translate);
  // A notification title is truncated to one line, so a headline without details is used as the
  // body.
  const content = message.text
    ? { title: headline, body: stripMarkdown(message.text) }
    : { title: message.subject || translate("more.rows.plan"), body: headline };
  return { ...content, id: message.id, category: "message", rowId: message.id, occurrence: "" };
}

export function buildReminderNotifications(
  context: ActionContext,
  reminders: TimedReminder[],
): ScheduledNotification[] {
  const { tables, user } = context;
  const translate = createTranslator(user.locale);
  const { formatInlineDate, formatRelativeDate, formatRelativeDateTime } = createFormatters(user);

  function describeTask(
    task: Task,
    occurrence: string,
    today: CalendarDate,
    blockStartMs?: number,
  ): string {
    const datedTask = { ...task, ...findOccurrenceDates(task, occurrence, user.timeZone) };
    const { dueDate } = datedTask;
    const startMs = blockStartMs ?? getOwnTaskRange(datedTask, user.id)?.startMs;
    if (startMs !== undefined) {
      return formatRelativeDateTime(startMs, today);
    }
    return dueDate
      ? translate("reminders.due", { date: formatInlineDate(dueDate, today) })
      : translate("pickers.reminder.title");
  }

  function describeEvent(event: CalendarEvent, occurrence: string, today: CalendarDate): string {
    const startMs = Date.parse(occurrence || event.start);
    const time = event.allDay
      ? formatRelativeDate(getUtcDate(startMs), today)
      : formatRelativeDateTime(startMs, today);
    return compact([time, event.location]).join(" · ");
  }

  return reminders.flatMap(({ blockStartMs, ...reminder }) => {
    const { rowId, occurrence, triggerAtMs } = reminder;
    const row = tables.tasks.get(rowId) ?? tables.events.get(rowId);
    if (!row) {
      return [];
    }
    // "Today" and "Tomorrow" must be true on the day that the notification appears.
    const today = getDateInZone(triggerAtMs, user.timeZone);
    const body =
      "allDay" in row
        ? describeEvent(row, occurrence, today)
        : describeTask(row, occurrence, today, blockStartMs);
    const needsApp = listRemainingSubtasks(context, [rowId]).length > 0;
    return { ...reminder, id: `${rowId}-${triggerAtMs}`, title: row.title, body, needsApp };
  });
}
