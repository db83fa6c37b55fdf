import type { ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import type { MenuItem } from "@/components/overlays/MenuSheet";
import { useTableSelector } from "@/data/hooks/rows";
import { getBlockStatus, isTaskRunning } from "@/domain/planning/block-status";
import { createBlockRequest, findTimeLaterToday } from "@/domain/planning/move-to-day";
import { findMainBlock } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { getTaskRelations } from "@/domain/task-detail/relations";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { canSkipOccurrence } from "@/domain/tasks/progress";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { usePlanningInput } from "@/features/planning/use-planning-input";
import { useLogItems } from "@/features/schedule/use-log-items";
import { useRetryMenuItem } from "@/features/schedule/use-retry-menu-item";
import { useScheduleActions } from "@/features/schedule/use-schedule-actions";
import { runMenuAction, type TaskMenuRequest } from "@/features/tasks/task-menu-request";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useFormatters, useTranslate } from "@/i18n";

import { DayChoices } from "./DayChoices";
import { PriorityRow } from "./PriorityRow";
import { TaskMenuHeader } from "./TaskMenuHeader";
import type { TaskMenuPicker } from "./TaskMenuPickers";
import { useTaskCommands } from "./use-task-commands";

type TaskMenuContentProps = {
  task: Task;
  request: TaskMenuRequest;
  onOpenPicker: (picker: TaskMenuPicker) => void;
};

export function TaskMenuContent({
  task,
  request,
  onOpenPicker,
}: TaskMenuContentProps): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatTime } = useFormatters();
  const { moveTasks, moveTaskToTime } = useDayMoves();
  const { toggleTimer } = useTaskCommands();
  const { removeItem } = useScheduleActions();
  const logItems = useLogItems();
  const { deleteTasks, skipOccurrence } = useTaskActions();
  const input = usePlanningInput();
  const { tables, user } = input;
  const { parentTitle, teammateName } = useTableSelector((allTables) =>
    getTaskRelations(allTables, task, user.id),
  );
  const block = request.block ?? findMainBlock(task, tables.events, user.id);
  const retryItem = useRetryMenuItem(block);

  const isOpen = task.status !== "done";
  const isOwner = isTaskOwner(task, user.id);
  const isRunning = isTaskRunning(task, user);
  const laterBlock = findTimeLaterToday(input, createBlockRequest(task, block));

  return (
    <>
      <TaskMenuHeader task={task} block={block} onSelect={request.onSelect} />
      {isOpen && (
        <DayChoices
          todayChoice={{
            icon: "time-outline",
            label: translate("taskMenu.laterToday"),
            detail: laterBlock ? formatTime(laterBlock.startMs) : translate("taskMenu.noTimeLeft"),
            onPress: laterBlock
              ? (): void => runMenuAction(() => moveTaskToTime(laterBlock))
              : undefined,
          }}
          onSelect={(date) =>
            runMenuAction(() =>
              moveTasks([task.id], date, { blocks: request.block && [request.block] }),
            )
          }
          onPickDate={() => runMenuAction(() => onOpenPicker("date"))}
        />
      )}
      {retryItem && <MenuRow {...retryItem} />}
      {canSkipOccurrence(input, task) && (
        <MenuRow
          icon="play-skip-forward-outline"
          label={translate("tasks.skip")}
          onPress={() => skipOccurrence(task.id)}
        />
      )}
      {isOpen && (
        <MenuRow
          icon={isRunning ? "stop-outline" : "play-outline"}
          label={translate(isRunning ? "taskMenu.stopTimer" : "taskMenu.startTimer")}
          onPress={() => toggleTimer(task)}
        />
      )}
      {block && getBlockStatus(input, block) === "slipped" && (
        <MenuRow
          icon="checkmark-done-outline"
          label={translate("taskMenu.logBlock")}
          onPress={() => logItems([block])}
        />
      )}
      {isOwner && isOpen && (
        <>
          <PriorityRow task={task} />
          <MenuRow
            hasChevron
            icon="hourglass-outline"
            label={translate("taskMenu.estimate")}
            value={task.estimatedMinutes ? formatDuration(task.estimatedMinutes) : undefined}
            onPress={() => onOpenPicker("estimate")}
          />
        </>
      )}
      {isOwner && (
        <MenuRow
          hasChevron
          icon="folder-outline"
          label={translate("taskMenu.moveTo")}
          value={parentTitle}
          onPress={() => onOpenPicker("parent")}
        />
      )}
      {isOwner && isOpen && task.recurrenceRule === null && (
        <MenuRow
          hasChevron
          icon="people-outline"
          label={translate("taskMenu.assign")}
          value={teammateName}
          onPress={() => onOpenPicker("assignee")}
        />
      )}
      {(isOpen || block) && (
        <MenuRow
          hasChevron
          icon="time-outline"
          label={translate(block ? "schedule.changeTime" : "schedule.scheduleTask")}
          onPress={() => onOpenPicker("time")}
        />
      )}
      {isOpen && request.block && (
        <MenuRow
          hasChevron
          icon="add-circle-outline"
          label={translate("schedule.addBlock")}
          onPress={() => onOpenPicker("addedBlock")}
        />
      )}
      {block && (
        <MenuRow
          icon="close-circle-outline"
          label={translate("schedule.unschedule")}
          hasSeparator={isOwner}
          onPress={() => removeItem(block)}
        />
      )}
      {isOwner && (
        <MenuRow
          isDestructive
          icon="trash-outline"
          label={translate("common.delete")}
          hasSeparator={false}
          onPress={() => deleteTasks([task.id])}
        />
      )}
    </>
  );
}

type MenuRowProps = MenuItem & { hasChevron?: boolean; hasSeparator?: boolean };

function MenuRow({ label, onPress, ...rowProps }: MenuRowProps): ReactElement {
  return <ListRow {...rowProps} title={label} onPress={() => runMenuAction(onPress)} />;
}
