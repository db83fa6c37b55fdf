import { type ReactElement, useState } from "react";

import { NoSearchResults } from "@/components/feedback/NoSearchResults";
import { ScreenSectionList } from "@/components/layout/ScreenSectionList";
import { LONG_LIST_PROPS } from "@/components/lists/long-list";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { type SearchedTableName, searchTables } from "@/domain/search/search";
import { useFormatters, useTranslate } from "@/i18n";
import { createThemedStyles } from "@/theme";

import { RESULT_COMPONENTS } from "./result-components";

const SECTION_ORDER: SearchedTableName[] = ["tasks", "contacts", "files", "events", "diaryEntries"];
const COLLAPSED_ROW_COUNT = 8;

export function SearchResultList({ query }: { query: string }): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const user = useCurrentUser();
  const nowMs = useNowMs();
  const tables = useTableSelector((allTables) => allTables);
  const [expandedTable, setExpandedTable] = useState<SearchedTableName | null>(null);

  const limit = expandedTable === null ? COLLAPSED_ROW_COUNT : Infinity;
  const results = searchTables(tables, { userId: user.id, query, limit, nowMs });
  const sections = SECTION_ORDER.filter((table) => results[table].totalCount > 0).map((table) => {
    const rows: { id: string }[] = results[table].rows;
    const { totalCount } = results[table];
    const isCollapsible = totalCount > COLLAPSED_ROW_COUNT;
    const isCollapsed = isCollapsible && table !== expandedTable;
    const toggle = {
      label: translate(isCollapsed ? "search.showAll" : "search.showFewer"),
      onPress: () => setExpandedTable(isCollapsed ? table : null),
    };
    return {
      key: table,
      title: `${translate(`search.tables.${table}`)} · ${formatNumber(totalCount)}`,
      action: isCollapsible ? toggle : undefined,
      data: isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows,
      Result: RESULT_COMPONENTS[table],
    };
  });

  if (sections.length === 0) {
    return <NoSearchResults query={query} message={translate("search.noResultsMessage")} />;
  }
  return (
    <ScreenSectionList
      contentKey={query}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      sections={sections}
      renderHeader={(section) => (
        <SectionHeader title={section.title} action={section.action} style={styles.header} />
      )}
      {...LONG_LIST_PROPS}
      renderRow={({ id }, { Result }) => <Result rowId={id} query={query} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.background },
}));
