import type { ActionContext } from "@/domain/changes/changes";
import { findTimerTitle } from "@/domain/diary/timer";
import { createFormatters, createTranslator } from "@/i18n";
import type { RunningTimer } from "@/platform/timer-display/types";

/** Returns what is shown of the timer outside the app, or null if none runs. */
export function describeRunningTimer({ tables, user }: ActionContext): RunningTimer | null {
  if (!user.timerStartedAt) {
    return null;
  }
  const translate = createTranslator(user.locale);
  const time = createFormatters(user).formatTime(Date.parse(user.timerStartedAt));
  return {
    title: findTimerTitle({ tables, user }) ?? translate("diary.timer.title"),
    caption: translate("widgets.timerSince", { time }),
    startedAt: user.timerStartedAt,
  };
}
