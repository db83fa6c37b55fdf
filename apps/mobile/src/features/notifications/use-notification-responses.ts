import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import { useGetTables } from "@/data/hooks/rows";
import { markMessageRead } from "@/domain/messages/messages";
import { findLaterOccurrenceDate, type ReminderSubject } from "@/domain/reminders/reminder";
import { SNOOZE_MINUTES } from "@/domain/reminders/upcoming";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTimerActions } from "@/features/diary/use-timer-actions";
import { useOpenMessage } from "@/features/messages/use-open-message";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useTranslate } from "@/i18n";
import type { NotificationResponse } from "@/platform/notifications/types";
import { useServices } from "@/services/provider";

import { getReminderContext, isObsolete, snoozeReminder } from "./update-notifications";

/** Handles a press on a notification or on one of its buttons. */
export function useNotificationResponses(): void {
  const account = useAccount();
  const { push } = useServices();
  const translate = useTranslate();
  const { showToast } = useToast();
  const getTables = useGetTables();
  const runAction = useRunAction();
  const openTask = useOpenTask();
  const openMessageTarget = useOpenMessage();
  const { completeTasks } = useTaskActions();
  const { stopTimer } = useTimerActions();

  async function openMessage(messageId: string): Promise<void> {
    // The app may have terminated before persisting the pull that contained the message.
    if (!getTables().messages.has(messageId)) {
      await account.engine.requestSync();
    }
    const message = getTables().messages.get(messageId);
    if (!message || !openMessageTarget(message)) {
      router.navigate("/messages");
    }
    await runAction((context) => markMessageRead(context, messageId));
  }

  function openSubject({ category, rowId, occurrence }: ReminderSubject): void {
    if (category === "task") {
      openTask(rowId);
    } else {
      const params = { id: rowId, occurrenceStart: occurrence || undefined };
      router.push({ pathname: "/event/[id]", params });
    }
  }

  function handleReminder(action: NotificationResponse["action"], subject: ReminderSubject): void {
    if (action === "open") {
      openSubject(subject);
    } else if (action === "done") {
      const occurrenceDate = findLaterOccurrenceDate(getReminderContext(account), subject);
      void completeTasks([subject.rowId], occurrenceDate);
    } else {
      void snoozeReminder(account, subject);
      showToast({ message: translate("reminders.snoozed", { minutes: SNOOZE_MINUTES }) });
    }
  }

  const handleResponse = useEffectEvent(({ action, notification }: NotificationResponse) => {
    const { category, rowId, occurrence } = notification;
    if (category === "message") {
      void openMessage(rowId);
    } else if (action !== "open" && isObsolete(getReminderContext(account), notification)) {
      // Done on an old notification must not complete a repeating task's next occurrence.
      showToast({ message: translate("reminders.outdated") });
    } else if (category !== "timer") {
      handleReminder(action, { category, rowId, occurrence });
    } else if (action === "stop") {
      stopTimer();
    } else {
      router.navigate("/diary");
    }
  });

  useEffect(() => push.onReceive((response) => handleResponse(response)), [push]);
}
