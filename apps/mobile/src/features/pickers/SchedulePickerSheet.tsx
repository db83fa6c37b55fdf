import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { DateTimeField } from "@/components/dates/DateTimeField";
import { DaySelector } from "@/components/dates/DaySelector";
import { createSelectHandler, type PickerSheetProps } from "@/components/overlays/picker-sheet";
import { Sheet } from "@/components/overlays/Sheet";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import { DEFAULT_BLOCK_MS } from "@/domain/schedule/slots";
import { getSuggestedTimeMs } from "@/domain/schedule/suggested-time";
import { useTranslate } from "@/i18n";
import { type CalendarDate, getDateInZone, moveInstantToDate, type TimeRange } from "@/lib/time";
import { spacing } from "@/theme";

import { DurationChips } from "./DurationChips";

type SchedulePickerSheetProps = PickerSheetProps<TimeRange | null> & {
  title?: string;
  range: TimeRange | null;
  /** The day that is proposed when `range` is null. */
  defaultDate?: CalendarDate | null;
};

export function SchedulePickerSheet(props: SchedulePickerSheetProps): ReactElement {
  const translate = useTranslate();
  return (
    <Sheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={props.title ?? translate("pickers.schedule.title")}
    >
      <ScheduleForm {...props} />
    </Sheet>
  );
}

function ScheduleForm(props: SchedulePickerSheetProps): ReactElement {
  const translate = useTranslate();
  const user = useCurrentUser();
  const nowMs = useNowMs();
  const selectAndClose = createSelectHandler(props);
  const suggestedMs = getSuggestedTimeMs(user, nowMs, props.defaultDate);
  const [range, setRange] = useState(
    props.range ?? { startMs: suggestedMs, endMs: suggestedMs + DEFAULT_BLOCK_MS },
  );

  const { timeZone } = user;
  const durationMs = range.endMs - range.startMs;
  const isValid = durationMs > 0;

  function moveStart(startMs: number): void {
    setRange({ startMs, endMs: startMs + (isValid ? durationMs : DEFAULT_BLOCK_MS) });
  }

  return (
    <>
      <DaySelector
        selectedDate={getDateInZone(range.startMs, timeZone)}
        today={getDateInZone(nowMs, timeZone)}
        onSelect={(date) => moveStart(moveInstantToDate(range.startMs, date, timeZone))}
      />
      <DateTimeField
        style={styles.field}
        label={translate("pickers.schedule.start")}
        valueMs={range.startMs}
        onChange={moveStart}
      />
      <DateTimeField
        style={styles.field}
        label={translate("pickers.schedule.end")}
        valueMs={range.endMs}
        onChange={(endMs) => setRange({ ...range, endMs })}
        error={isValid ? undefined : translate("common.endNotAfterStart")}
      />
      <DurationChips range={range} onChange={setRange} />
      <View style={styles.buttons}>
        <Button
          label={translate("common.save")}
          disabled={!isValid}
          onPress={() => selectAndClose(range)}
        />
        {props.range && (
          <Button
            variant="plain"
            label={translate("pickers.schedule.remove")}
            onPress={() => selectAndClose(null)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screen },
  buttons: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm, gap: spacing.xs },
});
