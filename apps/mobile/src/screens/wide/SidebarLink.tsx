import { type Href, Link, router } from "expo-router";
import type { ReactElement } from "react";
import type { GestureResponderEvent } from "react-native";

import { dismissToTab } from "@/platform/tab-navigation";

import { SidebarRow, type SidebarRowProps } from "./SidebarRow";

type SidebarLinkProps = SidebarRowProps & { href: Href; isTab: boolean };

export function SidebarLink({ href, isTab, onPress, ...rowProps }: SidebarLinkProps): ReactElement {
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
