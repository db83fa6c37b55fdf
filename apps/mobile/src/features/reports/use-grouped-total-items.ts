import { useTable } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import type { ReportFilter } from "@/domain/reports/report-filter";
import {
  flattenTotals,
  getContactTotals,
  getContextTotals,
  getRatingTotals,
} from "@/domain/reports/totals";
import { findActiveRow } from "@/domain/tables/rows";
import { findRatingAppearance } from "@/features/diary/entry-appearance";
import type { TotalBarItem } from "@/features/diary/TotalBar";
import { useTaskTotalItems } from "@/features/diary/use-task-total-items";
import { useTranslate } from "@/i18n";

export const GROUPINGS = ["task", "context", "contact", "rating"] as const;
export type Grouping = (typeof GROUPINGS)[number];

export type TotalListOptions = {
  /** The context or contact to which the period is limited. */
  filter?: ReportFilter;
  /** Makes the total of a context or contact pressable, if its own report shows the same time. */
  onOpenReport?: (filter: ReportFilter) => void;
};

const UNGROUPED_KEY = "ungrouped";

export function useGroupedTotalItems(
  period: LoggedPeriod,
  grouping: Grouping,
  { filter, onOpenReport }: TotalListOptions,
): TotalBarItem[] {
  const translate = useTranslate();
  const taskItems = useTaskTotalItems(period, filter);
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");

  function getPressHandler(field: ReportFilter["field"], rowId?: string): TotalBarItem["onPress"] {
    const isSameTime = !filter || (filter.field === field && filter.rowId !== rowId);
    return onOpenReport && rowId && isSameTime
      ? (): void => onOpenReport({ field, rowId })
      : undefined;
  }

  function listContextItems(): TotalBarItem[] {
    const totals = flattenTotals(getContextTotals(period, contexts), () => true);
    // The report of a context omits that context's ancestors.
    const rootDepth = totals.find(({ group }) => group && group.id === filter?.rowId)?.depth ?? 0;
    return totals
      .filter(({ depth }) => depth >= rootDepth)
      .map((total) => ({
        key: total.group?.id ?? UNGROUPED_KEY,
        label: total.group?.name ?? translate("reports.noContext"),
        color: total.group?.color ?? "outline",
        depth: total.depth - rootDepth,
        time: total,
        onPress: getPressHandler("contextId", total.group?.id),
      }));
  }

  switch (grouping) {
    case "task":
      return taskItems;
    case "context":
      return listContextItems();
    case "contact":
      return getContactTotals(period).map((total) => {
        const contact = findActiveRow(contacts, total.group);
        return {
          key: contact?.id ?? UNGROUPED_KEY,
          label: contact?.name ?? translate("reports.noContact"),
          color: contact ? "primary" : "outline",
          time: total,
          onPress: getPressHandler("contactId", contact?.id),
        };
      });
    case "rating":
      return getRatingTotals(period).map((total) => {
        const appearance = findRatingAppearance(total.group);
        return {
          key: String(total.group ?? UNGROUPED_KEY),
          label: translate(appearance?.labelKey ?? "diary.rating.none"),
          color: appearance?.color ?? "outline",
          time: total,
        };
      });
  }
}
