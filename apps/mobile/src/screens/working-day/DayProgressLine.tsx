import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { Text } from "@/components/primitives/Text";
import type { DayProgress } from "@/domain/schedule/day-progress";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

type DayProgressLineProps = { progress: DayProgress; plannedMinutes: number };

export function DayProgressLine({
  progress: { doneCount, totalCount },
  plannedMinutes,
}: DayProgressLineProps): ReactElement | null {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  if (totalCount === 0 && plannedMinutes === 0) {
    return null;
  }

  return (
    <View style={styles.line}>
      {totalCount > 0 && (
        <>
          <Text variant="label" color="textSecondary">
            <Text variant="label" weight="semibold" color="primary">
              {translate("workingDay.doneCount", { done: doneCount, total: totalCount })}
            </Text>{" "}
            {translate("workingDay.done")}
          </Text>
          <ProgressBar
            progress={doneCount / totalCount}
            label={translate("workingDay.progress")}
            style={styles.bar}
          />
        </>
      )}
      {plannedMinutes > 0 && (
        <Text variant="label" color="textSecondary">
          {translate("workingDay.planned", { duration: formatDuration(plannedMinutes) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  bar: { flex: 1, minWidth: spacing.xl },
});
