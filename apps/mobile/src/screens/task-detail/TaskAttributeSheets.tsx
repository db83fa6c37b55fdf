import type { ReactElement } from "react";

import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { Sheet } from "@/components/overlays/Sheet";
import { SheetForm } from "@/components/overlays/SheetForm";
import type { SheetGroup } from "@/components/overlays/use-sheet-group";
import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { getTaskOccurrenceDate } from "@/domain/recurrence/task-dates";
import { getOwnReminder, setAssigneeReminder } from "@/domain/schedule/assignee-reminder";
import type { Task } from "@/domain/tables/rows";
import { setTaskRecurrence } from "@/domain/tasks/edit";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { useRunAction } from "@/features/actions/use-run-action";
import { AssigneePickerSheet } from "@/features/assignment/AssigneePickerSheet";
import { ContactPickerSheet } from "@/features/pickers/ContactPickerSheet";
import { ContextPickerSheet } from "@/features/pickers/ContextPickerSheet";
import { EstimatePickerSheet } from "@/features/pickers/EstimatePickerSheet";
import { PriorityPickerSheet } from "@/features/pickers/PriorityPickerSheet";
import { ReminderPickerSheet } from "@/features/pickers/ReminderPickerSheet";
import { SchedulePickerSheet } from "@/features/pickers/SchedulePickerSheet";
import { RepeatPickerSheet } from "@/features/recurrence/RepeatPickerSheet";
import { useScheduleActions } from "@/features/schedule/use-schedule-actions";
import { MoveTaskSheet } from "@/features/tasks/MoveTaskSheet";
import { useTranslate } from "@/i18n";
import type { TimeRange } from "@/lib/time";

import { TaskProgress } from "./TaskProgress";
import { useEditTask } from "./use-edit-task";
import { useSetDueDate } from "./use-set-due-date";
import type { TaskAttribute } from "./use-task-chips";

type TaskAttributeSheetsProps = Pick<SheetGroup<TaskAttribute>, "getSheetProps"> & {
  task: Task;
  block: TimeRange | null;
};

export function TaskAttributeSheets({
  task,
  block,
  getSheetProps,
}: TaskAttributeSheetsProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const editTask = useEditTask(task.id);
  const setDueDate = useSetDueDate(task);
  const { setTaskRange } = useScheduleActions();
  const today = useToday();
  const user = useCurrentUser();
  const reminder = useTableSelector((tables) => getOwnReminder(tables, task, user.id));
  const occurrenceDate = getTaskOccurrenceDate(task, user.timeZone);

  return (
    <>
      <SchedulePickerSheet
        {...getSheetProps("schedule")}
        range={block}
        defaultDate={task.dueDate}
        onSelect={(range) => setTaskRange(task.id, range)}
      />
      <DatePickerSheet
        {...getSheetProps("dueDate")}
        title={translate("pickers.dueDate.title")}
        selectedDate={task.dueDate}
        today={today}
        onSelect={setDueDate}
        onClear={() => editTask({ dueDate: null })}
      />
      <PriorityPickerSheet
        {...getSheetProps("priority")}
        priority={task.priority}
        onSelect={(priority) => editTask({ priority })}
      />
      <ContextPickerSheet
        {...getSheetProps("context")}
        selectedId={task.contextId}
        onSelect={(contextId) => editTask({ contextId })}
      />
      <ContactPickerSheet
        {...getSheetProps("contact")}
        selectedId={task.contactId}
        role={task.contactRole}
        onSelect={editTask}
      />
      <AssigneePickerSheet {...getSheetProps("assignee")} task={task} />
      <RepeatPickerSheet
        {...getSheetProps("recurrence")}
        rule={task.recurrenceRule}
        startDate={occurrenceDate ?? today}
        repeatFrom={task.repeatFrom}
        onSelect={(repeat) => runAction((context) => setTaskRecurrence(context, task.id, repeat))}
      />
      <ReminderPickerSheet
        {...getSheetProps("reminder")}
        reminder={reminder}
        hasStart={reminder.hasStart}
        defaultDate={occurrenceDate}
        onSelect={(fields) =>
          isTaskOwner(task, user.id)
            ? editTask(fields)
            : runAction((context) => setAssigneeReminder(context, task.id, fields))
        }
      />
      <Sheet {...getSheetProps("progress")} title={translate("taskDetail.percentDone")}>
        <SheetForm>
          <TaskProgress task={task} />
        </SheetForm>
      </Sheet>
      <MoveTaskSheet {...getSheetProps("parent")} task={task} />
      <DatePickerSheet
        {...getSheetProps("deferDate")}
        title={translate("taskDetail.add.deferDate")}
        selectedDate={task.deferUntilDate}
        today={today}
        onSelect={(deferUntilDate) => editTask({ deferUntilDate })}
        onClear={() => editTask({ deferUntilDate: null })}
      />
      <EstimatePickerSheet
        {...getSheetProps("estimate")}
        estimatedMinutes={task.estimatedMinutes}
        onSelect={(estimatedMinutes) => editTask({ estimatedMinutes })}
      />
    </>
  );
}
