import { sum } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { LoggedTotal } from "@/components/diary/LoggedTotal";
import { TotalBar } from "@/components/diary/TotalBar";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { useToday } from "@/data/clock";
import { usePullToRefresh } from "@/data/sync/hooks";
import { sumMinutesByDay } from "@/domain/diary/period";
import { getNearestPeriodDate, type ReportPeriod } from "@/domain/diary/report-period";
import { openNewEntry } from "@/features/diary/open-entry";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { useLocaleSettings, useTranslate } from "@/i18n";
import { listDates } from "@/lib/time";
import { spacing } from "@/theme";

import { DayChart } from "./DayChart";
import { type Grouping, GROUPINGS, useGroupedTotalItems } from "./use-grouped-total-items";

type PeriodReportProps = { period: ReportPeriod; header: ReactNode };

/** The chart and the totals of `period`, in a list that scrolls together with `header`. */
export function PeriodReport({ period, header }: PeriodReportProps): ReactElement {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const pullToRefresh = usePullToRefresh();
  const today = useToday();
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

  const listHeader = (
    <>
      {header}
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
    <FlatList
      {...pullToRefresh}
      data={items}
      renderItem={({ item }) => <TotalBar item={item} totalMinutes={logged.totalMinutes} />}
      ListHeaderComponent={listHeader}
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
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  groupings: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
