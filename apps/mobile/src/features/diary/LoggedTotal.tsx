import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

type LoggedTotalProps = { loggedMinutes: number; plannedMinutes: number };

export function LoggedTotal({ loggedMinutes, plannedMinutes }: LoggedTotalProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  // The planned time is omitted once exceeded: "9 h of 4 h planned" looks like an error.
  const plannedKey = loggedMinutes > plannedMinutes ? "workingDay.planned" : "diary.ofPlanned";
  return (
    <View accessible style={styles.row}>
      <Text variant="largeTitle">{formatDuration(loggedMinutes)}</Text>
      {plannedMinutes > 0 && (
        <Text variant="label" color="textSecondary">
          {translate(plannedKey, { duration: formatDuration(plannedMinutes) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
});
