import { sum } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { LoggedTotal } from "@/components/diary/LoggedTotal";
import { TotalBar } from "@/components/diary/TotalBar";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { StackScreen } from "@/components/ui/StackScreen";
import { useToday } from "@/data/clock";
import { usePullToRefresh } from "@/data/sync/hooks";
import { getNearestPeriodDate, getWeekPeriod, sumMinutesByDay } from "@/domain/diary";
import { openNewEntry } from "@/features/diary/open-entry";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { useLocaleSettings, useTranslate } from "@/i18n";
import { type CalendarDate, listDates } from "@/lib/time";
import { spacing } from "@/theme";

import { DayChart } from "./DayChart";
import { PeriodControls } from "./PeriodControls";
import { type Grouping, GROUPINGS, useGroupedTotalItems } from "./use-grouped-total-items";
import { useShareReport } from "./use-share-report";

export function ReportsScreen({ initialDate }: { initialDate?: CalendarDate }): ReactElement {
  const translate = useTranslate();
  const { timeZone, firstDayOfWeek } = useLocaleSettings();
  const pullToRefresh = usePullToRefresh();
  const shareReport = useShareReport();
  const today = useToday();
  const [period, setPeriod] = useState(getWeekPeriod(initialDate ?? today, firstDayOfWeek));
  const [grouping, setGrouping] = useState<Grouping>("task");

  const { startDate, dayCount } = period;
  const { logged, planned } = usePeriodTime(startDate, dayCount);
  const items = useGroupedTotalItems(logged, grouping);
  const plannedMinutes = sum(planned.minutesByDay);
  const loggedMinutesByDay = sumMinutesByDay(logged.intervals, startDate, dayCount, timeZone);
  const days = listDates(startDate, dayCount).map((date, index) => ({
    date,
    loggedMinutes: loggedMinutesByDay[index] ?? 0,
    plannedMinutes: planned.minutesByDay[index] ?? 0,
  }));
  const hasLoggedTime = logged.totalMinutes > 0;

  const header = (
    <>
      <PeriodControls period={period} today={today} onChange={setPeriod} />
      {(hasLoggedTime || plannedMinutes > 0) && (
        <>
          <LoggedTotal loggedMinutes={logged.totalMinutes} plannedMinutes={plannedMinutes} />
          <DayChart days={days} />
        </>
      )}
      {hasLoggedTime && (
        <ChipRow style={styles.groupings}>
          {GROUPINGS.map((value) => (
            <Chip
              key={value}
              label={translate(`reports.group.${value}`)}
              isSelected={value === grouping}
              onPress={() => setGrouping(value)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <StackScreen
      title={translate("reports.title")}
      actions={
        <IconButton
          icon="share-outline"
          label={translate("reports.share")}
          disabled={!hasLoggedTime}
          onPress={() => shareReport(period, logged)}
        />
      }
    >
      <FlatList
        {...pullToRefresh}
        data={items}
        renderItem={({ item }) => <TotalBar item={item} totalMinutes={logged.totalMinutes} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="stats-chart-outline"
            title={translate("reports.emptyTitle")}
            message={translate("reports.emptyMessage")}
            action={{
              label: translate("diary.logTime"),
              onPress: () => openNewEntry(getNearestPeriodDate(period, today)),
            }}
          />
        }
        contentContainerStyle={styles.content}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  groupings: { paddingTop: spacing.md },
});
