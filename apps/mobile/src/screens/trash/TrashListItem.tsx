import { memo, type ReactElement } from "react";

import { Button } from "@/components/buttons/Button";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/primitives/Text";
import { useHasPendingChange, useRejection, useRow } from "@/data/hooks/rows";
import { countDaysUntilPurge, TRASH_RETENTION_DAYS, type TrashEntry } from "@/domain/tasks/trash";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { type MetadataItem, MetadataLine } from "@/features/tasks/MetadataLine";
import { useTranslate } from "@/i18n";

type TrashListItemProps = TrashEntry & { nowMs: number; onRestore: (taskId: string) => void };

export const TrashListItem = memo(function TrashListItem({
  task,
  deletedAt,
  subtaskCount,
  nowMs,
  onRestore,
}: TrashListItemProps): ReactElement {
  const translate = useTranslate();
  const rejectedChange = useRejection("tasks", task.id);
  const parentTitle = useRow("tasks", task.parentId)?.title;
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
      onPress={() => onRestore(task.id)}
    />
  );

  return (
    <ListRow
      title={task.title}
      subtitle={
        rejectedChange ? (
          <RejectionReason change={rejectedChange} />
        ) : (
          <>
            {parentTitle !== undefined && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {translate("tasks.metadata.parent", { title: parentTitle })}
              </Text>
            )}
            <MetadataLine items={items} />
          </>
        )
      }
      trailing={rejectedChange ? <RetryButton change={rejectedChange} /> : restoreButton}
    />
  );
});
