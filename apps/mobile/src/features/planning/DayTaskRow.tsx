import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { type SwipeAction, SwipeActions } from "@/components/drag/SwipeActions";
import type { DayMoveOptions } from "@/domain/planning/move-to-day";
import type { Task } from "@/domain/tables/rows";
import { DraggableTask } from "@/features/tasks/DraggableTask";
import { SelectionCheckbox } from "@/features/tasks/SelectionCheckbox";
import { openTaskMenu } from "@/features/tasks/task-menu-request";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useGetToggleAction } from "@/features/tasks/use-get-toggle-action";
import { useFormatters } from "@/i18n";
import { addDays, type CalendarDate } from "@/lib/time";
import { useTheme } from "@/theme";

import { useDayMoves } from "./use-day-moves";

type DayTaskRowProps = Omit<ComponentProps<typeof TaskListItem>, "taskId"> & {
  task: Task;
  listDate: CalendarDate;
  today: CalendarDate;
  dragId?: string;
  moveOptions?: DayMoveOptions;
  /** Set in selection mode, in which a press selects the row and its gestures are off. */
  selection?: { isSelected: boolean; onPress: () => void };
};

/**
 * A task in the list of a day. It swipes to complete and to the next day, and a long press lifts
 * it or, if it is not moved, opens its menu. It needs a `DragProvider` ancestor.
 */
export function DayTaskRow({
  task,
  today,
  dragId,
  moveOptions,
  selection,
  ...itemProps
}: DayTaskRowProps): ReactElement {
  const { colors } = useTheme();
  const { formatRelativeDate } = useFormatters();
  const getToggleAction = useGetToggleAction();
  const { moveTasks } = useDayMoves();
  const { listDate } = itemProps;
  const menuOptions = { date: listDate, ...itemProps.menuOptions };
  const nextDate = addDays(listDate > today ? listDate : today, 1);
  const toggleAction = getToggleAction(task);
  const postponeAction: SwipeAction = {
    label: formatRelativeDate(nextDate, today),
    icon: "arrow-redo-outline",
    color: "warning",
    onPress: () => moveTasks([task.id], nextDate, moveOptions),
  };

  return (
    <View>
      <SwipeActions
        rowId={task.id}
        leadingAction={toggleAction}
        trailingAction={task.status === "done" ? undefined : postponeAction}
        isEnabled={!selection}
        style={selection?.isSelected && { backgroundColor: colors.primaryTint }}
      >
        <DraggableTask
          task={task}
          dragId={dragId}
          isEnabled={!selection}
          onReleaseInPlace={() => openTaskMenu({ taskId: task.id, ...menuOptions })}
        >
          <TaskListItem
            showParent
            {...itemProps}
            {...(selection && {
              onPress: selection.onPress,
              leading: <SelectionCheckbox label={task.title} {...selection} />,
            })}
            taskId={task.id}
            isDraggable
            menuOptions={menuOptions}
            accessibilityActions={[postponeAction]}
          />
        </DraggableTask>
      </SwipeActions>
    </View>
  );
}
