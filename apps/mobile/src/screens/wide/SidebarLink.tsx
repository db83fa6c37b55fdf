import { Link, router } from "expo-router";
import type { ReactElement } from "react";
import type { GestureResponderEvent } from "react-native";

import { useDismissToTab } from "@/platform/tab-navigation";

import type { LinkTarget } from "./destinations";
import { SidebarRow, type SidebarRowProps } from "./SidebarRow";

type SidebarLinkProps = SidebarRowProps & { target: LinkTarget };

export function SidebarLink({ target, onPress, ...rowProps }: SidebarLinkProps): ReactElement {
  const dismissToTab = useDismissToTab();

  function handlePress(event: GestureResponderEvent): void {
    onPress?.(event);
    // From a stack screen, the link itself would push a second set of tabs.
    if (target.isTab && router.canDismiss()) {
      event.preventDefault();
      dismissToTab(target.href);
    }
  }

  return (
    <Link asChild href={target.href}>
      <SidebarRow {...rowProps} onPress={handlePress} />
    </Link>
  );
}
