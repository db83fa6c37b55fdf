import { xor } from "es-toolkit";
import { useState } from "react";

import { useCurrentUser, useTable } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import type { ReportFilter } from "@/domain/reports/report-filter";
import { flattenTotals, getTaskTotals, type Total } from "@/domain/reports/totals";
import { getWorkerNamesByTask } from "@/domain/reports/workers";
import { findActiveRow, type Task } from "@/domain/tables/rows";
import { getSourceFinder } from "@/domain/tasks/inheritance";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { useTranslate } from "@/i18n";

import type { TotalBarItem } from "./TotalBar";

function isTask(group: Task | string | null): group is Task {
  return group !== null && typeof group !== "string";
}

/**
 * Returns the time per task. A press expands a task whose subtasks have time, or else opens it.
 * With a `filter`, top-level tasks start expanded and time without a task is listed by its note.
 */
export function useTaskTotalItems(period: LoggedPeriod, filter?: ReportFilter): TotalBarItem[] {
  const translate = useTranslate();
  const openTask = useOpenTask();
  const tasks = useTable("tasks");
  const contexts = useTable("contexts");
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const findContextSource = getSourceFinder(tasks, "contextId", contexts);
  const namesByTask = getWorkerNamesByTask(period.intervals, useCurrentUser().displayName);
  const isDetailed = filter !== undefined;
  const defaultColor = findActiveRow(contexts, filter?.rowId)?.color ?? "primary";

  function isExpanded({ group, depth }: Total<Task | string>): boolean {
    return isTask(group) && toggledIds.includes(group.id) !== (isDetailed && depth === 0);
  }

  const totals = flattenTotals(getTaskTotals(period, tasks, isDetailed), isExpanded);
  return totals.map((total): TotalBarItem => {
    const { group, depth } = total;
    if (!isTask(group)) {
      const label = group ?? translate("diary.noTask");
      return {
        key: `unlinked:${group}`,
        label,
        time: total,
        color: group ? defaultColor : "outline",
      };
    }

    const color = findActiveRow(contexts, findContextSource(group)?.contextId)?.color ?? "primary";
    const names = total.subtotals.length === 0 ? namesByTask.get(group.id) : undefined;
    const label = names ? `${group.title} · ${names.join(", ")}` : group.title;
    const item = { key: group.id, label, time: total, color, depth };
    if (total.subtotals.length === 0) {
      return { ...item, onPress: () => openTask(group.id) };
    }
    return {
      ...item,
      isExpanded: isExpanded(total),
      onPress: () => setToggledIds(xor(toggledIds, [group.id])),
    };
  });
}
