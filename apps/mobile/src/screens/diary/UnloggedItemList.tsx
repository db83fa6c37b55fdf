import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import type { ScheduleItem } from "@/domain/schedule/items";
import { UnloggedItemRow } from "@/features/schedule/UnloggedItemRow";
import { useLogItems } from "@/features/schedule/use-log-items";
import { useTranslate } from "@/i18n";

/** These rows are not virtualized, so their number is limited. Logging one reveals the next. */
const MAX_VISIBLE_ITEMS = 20;

/** Offers past blocks and events as entries. */
export function UnloggedItemList({ items }: { items: readonly ScheduleItem[] }): ReactElement {
  const translate = useTranslate();
  const logItems = useLogItems();
  const visibleItems = items.slice(0, MAX_VISIBLE_ITEMS);
  const logAllAction = {
    label: translate("diary.fill.logAll"),
    onPress: (): void => logItems(visibleItems),
  };
  return (
    <>
      <SectionHeader
        title={translate("diary.fill.title")}
        action={items.length > 1 ? logAllAction : undefined}
      />
      {visibleItems.map((item) => (
        <UnloggedItemRow key={item.key} item={item} />
      ))}
    </>
  );
}
