import { useCurrentUser, useTable } from "@/data/hooks/rows";
import type { LoggedPeriod } from "@/domain/reports/logged-time";
import type { ReportFilter } from "@/domain/reports/report-filter";
import {
  flattenTotals,
  getContactTotals,
  getContextTotals,
  getPersonTotals,
  getRatingTotals,
} from "@/domain/reports/totals";
import { findActiveRow } from "@/domain/tables/rows";
import { findRatingAppearance } from "@/features/diary/entry-appearance";
import type { TotalBarItem } from "@/features/diary/TotalBar";
import { useTaskTotalItems } from "@/features/diary/use-task-total-items";
import { useTeammates } from "@/features/team/use-teammates";
import { useTranslate } from "@/i18n";

export const GROUPINGS = ["task", "context", "contact", "person", "rating"] as const;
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
  const { displayName } = useCurrentUser();
  const teammates = useTeammates();

  function getTeammateName(userId: string): string {
    const teammate =
      teammates.find((candidate) => candidate.userId === userId) ??
      period.intervals.find((interval) => interval.teammate?.id === userId)?.teammate;
    return teammate?.name ?? translate("tasks.metadata.formerTeammate");
  }

  function getPressHandler(field: ReportFilter["field"], rowId?: string): TotalBarItem["onPress"] {
    const isSameTime = !filter || (filter.field === field && filter.rowId !== rowId);
    return onOpenReport && rowId && isSameTime
      ? (): void => onOpenReport({ field, rowId })
      : undefined;
  }

  function listContextItems(): TotalBarItem[] {
    const totals = flattenTotals(getContextTotals(period, contexts), () => true);
    // The report of a context omits that context's ancestors.
    const rootDepth =
      totals.find(({ group }) => group === contexts.get(filter?.rowId ?? ""))?.depth ?? 0;
    return totals
      .filter(({ depth }) => depth >= rootDepth)
      .map(({ group, ...time }) => {
        if (typeof group === "string") {
          return { key: group, label: getTeammateName(group), color: "violet", time };
        }
        return {
          key: group?.id ?? UNGROUPED_KEY,
          label: group?.name ?? translate("reports.noContext"),
          color: group?.color ?? "outline",
          depth: time.depth - rootDepth,
          time,
          onPress: getPressHandler("contextId", group?.id),
        };
      });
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
    case "person":
      return getPersonTotals(period).map((total) => ({
        key: total.group ?? UNGROUPED_KEY,
        label: total.group
          ? getTeammateName(total.group)
          : translate("team.you", { name: displayName }),
        color: total.group ? "violet" : "primary",
        time: total,
      }));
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
