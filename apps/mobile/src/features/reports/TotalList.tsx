import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScreenFlatList } from "@/components/layout/ScreenFlatList";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { useDeferredRows } from "@/components/lists/use-deferred-rows";
import { useToday } from "@/data/hooks/clock";
import { usePullToRefresh } from "@/data/hooks/sync";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import { getNearestPeriodDate, type ReportPeriod } from "@/domain/reports/report-period";
import { TotalBar } from "@/features/diary/TotalBar";
import { openNewEntry } from "@/features/navigation/open-entry";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import {
  type Grouping,
  GROUPINGS,
  type TotalListOptions,
  useGroupedTotalItems,
} from "./use-grouped-total-items";

type TotalListProps = TotalListOptions & {
  period: ReportPeriod;
  logged: LoggedPeriod;
  header: ReactNode;
  footer?: ReactElement | null;
  initialGrouping?: Grouping;
};

/** The approximate number of rows that are visible below the header. */
const INITIAL_ROW_COUNT = 7;

/** The totals of `logged` by a chosen grouping, in a list that scrolls together with `header`. */
export function TotalList({
  period,
  logged,
  header,
  footer,
  initialGrouping = "task",
  ...options
}: TotalListProps): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const today = useToday();
  const [chosenGrouping, setGrouping] = useState(initialGrouping);
  const isContactReport = options.filter?.field === "contactId";
  const hasSharedTime = logged.intervals.some((interval) => interval.teammate !== null);
  const groupings = GROUPINGS.filter(
    (value) => (value !== "contact" || !isContactReport) && (value !== "person" || hasSharedTime),
  );
  const grouping = groupings.includes(chosenGrouping) ? chosenGrouping : "task";
  const items = useGroupedTotalItems(logged, grouping, options);
  const periodKey = `${period.startDate}/${period.dayCount}`;
  const rows = useDeferredRows(items, INITIAL_ROW_COUNT, periodKey);

  const listHeader = (
    <>
      {header}
      {logged.minutes > 0 && (
        <ChipRow style={styles.groupings}>
          {groupings.map((value) => (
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
    <ScreenFlatList
      {...pullToRefresh}
      data={rows}
      contentKey={JSON.stringify([periodKey, grouping, rows.length < items.length])}
      {...LONG_LIST_PROPS}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={({ item }) => <TotalBar item={item} totalMinutes={logged.minutes} />}
      ListHeaderComponent={listHeader}
      ListFooterComponent={footer}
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
  groupings: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
