import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";

type SubtasksHeaderProps = { subtasks: readonly Task[]; onAdd: (() => void) | undefined };

export function SubtasksHeader({ subtasks, onAdd }: SubtasksHeaderProps): ReactElement | null {
  const translate = useTranslate();
  const totalCount = subtasks.length;
  if (totalCount === 0 && !onAdd) {
    return null;
  }

  const doneCount = subtasks.filter((subtask) => subtask.status === "done").length;
  return (
    <SectionHeader
      title={
        totalCount === 0
          ? translate("taskDetail.subtasks.title")
          : translate("taskDetail.subtasks.progress", { doneCount, totalCount })
      }
      action={
        onAdd && {
          label: translate("common.add"),
          "aria-label": translate("taskDetail.subtasks.add"),
          onPress: onAdd,
        }
      }
    />
  );
}
