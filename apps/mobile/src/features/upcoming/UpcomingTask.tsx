import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";

import { useRow } from "@/data/hooks/rows";
import { getDragOptions, type UpcomingTaskRow } from "@/domain/planning/upcoming";
import { isTaskBlock } from "@/domain/schedule/items";
import { DayTaskRow } from "@/features/planning/DayTaskRow";
import { DurationLabel } from "@/features/tasks/DurationLabel";
import type { CalendarDate } from "@/lib/time";

/** Compared by value, because any edit rebuilds the schedule. */
export const UpcomingTask = memo(function UpcomingTask({
  row,
  today,
}: {
  row: UpcomingTaskRow;
  today: CalendarDate;
}): ReactElement {
  // During a freeze, `row` has the task as it was before.
  const task = useRow("tasks", row.task.id) ?? row.task;
  const block = isTaskBlock(row.item) ? row.item : undefined;
  return (
    <DayTaskRow
      task={task}
      listDate={row.date}
      today={today}
      block={block}
      dragId={row.key}
      menuOptions={{ block }}
      moveOptions={getDragOptions(row)}
      trailing={<DurationLabel task={task} block={block} />}
    />
  );
}, isEqual);
