import { sum } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/buttons/Button";
import { EstimateNotice } from "@/features/diary/EstimateNotice";
import { LoggedTotal } from "@/features/diary/LoggedTotal";
import { TotalBar } from "@/features/diary/TotalBar";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { useTaskTotalItems } from "@/features/diary/use-task-total-items";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { spacing } from "@/theme";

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
      <LoggedTotal logged={logged} plannedMinutes={sum(planned.minutesByDay)} />
      <EstimateNotice period={logged} style={styles.notice} />
      {visibleItems.map((item) => (
        <TotalBar key={item.key} item={item} totalMinutes={logged.minutes} />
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

const styles = StyleSheet.create({ notice: { marginBottom: spacing.sm } });
