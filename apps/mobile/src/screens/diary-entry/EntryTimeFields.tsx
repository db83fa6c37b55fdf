import type { ReactElement } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { DateTimeField } from "@/components/dates/DateTimeField";
import { ListRow } from "@/components/lists/ListRow";
import { useCurrentUser, useRow, useTable } from "@/data/hooks/rows";
import { findOverlappingEntry } from "@/domain/diary/day";
import { getEntryMinutes, getEntryTaskTitle } from "@/domain/diary/entries";
import { areEntryTimesValid } from "@/domain/diary/entry-actions";
import { findTaskBlock } from "@/domain/schedule/planned-time";
import type { DiaryEntry, Task } from "@/domain/tables/rows";
import { getEntryTitle } from "@/features/diary/entry-appearance";
import { usePeriodTime } from "@/features/diary/use-period-time";
import { WarningNote } from "@/features/diary/WarningNote";
import { DurationChips } from "@/features/pickers/DurationChips";
import { useFormatters, useTranslate } from "@/i18n";
import { moveRange } from "@/lib/time";
import {
  getDateInZone,
  isSameRange,
  parseTimeRange,
  serializeTimeRange,
  type TimeRange,
} from "@/lib/time";
import { spacing } from "@/theme";

import { type EntryValues, getEntryFields } from "./entry-values";

type EntryTimeFieldsProps = { control: Control<EntryValues>; entry?: DiaryEntry };

export function EntryTimeFields({ control, entry }: EntryTimeFieldsProps): ReactElement {
  const translate = useTranslate();
  const { formatLoggedDuration } = useFormatters();
  const { timeZone } = useCurrentUser();
  const task = useRow("tasks", useWatch({ control, name: "taskId" }));
  const {
    field: { value: range, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: "range",
    rules: {
      validate: (_, values) =>
        areEntryTimesValid(getEntryFields(values), entry?.source ?? "manual") ||
        translate("common.endNotAfterStart"),
    },
  });

  const { value: isConfirmed, onChange: setIsConfirmed } = useController({
    control,
    name: "isConfirmed",
  }).field;
  const minutes = Math.max(0, getEntryMinutes(serializeTimeRange(range)));
  const isEstimated =
    entry?.isEstimated === true &&
    !isConfirmed &&
    isSameRange(range, parseTimeRange(entry.start, entry.end));

  /** Changing the date moves the start and the end. Changing the time moves only the start. */
  function changeStart(startMs: number): void {
    const isSameDate = getDateInZone(startMs, timeZone) === getDateInZone(range.startMs, timeZone);
    onChange(isSameDate ? { ...range, startMs } : moveRange(range, startMs, timeZone));
  }

  return (
    <>
      <View style={styles.fields}>
        <DateTimeField
          label={translate("diary.form.start")}
          valueMs={range.startMs}
          onChange={changeStart}
        />
        <DateTimeField
          label={translate("diary.form.end")}
          valueMs={range.endMs}
          error={error?.message}
          onChange={(endMs) => onChange({ ...range, endMs })}
        />
        <OverlapWarning range={range} entryId={entry?.id} />
        {task && <BlockTimesButton task={task} range={range} onPress={onChange} />}
      </View>
      <ListRow
        title={translate("diary.form.duration")}
        subtitle={isEstimated ? translate("estimates.formHint") : undefined}
        value={formatLoggedDuration(minutes, isEstimated)}
        trailing={
          isEstimated && (
            <Button
              variant="plain"
              size="small"
              label={translate("estimates.confirm")}
              onPress={() => setIsConfirmed(true)}
            />
          )
        }
        hasSeparator={false}
      />
      <DurationChips range={range} onChange={onChange} />
    </>
  );
}

function OverlapWarning({
  range,
  entryId,
}: {
  range: TimeRange;
  entryId?: string;
}): ReactElement | null {
  const translate = useTranslate();
  const { formatTimeRange } = useFormatters();
  const tasks = useTable("tasks");
  const otherEntry = findOverlappingEntry(useTable("diaryEntries"), range, entryId);
  if (!otherEntry) {
    return null;
  }
  const title = getEntryTitle(otherEntry, getEntryTaskTitle(otherEntry, tasks), translate);
  const times = formatTimeRange(parseTimeRange(otherEntry.start, otherEntry.end));
  return (
    <View style={styles.warning}>
      <WarningNote message={translate("diary.form.overlap", { title, times })} />
    </View>
  );
}

type BlockTimesButtonProps = { task: Task; range: TimeRange; onPress: (block: TimeRange) => void };

function BlockTimesButton({ task, range, onPress }: BlockTimesButtonProps): ReactElement | null {
  const translate = useTranslate();
  const { formatTimeRange } = useFormatters();
  const user = useCurrentUser();
  const date = getDateInZone(range.endMs - 1, user.timeZone);
  const block = findTaskBlock(task, usePeriodTime(date, 1).planned.items, date, user);
  if (!block || isSameRange(block, range)) {
    return null;
  }
  return (
    <Button
      variant="tinted"
      size="small"
      icon="time-outline"
      label={translate("diary.form.useBlock", { times: formatTimeRange(block) })}
      onPress={() => onPress(block)}
      style={styles.blockButton}
    />
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  warning: { marginTop: spacing.xs },
  blockButton: { marginTop: spacing.sm },
});
