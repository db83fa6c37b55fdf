import type { Href } from "expo-router";

import type { IconName } from "@/components/primitives/Icon";
import type { MessageKey } from "@/i18n";
import type { TabHref } from "@/platform/tab-navigation";

export type LinkTarget =
  { isTab: true; href: TabHref } | { isTab: false; href: Extract<Href, string> };

export type Destination = LinkTarget & {
  labelKey: MessageKey;
  icon: IconName;
  /** The first path segment of each screen on which the destination is marked as active. */
  segments: string[];
};

export const PRIMARY_DESTINATIONS: Destination[] = [
  {
    href: "/",
    labelKey: "more.tabs.workingDay",
    icon: "sunny-outline",
    isTab: true,
    segments: ["", "close-day"],
  },
  {
    href: "/tasks",
    labelKey: "more.tabs.tasks",
    icon: "list-outline",
    isTab: true,
    segments: ["tasks", "task"],
  },
  {
    href: "/calendar",
    labelKey: "more.tabs.calendar",
    icon: "calendar-outline",
    isTab: true,
    segments: ["calendar", "event"],
  },
  {
    href: "/diary",
    labelKey: "more.tabs.diary",
    icon: "time-outline",
    isTab: true,
    segments: ["diary", "diary-entry"],
  },
  {
    href: "/reports",
    labelKey: "reports.title",
    icon: "stats-chart-outline",
    isTab: false,
    segments: ["reports", "statement"],
  },
];

export const SECONDARY_DESTINATIONS: Destination[] = [
  {
    href: "/contacts",
    labelKey: "more.rows.contacts",
    icon: "person-outline",
    isTab: false,
    segments: ["contacts", "contact"],
  },
  {
    href: "/files",
    labelKey: "more.rows.files",
    icon: "document-outline",
    isTab: false,
    segments: ["files", "file"],
  },
  {
    href: "/team",
    labelKey: "more.rows.team",
    icon: "people-outline",
    isTab: false,
    segments: ["team"],
  },
  {
    href: "/messages",
    labelKey: "more.rows.messages",
    icon: "chatbubbles-outline",
    isTab: false,
    segments: ["messages"],
  },
  {
    href: "/more",
    labelKey: "more.tabs.more",
    icon: "grid-outline",
    isTab: true,
    segments: [
      "more",
      "contexts",
      "review",
      "plan",
      "settings",
      "trash",
      "sync-status",
      "import",
      "export",
      "tips",
    ],
  },
];

/** `routeSegments` are the router's, groups such as "(tabs)" included. */
export function findActiveDestination(routeSegments: string[]): Destination | undefined {
  const firstSegment = routeSegments.find((segment) => !segment.startsWith("(")) ?? "";
  return [...PRIMARY_DESTINATIONS, ...SECONDARY_DESTINATIONS].find(({ segments }) =>
    segments.includes(firstSegment),
  );
}
