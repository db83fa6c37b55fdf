import { useTable } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/diary/period";
import type { ReportFilter } from "@/domain/reports/report-filter";
import { getContactTotals, getContextTotals, getRatingTotals } from "@/domain/reports/totals";
import { findRatingAppearance } from "@/features/diary/entry-appearance";
import type { TotalBarItem } from "@/features/diary/TotalBar";
import { useTaskTotalItems } from "@/features/diary/use-task-total-items";
import { useTranslate } from "@/i18n";

export const GROUPINGS = ["task", "context", "contact", "rating"] as const;
export type Grouping = (typeof GROUPINGS)[number];

const UNGROUPED_KEY = "ungrouped";

export function useGroupedTotalItems(
  period: LoggedPeriod,
  grouping: Grouping,
  onFilter?: (filter: ReportFilter) => void,
): TotalBarItem[] {
  const translate = useTranslate();
  const taskItems = useTaskTotalItems(period);
  const tasks = useTable("tasks");
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");

  function getPressHandler(field: ReportFilter["field"], rowId?: string): TotalBarItem["onPress"] {
    return onFilter && rowId ? (): void => onFilter({ field, rowId }) : undefined;
  }

  switch (grouping) {
    case "task":
      return taskItems;
    case "context":
      return getContextTotals(period, tasks, contexts).map(({ group: context, minutes }) => ({
        key: context?.id ?? UNGROUPED_KEY,
        label: context?.name ?? translate("reports.noContext"),
        color: context?.color ?? "outline",
        minutes,
        onPress: getPressHandler("contextId", context?.id),
      }));
    case "contact":
      return getContactTotals(period, tasks, contacts).map(({ group: contact, minutes }) => ({
        key: contact?.id ?? UNGROUPED_KEY,
        label: contact?.name ?? translate("reports.noContact"),
        color: contact ? "primary" : "outline",
        minutes,
        onPress: getPressHandler("contactId", contact?.id),
      }));
    case "rating":
      return getRatingTotals(period).map(({ group: rating, minutes }) => {
        const appearance = findRatingAppearance(rating);
        return {
          key: String(rating ?? UNGROUPED_KEY),
          label: translate(appearance?.labelKey ?? "diary.rating.none"),
          color: appearance?.color ?? "outline",
          minutes,
        };
      });
  }
}
