import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import type { DiaryEntry } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { EstimateCard } from "./EstimateCard";

/** The cards are not virtualized, so their number is limited. Settling one reveals the next. */
const MAX_VISIBLE_CARDS = 10;

export function EstimateList({ entries }: { entries: readonly DiaryEntry[] }): ReactElement {
  const translate = useTranslate();
  const hiddenCount = entries.length - MAX_VISIBLE_CARDS;
  return (
    <View style={styles.list}>
      {entries.slice(0, MAX_VISIBLE_CARDS).map((entry) => (
        <EstimateCard key={entry.id} entry={entry} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {translate("estimates.more", { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, paddingBottom: spacing.sm } });
