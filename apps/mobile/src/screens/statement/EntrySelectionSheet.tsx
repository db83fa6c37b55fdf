import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { IconButton } from "@/components/buttons/IconButton";
import { ListRow } from "@/components/lists/ListRow";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { SheetFlatList } from "@/components/overlays/SheetFlatList";
import { Text } from "@/components/primitives/Text";
import { getIntervalTitle, type LoggedInterval } from "@/domain/reports/logged-time";
import type { Statement } from "@/domain/reports/statement";
import { WarningNote } from "@/features/diary/WarningNote";
import { openEntry } from "@/features/navigation/open-entry";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { getDateInZone } from "@/lib/time";

type EntrySelectionSheetProps = SheetVisibilityProps & {
  intervals: readonly LoggedInterval[];
  statement: Statement;
  onToggleEntry: (entryId: string) => void;
};

/** Lists the entries that a statement may contain. A press includes one or leaves it out. */
export function EntrySelectionSheet({
  intervals,
  statement: { excludedIntervals, overlappingEntryIds },
  onToggleEntry,
  ...visibilityProps
}: EntrySelectionSheetProps): ReactElement {
  const translate = useTranslate();
  const { formatDate, formatDuration, formatTimeRange } = useFormatters();
  const { timeZone } = useLocaleSettings();

  function openEntryForm(entryId: string): void {
    visibilityProps.onClose();
    openEntry(entryId);
  }

  function renderInterval({ item: interval }: { item: LoggedInterval }): ReactElement {
    const { entryId, teammate } = interval;
    const isIncluded = excludedIntervals.every((excluded) => excluded.entryId !== entryId);
    const title = getIntervalTitle(interval) ?? translate("diary.untitledEntry");
    const date = formatDate(getDateInZone(interval.startMs, timeZone));
    const times = compact([teammate?.name, date, formatTimeRange(interval)]).join(" · ");
    return (
      <ListRow
        title={title}
        subtitle={
          <>
            <Text variant="caption" color="textSecondary">
              {times} · {formatDuration(interval.minutes)}
            </Text>
            {overlappingEntryIds.has(entryId) && (
              <WarningNote message={translate("diary.overlap")} />
            )}
          </>
        }
        aria-label={translate(isIncluded ? "statement.leaveOut" : "statement.include", {
          title,
          times,
        })}
        icon={isIncluded ? "checkbox" : "square-outline"}
        iconColor={isIncluded ? "primary" : "outline"}
        trailing={
          !teammate && (
            <IconButton
              icon="create-outline"
              color="textSecondary"
              label={translate("statement.editEntry", { title, times })}
              onPress={() => openEntryForm(entryId)}
            />
          )
        }
        onPress={() => onToggleEntry(entryId)}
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
