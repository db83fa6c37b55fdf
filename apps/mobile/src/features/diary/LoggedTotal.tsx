import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/primitives/Text";
import type { LoggedTime } from "@/domain/reports/logged-time";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

type LoggedTotalProps = { logged: LoggedTime; plannedMinutes: number };

export function LoggedTotal({ logged, plannedMinutes }: LoggedTotalProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatLoggedDuration } = useFormatters();
  // The planned time is omitted once exceeded: "9 h of 4 h planned" looks like an error.
  const plannedKey = logged.minutes > plannedMinutes ? "workingDay.planned" : "diary.ofPlanned";
  return (
    <View accessible style={styles.row}>
      <Text variant="largeTitle">
        {formatLoggedDuration(logged.minutes, logged.estimatedMinutes > 0)}
      </Text>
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
