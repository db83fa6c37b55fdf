import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { ScrollView, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import type { ItemFilter } from "@/domain/filters/filters";
import { LIST_TABS, type ListTab } from "@/domain/task-list/list-tabs";
import { useFormatters, useTranslate } from "@/i18n";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

import { useTabCounts } from "./use-tab-counts";

type ListTabsProps = { selectedTab: ListTab; filter: ItemFilter; onSelect: (tab: ListTab) => void };

/** The part of the preceding tabs that stays visible beside the selected one. */
const LEADING_WIDTH = 3 * sizes.touchTarget;

export function ListTabs({ selectedTab, filter, onSelect }: ListTabsProps): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const counts = useTabCounts(filter);
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<ListTab, number>());

  function scrollToTab(tab: ListTab, animated: boolean): void {
    const x = Math.max(0, (offsetsRef.current.get(tab) ?? 0) - LEADING_WIDTH);
    scrollRef.current?.scrollTo({ x, animated });
  }

  function handleLayout(tab: ListTab, offset: number): void {
    offsetsRef.current.set(tab, offset);
    if (tab === selectedTab) {
      scrollToTab(tab, false);
    }
  }

  const handleTabChange = useEffectEvent(scrollToTab);
  useEffect(() => handleTabChange(selectedTab, true), [selectedTab]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role="tablist" style={styles.tabs}>
        {LIST_TABS.map((tab) => {
          const isSelected = tab === selectedTab;
          const count = counts[tab] ?? 0;
          const color = isSelected ? "primary" : "textSecondary";
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) => handleLayout(tab, nativeEvent.layout.x)}
              onPress={() => onSelect(tab)}
              style={styles.tab}
            >
              <Text weight="medium" color={color}>
                {translate(`taskList.lists.${tab}`)}
                {count > 0 && (
                  <Text weight="regular" color={color}>{` ${formatNumber(count)}`}</Text>
                )}
              </Text>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const TAB_PADDING = spacing.sm;

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginBottom: spacing.xs,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.separator,
  },
  tabs: { flexDirection: "row", paddingHorizontal: spacing.xs },
  tab: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: TAB_PADDING,
  },
  indicator: {
    position: "absolute",
    right: TAB_PADDING,
    bottom: 0,
    left: TAB_PADDING,
    height: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
