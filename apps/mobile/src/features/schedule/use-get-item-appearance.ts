import { interpolateColor } from "react-native-reanimated";
import { weakMapMemoize } from "reselect";

import { useTable } from "@/data/hooks/rows";
import { useRejectedChanges } from "@/data/hooks/sync";
import { isItemBusy, isItemDone, type ScheduleItem } from "@/domain/schedule/items";
import { findActiveRow } from "@/domain/tables/rows";
import { DARK_BLOCK_OPACITIES, getContextColor, TINT_OPACITY, useTheme } from "@/theme";

import type { ItemAppearance } from "./item-appearance";
import { findItemRejection } from "./item-rejection";

type ItemColors = Pick<ItemAppearance, "fillColor" | "textColor" | "edgeStyle">;

const getOpaqueTint = weakMapMemoize((color: string, backgroundColor: string, opacity: number) =>
  interpolateColor(opacity, [0, 1], [backgroundColor, color], "RGB", { gamma: 1 }),
);

/**
 * An event is filled, a task tinted and its future occurrence outlined, in their context's color. A
 * slipped block is outlined in the warning color. An outside event is neutral, with a dotted edge in
 * its calendar's color.
 */
export function useGetItemAppearance(): (
  item: ScheduleItem,
  isSlipped?: boolean,
) => ItemAppearance {
  const { colors, isDark } = useTheme();
  const contexts = useTable("contexts");
  const calendars = useTable("calendarSubscriptions");
  const rejectedChanges = useRejectedChanges();

  function getTaskColors(color: string, isOutlined: boolean): ItemColors {
    if (isOutlined) {
      return { fillColor: colors.background, textColor: color };
    }
    const opacity = isDark ? DARK_BLOCK_OPACITIES.task : TINT_OPACITY;
    return {
      fillColor: getOpaqueTint(color, colors.background, opacity),
      textColor: color,
      edgeStyle: isDark ? "solid" : undefined,
    };
  }

  function getEventColors(item: ScheduleItem, color: string, isOutside: boolean): ItemColors {
    if (isOutside) {
      const textColor = isItemBusy(item) ? colors.textPrimary : colors.textSecondary;
      return { fillColor: colors.controlBackground, textColor, edgeStyle: "dotted" };
    }
    if (isDark) {
      const fillColor = getOpaqueTint(color, colors.background, DARK_BLOCK_OPACITIES.event);
      return { fillColor, textColor: colors.textPrimary };
    }
    return { fillColor: color, textColor: colors.onPrimary };
  }

  return (item, isSlipped = false) => {
    const { task, event } = item;
    const isDone = isItemDone(item);
    const isOutlined = isSlipped || item.isFutureOccurrence === true;
    const calendar = event?.subscriptionId ? calendars.get(event.subscriptionId) : undefined;
    const colorSource = calendar ?? findActiveRow(contexts, event?.contextId ?? task?.contextId);
    const openColor = isSlipped ? colors.warning : getContextColor(colors, colorSource?.color);
    const accentColor = isDone ? colors.textSecondary : openColor;
    return {
      ...(task
        ? getTaskColors(accentColor, isOutlined)
        : getEventColors(item, accentColor, calendar !== undefined)),
      accentColor,
      calendarName: calendar?.name,
      isDone,
      isOutlined,
      isRejected: findItemRejection(rejectedChanges, item) !== undefined,
    };
  };
}
