import { useCurrentUser } from "@/data/hooks/rows";
import { getSeriesId } from "@/domain/events/series-rows";
import {
  addPersonalBlock,
  moveItem,
  scheduleTask,
  unscheduleItem,
  unscheduleTask,
} from "@/domain/schedule/actions";
import type { ScheduleItem } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useEventActions } from "@/features/events/use-event-actions";
import { useFormatters, useTranslate } from "@/i18n";
import { getDateInZone, getWeekday, isSameRange, type TimeRange } from "@/lib/time";

/** Each action offers Undo. For a repeating event, it first prompts for the scope. */
type ScheduleActions = {
  /** A `range` of null unschedules the task. */
  setTaskRange: (taskId: string, range: TimeRange | null) => Promise<unknown>;
  addTaskBlock: (task: Task, range: TimeRange) => Promise<unknown>;
  setItemRange: (item: ScheduleItem, range: TimeRange) => Promise<unknown>;
  /** Unschedules a task block, or deletes an event. */
  removeItem: (item: ScheduleItem) => Promise<unknown>;
};

export function useScheduleActions(): ScheduleActions {
  const translate = useTranslate();
  const { formatShortWeekday, formatTime } = useFormatters();
  const { timeZone } = useCurrentUser();
  const runAction = useRunAction();
  const { moveEvent, deleteEvent } = useEventActions();

  function formatStart({ startMs }: TimeRange): string {
    const weekday = getWeekday(getDateInZone(startMs, timeZone));
    return `${formatShortWeekday(weekday)} ${formatTime(startMs)}`;
  }

  function setTaskRange(taskId: string, range: TimeRange | null): Promise<unknown> {
    if (!range) {
      const undoMessage = translate("schedule.unscheduled");
      return runAction((context) => unscheduleTask(context, taskId), { undoMessage });
    }
    const undoMessage = translate("schedule.scheduled", { time: formatStart(range) });
    return runAction((context) => scheduleTask(context, taskId, range), { undoMessage });
  }

  function addTaskBlock(task: Task, range: TimeRange): Promise<unknown> {
    const undoMessage = translate("schedule.scheduled", { time: formatStart(range) });
    return runAction((context) => addPersonalBlock(context, task, range), { undoMessage });
  }

  async function setItemRange(item: ScheduleItem, range: TimeRange): Promise<unknown> {
    if (isSameRange(item, range)) {
      return;
    }
    if (item.event && (item.isAllDay || getSeriesId(item.event))) {
      return moveEvent(item.event, item.startMs, range);
    }
    const undoMessage =
      range.startMs === item.startMs
        ? translate("schedule.resized", { time: formatTime(range.endMs) })
        : translate("schedule.moved", { time: formatStart(range) });
    return runAction((context) => moveItem(context, item, range), { undoMessage });
  }

  function removeItem(item: ScheduleItem): Promise<unknown> {
    const { task, event, startMs } = item;
    if (event && (!task || getSeriesId(event))) {
      return deleteEvent(event, startMs);
    }
    const undoMessage = translate("schedule.unscheduled");
    return runAction((context) => unscheduleItem(context, item), { undoMessage });
  }

  return { setTaskRange, addTaskBlock, setItemRange, removeItem };
}
