import { useDialog } from "@/components/dialogs/use-dialog";
import { useAccount } from "@/data/account/account-context";
import { findLoggedEntry } from "@/domain/diary/automatic-entries";
import { getEntryMinutes } from "@/domain/diary/entries";
import { findLongRun, stopForgottenTimer, stopTimer } from "@/domain/diary/timer";
import { useRunAction } from "@/features/actions/use-run-action";
import { getEntryOpener, openEntry } from "@/features/navigation/open-entry";
import { useFormatters, useTranslate } from "@/i18n";
import { getDateInZone } from "@/lib/time";

/**
 * Returns a function to call before an action that ends the timer. If the timer was probably
 * forgotten, it asks what to log and stops it. It resolves to false if the user cancels.
 */
export function useSettleLongRun(): () => Promise<boolean> {
  const translate = useTranslate();
  const { formatDate, formatDuration, formatTime } = useFormatters();
  const { store } = useAccount();
  const dialog = useDialog();
  const runAction = useRunAction();

  return async () => {
    const context = store.getActionContext();
    const run = findLongRun(context);
    if (!run) {
      return true;
    }

    const startMs = Date.parse(run.start);
    const duration = formatDuration(getEntryMinutes(run));
    const choice = await dialog.choose({
      title: translate("diary.longRun.title", { duration }),
      message: translate("diary.longRun.message", {
        date: formatDate(getDateInZone(startMs, context.user.timeZone)),
        time: formatTime(startMs),
      }),
      options: [
        { value: "setEnd", label: translate("diary.longRun.setEnd") },
        { value: "logAll", label: translate("diary.logDuration", { duration }) },
      ],
    });
    if (choice === "logAll") {
      await runAction((currentContext) => stopTimer(currentContext, { isConfirmed: true }), {
        undoMessage: translate("diary.logged", { duration }),
        getToastPressHandler: getEntryOpener,
      });
    } else if (choice === "setEnd") {
      const loggedEntry = findLoggedEntry((await runAction(stopForgottenTimer)) ?? []);
      if (loggedEntry) {
        openEntry(loggedEntry.entryId);
      }
    }
    return choice !== null;
  };
}
