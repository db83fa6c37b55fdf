import type { ReactElement } from "react";

import type { LabeledAction } from "@/components/buttons/Button";
import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { DockedPanel } from "@/components/overlays/DockedPanel";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { Icon, type IconName } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { editTask } from "@/domain/tasks/edit";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { useDismissKey } from "@/platform/keyboard/use-dismiss-key";
import {
  type ColorName,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  sizes,
  spacing,
} from "@/theme";

import { ParentPickerSheet } from "./ParentPickerSheet";
import type { MoveHandler } from "./use-move-tasks";

type SelectionBarProps = {
  selectedIds: ReadonlySet<string>;
  onMove: MoveHandler;
  onEnd: () => void;
};

/** The actions on the selected tasks. One that succeeds ends the selection. */
export function SelectionBar({ selectedIds, onMove, onEnd }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const { formatDate } = useFormatters();
  const today = useToday();
  const userId = useCurrentUser().id;
  const allTasks = useTable("tasks");
  const runAction = useRunAction();
  const { completeTasks, reopenTasks, deleteTasks } = useTaskActions();
  const { openSheet, getSheetProps } = useSheetGroup<"parent" | "date">();
  useDismissKey(onEnd);

  const taskIds = Array.from(selectedIds);
  const tasks = taskIds.flatMap((taskId) => allTasks.get(taskId) ?? []);
  const ownIds = tasks.filter((task) => isTaskOwner(task, userId)).map((task) => task.id);
  const isAllDone = tasks.length > 0 && tasks.every((task) => task.status === "done");

  async function endSelectionIfSaved(result: Promise<unknown>): Promise<void> {
    if (await result) {
      onEnd();
    }
  }

  function setDueDate(dueDate: CalendarDate | null): Promise<void> {
    const undoMessage = dueDate
      ? translate("taskList.selection.dated", { date: formatDate(dueDate, today) })
      : translate("taskList.selection.undated");
    return endSelectionIfSaved(
      runAction((context) => ownIds.flatMap((id) => editTask(context, id, { dueDate })), {
        undoMessage,
      }),
    );
  }

  return (
    <DockedPanel role="toolbar" style={styles.bar}>
      <BarButton
        label={translate(isAllDone ? "tasks.reopen" : "tasks.complete")}
        icon={isAllDone ? "arrow-undo-outline" : "checkmark-circle-outline"}
        disabled={tasks.length === 0}
        onPress={() =>
          endSelectionIfSaved(isAllDone ? reopenTasks(taskIds) : completeTasks(taskIds))
        }
      />
      <BarButton
        label={translate("taskList.selection.move")}
        icon="git-branch-outline"
        disabled={ownIds.length === 0}
        onPress={() => openSheet("parent")}
      />
      <BarButton
        label={translate("taskList.selection.date")}
        icon="calendar-clear-outline"
        disabled={ownIds.length === 0}
        onPress={() => openSheet("date")}
      />
      <BarButton
        label={translate("common.delete")}
        icon="trash-outline"
        color="error"
        disabled={ownIds.length === 0}
        onPress={() => endSelectionIfSaved(deleteTasks(ownIds))}
      />
      <ParentPickerSheet
        {...getSheetProps("parent")}
        taskIds={ownIds}
        onSelect={(parentId) => endSelectionIfSaved(onMove(ownIds, { parentId }))}
      />
      <DatePickerSheet
        {...getSheetProps("date")}
        title={translate("taskList.selection.date")}
        today={today}
        selectedDate={tasks.find((task) => task.dueDate !== null)?.dueDate ?? null}
        onSelect={setDueDate}
        onClear={() => setDueDate(null)}
      />
    </DockedPanel>
  );
}

type BarButtonProps = LabeledAction & { icon: IconName; color?: ColorName; disabled: boolean };

function BarButton({
  label,
  icon,
  color = "primary",
  ...touchableProps
}: BarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} feedback="highlight" style={styles.button} {...touchableProps}>
      <Icon name={icon} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.separator,
    backgroundColor: colors.controlBackground,
  },
  button: { flex: 1, alignItems: "center", gap: spacing.xxs, paddingVertical: spacing.sm },
}));
