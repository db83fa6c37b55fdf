import { isEqual } from "es-toolkit";
import type { ReactElement } from "react";

import { WeekdayToggles } from "@/components/dates/WeekdayToggles";
import { ListRow } from "@/components/lists/ListRow";
import { listMonthDayChoices } from "@/domain/recurrence/repeat-choices";
import { buildRule, type RepeatOptions } from "@/domain/recurrence/repeat-options";
import type { CalendarDate } from "@/lib/time";

import { useDescribeRecurrence } from "./use-describe-recurrence";

type RepeatDayFieldsProps = {
  options: RepeatOptions;
  startDate: CalendarDate;
  /** Whether the last weekday can be deselected. */
  isOptional: boolean;
  onChange: (changes: Partial<RepeatOptions>) => void;
};

/** The day fields of a weekly or monthly rule. Other frequencies have none. */
export function RepeatDayFields(props: RepeatDayFieldsProps): ReactElement | null {
  if (props.options.frequency === "weekly") {
    return (
      <WeekdayToggles
        weekdays={props.options.weekdays}
        isOptional={props.isOptional}
        onChange={(weekdays) => props.onChange({ weekdays })}
      />
    );
  }
  if (props.options.frequency === "monthly") {
    return <MonthDayChoices {...props} />;
  }
  return null;
}

function MonthDayChoices({ options, startDate, onChange }: RepeatDayFieldsProps): ReactElement {
  const describeRecurrence = useDescribeRecurrence();
  return (
    <>
      {listMonthDayChoices(options, startDate).map((monthDay) => {
        const rule = buildRule({ ...options, monthDay, end: { kind: "never" } });
        return (
          <ListRow
            key={rule}
            title={describeRecurrence(rule)}
            isSelected={isEqual(monthDay, options.monthDay)}
            onPress={() => onChange({ monthDay })}
          />
        );
      })}
    </>
  );
}
