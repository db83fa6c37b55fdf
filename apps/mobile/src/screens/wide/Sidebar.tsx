import { usePathname, useSegments } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AnimatedList } from "@/components/lists/AnimatedList";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { CountBadge } from "@/components/primitives/CountBadge";
import { Dot } from "@/components/primitives/Dot";
import { Logo } from "@/components/primitives/Logo";
import { Text } from "@/components/primitives/Text";
import { useTable } from "@/data/hooks/rows";
import { getContextTree } from "@/domain/contexts/context-tree";
import { useUnreadCount } from "@/features/messages/use-unread-count";
import { useTranslate } from "@/i18n";
import { createThemedStyles, sizes, spacing } from "@/theme";

import {
  findActiveDestination,
  PRIMARY_DESTINATIONS,
  SECONDARY_DESTINATIONS,
  type Destination,
} from "./destinations";
import { SidebarCommands } from "./SidebarCommands";
import { SidebarLink } from "./SidebarLink";
import { SidebarLists } from "./SidebarLists";

const LOGO_SIZE = 28;

export function Sidebar({ width }: { width: number }): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const contextNodes = getContextTree(useTable("contexts")).nodes;
  const unreadCount = useUnreadCount();
  const pathname = usePathname();

  const activeHref = findActiveDestination(segments)?.href;

  function renderDestination(destination: Destination): ReactElement {
    const { href, icon, labelKey } = destination;
    if (href === "/tasks") {
      return <SidebarLists key={href} destination={destination} isActive={href === activeHref} />;
    }
    return (
      <SidebarLink
        key={href}
        target={destination}
        icon={icon}
        label={translate(labelKey)}
        isActive={href === activeHref}
        trailing={href === "/messages" && <CountBadge count={unreadCount} />}
      />
    );
  }

  return (
    <View
      role="navigation"
      aria-label={translate("web.sidebar")}
      style={[styles.sidebar, { width, paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <View style={styles.brand}>
        <Logo size={LOGO_SIZE} />
        <Text variant="headline">Daybranch</Text>
      </View>
      <AnimatedList
        data={contextNodes}
        keyExtractor={({ row }) => row.id}
        renderItem={({ item: { row, depth } }) => (
          <SidebarLink
            target={{ href: `/context/${row.id}`, isTab: false }}
            leading={<Dot color={row.color} />}
            label={row.name}
            depth={depth}
            isActive={pathname === `/context/${row.id}`}
          />
        )}
        ListHeaderComponent={
          <>
            {PRIMARY_DESTINATIONS.map(renderDestination)}
            <View style={styles.secondary}>{SECONDARY_DESTINATIONS.map(renderDestination)}</View>
            {contextNodes.length > 0 && <SectionHeader title={translate("more.rows.contexts")} />}
          </>
        }
        contentContainerStyle={styles.list}
      />
      <SidebarCommands />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  sidebar: {
    borderRightWidth: sizes.hairline,
    borderRightColor: colors.separator,
    backgroundColor: isDark ? colors.surface : colors.controlBackground,
  },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  list: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  secondary: { paddingTop: spacing.lg },
}));
