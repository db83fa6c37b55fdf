import { compact } from "es-toolkit";

import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { getWorkload } from "@/domain/assignment/assigned-tasks";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays, DAYS_PER_WEEK, getWeekStart } from "@/lib/time";

/** Returns a function that describes the open tasks that the user assigned to a teammate. */
export function useDescribeWorkload(): (teammateId: string | null) => string {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const user = useCurrentUser();
  const tasks = useTable("tasks");
  const lastDate = addDays(getWeekStart(useToday(), user.firstDayOfWeek), DAYS_PER_WEEK - 1);

  return (teammateId) => {
    const { taskCount, minutes } = getWorkload(tasks, user.id, teammateId, lastDate);
    return compact([
      translate("team.openTasks", { count: taskCount }),
      minutes > 0 && translate("team.dueThisWeek", { duration: formatDuration(minutes) }),
    ]).join(" · ");
  };
}
