import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { Icon } from "@/components/primitives/Icon";
import { IconCircle } from "@/components/primitives/IconCircle";
import type { ScheduleItem } from "@/domain/schedule/items";
import { logPlannedItems } from "@/domain/schedule/planned-time";
import { useRunAction } from "@/features/actions/use-run-action";
import { TimeColumn } from "@/features/schedule/TimeColumn";
import { useFormatters, useTranslate } from "@/i18n";
import { MS_PER_MINUTE } from "@/lib/time";
import { sizes } from "@/theme";

/** These rows are not virtualized, so their number is limited. Logging one reveals the next. */
const MAX_VISIBLE_ITEMS = 20;

/** Offers past blocks and events as entries. */
export function UnloggedItemList({ items }: { items: readonly ScheduleItem[] }): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const runAction = useRunAction();
  const visibleItems = items.slice(0, MAX_VISIBLE_ITEMS);

  function logItems(selectedItems: ScheduleItem[]): void {
    const minutes = sumBy(selectedItems, (item) => item.endMs - item.startMs) / MS_PER_MINUTE;
    void runAction((context) => logPlannedItems(context, selectedItems), {
      undoMessage: translate("diary.logged", { duration: formatDuration(minutes) }),
    });
  }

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
        <ListRow
          key={item.key}
          title={item.title}
          aria-label={translate("diary.fill.logItem", { title: item.title })}
          leading={
            <>
              <TimeColumn range={item} />
              <IconCircle
                icon={item.task ? "time-outline" : "calendar-outline"}
                color="textSecondary"
                size={sizes.chip}
              />
            </>
          }
          accessory={<Icon name="add-circle-outline" size={sizes.iconLarge} color="primary" />}
          onPress={() => logItems([item])}
        />
      ))}
    </>
  );
}
