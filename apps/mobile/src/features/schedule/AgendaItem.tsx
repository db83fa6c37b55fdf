import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RowSeparator } from "@/components/lists/RowSeparator";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useRow } from "@/data/hooks/rows";
import { useRejectedChanges } from "@/data/hooks/sync";
import { isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { TaskToggle } from "@/features/tasks/TaskToggle";
import { useLocalization } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { sizes, spacing } from "@/theme";

import { describeItem } from "./describe-item";
import { findItemRejection } from "./item-rejection";
import { ItemDot } from "./ItemDot";

type AgendaItemProps = {
  item: ScheduleItem;
  date: CalendarDate;
  onOpen: (item: ScheduleItem) => void;
};

/** Compared by value, because an edit to one item rebuilds all of the schedule. */
export const AgendaItem = memo(function AgendaItem({
  item,
  date,
  onOpen,
}: AgendaItemProps): ReactElement {
  const rejectedChange = findItemRejection(useRejectedChanges(), item);
  const isRejected = rejectedChange !== undefined;
  const calendarName = useRow("calendarSubscriptions", item.event?.subscriptionId)?.name;
  const { timeText, detailText, accessibleName } = describeItem(
    { item, date, isRejected, calendarName },
    useLocalization(),
  );
  const isDone = isItemDone(item);
  const { task } = item;

  return (
    <View style={styles.row}>
      <View style={styles.leading}>
        {task && !item.isFutureOccurrence ? (
          <TaskToggle task={task} />
        ) : (
          <ItemDot item={item} size={spacing.md} />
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
          {detailText ? `${timeText} · ${detailText}` : timeText}
        </Text>
        {rejectedChange && <RejectionReason change={rejectedChange} />}
      </Touchable>
      {rejectedChange && <RetryButton change={rejectedChange} />}
      <RowSeparator />
    </View>
  );
}, isEqual);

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
