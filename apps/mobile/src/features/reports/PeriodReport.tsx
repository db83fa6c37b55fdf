import { sum } from "es-toolkit";
import { type ReactElement, type ReactNode, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useDeferredRows } from "@/components/lists/use-deferred-rows";
import { useToday } from "@/data/hooks/clock";
import { usePullToRefresh } from "@/data/hooks/sync";
import { sumMinutesByDay } from "@/domain/diary/period";
import type { ReportFilter } from "@/domain/reports/report-filter";
import { getNearestPeriodDate, type ReportPeriod } from "@/domain/reports/report-period";
import { LoggedTotal } from "@/features/diary/LoggedTotal";
import { TotalBar } from "@/features/diary/TotalBar";
import { openNewEntry } from "@/features/navigation/open-entry";
import { useLocaleSettings, useTranslate } from "@/i18n";
import { listDates } from "@/lib/time";
import { spacing } from "@/theme";

import { DayChart } from "./DayChart";
import { type Grouping, GROUPINGS, useGroupedTotalItems } from "./use-grouped-total-items";
import { useReportTime } from "./use-report-time";

type PeriodReportProps = {
  period: ReportPeriod;
  header: ReactNode;
  filter?: ReportFilter;
  /** Makes the total of each context and contact pressable. */
  onFilter?: (filter: ReportFilter) => void;
};

/** The approximate number of rows that are visible below the chart. */
const INITIAL_ROW_COUNT = 7;

/** The chart and the totals of `period`, in a list that scrolls together with `header`. */
export function PeriodReport({
  period,
  header,
  filter,
  onFilter,
}: PeriodReportProps): ReactElement {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const pullToRefresh = usePullToRefresh();
  const today = useToday();
  const [grouping, setGrouping] = useState<Grouping>("task");

  const { startDate, dayCount } = period;
  const { logged, plannedMinutesByDay } = useReportTime(period, filter);
  const items = useGroupedTotalItems(logged, grouping, onFilter);
  const rows = useDeferredRows(items, INITIAL_ROW_COUNT, `${startDate}/${dayCount}`);
  const plannedMinutes = sum(plannedMinutesByDay);
  const loggedMinutesByDay = sumMinutesByDay(logged.intervals, startDate, dayCount, timeZone);
  const days = listDates(startDate, dayCount).map((date, index) => ({
    date,
    loggedMinutes: loggedMinutesByDay[index] ?? 0,
    plannedMinutes: plannedMinutesByDay[index] ?? 0,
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
      data={rows}
      // A bar has no state, so another period reuses its views.
      keyExtractor={(_item, index) => String(index)}
      {...LONG_LIST_PROPS}
      initialNumToRender={INITIAL_ROW_COUNT}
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
