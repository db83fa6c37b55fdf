import { router, usePathname } from "expo-router";
import { type ReactElement, use } from "react";
import { View } from "react-native";

import { KeyCaps } from "@/components/keyboard/KeyCaps";
import { openShortcutSheet } from "@/features/navigation/shortcut-sheet";
import { useOpenQuickAdd } from "@/features/quick-add/QuickAddProvider";
import { useTranslate } from "@/i18n";
import { BrowserContext } from "@/platform/browser/browser-context";
import { createThemedStyles, sizes, spacing } from "@/theme";

import { SidebarRow } from "./SidebarRow";

export function SidebarCommands(): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const openQuickAdd = useOpenQuickAdd();
  const pathname = usePathname();
  const hasKeyboard = use(BrowserContext)?.hasKeyboard();
  return (
    <View style={styles.commands}>
      <SidebarRow
        icon="add-circle-outline"
        label={translate("quickAdd.title")}
        trailing={hasKeyboard && <KeyCaps names={["quickAdd"]} />}
        onPress={openQuickAdd}
      />
      <SidebarRow
        icon="search-outline"
        label={translate("common.search")}
        trailing={hasKeyboard && <KeyCaps names={["search"]} />}
        isActive={pathname === "/search"}
        onPress={() => router.navigate("/search")}
      />
      {hasKeyboard && (
        <SidebarRow
          icon="help-circle-outline"
          label={translate("web.shortcuts.shortTitle")}
          trailing={<KeyCaps names={["help"]} />}
          onPress={openShortcutSheet}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  commands: {
    padding: spacing.sm,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.separator,
  },
}));
