import { interpolateColor } from "react-native-reanimated";
import { weakMapMemoize } from "reselect";

import { useTable } from "@/data/hooks/rows";
import { useRejectedChanges } from "@/data/hooks/sync";
import { isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import { findActiveRow } from "@/domain/tables/rows";
import { getContextColor, TINT_OPACITY, useTheme } from "@/theme";

import type { ItemAppearance } from "./item-appearance";
import { findItemRejection } from "./item-rejection";

const getOpaqueTint = weakMapMemoize((color: string, backgroundColor: string) =>
  interpolateColor(TINT_OPACITY, [0, 1], [backgroundColor, color], "RGB", { gamma: 1 }),
);

/**
 * An event is solid, a task tinted and its future occurrence outlined, in their context's color. A
 * slipped block is outlined in the warning color.
 */
export function useGetItemAppearance(): (
  item: ScheduleItem,
  isSlipped?: boolean,
) => ItemAppearance {
  const { colors } = useTheme();
  const contexts = useTable("contexts");
  const rejectedChanges = useRejectedChanges();

  return (item, isSlipped = false) => {
    const isDone = isItemDone(item);
    const context = findActiveRow(contexts, item.event?.contextId ?? item.task?.contextId);
    const openColor = isSlipped ? colors.warning : getContextColor(colors, context?.color);
    const color = isDone ? colors.textSecondary : openColor;
    const fillColor = item.task ? getOpaqueTint(color, colors.background) : color;
    const isOutlined = isSlipped || item.isFutureOccurrence === true;
    return {
      fillColor: isOutlined ? colors.background : fillColor,
      textColor: item.task ? color : colors.onPrimary,
      isDone,
      isOutlined,
      isRejected: findItemRejection(rejectedChanges, item) !== undefined,
    };
  };
}
