import { groupBy, mapValues } from "es-toolkit";
import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser } from "@/data/hooks/rows";
import { getTaskFollowUpDate } from "@/domain/planning/working-hours";
import type { Task } from "@/domain/tables/rows";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { useFormatters, useTranslate } from "@/i18n";
import { addDays, type CalendarDate, getWeekday } from "@/lib/time";

type LeftoverHeaderProps = { tasks: readonly Task[]; today: CalendarDate };

/** Its action moves each of `tasks` to the day that the task's own button names. */
export function LeftoverHeader({ tasks, today }: LeftoverHeaderProps): ReactElement {
  const translate = useTranslate();
  const { formatWeekday } = useFormatters();
  const { moveTaskGroups } = useDayMoves();
  const user = useCurrentUser();
  const tasksByDate = groupBy(tasks, (task) => getTaskFollowUpDate(user, task, today));
  const [firstDate, ...otherDates] = Object.keys(tasksByDate);

  function getLabel(date: CalendarDate): string {
    if (otherDates.length > 0) {
      return translate("closeDay.moveAllToOwnDays");
    }
    return date === addDays(today, 1)
      ? translate("closeDay.moveAll")
      : translate("closeDay.moveAllToDay", { day: formatWeekday(getWeekday(date)) });
  }

  function moveAllTasks(): void {
    void moveTaskGroups(mapValues(tasksByDate, (group) => group.map(({ id }) => id)));
  }

  return (
    <SectionHeader
      title={translate("closeDay.leftOver")}
      action={firstDate ? { label: getLabel(firstDate), onPress: moveAllTasks } : undefined}
    />
  );
}
