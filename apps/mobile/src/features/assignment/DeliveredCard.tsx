import type { ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { DecisionCard } from "@/components/feedback/DecisionCard";
import { Avatar } from "@/components/primitives/Avatar";
import { getTaskLoggedTime, sumIntervals } from "@/domain/reports/logged-time";
import type { Task } from "@/domain/tables/rows";
import { useTimeTables } from "@/features/diary/use-time-tables";
import { useTeammateName } from "@/features/team/use-teammates";
import { useFormatters, useTranslate } from "@/i18n";

import { useAssignmentActions } from "./use-assignment-actions";

/** Shows the owner of a completed assignment who did it and how long it took them. */
export function DeliveredCard({ task }: { task: Task }): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatLoggedDuration } = useFormatters();
  const name = useTeammateName(task.assigneeId);
  const { requestChanges } = useAssignmentActions();
  const { intervals } = getTaskLoggedTime(useTimeTables(), task.id);
  const logged = sumIntervals(intervals.filter(({ teammate }) => teammate?.id === task.assigneeId));

  function describeTime(): string {
    if (logged.minutes === 0) {
      return translate("assignment.noTimeLogged");
    }
    const duration = formatLoggedDuration(logged.minutes, logged.estimatedMinutes > 0);
    return task.estimatedMinutes
      ? translate("assignment.timeOfEstimate", {
          duration,
          estimate: formatDuration(task.estimatedMinutes),
        })
      : translate("assignment.timeLogged", { duration });
  }

  return (
    <DecisionCard
      isOutlined
      leading={<Avatar name={name} />}
      title={translate(
        task.isCompletedByAssignee ? "assignment.completedBy" : "assignment.completedFor",
        { name },
      )}
      message={describeTime()}
    >
      <Button
        size="small"
        variant="tinted"
        label={translate("assignment.askForChanges")}
        onPress={() => requestChanges(task.id)}
      />
    </DecisionCard>
  );
}
