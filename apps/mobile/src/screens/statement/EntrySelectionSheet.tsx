import { xor } from "es-toolkit";
import type { ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import { getIntervalTitle, type LoggedInterval } from "@/domain/reports/logged-time";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { getDateInZone } from "@/lib/time";

type EntrySelectionSheetProps = SheetVisibilityProps & {
  intervals: readonly LoggedInterval[];
  excludedEntryIds: readonly string[];
  onChange: (excludedEntryIds: string[]) => void;
};

/** Lists the entries that a statement may contain. A press includes one or leaves it out. */
export function EntrySelectionSheet({
  intervals,
  excludedEntryIds,
  onChange,
  ...visibilityProps
}: EntrySelectionSheetProps): ReactElement {
  const translate = useTranslate();
  const { formatDate, formatDuration, formatTimeRange } = useFormatters();
  const { timeZone } = useLocaleSettings();

  function renderInterval({ item: interval }: { item: LoggedInterval }): ReactElement {
    const isIncluded = !excludedEntryIds.includes(interval.entryId);
    const title = getIntervalTitle(interval) ?? translate("diary.untitledEntry");
    const date = formatDate(getDateInZone(interval.startMs, timeZone));
    const times = `${date} · ${formatTimeRange(interval)}`;
    return (
      <ListRow
        title={title}
        subtitle={times}
        aria-label={translate(isIncluded ? "statement.leaveOut" : "statement.include", {
          title,
          times,
        })}
        icon={isIncluded ? "checkbox" : "square-outline"}
        iconColor={isIncluded ? "primary" : "outline"}
        value={formatDuration(interval.minutes)}
        onPress={() => onChange(xor(excludedEntryIds, [interval.entryId]))}
      />
    );
  }

  return (
    <Sheet
      {...visibilityProps}
      title={translate("statement.entriesTitle")}
      action={{ label: translate("common.done"), onPress: visibilityProps.onClose }}
      layout="list"
    >
      <SheetFlatList
        data={intervals}
        keyExtractor={(interval: LoggedInterval) => interval.entryId}
        renderItem={renderInterval}
      />
    </Sheet>
  );
}
