import type { IconName } from "@/components/primitives/Icon";
import type { MessageKey } from "@/i18n";

export type Tab = { routeName: string; labelKey: MessageKey; icon: IconName; activeIcon: IconName };

export const TABS: readonly Tab[] = [
  {
    routeName: "index",
    labelKey: "more.tabs.workingDay",
    icon: "sunny-outline",
    activeIcon: "sunny",
  },
  { routeName: "tasks", labelKey: "more.tabs.tasks", icon: "list-outline", activeIcon: "list" },
  {
    routeName: "calendar",
    labelKey: "more.tabs.calendar",
    icon: "calendar-outline",
    activeIcon: "calendar",
  },
  { routeName: "diary", labelKey: "more.tabs.diary", icon: "time-outline", activeIcon: "time" },
  { routeName: "more", labelKey: "more.tabs.more", icon: "grid-outline", activeIcon: "grid" },
];
