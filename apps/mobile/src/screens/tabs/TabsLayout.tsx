import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TAB_BACK_BEHAVIOR } from "@/platform/tab-navigation";

import { TabBar } from "./TabBar";
import { TabContent } from "./TabContent";

/** Mounts before its first selection, which then only has to show it. */
const PRELOADED_TAB = "tasks";

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior={TAB_BACK_BEHAVIOR}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, lazy: route.name !== PRELOADED_TAB })}
      screenLayout={({ children, route }) => (
        <TabContent routeName={route.name}>{children}</TabContent>
      )}
    />
  );
}
