import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTable } from "@/data/hooks/rows";
import { listContextsWithOtherRate } from "@/domain/reports/rates";
import type { Statement } from "@/domain/reports/statement";
import { WarningNote } from "@/features/diary/WarningNote";
import { useTranslate } from "@/i18n";
import { spacing } from "@/theme";

/** The reasons why the total of `statement` may not be the one that the user means to bill. */
export function StatementWarnings({ statement }: { statement: Statement }): ReactElement[] {
  const translate = useTranslate();
  const names = listContextsWithOtherRate(useTable("contexts"), statement).map(({ name }) => name);
  const messages = compact([
    statement.overlappingEntryIds.size > 0 && translate("statement.overlap"),
    names.length > 0 &&
      translate("statement.otherRate", { count: names.length, names: names.join(", ") }),
  ]);
  return messages.map((message) => (
    <View key={message} style={styles.warning}>
      <WarningNote message={message} />
    </View>
  ));
}

const styles = StyleSheet.create({
  warning: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
