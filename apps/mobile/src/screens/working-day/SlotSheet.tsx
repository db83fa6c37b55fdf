import type { ReactElement } from "react";

import { AnimatedList } from "@/components/lists/AnimatedList";
import { ListRow } from "@/components/lists/ListRow";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import type { Task } from "@/domain/tables/rows";
import { openNewEvent } from "@/features/schedule/navigation";
import { useScheduleActions } from "@/features/schedule/use-schedule-actions";
import { TaskCheckbox } from "@/features/tasks/TaskCheckbox";
import { TaskMetadata } from "@/features/tasks/TaskMetadata";
import { useFormatters, useTranslate } from "@/i18n";
import type { TimeRange } from "@/lib/time";

type SlotSheetProps = SheetVisibilityProps & { range: TimeRange; tasks: Task[] };

/** Fills a tapped slot with a task or a new event. It is the tap alternative to dragging. */
export function SlotSheet({ range, tasks, isOpen, onClose }: SlotSheetProps): ReactElement {
  const translate = useTranslate();
  const { formatTimeRange } = useFormatters();
  const { setTaskRange } = useScheduleActions();

  function handleNewEvent(): void {
    onClose();
    openNewEvent(range);
  }

  function handleSelect(task: Task): void {
    onClose();
    void setTaskRange(task.id, range);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      layout="list"
      title={translate("workingDay.slotTitle", { time: formatTimeRange(range) })}
      action={{ label: translate("schedule.newEvent"), onPress: handleNewEvent }}
    >
      <AnimatedList
        ListComponent={SheetFlatList}
        data={tasks}
        renderItem={({ item: task }) => (
          <ListRow
            title={task.title}
            subtitle={<TaskMetadata task={task} showParent />}
            leading={<TaskCheckbox task={task} />}
            onPress={() => handleSelect(task)}
          />
        )}
      />
    </Sheet>
  );
}
