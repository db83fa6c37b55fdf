// Imports no index module that needs React Native, so that tests and benchmarks run it in Node.
import { compact, uniq } from "es-toolkit";

import type { ActionContext } from "@/domain/changes/changes";
import { getRowBlocks, type RowBlock } from "@/domain/planning/block-status";
import { getTaskOccurrence } from "@/domain/reminders/reminder";
import { getDayProgress } from "@/domain/schedule/day-progress";
import { isItemBusy, isItemDone, listTimedItems, type ScheduleItem } from "@/domain/schedule/items";
import { getOpenSections } from "@/domain/schedule/working-day";
import type { Task } from "@/domain/tables/rows";
import { listRemainingSubtasks } from "@/domain/tasks/progress";
import { createFormatters } from "@/i18n/formatters";
import { createTranslator, type Translate } from "@/i18n/translator";
import {
  type CalendarDate,
  formatInstant,
  getDateInZone,
  getDayRange,
  listDates,
} from "@/lib/time";
import { getAppUrl } from "@/platform/app-url";
import type { NextContent, TodayContent, WidgetEntry, WidgetTask } from "@/platform/widgets/types";
import { getPriorityColorName } from "@/theme/colors";

/** Carries the widgets over a weekend on which the app never runs. */
const TIMELINE_DAY_COUNT = 4;
const MAX_TASK_COUNT = 15;

/** Returns the widgets' content from now on, with an entry for each time at which it changes. */
export function buildWidgetTimeline(context: ActionContext): WidgetEntry[] {
  const { user, nowMs } = context;
  const today = getDateInZone(nowMs, user.timeZone);
  const { endMs } = getDayRange(today, user.timeZone, TIMELINE_DAY_COUNT);
  return [
    ...listDates(today, TIMELINE_DAY_COUNT).flatMap((date) => buildDayEntries(context, date)),
    { ...buildNoticeEntry(createTranslator(user.locale), "outdated"), startMs: endMs },
  ];
}

/** Returns an entry that shows a notice and none of the user's data. */
export function buildNoticeEntry(
  translate: Translate,
  notice: "signedOut" | "outdated",
): WidgetEntry {
  const message = translate(`widgets.${notice}`);
  return {
    startMs: 0,
    today: buildEmptyToday(translate, message),
    next: buildEmptyNext(translate, message),
  };
}

function buildEmptyToday(translate: Translate, emptyMessage: string): TodayContent {
  return {
    title: translate("common.today"),
    progress: "",
    tasks: [],
    emptyMessage,
    url: getAppUrl("/"),
    addLabel: translate("quickAdd.title"),
    addUrl: getAppUrl("/add"),
  };
}

function buildEmptyNext(translate: Translate, title: string): NextContent {
  return { heading: translate("widgets.next"), title, footer: "", url: getAppUrl("/") };
}

function buildDayEntries(context: ActionContext, date: CalendarDate): WidgetEntry[] {
  const { tables, user } = context;
  const translate = createTranslator(user.locale);
  const day = getDayRange(date, user.timeZone);
  const sections = getOpenSections(tables, user, date);
  const { doneCount, totalCount } = getDayProgress(
    sections,
    tables.tasks,
    tables.diaryEntries,
    user.id,
    user.timeZone,
    date,
  );
  const items = listTimedItems(tables.tasks, tables.events, user.id, day).filter(
    (item) => isItemBusy(item) && !isItemDone(item),
  );
  const blocksByTaskId = getRowBlocks(context, items);

  const tasks = [sections.scheduled, sections.overdue, sections.due, sections.anytime]
    .flatMap((section) => section.slice(0, MAX_TASK_COUNT))
    .slice(0, MAX_TASK_COUNT)
    .map((task) => buildTask(context, task, blocksByTaskId[task.id]));
  const today = {
    ...buildEmptyToday(
      translate,
      translate(doneCount > 0 ? "widgets.allDone" : "widgets.nothingPlanned"),
    ),
    progress: totalCount > 0 ? translate("widgets.progress", { doneCount, totalCount }) : "",
    tasks,
  };

  const itemTimesMs = items.flatMap(({ startMs, endMs }) => [startMs, endMs]);
  const changeTimesMs = uniq([day.startMs, ...itemTimesMs])
    .filter((timeMs) => timeMs >= day.startMs && timeMs < day.endMs)
    .sort((first, second) => first - second);
  // An entry is omitted if the next one has started already.
  return changeTimesMs
    .filter((_, index) => (changeTimesMs[index + 1] ?? Infinity) > context.nowMs)
    .map((startMs) => ({
      startMs,
      today,
      next: buildNext({ ...context, nowMs: startMs }, items, tasks),
    }));
}

function buildTask(context: ActionContext, task: Task, block: RowBlock | undefined): WidgetTask {
  return {
    rowId: task.id,
    occurrence: getTaskOccurrence(task),
    title: task.title,
    time: block ? createFormatters(context.user).formatTime(block.startMs) : "",
    url: getAppUrl(`/task/${task.id}`),
    colorName: getPriorityColorName(task.priority),
    completeLabel: createTranslator(context.user.locale)("widgets.complete", { title: task.title }),
    needsApp: listRemainingSubtasks(context, [task.id]).length > 0,
  };
}

/** Shows the first two of the `items` that have not ended and the `tasks` that have no such item. */
function buildNext(
  { user, nowMs }: ActionContext,
  items: ScheduleItem[],
  tasks: WidgetTask[],
): NextContent {
  const translate = createTranslator(user.locale);
  const { formatTime } = createFormatters(user);

  const remainingItems = items.filter(({ endMs }) => endMs > nowMs);
  const timedCandidates = remainingItems.slice(0, 2).map((item) => ({
    title: item.title,
    time: formatTime(item.startMs),
    url: getItemUrl(item),
    heading:
      item.startMs <= nowMs
        ? translate("widgets.nowUntil", { time: formatTime(item.endMs) })
        : translate("widgets.nextAt", { time: formatTime(item.startMs) }),
  }));
  const heading = translate("widgets.next");
  const untimedCandidates = tasks
    .filter(({ rowId }) => !remainingItems.some(({ task }) => task?.id === rowId))
    .map((task) => ({ ...task, time: "", heading }));

  const [first, second] = [...timedCandidates, ...untimedCandidates];
  if (!first) {
    return buildEmptyNext(translate, translate("widgets.nothingLeft"));
  }
  const footer = second
    ? translate("widgets.following", { item: compact([second.time, second.title]).join(" ") })
    : "";
  return { heading: first.heading, title: first.title, footer, url: first.url };
}

function getItemUrl({ task, event, startMs }: ScheduleItem): string {
  return getAppUrl(
    task ? `/task/${task.id}` : `/event/${event?.id}?occurrenceStart=${formatInstant(startMs)}`,
  );
}
