import { Link, router } from "expo-router";
import type { ReactElement } from "react";
import type { GestureResponderEvent } from "react-native";

import { useDismissToTab } from "@/platform/tab-navigation";

import type { LinkTarget } from "./destinations";
import { SidebarRow, type SidebarRowProps } from "./SidebarRow";

export function SidebarLink(props: SidebarRowProps & LinkTarget): ReactElement {
  const { href, isTab, onPress, ...rowProps } = props;
  const dismissToTab = useDismissToTab();

  function handlePress(event: GestureResponderEvent): void {
    onPress?.(event);
    // From a stack screen, the link itself would push a second set of tabs.
    if (isTab && router.canDismiss()) {
      event.preventDefault();
      dismissToTab(href);
    }
  }

  return (
    <Link asChild href={href}>
      <SidebarRow {...rowProps} onPress={handlePress} />
    </Link>
  );
}
