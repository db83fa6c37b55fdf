import type { ReactElement } from "react";

import { AnimatedRows } from "@/components/lists/AnimatedRows";
import type { ScheduleItem } from "@/domain/schedule/items";

import { UnloggedItemRow } from "./UnloggedItemRow";

/** These rows are not virtualized, so their number is limited. Logging one reveals the next. */
export const MAX_UNLOGGED_ROW_COUNT = 20;

export function UnloggedItemRows({ items }: { items: readonly ScheduleItem[] }): ReactElement {
  return (
    <AnimatedRows
      rows={items.slice(0, MAX_UNLOGGED_ROW_COUNT)}
      getKey={(item) => item.key}
      renderRow={(item) => <UnloggedItemRow item={item} />}
    />
  );
}
