import { isEqual } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { useWatch, useController, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { DateTimeField } from "@/components/dates/DateTimeField";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { useCurrentUser } from "@/data/hooks/rows";
import { type EventDraft, getLastInstantMs, isDraftRangeValid } from "@/domain/events/draft";
import { findOverlapCorrection, type OverlapCorrection } from "@/domain/events/draft-overlap";
import { useFormatters, useTranslate } from "@/i18n";
import { moveRange } from "@/lib/time";
import { spacing } from "@/theme";

type EventTimeFieldsProps = { form: UseFormReturn<EventDraft>; isNew: boolean };

export function EventTimeFields({ form, isNew }: EventTimeFieldsProps): ReactElement {
  const { control, getValues, setValue } = form;
  const { formatDateRange } = useFormatters();
  const translate = useTranslate();
  const { timeZone } = useCurrentUser();
  const findCorrection = (draft: EventDraft): OverlapCorrection | null =>
    findOverlapCorrection(draft, timeZone);
  const correction = useWatch({ control, compute: findCorrection });
  // A series that was stored with an overlap can be saved while its schedule is unchanged.
  const [storedCorrection] = useState(() => (isNew ? null : findCorrection(getValues())));

  function validateRange(draft: EventDraft): string | true {
    if (!isDraftRangeValid(draft, timeZone)) {
      return translate("events.endBeforeStart");
    }
    const draftCorrection = findCorrection(draft);
    return (
      !draftCorrection ||
      isEqual(draftCorrection, storedCorrection) ||
      translate("events.overlap.error")
    );
  }

  function applyCorrection(values: OverlapCorrection): void {
    setValue("repeat", values.repeat, { shouldDirty: true });
    setValue("range", values.range, { shouldDirty: true, shouldValidate: true });
  }

  const {
    field: { value: isAllDay, onChange: setIsAllDay },
  } = useController({ control, name: "allDay", rules: { deps: "range" } });
  const {
    field: { value: range, onChange: setRange },
    fieldState: { error },
  } = useController({
    control,
    name: "range",
    rules: {
      validate: (_, draft) => validateRange(draft),
    },
  });
  const mode = isAllDay ? "date" : "datetime";

  return (
    <>
      <SwitchRow
        title={translate("events.allDay")}
        value={isAllDay}
        hasSeparator={false}
        onValueChange={setIsAllDay}
      />
      <View style={styles.fields}>
        <DateTimeField
          mode={mode}
          label={translate("events.start")}
          valueMs={range.startMs}
          onChange={(startMs) => setRange(moveRange(range, startMs, timeZone))}
        />
        <DateTimeField
          mode={mode}
          label={translate("events.end")}
          valueMs={isAllDay ? getLastInstantMs(range) : range.endMs}
          error={error?.message}
          onChange={(endMs) => setRange({ ...range, endMs })}
        />
        {correction && (
          <Button
            label={translate("events.overlap.repeatUntil", {
              date: formatDateRange(correction.lastDate, correction.lastDate),
            })}
            icon="repeat"
            variant="tinted"
            onPress={() => applyCorrection(correction)}
            style={styles.correctionButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingBottom: spacing.sm, paddingHorizontal: spacing.screen },
  correctionButton: { marginTop: spacing.sm },
});
