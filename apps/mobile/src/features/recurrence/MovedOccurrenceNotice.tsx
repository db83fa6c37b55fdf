import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Card } from "@/components/primitives/Card";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { moveSeriesToOccurrence } from "@/domain/recurrence/task-anchor";
import { getSeriesDates, getTaskOccurrenceDate } from "@/domain/recurrence/task-dates";
import type { Task } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { parseTimeRange } from "@/lib/time";
import { spacing } from "@/theme";

/** Says that only the current occurrence of `task` was moved, and offers to move its series too. */
export function MovedOccurrenceNotice({ task }: { task: Task }): ReactElement {
  const translate = useTranslate();
  const { formatLongDate, formatTimeRange } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const runAction = useRunAction();

  const seriesDates = getSeriesDates(task);
  const { scheduledStart, scheduledEnd } = seriesDates;
  const seriesDate = getTaskOccurrenceDate(seriesDates, timeZone);
  const usualTime = compact([
    seriesDate && formatLongDate(seriesDate),
    scheduledStart && scheduledEnd
      ? formatTimeRange(parseTimeRange(scheduledStart, scheduledEnd))
      : task.scheduledStart && translate("recurrence.moved.noTime"),
  ]).join(", ");

  function moveSeries(): Promise<unknown> {
    const undoMessage = translate("recurrence.moved.applied");
    return runAction((context) => moveSeriesToOccurrence(context, task.id), { undoMessage });
  }

  return (
    <Card isTinted style={styles.card}>
      <Icon name="repeat" color="primary" />
      <View style={styles.content}>
        <Text weight="semibold">{translate("recurrence.moved.title")}</Text>
        <Text variant="label" color="textSecondary">
          {translate("recurrence.moved.usualTime", { time: usualTime })}
        </Text>
        <Button
          label={translate("recurrence.moved.apply")}
          variant="surface"
          size="small"
          onPress={moveSeries}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  content: { flex: 1, gap: spacing.xxs },
  button: { alignSelf: "flex-start", marginTop: spacing.sm },
});
