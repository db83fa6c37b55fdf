import { sum } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ProgressPie } from "@/components/feedback/ProgressPie";
import { Card } from "@/components/primitives/Card";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import type { DayProgress } from "@/domain/schedule/day-progress";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

type DaySummaryCardProps = { date: CalendarDate; progress: DayProgress };

export function DaySummaryCard({
  date,
  progress: { doneCount, totalCount },
}: DaySummaryCardProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatLoggedDuration } = useFormatters();
  const styles = useStyles();
  const { logged, planned } = usePeriodTime(date, 1);
  const plannedMinutes = sum(planned.minutesByDay);
  const isFinished = doneCount === totalCount;

  return (
    <Card isTinted style={styles.card}>
      <View style={[styles.ring, isFinished && styles.filledRing]}>
        {isFinished ? (
          <Icon name="checkmark" size={sizes.iconLarge} color="onPrimary" />
        ) : (
          <ProgressPie progress={doneCount / totalCount} size={sizes.avatar} color="primary" />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="title">
          {totalCount > 0
            ? translate("closeDay.doneCount", { done: doneCount, total: totalCount })
            : translate("closeDay.noTasks")}
        </Text>
        <Text variant="label" color="textSecondary">
          {translate(plannedMinutes > 0 ? "closeDay.loggedOfPlanned" : "closeDay.logged", {
            logged: formatLoggedDuration(logged.minutes, logged.estimatedMinutes > 0),
            planned: formatDuration(plannedMinutes),
          })}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.xs,
    marginHorizontal: spacing.screen,
  },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: spacing.xxs,
    borderColor: colors.primary,
  },
  filledRing: { backgroundColor: colors.primary },
  texts: { flex: 1 },
}));
