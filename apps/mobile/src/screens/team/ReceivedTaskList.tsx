import { type ReactElement, useState } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { listReceivedTasks } from "@/domain/assignment/assigned-tasks";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";

import { AssignedTaskItem } from "./AssignedTaskItem";

type ReceivedTaskListProps = { ownerIds: readonly (string | null)[]; today: CalendarDate };

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

/** The open tasks that the users of `ownerIds` assigned to the user. */
export function ReceivedTaskList({ ownerIds, today }: ReceivedTaskListProps): ReactElement | null {
  const translate = useTranslate();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const tasks = listReceivedTasks(useTable("tasks"), useCurrentUser().id).filter(({ ownerId }) =>
    ownerIds.includes(ownerId),
  );
  if (tasks.length === 0) {
    return null;
  }

  const showMoreAction = {
    label: translate("team.tasks.showMore"),
    onPress: (): void => setRowCount(rowCount + ADDED_ROW_COUNT),
  };
  return (
    <>
      <SectionHeader
        title={translate("team.tasks.received")}
        action={tasks.length > rowCount ? showMoreAction : undefined}
      />
      {tasks.slice(0, rowCount).map((task) => (
        <AssignedTaskItem key={task.id} task={task} teammateId={task.ownerId} today={today} />
      ))}
    </>
  );
}
