import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AnimatedList } from "@/components/lists/AnimatedList";
import { useSheetValue } from "@/components/overlays/use-sheet-value";
import { Dot } from "@/components/primitives/Dot";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { listUnscheduledTasks } from "@/domain/schedule/working-day";
import type { Task } from "@/domain/tables/rows";
import { TaskScheduleSheet } from "@/features/schedule/TaskScheduleSheet";
import { DraggableTask } from "@/features/tasks/DraggableTask";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { createThemedStyles, getPriorityColor, radius, sizes, spacing, useTheme } from "@/theme";

type UnscheduledTrayProps = {
  selectedDate: CalendarDate;
  today: CalendarDate;
  matchesTask: (task: Task) => boolean;
};

/** Rendered above the week view, so that the Undo toast of a drop cannot cover the next task. */
export function UnscheduledTray({
  selectedDate,
  today,
  matchesTask,
}: UnscheduledTrayProps): ReactElement {
  const translate = useTranslate();
  const styles = useStyles();
  const user = useCurrentUser();
  const { value: pickerTask, openSheet: openPicker, sheetProps } = useSheetValue<Task>();
  const allTasks = useTable("tasks");
  const events = useTable("events");
  const tasks = listUnscheduledTasks(allTasks, events, user.id, user.timeZone, today).filter(
    matchesTask,
  );

  return (
    <View style={styles.tray}>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {translate(tasks.length > 0 ? "calendar.trayHint" : "calendar.trayEmpty")}
      </Text>
      {tasks.length > 0 && (
        <AnimatedList
          horizontal
          data={tasks}
          renderItem={({ item }) => <TrayCard task={item} today={today} onSchedule={openPicker} />}
          initialNumToRender={6}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
      )}
      {pickerTask && (
        <TaskScheduleSheet {...sheetProps} task={pickerTask} defaultDate={selectedDate} />
      )}
    </View>
  );
}

type TrayCardProps = { task: Task; today: CalendarDate; onSchedule: (task: Task) => void };

const TrayCard = memo(function TrayCard({ task, today, onSchedule }: TrayCardProps): ReactElement {
  const translate = useTranslate();
  const { formatRelativeDate } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <DraggableTask task={task}>
      <Touchable
        aria-label={translate("calendar.scheduleTask", { title: task.title })}
        onPress={() => onSchedule(task)}
        style={styles.card}
      >
        <Dot color={getPriorityColor(colors, task.priority)} />
        <View style={styles.texts}>
          <Text variant="label" weight="medium" numberOfLines={task.dueDate ? 1 : 2}>
            {task.title}
          </Text>
          {task.dueDate && (
            <Text variant="caption" color={task.dueDate < today ? "error" : "textSecondary"}>
              {formatRelativeDate(task.dueDate, today)}
            </Text>
          )}
        </View>
      </Touchable>
    </DraggableTask>
  );
});

const MAX_CARD_WIDTH = 168;

const useStyles = createThemedStyles(({ colors }) => ({
  tray: {
    marginVertical: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.controlBackground,
  },
  hint: { paddingHorizontal: spacing.screen },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    maxWidth: MAX_CARD_WIDTH,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.hairline,
    borderColor: colors.separator,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  texts: { flexShrink: 1 },
}));
