import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DateTimeField } from "@/components/dates/DateTimeField";
import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { getDefaultRepeatEnd } from "@/domain/recurrence/repeat-choices";
import type { RepeatEnd, RepeatOptions } from "@/domain/recurrence/repeat-options";
import { useLocaleSettings, useTranslate } from "@/i18n";
import { type CalendarDate, getDateInZone, getInstantMs } from "@/lib/time";
import { spacing } from "@/theme";

import { NumberStepper } from "./NumberStepper";

type RepeatEndFieldsProps = {
  options: RepeatOptions;
  startDate: CalendarDate;
  error?: string;
  onChange: (end: RepeatEnd) => void;
};

const END_KINDS: RepeatEnd["kind"][] = ["never", "date", "count"];
const MAX_COUNT = 999;

export function RepeatEndFields({
  options,
  startDate,
  error,
  onChange,
}: RepeatEndFieldsProps): ReactElement {
  const translate = useTranslate();
  const { timeZone } = useLocaleSettings();
  const { end } = options;
  return (
    <>
      <SectionHeader title={translate("recurrence.end.title")} />
      <View style={styles.fields}>
        <SegmentedSwitch
          options={END_KINDS.map((value) => ({
            value,
            label: translate(`recurrence.end.${value}`),
          }))}
          value={end.kind}
          onChange={(kind) => onChange(getDefaultRepeatEnd(kind, options, startDate))}
        />
        {end.kind === "date" && (
          <DateTimeField
            mode="date"
            label={translate("recurrence.end.lastDay")}
            valueMs={getInstantMs(end.date, 0, timeZone)}
            error={error}
            onChange={(valueMs) =>
              onChange({ kind: "date", date: getDateInZone(valueMs, timeZone) })
            }
          />
        )}
        {end.kind === "count" && (
          <NumberStepper
            label={translate("recurrence.end.occurrenceCount")}
            value={end.count}
            maxValue={MAX_COUNT}
            onChange={(count) => onChange({ kind: "count", count })}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs, paddingHorizontal: spacing.screen },
});
