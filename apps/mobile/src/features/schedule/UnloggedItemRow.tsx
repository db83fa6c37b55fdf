import type { ReactElement } from "react";

import { freezeRow } from "@/components/lists/list-freeze";
import { ListRow } from "@/components/lists/ListRow";
import { RemovableRow } from "@/components/lists/RemovableRow";
import { Icon } from "@/components/primitives/Icon";
import { useRow } from "@/data/hooks/rows";
import type { ScheduleItem } from "@/domain/schedule/items";
import { useFormatters, useTranslate } from "@/i18n";
import { MS_PER_MINUTE } from "@/lib/time";
import { sizes } from "@/theme";

import { TimeColumn } from "./TimeColumn";
import { useLogItems } from "./use-log-items";

/** A past block or event without an entry. A press logs it. */
export function UnloggedItemRow({ item }: { item: ScheduleItem }): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const logItems = useLogItems();
  const duration = formatDuration((item.endMs - item.startMs) / MS_PER_MINUTE);
  const status = translate("diary.fill.notLogged", { duration });
  const calendar = useRow("calendarSubscriptions", item.event?.subscriptionId);
  // The key of a task's own block is its id, which the task's row uses.
  const rowId = `unlogged/${item.key}`;

  function logItem(): void {
    if (freezeRow(rowId, "remove")) {
      logItems([item]);
    }
  }

  return (
    <RemovableRow rowId={rowId}>
      <ListRow
        title={item.title}
        subtitle={calendar ? `${status} · ${calendar.name}` : status}
        aria-label={translate("diary.fill.logItem", { title: item.title })}
        leading={<TimeColumn range={item} />}
        accessory={<Icon name="add-circle-outline" size={sizes.iconLarge} color="primary" />}
        onPress={logItem}
      />
    </RemovableRow>
  );
}
