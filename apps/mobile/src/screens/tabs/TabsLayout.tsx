import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { TabBar } from "./TabBar";

export function TabsLayout(): ReactElement {
  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}
