import { isEqual } from "es-toolkit";
import { memo, type ReactElement } from "react";

import { useRow } from "@/data/hooks/rows";
import { getDragOptions, type UpcomingTaskRow } from "@/domain/planning/upcoming";
import { isTaskBlock } from "@/domain/schedule/items";
import { DayTaskRow } from "@/features/planning/DayTaskRow";
import { DurationLabel } from "@/features/tasks/DurationLabel";
import type { CalendarDate } from "@/lib/time";

type UpcomingTaskProps = {
  row: UpcomingTaskRow;
  today: CalendarDate;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onToggleSelected: ((taskId: string) => void) | undefined;
};

/** Compared by value, because any edit rebuilds the schedule. */
export const UpcomingTask = memo(function UpcomingTask({
  row,
  today,
  isSelected,
  onToggleSelected,
}: UpcomingTaskProps): ReactElement {
  // During a freeze, `row` has the task as it was before.
  const task = useRow("tasks", row.task.id) ?? row.task;
  const block = isTaskBlock(row.item) ? row.item : undefined;
  const toggleSelected = onToggleSelected && ((): void => onToggleSelected(task.id));
  return (
    <DayTaskRow
      task={task}
      listDate={row.date}
      today={today}
      block={block}
      dragId={row.key}
      menuOptions={{ block, onSelect: toggleSelected }}
      selection={
        toggleSelected && isSelected !== undefined
          ? { isSelected, onPress: toggleSelected }
          : undefined
      }
      moveOptions={getDragOptions(row)}
      trailing={<DurationLabel task={task} block={block} />}
    />
  );
}, isEqual);
