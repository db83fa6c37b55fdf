import { sumBy } from "es-toolkit";

import type { ScheduleItem } from "@/domain/schedule/items";
import { logPlannedItems } from "@/domain/schedule/planned-time";
import { useRunAction } from "@/features/actions/use-run-action";
import { useFormatters, useTranslate } from "@/i18n";
import { MS_PER_MINUTE } from "@/lib/time";

/** Returns a function that writes a diary entry for each block or event, under one Undo. */
export function useLogItems(): (items: readonly ScheduleItem[]) => void {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const runAction = useRunAction();
  return (items) => {
    const minutes = sumBy(items, (item) => item.endMs - item.startMs) / MS_PER_MINUTE;
    void runAction((context) => logPlannedItems(context, items), {
      undoMessage: translate("diary.logged", { duration: formatDuration(minutes) }),
    });
  };
}
