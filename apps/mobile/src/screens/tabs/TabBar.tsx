import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";

import { DockedPanel } from "@/components/overlays/DockedPanel";
import { TimerBar } from "@/features/diary/TimerBar";
import { useUnreadCount } from "@/features/messages/use-unread-count";
import { createThemedStyles, sizes, spacing } from "@/theme";
import { useIsWideWindow } from "@/theme/window-size";

import { TabButton } from "./TabButton";
import { TABS } from "./tabs";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const hasSidebar = useIsWideWindow();
  const unreadCount = useUnreadCount();

  function selectRoute(key: string, name: string): void {
    // Lists listen for this event to scroll to their top.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  if (hasSidebar) {
    return (
      <DockedPanel style={[styles.dock, { paddingBottom: insets.bottom }]}>
        <TimerBar />
      </DockedPanel>
    );
  }
  return (
    <DockedPanel style={styles.dock}>
      <TimerBar />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            paddingBottom: insets.bottom,
            paddingLeft: insets.left + spacing.xs,
            paddingRight: insets.right + spacing.xs,
          },
        ]}
      >
        {TABS.map((tab) => {
          const route = state.routes.find(({ name }) => name === tab.routeName);
          return (
            route && (
              <TabButton
                key={route.key}
                tab={tab}
                isActive={route === state.routes[state.index]}
                unreadCount={tab.routeName === "more" ? unreadCount : 0}
                routeKey={route.key}
                onSelect={selectRoute}
              />
            )
          );
        })}
      </View>
    </DockedPanel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dock: { backgroundColor: colors.background },
  bar: {
    flexDirection: "row",
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
