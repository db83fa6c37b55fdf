import type { ReactElement } from "react";

import { Dot } from "@/components/primitives/Dot";
import type { ScheduleItem } from "@/domain/schedule/items";

import { useGetItemAppearance } from "./use-get-item-appearance";

export function ItemDot({ item, size }: { item: ScheduleItem; size?: number }): ReactElement {
  const getAppearance = useGetItemAppearance();
  const { fillColor, textColor } = getAppearance(item);
  // The fill of a task is a tint, which is too faint for a dot.
  return <Dot color={item.task ? textColor : fillColor} size={size} />;
}
