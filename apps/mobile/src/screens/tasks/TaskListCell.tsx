import { compact } from "es-toolkit";
import { memo, type ReactElement } from "react";
import type { PanGesture } from "react-native-gesture-handler";

import { type SwipeAction, SwipeActions } from "@/components/drag/SwipeActions";
import { useRow } from "@/data/hooks/rows";
import type { DropTarget } from "@/domain/task-list/drop-target";
import type { TaskListRow, TaskView } from "@/domain/task-list/list-rows";
import { CollapseButton } from "@/features/tasks/CollapseButton";
import { DraggableTask } from "@/features/tasks/DraggableTask";
import { SelectionCheckbox } from "@/features/tasks/SelectionCheckbox";
import { openTaskMenu } from "@/features/tasks/task-menu-request";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useGetToggleAction } from "@/features/tasks/use-get-toggle-action";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useTranslate } from "@/i18n";
import { createThemedStyles, MAX_INDENT_LEVELS, shadows, spacing } from "@/theme";

import { DragHandle } from "./DragHandle";
import { DropCaption } from "./DropCaption";

export type CellHandlers = {
  onToggleCollapsed: (taskId: string) => void;
  onToggleSelected: (taskId: string) => void;
  onOpenMoveMenu: (taskId: string) => void;
};

type TaskListCellProps = TaskListRow &
  CellHandlers & {
    view: TaskView;
    isSelecting: boolean;
    isSelected: boolean;
    /** While the calendar is open, a long press lifts the task. */
    isCalendarOpen: boolean;
    /** Set while this row is dragged by its handle. */
    dropTarget: DropTarget | undefined;
    listGesture: PanGesture;
  };

/** A row of the Tasks screen: a `TaskListItem` with that screen's gestures and controls. */
export const TaskListCell = memo(function TaskListCell(
  props: TaskListCellProps,
): ReactElement | null {
  const { taskId, depth, isMatch, isOwn, childState, view, dropTarget, listGesture } = props;
  const { isSelecting, isSelected, isCalendarOpen } = props;
  const { onToggleCollapsed, onToggleSelected, onOpenMoveMenu } = props;
  const styles = useStyles();
  const translate = useTranslate();
  const task = useRow("tasks", taskId);
  const { deleteTasks } = useTaskActions();
  const getToggleAction = useGetToggleAction();
  if (!task) {
    return null;
  }

  const isDone = task.status === "done";
  const isCollapsed = childState === "collapsed";
  const toggleSelected = (): void => onToggleSelected(taskId);
  const menuOptions = { onSelect: toggleSelected };
  const toggleAction = getToggleAction(task);
  const deleteAction: SwipeAction = {
    label: translate("common.delete"),
    icon: "trash-outline",
    color: "error",
    onPress: () => deleteTasks([taskId]),
  };

  const hasHandle = view === "tree" && isOwn && !isSelecting;
  const controls = (childState !== "none" || hasHandle) && (
    <>
      {childState !== "none" && (
        <CollapseButton
          title={task.title}
          isCollapsed={isCollapsed}
          onPress={() => onToggleCollapsed(taskId)}
          style={styles.collapseButton}
        />
      )}
      {hasHandle && (
        <DragHandle
          task={task}
          listGesture={listGesture}
          onPress={dropTarget ? undefined : () => onOpenMoveMenu(taskId)}
        />
      )}
    </>
  );

  const item = (
    <TaskListItem
      taskId={taskId}
      depth={dropTarget?.depth ?? depth}
      isDimmed={!isMatch}
      isEmphasized={childState !== "none"}
      showParent={view === "flat" || depth > MAX_INDENT_LEVELS}
      onPress={isSelecting ? toggleSelected : undefined}
      menuOptions={menuOptions}
      isDraggable={isCalendarOpen}
      leading={
        isSelecting ? (
          <SelectionCheckbox label={task.title} isSelected={isSelected} onPress={toggleSelected} />
        ) : undefined
      }
      caption={dropTarget && <DropCaption parentId={dropTarget.position.parentId} />}
      trailing={controls}
      accessibilityActions={compact([
        toggleAction,
        isOwn && deleteAction,
        { label: translate("taskList.selection.start"), onPress: toggleSelected },
      ])}
    />
  );

  return (
    <SwipeActions
      rowId={taskId}
      leadingAction={toggleAction}
      trailingAction={isOwn ? deleteAction : undefined}
      isEnabled={!isSelecting}
      style={[(isSelected || dropTarget) && styles.highlighted, dropTarget && styles.lifted]}
    >
      {isCalendarOpen ? (
        <DraggableTask
          task={task}
          isEnabled={!isSelecting && !isDone}
          onReleaseInPlace={() => openTaskMenu({ taskId, ...menuOptions })}
        >
          {item}
        </DraggableTask>
      ) : (
        item
      )}
    </SwipeActions>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  lifted: { boxShadow: shadows.floating },
  highlighted: { backgroundColor: colors.primaryTint },
  collapseButton: { alignSelf: "center", marginRight: -spacing.xs },
}));
