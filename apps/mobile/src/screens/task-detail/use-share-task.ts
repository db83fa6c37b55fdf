import { compact } from "es-toolkit";
import { setStringAsync } from "expo-clipboard";

import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import { useToday } from "@/data/hooks/clock";
import type { Task } from "@/domain/tables/rows";
import { formatTaskText } from "@/domain/task-detail/task-text";
import { joinDateAndTime, useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { getDateInZone } from "@/lib/time";
import { canShareMessage, shareMessage } from "@/platform/share-message";

/** Returns a function that shares a task as text, or copies it where there is no share sheet. */
export function useShareTask(taskId: string): () => void {
  const translate = useTranslate();
  const { formatDate, formatTime } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const { showToast } = useToast();
  const { store } = useAccount();
  const today = useToday();

  function formatStart(startMs: number): string {
    return joinDateAndTime(
      formatDate(getDateInZone(startMs, timeZone), today),
      formatTime(startMs),
    );
  }

  function describeDates({ scheduledStart, dueDate }: Task): string {
    return compact([
      scheduledStart && formatStart(Date.parse(scheduledStart)),
      dueDate && translate("tasks.metadata.due", { date: formatDate(dueDate, today) }),
    ]).join(" · ");
  }

  async function shareTask(): Promise<void> {
    const { tables, user } = store.getActionContext();
    const text = formatTaskText(tables.tasks, taskId, { userId: user.id, describeDates });
    if (canShareMessage()) {
      return shareMessage(text);
    }
    const isCopied = await setStringAsync(text);
    showToast({ message: translate(isCopied ? "taskDetail.copied" : "errors.unknown") });
  }

  return () => void shareTask().catch(() => showToast({ message: translate("errors.unknown") }));
}
