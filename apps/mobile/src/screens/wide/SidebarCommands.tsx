import { router, usePathname } from "expo-router";
import { type ReactElement, use } from "react";
import { View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useOpenQuickAdd } from "@/features/quick-add/QuickAddProvider";
import { useTranslate } from "@/i18n";
import { BrowserContext } from "@/platform/browser/browser-context";
import type { ShortcutName } from "@/platform/browser/shortcut-keys";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { SidebarRow } from "./SidebarRow";

export function SidebarCommands(): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const openQuickAdd = useOpenQuickAdd();
  const pathname = usePathname();
  return (
    <View style={styles.commands}>
      <SidebarRow
        icon="add-circle-outline"
        label={translate("quickAdd.title")}
        trailing={<ShortcutHint name="quickAdd" />}
        onPress={openQuickAdd}
      />
      <SidebarRow
        icon="search-outline"
        label={translate("common.search")}
        trailing={<ShortcutHint name="search" />}
        isActive={pathname === "/search"}
        onPress={() => router.navigate("/search")}
      />
    </View>
  );
}

function ShortcutHint({ name }: { name: ShortcutName }): ReactElement | null {
  const styles = useStyles();
  const label = use(BrowserContext)?.getShortcutLabel(name);
  if (!label) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.key}>
      {label}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  commands: {
    padding: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.separator,
  },
  key: {
    minWidth: sizes.icon,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
  },
}));
