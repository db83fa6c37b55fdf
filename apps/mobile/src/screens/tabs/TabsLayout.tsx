import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TAB_BACK_BEHAVIOR } from "@/platform/tab-navigation";

import { TabBar } from "./TabBar";
import { TabContent } from "./TabContent";

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior={TAB_BACK_BEHAVIOR}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, route }) => (
        <TabContent routeName={route.name}>{children}</TabContent>
      )}
    />
  );
}
