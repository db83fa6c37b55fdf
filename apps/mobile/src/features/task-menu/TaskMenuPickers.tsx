import type { ReactElement } from "react";

import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import type { SheetGroup } from "@/components/overlays/use-sheet-group";
import { useToday } from "@/data/hooks/clock";
import type { Task } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { AssigneePickerSheet } from "@/features/assignment/AssigneePickerSheet";
import { EstimatePickerSheet } from "@/features/pickers/EstimatePickerSheet";
import { SchedulePickerSheet } from "@/features/pickers/SchedulePickerSheet";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { TaskScheduleSheet } from "@/features/schedule/TaskScheduleSheet";
import { useScheduleActions } from "@/features/schedule/use-schedule-actions";
import { MoveTaskSheet } from "@/features/tasks/MoveTaskSheet";
import type { TaskMenuRequest } from "@/features/tasks/task-menu-request";
import { useTranslate } from "@/i18n";

export type TaskMenuPicker = "date" | "estimate" | "parent" | "assignee" | "time" | "addedBlock";

type TaskMenuPickersProps = Pick<SheetGroup<TaskMenuPicker>, "getSheetProps"> & {
  task: Task;
  request: TaskMenuRequest;
};

export function TaskMenuPickers({
  task,
  request: { block, date },
  getSheetProps,
}: TaskMenuPickersProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const { moveTasks } = useDayMoves();
  const { addTaskBlock, setItemRange, removeItem } = useScheduleActions();
  const today = useToday();

  function setEstimate(estimatedMinutes: number | null): void {
    void runAction((context) => editTask(context, task.id, { estimatedMinutes }), {
      undoMessage: translate("taskMenu.estimateChanged"),
    });
  }

  return (
    <>
      <DatePickerSheet
        {...getSheetProps("date")}
        selectedDate={null}
        today={today}
        onSelect={(selectedDate) =>
          moveTasks([task.id], selectedDate, { blocks: block && [block] })
        }
      />
      <EstimatePickerSheet
        {...getSheetProps("estimate")}
        estimatedMinutes={task.estimatedMinutes}
        onSelect={setEstimate}
      />
      <MoveTaskSheet {...getSheetProps("parent")} task={task} />
      <AssigneePickerSheet {...getSheetProps("assignee")} task={task} />
      {block ? (
        <SchedulePickerSheet
          {...getSheetProps("time")}
          range={{ startMs: block.startMs, endMs: block.endMs }}
          onSelect={(range) => (range ? setItemRange(block, range) : removeItem(block))}
        />
      ) : (
        <TaskScheduleSheet {...getSheetProps("time")} task={task} defaultDate={date ?? today} />
      )}
      <SchedulePickerSheet
        {...getSheetProps("addedBlock")}
        range={null}
        onSelect={(range) => range && addTaskBlock(task, range)}
      />
    </>
  );
}
