import { getFilterMatcher, isFilterActive, type ItemFilter } from "@/domain/filters/filters";
import { countUpcomingTasks } from "@/domain/planning/upcoming";
import { filterSchedule, getSchedule } from "@/domain/schedule/schedule";
import type { Tables, User } from "@/domain/tables/rows";
import { type GtdList, listGtdTasks } from "@/domain/tasks/gtd-lists";
import { addDays, type CalendarDate, DAYS_PER_WEEK } from "@/lib/time";

export const LIST_TABS = ["all", "inbox", "upcoming", "nextActions", "waiting", "someday"] as const;
export type ListTab = (typeof LIST_TABS)[number];

/** Counts the tasks that match `filter` in each tab but All. Upcoming counts the next seven days. */
export function countTasksByTab(
  { tasks, events, contexts, contacts }: Pick<Tables, "tasks" | "events" | "contexts" | "contacts">,
  { id: userId, timeZone }: User,
  today: CalendarDate,
  filter: ItemFilter,
): Partial<Record<ListTab, number>> {
  const matcher = getFilterMatcher(filter, tasks, contexts, contacts);
  const week = getSchedule(
    tasks,
    events,
    userId,
    timeZone,
    addDays(today, 1),
    DAYS_PER_WEEK,
    today,
  );

  function countTasks(list: GtdList): number {
    const listedTasks = listGtdTasks(tasks, contexts, contacts, userId, today, list);
    return (isFilterActive(filter) ? listedTasks.filter(matcher.matchesTask) : listedTasks).length;
  }

  return {
    inbox: countTasks("inbox"),
    upcoming: countUpcomingTasks(filterSchedule(week, matcher)),
    nextActions: countTasks("nextActions"),
    waiting: countTasks("waiting"),
    someday: countTasks("someday"),
  };
}
