import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { SegmentedSwitch } from "@/components/inputs/SegmentedSwitch";
import { SwitchRow } from "@/components/lists/SwitchRow";
import { Card } from "@/components/primitives/Card";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { findRepeatDate } from "@/domain/recurrence/repeat-choices";
import {
  approximateRepeatOptions,
  buildRule,
  getDefaultRepeatOptions,
  parseRepeatOptions,
  type RepeatOptions,
  replaceRuleEnd,
} from "@/domain/recurrence/repeat-options";
import { listWeeklyDays, type RepeatFrequency } from "@/domain/recurrence/rule";
import type { Task } from "@/domain/tables/rows";
import { useLocaleSettings, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { spacing } from "@/theme";

import { NumberStepper } from "./NumberStepper";
import { RepeatDayFields } from "./RepeatDayFields";
import { RepeatEndFields } from "./RepeatEndFields";
import { useDescribeRecurrence } from "./use-describe-recurrence";

export type RepeatSelection = Pick<Task, "recurrenceRule" | "repeatFrom">;

type CustomRepeatEditorProps = {
  initialRule: string;
  initialRepeatFrom?: Task["repeatFrom"];
  startDate: CalendarDate;
  onDone: (selection: RepeatSelection) => void;
};

const FREQUENCIES: RepeatFrequency[] = ["daily", "weekly", "monthly", "yearly"];
const MAX_INTERVAL = 99;

export function CustomRepeatEditor({
  initialRule,
  initialRepeatFrom,
  startDate,
  onDone,
}: CustomRepeatEditorProps): ReactElement {
  const translate = useTranslate();
  const describeRecurrence = useDescribeRecurrence();
  const { timeZone, firstDayOfWeek } = useLocaleSettings();
  // The state is the rule itself, so an imported rule stays intact until its days are changed.
  const [rule, setRule] = useState(initialRule);
  const [repeatFrom, setRepeatFrom] = useState(initialRepeatFrom ?? "date");

  const exactOptions = parseRepeatOptions(rule, startDate, timeZone);
  const options = {
    ...(exactOptions ?? approximateRepeatOptions(rule, startDate, timeZone)),
    // Counted from completion, a rule without weekdays does not take that of `startDate`.
    ...(repeatFrom === "completion" && { weekdays: listWeeklyDays(rule) }),
  };
  const hasOptionalWeekdays = repeatFrom === "completion" && options.frequency === "weekly";
  const endsTooEarly = options.end.kind === "date" && !findRepeatDate(rule, startDate, timeZone);

  function changeOptions(changes: Partial<RepeatOptions>): void {
    setRule(buildRule({ ...options, ...changes, firstDayOfWeek }));
  }

  function resetDays(frequency: RepeatFrequency): void {
    const { interval, end } = options;
    changeOptions({ ...getDefaultRepeatOptions(frequency, startDate), interval, end });
  }

  function changeRepeatFrom(isFromCompletion: boolean): void {
    setRepeatFrom(isFromCompletion ? "completion" : "date");
    if (listWeeklyDays(rule).length === 0) {
      resetDays(options.frequency);
    }
  }

  return (
    <>
      <View style={styles.inset}>
        <Card isTinted style={styles.summary}>
          <Icon name="repeat" color="primary" />
          <Text aria-live="polite" weight="semibold" color="primary" style={styles.summaryText}>
            {describeRecurrence(rule, { repeatFrom })}
          </Text>
        </Card>
        <SegmentedSwitch
          options={FREQUENCIES.map((value) => ({
            value,
            label: translate(`recurrence.unit.${value}`),
          }))}
          value={options.frequency}
          onChange={resetDays}
        />
        <NumberStepper
          label={translate(`recurrence.interval.${options.frequency}`)}
          value={options.interval}
          maxValue={MAX_INTERVAL}
          onChange={(interval) => changeOptions({ interval })}
        />
        {!exactOptions && (
          <Text variant="label" color="textSecondary">
            {translate("recurrence.importedDays")}
          </Text>
        )}
      </View>
      {exactOptions && (repeatFrom === "date" || hasOptionalWeekdays) && (
        <RepeatDayFields
          options={options}
          startDate={startDate}
          isOptional={hasOptionalWeekdays}
          onChange={changeOptions}
        />
      )}
      {initialRepeatFrom && (
        <SwitchRow
          title={translate("recurrence.fromCompletion")}
          subtitle={hasOptionalWeekdays ? translate("recurrence.anyWeekday") : undefined}
          value={repeatFrom === "completion"}
          hasSeparator={false}
          onValueChange={changeRepeatFrom}
        />
      )}
      <RepeatEndFields
        options={options}
        startDate={startDate}
        error={endsTooEarly ? translate("recurrence.end.tooEarly") : undefined}
        onChange={(end) => setRule(replaceRuleEnd(rule, end))}
      />
      <Button
        label={translate("common.done")}
        disabled={endsTooEarly}
        onPress={() => onDone({ recurrenceRule: rule, repeatFrom })}
        style={styles.doneButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { gap: spacing.xs, paddingHorizontal: spacing.screen },
  summary: { flexDirection: "row", alignItems: "center", marginBottom: spacing.xs },
  summaryText: { flex: 1 },
  doneButton: { marginTop: spacing.md, marginBottom: spacing.sm, marginHorizontal: spacing.screen },
});
