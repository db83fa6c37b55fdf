import { xor } from "es-toolkit";
import { useScrollToTop } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import { type FlatList, StyleSheet } from "react-native";

import { EmptyState } from "@/components/feedback/EmptyState";
import { AnimatedList } from "@/components/lists/AnimatedList";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { usePullToRefresh } from "@/data/hooks/sync";
import type { DayLine } from "@/domain/diary/day-lines";
import { openNewEntry } from "@/features/navigation/open-entry";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { sizes } from "@/theme";

import { CompletionGroupRow } from "./CompletionGroupRow";
import { DaySummary } from "./DaySummary";
import { DiaryEntryRow } from "./DiaryEntryRow";
import { UnloggedItemList } from "./UnloggedItemList";
import { useDiaryDay } from "./use-diary-day";

/** The approximate number of rows that are visible below the summary. */
const INITIAL_ROW_COUNT = 6;

export function DiaryDayList({ date }: { date: CalendarDate }): ReactElement {
  const translate = useTranslate();
  const pullToRefresh = usePullToRefresh();
  const { lines, overlappingEntryIds, unloggedItems } = useDiaryDay(date);
  const hasUnloggedItems =
    unloggedItems.spentItems.length + unloggedItems.uncertainItems.length > 0;
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const visibleLines = lines.flatMap((line): DayLine[] =>
    "entries" in line && expandedIds.includes(line.id) ? [line, ...line.entries] : [line],
  );

  function renderLine({ item: line }: { item: DayLine }): ReactElement {
    return "entries" in line ? (
      <CompletionGroupRow
        group={line}
        date={date}
        isExpanded={expandedIds.includes(line.id)}
        onPress={() => setExpandedIds(xor(expandedIds, [line.id]))}
      />
    ) : (
      <DiaryEntryRow entry={line} date={date} isOverlapping={overlappingEntryIds.has(line.id)} />
    );
  }
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  const header = (
    <>
      <DaySummary date={date} />
      <SectionHeader title={translate("diary.entries")} />
    </>
  );

  return (
    <AnimatedList
      {...pullToRefresh}
      ref={listRef}
      data={visibleLines}
      {...LONG_LIST_PROPS}
      initialNumToRender={INITIAL_ROW_COUNT}
      renderItem={renderLine}
      ListHeaderComponent={lines.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon="time-outline"
          title={translate("diary.emptyTitle")}
          message={translate("diary.emptyMessage")}
          action={{ label: translate("diary.logTime"), onPress: () => openNewEntry(date) }}
          style={hasUnloggedItems && styles.emptyAboveSuggestions}
        />
      }
      ListFooterComponent={<UnloggedItemList {...unloggedItems} />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, `touchAction` passes horizontal touches through to `PeriodSwipe`.
  content: { touchAction: "pan-y", flexGrow: 1, paddingBottom: sizes.floatingButtonClearance },
  emptyAboveSuggestions: { flexGrow: 0 },
});
