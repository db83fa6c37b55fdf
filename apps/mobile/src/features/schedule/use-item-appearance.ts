import type { ItemAppearance } from "@/components/schedule/ItemSurface";
import { useTable } from "@/data/store/hooks";
import { findActiveRow } from "@/domain/rows";
import { isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import { applyOpacity, getContextColor, TINT_OPACITY, useTheme } from "@/theme";

import { useItemRejection } from "./use-item-rejection";

/** An event is solid and a task is tinted, both in the color of their context. */
export function useItemAppearance(item: ScheduleItem): ItemAppearance {
  const { colors } = useTheme();
  const contexts = useTable("contexts");
  const state = { isDone: isItemDone(item), isRejected: useItemRejection(item) !== undefined };

  const context = findActiveRow(contexts, item.event?.contextId ?? item.task?.contextId);
  const color = state.isDone ? colors.textSecondary : getContextColor(colors, context?.color);
  return item.task
    ? { ...state, fillColor: applyOpacity(color, TINT_OPACITY), textColor: color }
    : { ...state, fillColor: color, textColor: colors.onPrimary };
}
