import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import type { Tab } from "./tabs";

type TabButtonProps = { tab: Tab; isActive: boolean; onPress: () => void };

export function TabButton({ tab, isActive, onPress }: TabButtonProps): ReactElement {
  const translate = useTranslate();
  const label = translate(tab.labelKey);
  const color = isActive ? "primary" : "textSecondary";
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      // As in the system's tab bar, the label keeps its size and a long press magnifies it.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={isActive ? tab.activeIcon : tab.icon} size={sizes.iconLarge} color={color} />
      <Text
        variant="micro"
        weight={isActive ? "semibold" : "medium"}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

// Five of these fit a 320-point screen and leave room for one longer label.
const MIN_BUTTON_WIDTH = 62;

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_BUTTON_WIDTH,
    height: sizes.tabBar,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
});
