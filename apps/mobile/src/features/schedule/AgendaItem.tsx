import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TaskCheckbox } from "@/components/tasks/TaskCheckbox";
import { Dot } from "@/components/ui/Dot";
import { RowSeparator } from "@/components/ui/RowSeparator";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ScheduleItem } from "@/domain/schedule/items";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import type { CalendarDate } from "@/lib/time";
import { sizes, spacing } from "@/theme";

import { useItemAppearance } from "./use-item-appearance";
import { useItemRejection } from "./use-item-rejection";
import { useItemText } from "./use-item-text";

type AgendaItemProps = {
  item: ScheduleItem;
  date: CalendarDate;
  onOpen: (item: ScheduleItem) => void;
};

export function AgendaItem({ item, date, onOpen }: AgendaItemProps): ReactElement {
  const { toggleTask } = useTaskActions();
  const { fillColor, isDone } = useItemAppearance(item);
  const { timeText, accessibleName } = useItemText(item, date);
  const rejectedChange = useItemRejection(item);
  const { task, event } = item;

  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        {task ? (
          <TaskCheckbox task={task} onPress={() => toggleTask(task)} />
        ) : (
          <Dot color={fillColor} size={spacing.md} />
        )}
      </View>
      <Touchable aria-label={accessibleName} onPress={() => onOpen(item)} style={styles.body}>
        <Text
          variant="row"
          color={isDone ? "textSecondary" : "textPrimary"}
          isStruck={isDone}
          numberOfLines={2}
        >
          {item.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {event?.location ? `${timeText} · ${event.location}` : timeText}
        </Text>
        {rejectedChange && <RejectionReason change={rejectedChange} />}
      </Touchable>
      {rejectedChange && <RetryButton change={rejectedChange} />}
      <RowSeparator />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.xs + sizes.hairline },
  leading: { width: sizes.touchTarget, alignItems: "center" },
  body: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.xxs,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
    paddingRight: spacing.screen,
  },
});
