import { sum } from "es-toolkit";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/buttons/Button";
import { LoggedTotal } from "@/features/diary/LoggedTotal";
import { TotalBar } from "@/features/diary/TotalBar";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { useTaskTotalItems } from "@/features/diary/use-task-total-items";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

/** With more bars, the entries would be outside the viewport. */
const PREVIEW_TASK_COUNT = 4;

export function DaySummary({ date }: { date: CalendarDate }): ReactElement {
  const translate = useTranslate();
  const { logged, planned } = usePeriodTime(date, 1);
  const items = useTaskTotalItems(logged);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const topLevelItems = items.filter((item) => !item.depth);
  const firstHiddenItem = isShowingAll ? undefined : topLevelItems[PREVIEW_TASK_COUNT];
  const visibleItems = firstHiddenItem ? items.slice(0, items.indexOf(firstHiddenItem)) : items;

  return (
    <>
      <LoggedTotal loggedMinutes={logged.totalMinutes} plannedMinutes={sum(planned.minutesByDay)} />
      {visibleItems.map((item) => (
        <TotalBar key={item.key} item={item} totalMinutes={logged.totalMinutes} />
      ))}
      {firstHiddenItem && (
        <Button
          variant="plain"
          size="small"
          label={translate("diary.showAllTotals", { count: topLevelItems.length })}
          onPress={() => setIsShowingAll(true)}
        />
      )}
    </>
  );
}
