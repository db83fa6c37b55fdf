import { getFilterMatcher, isFilterActive, type ItemFilter } from "@/domain/filters/filters";
import { listUpcomingTasks } from "@/domain/planning/upcoming";
import type { Tables, Task, User } from "@/domain/tables/rows";
import { type GtdList, listGtdTasks } from "@/domain/tasks/gtd-lists";
import type { CalendarDate } from "@/lib/time";

export const LIST_TABS = ["all", "inbox", "upcoming", "nextActions", "waiting", "someday"] as const;
export type ListTab = (typeof LIST_TABS)[number];

/** Counts the tasks that match `filter` in each tab but All. */
export function countTasksByTab(
  tables: Pick<Tables, "tasks" | "events" | "contexts" | "contacts">,
  user: User,
  today: CalendarDate,
  filter: ItemFilter,
): Partial<Record<ListTab, number>> {
  const { tasks, contexts, contacts } = tables;
  const matcher = getFilterMatcher(filter, tasks, contexts, contacts);
  const countMatches = (listedTasks: readonly Task[]): number =>
    (isFilterActive(filter) ? listedTasks.filter(matcher.matchesTask) : listedTasks).length;
  const countGtdTasks = (list: GtdList): number =>
    countMatches(listGtdTasks(tasks, contexts, contacts, user.id, today, list));

  return {
    inbox: countGtdTasks("inbox"),
    upcoming: countMatches(listUpcomingTasks(tables, user, today)),
    nextActions: countGtdTasks("nextActions"),
    waiting: countGtdTasks("waiting"),
    someday: countGtdTasks("someday"),
  };
}
