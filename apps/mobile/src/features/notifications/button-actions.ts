// What a button does while no screen is shown. Each action checks that the button still applies,
// so that a second press does not complete the next occurrence or stop another run.
import type { Account } from "@/data/account/account";
import { stopTimer } from "@/domain/diary/timer";
import {
  findLaterOccurrenceDate,
  findPendingRow,
  type ReminderSubject,
} from "@/domain/reminders/reminder";
import { completeTasks } from "@/domain/tasks/progress";
import type { NotificationResponse } from "@/platform/notifications/types";

import { snoozeReminder } from "./update-notifications";

export async function completeOccurrence(
  { commitAction }: Account,
  { rowId, occurrence }: Omit<ReminderSubject, "category">,
): Promise<void> {
  await commitAction((context) =>
    findPendingRow(context, { category: "task", rowId, occurrence })
      ? completeTasks(context, [rowId], {
          occurrenceDate: findLaterOccurrenceDate(context, { rowId, occurrence }),
        })
      : [],
  );
}

export async function applyNotificationButton(
  account: Account,
  { action, notification }: NotificationResponse,
): Promise<void> {
  const { category, rowId, occurrence } = notification;
  if (category === "timer") {
    await account.commitAction((context) =>
      context.user.timerStartedAt === occurrence ? stopTimer(context) : [],
    );
  } else if (action === "done") {
    await completeOccurrence(account, notification);
  } else if (category !== "message") {
    await snoozeReminder(account, { category, rowId, occurrence });
  }
}
