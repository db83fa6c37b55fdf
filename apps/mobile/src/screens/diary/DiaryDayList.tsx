import { useScrollToTop } from "expo-router";
import { type ReactElement, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { usePullToRefresh } from "@/data/hooks/sync";
import { openNewEntry } from "@/features/navigation/open-entry";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { sizes } from "@/theme";

import { DaySummary } from "./DaySummary";
import { DiaryEntryRow } from "./DiaryEntryRow";
import { UnloggedItemList } from "./UnloggedItemList";
import { useDiaryDay } from "./use-diary-day";

/** The approximate number of rows that are visible below the summary. */
const INITIAL_ROW_COUNT = 6;

export function DiaryDayList({ date }: { date: CalendarDate }): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const { entries, overlappingEntryIds, unloggedItems } = useDiaryDay(date);
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  const header = (
    <>
      <DaySummary date={date} />
      <SectionHeader title={translate("diary.entries")} />
    </>
  );

  return (
    <FlatList
      {...pullToRefresh}
      ref={listRef}
      data={entries}
      {...LONG_LIST_PROPS}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={({ item }) => (
        <DiaryEntryRow entry={item} date={date} isOverlapping={overlappingEntryIds.has(item.id)} />
      )}
      ListHeaderComponent={entries.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon="time-outline"
          title={translate("diary.emptyTitle")}
          message={translate("diary.emptyMessage")}
          action={{ label: translate("diary.logTime"), onPress: () => openNewEntry(date) }}
          style={unloggedItems.length > 0 && styles.emptyAboveSuggestions}
        />
      }
      ListFooterComponent={
        unloggedItems.length > 0 ? <UnloggedItemList items={unloggedItems} /> : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: sizes.floatingButtonClearance },
  emptyAboveSuggestions: { flexGrow: 0 },
});
