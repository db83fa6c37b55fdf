import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import type { ImportResult } from "./use-file-import";

const ITEM_KINDS = [
  { kind: "tasks", icon: "checkmark-circle-outline" },
  { kind: "events", icon: "calendar-outline" },
  { kind: "contacts", icon: "person-outline" },
  { kind: "contexts", icon: "folder-outline" },
] as const;

export function ImportCountList({ counts }: Pick<ImportResult, "counts">): ReactElement {
  const translate = useTranslate();
  const { formatNumber } = useFormatters();

  return (
    <View style={styles.list}>
      {ITEM_KINDS.filter(({ kind }) => counts[kind] > 0).map(({ kind, icon }) => (
        <View key={kind} style={styles.row}>
          <Icon name={icon} color="primary" />
          <Text variant="headline" style={styles.text}>
            {translate(`imports.counts.${kind}`, {
              count: counts[kind],
              number: formatNumber(counts[kind]),
            })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flexShrink: 1 },
});
