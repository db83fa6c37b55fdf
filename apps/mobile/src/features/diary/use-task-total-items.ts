import { xor } from "es-toolkit";
import { useState } from "react";

import { useTable } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/diary/period";
import { flattenTaskTotals, getTaskTotals } from "@/domain/reports/totals";
import { findActiveRow } from "@/domain/tables/rows";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { useTranslate } from "@/i18n";

import type { TotalBarItem } from "./TotalBar";

/** Returns the time per task. A press expands a task whose subtasks have time, or else opens it. */
export function useTaskTotalItems(period: LoggedPeriod): TotalBarItem[] {
  const translate = useTranslate();
  const openTask = useOpenTask();
  const contexts = useTable("contexts");
  const totals = getTaskTotals(period, useTable("tasks"));
  const [expandedTaskIds, setExpandedTaskIds] = useState<string[]>([]);

  return flattenTaskTotals(totals, expandedTaskIds).map((total): TotalBarItem => {
    const { task, title, minutes, depth } = total;
    const label = title ?? translate("diary.noTask");
    if (!task) {
      return { key: `unlinked:${title ?? ""}`, label, minutes, color: "outline" };
    }

    const color = findActiveRow(contexts, task.contextId)?.color ?? "primary";
    const item = { key: task.id, label, minutes, color, depth };
    if (total.subtotals.length === 0) {
      return { ...item, onPress: () => openTask(task.id) };
    }
    return {
      ...item,
      isExpanded: expandedTaskIds.includes(task.id),
      onPress: () => setExpandedTaskIds(xor(expandedTaskIds, [task.id])),
    };
  });
}
