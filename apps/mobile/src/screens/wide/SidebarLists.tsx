import type { ReactElement } from "react";

import { Text } from "@/components/primitives/Text";
import { LIST_TABS } from "@/domain/task-list/list-tabs";
import { GTD_LIST_ICONS } from "@/features/tasks/gtd-list-icons";
import { useFormatters, useTranslate } from "@/i18n";
import { useTabCounts } from "@/screens/tasks/use-tab-counts";
import { useTaskListSettings } from "@/screens/tasks/use-task-list-settings";

import type { Destination } from "./destinations";
import { SidebarLink } from "./SidebarLink";

type SidebarListsProps = { destination: Destination; isActive: boolean };

/** The Tasks destination, which shows all tasks, with the screen's other lists under it. */
export function SidebarLists({ destination, isActive }: SidebarListsProps): ReactElement[] {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();
  const { tab: selectedTab, selectTab, filter } = useTaskListSettings();
  const counts = useTabCounts(filter);
  const icons = {
    ...GTD_LIST_ICONS,
    all: destination.icon,
    upcoming: "calendar-number-outline",
  } as const;

  return LIST_TABS.map((tab) => {
    const count = counts[tab] ?? 0;
    const isTabActive = isActive && tab === selectedTab;
    return (
      <SidebarLink
        key={tab}
        target={destination}
        icon={icons[tab]}
        label={translate(tab === "all" ? destination.labelKey : `taskList.lists.${tab}`)}
        depth={tab === "all" ? 0 : 1}
        isActive={isTabActive}
        trailing={
          count > 0 && (
            <Text variant="caption" color={isTabActive ? "primary" : "textSecondary"} isTabular>
              {formatNumber(count)}
            </Text>
          )
        }
        onPress={tab === selectedTab ? undefined : () => selectTab(tab)}
      />
    );
  });
}
