import { memo, type ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { ListRow } from "@/components/lists/ListRow";
import { useHasPendingChange, useRejection } from "@/data/hooks/rows";
import {
  countDaysUntilPurge,
  deleteTasks,
  restoreTask,
  TRASH_RETENTION_DAYS,
  type TrashEntry,
} from "@/domain/tasks/trash";
import { useRunAction } from "@/features/actions/use-run-action";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { type MetadataItem, MetadataLine } from "@/features/tasks/MetadataLine";
import { useTranslate } from "@/i18n";

type TrashListItemProps = TrashEntry & { nowMs: number };

export const TrashListItem = memo(function TrashListItem({
  task,
  deletedAt,
  subtaskCount,
  nowMs,
}: TrashListItemProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const rejectedChange = useRejection("tasks", task.id);
  // Retention starts when the server stores the deletion.
  const remainingDayCount = useHasPendingChange("tasks", task.id)
    ? TRASH_RETENTION_DAYS
    : countDaysUntilPurge(task.deletionStoredAt ?? deletedAt, nowMs);

  const items: MetadataItem[] = [
    { icon: "hourglass-outline", text: translate("trash.daysLeft", { count: remainingDayCount }) },
  ];
  if (subtaskCount > 0) {
    items.push({
      icon: "git-branch-outline",
      text: translate("trash.subtasks", { count: subtaskCount }),
    });
  }

  const restoreButton = (
    <Button
      variant="plain"
      size="small"
      label={translate("trash.restore")}
      aria-label={translate("trash.restoreTask", { title: task.title })}
      onPress={() =>
        runAction((context) => restoreTask(context, task.id), {
          undoMessage: translate("trash.restored"),
          undoAction: (context) => deleteTasks(context, [task.id]),
        })
      }
    />
  );

  return (
    <ListRow
      title={task.title}
      subtitle={
        rejectedChange ? (
          <RejectionReason change={rejectedChange} />
        ) : (
          <MetadataLine items={items} />
        )
      }
      trailing={rejectedChange ? <RetryButton change={rejectedChange} /> : restoreButton}
    />
  );
});
