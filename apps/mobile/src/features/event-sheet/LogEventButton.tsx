import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/buttons/Button";
import { useNowMs } from "@/data/hooks/clock";
import { useTable } from "@/data/hooks/rows";
import { listEntriesInRange } from "@/domain/diary/entries";
import { type EventItem, getItemDates } from "@/domain/schedule/items";
import { findItemEntry, listUnloggedItems } from "@/domain/schedule/planned-time";
import { closeEventSheet } from "@/features/navigation/event-sheet";
import { openEntry, openNewEventEntry } from "@/features/navigation/open-entry";
import { useLogItems } from "@/features/schedule/use-log-items";
import { useLocaleSettings, useTranslate } from "@/i18n";

type LogEventButtonProps = { item: EventItem; style: StyleProp<ViewStyle> };

/** Logs an event that has ended in one press. For any other, it opens a form with its times. */
export function LogEventButton({ item, style }: LogEventButtonProps): ReactElement {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const logItems = useLogItems();
  const nowMs = useNowMs();
  const entries = listEntriesInRange(useTable("diaryEntries"), item);
  const entry = findItemEntry(item, entries);

  function handlePress(): void {
    closeEventSheet();
    if (entry) {
      openEntry(entry.id);
    } else if (listUnloggedItems([item], entries, nowMs).length > 0) {
      logItems([item]);
    } else {
      openNewEventEntry(item.event.id, item.startMs, getItemDates(item, timeZone).startDate);
    }
  }

  return (
    <Button
      variant="tinted"
      icon={entry && "checkmark"}
      label={translate(entry ? "eventSheet.logged" : "eventSheet.logTime")}
      onPress={handlePress}
      style={style}
    />
  );
}
