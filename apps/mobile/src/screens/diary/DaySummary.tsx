import { type ReactElement, useState } from "react";

import { LoggedTotal } from "@/components/diary/LoggedTotal";
import { TotalBar } from "@/components/diary/TotalBar";
import { Button } from "@/components/ui/Button";
import type { LoggedPeriod } from "@/domain/diary/period";
import { useTaskTotalItems } from "@/features/diary/use-task-total-items";
import { useTranslate } from "@/i18n";

/** More bars than this would push the entries off the screen. */
const PREVIEW_TASK_COUNT = 4;

export function DaySummary({
  logged,
  plannedMinutes,
}: {
  logged: LoggedPeriod;
  plannedMinutes: number;
}): ReactElement {
  const translate = useTranslate();
  const items = useTaskTotalItems(logged);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const topLevelItems = items.filter((item) => !item.depth);
  const firstHiddenItem = isShowingAll ? undefined : topLevelItems[PREVIEW_TASK_COUNT];
  const visibleItems = firstHiddenItem ? items.slice(0, items.indexOf(firstHiddenItem)) : items;

  return (
    <>
      <LoggedTotal loggedMinutes={logged.totalMinutes} plannedMinutes={plannedMinutes} />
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
