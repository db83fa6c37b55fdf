import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CountBadge } from "@/components/primitives/CountBadge";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import type { Tab } from "./tabs";

type TabButtonProps = {
  tab: Tab;
  isActive: boolean;
  unreadCount: number;
  routeKey: string;
  onSelect: (routeKey: string, routeName: string) => void;
};

export const TabButton = memo(function TabButton({
  tab,
  isActive,
  unreadCount,
  routeKey,
  onSelect,
}: TabButtonProps): ReactElement {
  const translate = useTranslate();
  const label = translate(tab.labelKey);
  const color = isActive ? "primary" : "textSecondary";
  return (
    <Touchable
      role="tab"
      aria-label={translate("messages.labelWithUnread", { label, count: unreadCount })}
      aria-selected={isActive}
      // As in the system's tab bar, the label keeps its size and a long press magnifies it.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(routeKey, tab.routeName)}
      style={styles.button}
    >
      <Icon name={isActive ? tab.activeIcon : tab.icon} size={sizes.iconLarge} color={color} />
      <Text
        variant="micro"
        weight={isActive ? "semibold" : "medium"}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
});

// On a narrow screen, the longest label is wider than its button.
const MIN_LABEL_WIDTH = 76;

const styles = StyleSheet.create({
  label: { minWidth: MIN_LABEL_WIDTH, textAlign: "center" },
  badge: { position: "absolute", top: spacing.xxs, left: "50%", marginLeft: spacing.xs },
  button: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
});
