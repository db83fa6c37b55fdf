import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AnimatedRows } from "@/components/lists/AnimatedRows";
import { useFrozenValue } from "@/components/lists/list-freeze";
import { RemovableRow } from "@/components/lists/RemovableRow";
import { Text } from "@/components/primitives/Text";
import type { DiaryEntry } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { EstimateCard } from "./EstimateCard";

/** The cards are not virtualized, so their number is limited. Resolving one reveals the next. */
const MAX_VISIBLE_CARDS = 10;

export function EstimateList({
  entries: currentEntries,
}: {
  entries: readonly DiaryEntry[];
}): ReactElement {
  const translate = useTranslate();
  const entries = useFrozenValue(currentEntries);
  const hiddenCount = entries.length - MAX_VISIBLE_CARDS;
  return (
    <View style={styles.list}>
      <AnimatedRows
        rows={entries.slice(0, MAX_VISIBLE_CARDS)}
        getKey={(entry) => entry.id}
        renderRow={(entry) => (
          <RemovableRow rowId={entry.id}>
            <EstimateCard entry={entry} />
          </RemovableRow>
        )}
      />
      {hiddenCount > 0 && (
        <Text variant="label" color="textSecondary" align="center">
          {translate("estimates.more", { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm, paddingBottom: spacing.sm } });
