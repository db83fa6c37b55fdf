import type { ReactElement } from "react";

import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { getTaskBlockRange } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { SchedulePickerSheet } from "@/features/pickers/SchedulePickerSheet";
import type { CalendarDate } from "@/lib/time";

import { useScheduleActions } from "./use-schedule-actions";

type TaskScheduleSheetProps = SheetVisibilityProps & { task: Task; defaultDate: CalendarDate };

/** Schedules a task without dragging it. */
export function TaskScheduleSheet({ task, ...pickerProps }: TaskScheduleSheetProps): ReactElement {
  const events = useTable("events");
  const user = useCurrentUser();
  const { setTaskRange } = useScheduleActions();
  return (
    <SchedulePickerSheet
      {...pickerProps}
      title={task.title}
      range={getTaskBlockRange(task, events, user.id)}
      onSelect={(range) => setTaskRange(task.id, range)}
    />
  );
}
