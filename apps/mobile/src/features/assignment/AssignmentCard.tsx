import type { ReactElement } from "react";

import { useCurrentUser } from "@/data/hooks/rows";
import type { Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";

import { AssignedNotice } from "./AssignedNotice";
import { DeclinedNotice } from "./DeclinedNotice";
import { DeliveredCard } from "./DeliveredCard";

type AssignmentCardProps = { task: Task; onDeclined: () => void };

/** The state of the assignment of `task`, if the user has something to know or decide about it. */
export function AssignmentCard({ task, onDeclined }: AssignmentCardProps): ReactElement | null {
  if (!isTaskOwner(task, useCurrentUser().id)) {
    return <AssignedNotice task={task} onDeclined={onDeclined} />;
  }
  if (task.status === "done" && task.assigneeId !== null) {
    return <DeliveredCard task={task} />;
  }
  return task.status === "declined" ? <DeclinedNotice task={task} /> : null;
}
