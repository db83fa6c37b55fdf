import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/primitives/Badge";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import type { ImportChange } from "./import-changes";

const ICONS = {
  tasks: "checkmark-circle-outline",
  events: "calendar-outline",
  contacts: "person-outline",
  diaryEntries: "time-outline",
  contexts: "folder-outline",
  comments: "chatbubble-outline",
  files: "document-outline",
  settings: "settings-outline",
} as const;
const COLORS = { added: "primary", updated: "blue", removed: "rose" } as const;

export function ImportChangeList({ changes }: { changes: ImportChange[] }): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.list}>
      {changes.map(({ action, kind, count }) => (
        <View key={`${action}-${kind}`} accessible style={styles.row}>
          <Icon name={ICONS[kind]} color={COLORS[action]} />
          <Text variant="headline" style={styles.text}>
            {translate(`imports.counts.${kind}`, { count, number: formatNumber(count) })}
          </Text>
          <Badge label={translate(`imports.actions.${action}`)} color={COLORS[action]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
