import type { ReactElement } from "react";

import { Dot } from "@/components/primitives/Dot";
import type { ScheduleItem } from "@/domain/schedule/items";

import { useGetItemAppearance } from "./use-get-item-appearance";

export function ItemDot({ item, size }: { item: ScheduleItem; size?: number }): ReactElement {
  const getAppearance = useGetItemAppearance();
  return <Dot color={getAppearance(item).accentColor} size={size} />;
}
