import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { KeyCaps } from "@/components/keyboard/KeyCaps";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Sheet } from "@/components/overlays/Sheet";
import { Text } from "@/components/primitives/Text";
import { closeShortcutSheet, useShortcutSheetState } from "@/features/navigation/shortcut-sheet";
import { type MessageKey, useTranslate } from "@/i18n";
import type { ShortcutName } from "@/platform/browser/shortcut-keys";
import { sizes, spacing } from "@/theme";
import { useIsWideWindow } from "@/theme/window-size";

type ShortcutSection = {
  titleKey: MessageKey;
  entries: [labelKey: MessageKey, ...names: ShortcutName[]][];
};

const SECTIONS: ShortcutSection[] = [
  {
    titleKey: "web.shortcuts.general",
    entries: [
      ["quickAdd.title", "quickAdd"],
      ["web.shortcuts.newItem", "newItem"],
      ["common.search", "search"],
      ["common.undo", "undo"],
      ["web.shortcuts.close", "close"],
      ["web.shortcuts.help", "help"],
    ],
  },
  {
    titleKey: "web.shortcuts.lists",
    entries: [
      ["web.shortcuts.navigate", "previousRow", "nextRow"],
      ["web.shortcuts.open", "open"],
      ["tasks.complete", "complete"],
      ["web.shortcuts.tomorrow", "tomorrow"],
      ["pickers.priority.title", "priority"],
      ["web.shortcuts.timer", "timer"],
      ["web.shortcuts.menu", "menu"],
      ["common.delete", "delete"],
    ],
  },
  {
    titleKey: "web.shortcuts.tasks",
    entries: [
      ["taskList.selection.start", "select"],
      ["web.shortcuts.extend", "selectPrevious", "selectNext"],
      ["web.shortcuts.collapse", "collapse", "expand"],
      ["web.shortcuts.indent", "outdent", "indent"],
      ["web.shortcuts.move", "moveUp", "moveDown"],
    ],
  },
];

export function ShortcutSheet(): ReactElement {
  const translate = useTranslate();
  const isWide = useIsWideWindow();
  const { isOpen } = useShortcutSheetState();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeShortcutSheet}
      title={translate("web.shortcuts.title")}
      action={{ label: translate("common.done"), onPress: closeShortcutSheet }}
    >
      {SECTIONS.map(({ titleKey, entries }) => (
        <View key={titleKey}>
          <SectionHeader title={translate(titleKey)} />
          <View role="list" style={styles.entries}>
            {entries.map(([labelKey, ...names]) => (
              <View
                key={labelKey}
                role="listitem"
                style={[styles.entry, isWide && styles.halfWidth]}
              >
                <Text style={styles.label}>{translate(labelKey)}</Text>
                <KeyCaps names={names} />
              </View>
            ))}
          </View>
        </View>
      ))}
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {translate("web.shortcuts.mouseHint")}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: "row", flexWrap: "wrap" },
  entry: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    width: "100%",
    minHeight: sizes.chip,
    paddingHorizontal: spacing.screen,
  },
  halfWidth: { width: "50%" },
  label: { flex: 1 },
  hint: { padding: spacing.screen, paddingBottom: spacing.sm },
});
