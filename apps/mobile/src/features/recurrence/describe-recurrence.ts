import dayjs from "dayjs";
import { compact, isEqual, sortBy } from "es-toolkit";

import {
  LAST_POSITION,
  readMonthDay,
  readRuleEnd,
  WORKING_WEEKDAYS,
} from "@/domain/recurrence/repeat-options";
import { type ParsedRule, parseRule } from "@/domain/recurrence/rule";
import type { Task } from "@/domain/tables/rows";
import type { Localization, MessageKey, Translate } from "@/i18n";
import { getLanguage } from "@/i18n/locale-settings";
import { DAYS_PER_WEEK, getUtcDate } from "@/lib/time";

export type DescriptionOptions = {
  repeatFrom?: Task["repeatFrom"];
  /** Omits the days and the end, as in "Monthly". */
  isShort?: boolean;
};

const LEAP_YEAR = 2000;

const POSITION_KEYS: Record<number, MessageKey> = {
  1: "recurrence.position.first",
  2: "recurrence.position.second",
  3: "recurrence.position.third",
  4: "recurrence.position.fourth",
  5: "recurrence.position.fifth",
  [-1]: "recurrence.position.last",
  [-2]: "recurrence.position.secondLast",
};

/** Hermes has no plural rules API to select an ordinal suffix. */
const IRREGULAR_DAY_KEYS: Record<number, MessageKey> = {
  1: "recurrence.dayOfMonth.endingInOne",
  2: "recurrence.dayOfMonth.endingInTwo",
  3: "recurrence.dayOfMonth.endingInThree",
  21: "recurrence.dayOfMonth.endingInOne",
  22: "recurrence.dayOfMonth.endingInTwo",
  23: "recurrence.dayOfMonth.endingInThree",
  31: "recurrence.dayOfMonth.endingInOne",
};

/** Returns "A, B and C"; null if one of `names` is null. */
function joinNames(names: (string | null)[], translate: Translate): string | null {
  const last = names.at(-1);
  if (!last || names.includes(null)) {
    return null;
  }
  if (names.length === 1) {
    return last;
  }
  return translate("recurrence.list", { others: names.slice(0, -1).join(", "), last });
}

function describePosition(position: number, day: string, translate: Translate): string | null {
  const key = POSITION_KEYS[position];
  return key ? translate(key, { day }) : null;
}

function hasWorkingWeekdays({ weekdays }: ParsedRule): boolean {
  const workingWeekdays = WORKING_WEEKDAYS.map((weekday) => ({ weekday, position: null }));
  return isEqual(sortBy(weekdays, ["weekday"]), workingWeekdays);
}

function isEveryWorkingDay(rule: ParsedRule): boolean {
  const hasOtherDays = rule.monthDays.length + rule.setPositions.length > 0 || rule.hasYearSelector;
  return rule.interval === 1 && !hasOtherDays && hasWorkingWeekdays(rule);
}

function describeWeekdays(rule: ParsedRule, localization: Localization): string | null {
  const { translate, formatters, settings } = localization;
  const formatWeekday =
    rule.weekdays.length > 2 ? formatters.formatShortWeekday : formatters.formatWeekday;
  const weekdays = sortBy(rule.weekdays, [
    ({ weekday }) => (weekday - settings.firstDayOfWeek + DAYS_PER_WEEK) % DAYS_PER_WEEK,
  ]);
  let names = weekdays.map(({ weekday, position }) =>
    position === null
      ? formatWeekday(weekday)
      : describePosition(position, formatWeekday(weekday), translate),
  );

  if (rule.setPositions.length > 0) {
    const onlyName = names.length === 1 ? names[0] : null;
    const day = hasWorkingWeekdays(rule) ? translate("recurrence.workingDay") : onlyName;
    if (!day) {
      return null;
    }
    names = rule.setPositions.map((position) => describePosition(position, day, translate));
  }

  const days = joinNames(names, translate);
  const hasPosition = rule.setPositions.length > 0 || weekdays.some(({ position }) => position);
  return days && translate(hasPosition ? "recurrence.onMonthDays" : "recurrence.onDays", { days });
}

function describeMonthDays(rule: ParsedRule, translate: Translate): string | null {
  // With BYSETPOS, only the month-end form "28,29,30" is supported. It is described by its last
  // day.
  const hasSetPosition = rule.setPositions.length > 0;
  if (hasSetPosition && !readMonthDay(rule)) {
    return null;
  }

  const names = (hasSetPosition ? rule.monthDays.slice(-1) : rule.monthDays).map((day) =>
    day < 0
      ? describePosition(day, translate("recurrence.day"), translate)
      : translate(IRREGULAR_DAY_KEYS[day] ?? "recurrence.dayOfMonth.regular", { day }),
  );
  const days = joinNames(names, translate);
  return days && translate("recurrence.onMonthDays", { days });
}

function describeDays(rule: ParsedRule, localization: Localization): string | null {
  const hasWeekdays = rule.weekdays.length > 0;
  const hasMonthDays = rule.monthDays.length > 0;
  const fallback = localization.translate("recurrence.onSelectedDays");
  if (rule.hasYearSelector || (hasWeekdays && hasMonthDays)) {
    return fallback;
  }
  if (hasWeekdays) {
    return describeWeekdays(rule, localization) ?? fallback;
  }
  if (hasMonthDays) {
    return describeMonthDays(rule, localization.translate) ?? fallback;
  }
  return null;
}

function describeMonths(rule: ParsedRule, { translate, settings }: Localization): string | null {
  // `formatMonth` capitalizes for headings, which is wrong inside a Spanish sentence.
  const names = rule.months.map((month) =>
    dayjs(new Date(LEAP_YEAR, month - 1))
      .locale(getLanguage(settings.locale))
      .format("MMMM"),
  );
  const months = joinNames(names, translate);
  return months && translate("recurrence.inMonths", { months });
}

/** Returns "on 12 Jan" for a rule that selects one date of one month. */
function describeFixedDate(
  rule: ParsedRule,
  { translate, formatters }: Localization,
): string | null {
  const monthDay = readMonthDay(rule);
  const [month, ...otherMonths] = rule.months;
  const isNumberedDay = monthDay?.kind === "date" && !rule.monthDays.includes(LAST_POSITION);
  if (!isNumberedDay || month === undefined || otherMonths.length > 0) {
    return null;
  }
  const date = getUtcDate(Date.UTC(LEAP_YEAR, month - 1, monthDay.dayOfMonth));
  return translate("recurrence.onDays", { days: formatters.formatShortDate(date) });
}

function listDayPhrases(rule: ParsedRule, localization: Localization): string[] {
  const fixedDate = describeFixedDate(rule, localization);
  if (fixedDate) {
    return [fixedDate];
  }
  const days = isEveryWorkingDay(rule) ? null : describeDays(rule, localization);
  return compact([days, describeMonths(rule, localization)]);
}

function describeEnd(
  rule: ParsedRule,
  { translate, formatters, settings }: Localization,
): string | null {
  const end = readRuleEnd(rule, settings.timeZone);
  switch (end.kind) {
    case "never":
      return null;
    case "count":
      return translate("recurrence.times", { count: end.count });
    case "date":
      return translate("recurrence.until", {
        date: formatters.formatDateRange(end.date, end.date),
      });
  }
}

/** Describes any RFC 5545 rule, as in "Every 2 weeks on Monday and Friday, 10 times". */
export function describeRecurrence(
  recurrenceRule: string,
  localization: Localization,
  { repeatFrom = "date", isShort = false }: DescriptionOptions = {},
): string {
  const { translate } = localization;
  const rule = parseRule(recurrenceRule);
  if (!rule) {
    return translate("recurrence.unreadable");
  }

  const frequency = isEveryWorkingDay(rule)
    ? translate("recurrence.everyWorkingDay")
    : translate(`recurrence.every.${rule.frequency}`, { count: rule.interval });
  if (isShort) {
    return frequency;
  }

  // Counted from completion, only a weekly rule keeps its days.
  const hasDays = repeatFrom === "date" || rule.frequency === "weekly";
  const phrases = [
    ...(hasDays ? listDayPhrases(rule, localization) : []),
    ...(repeatFrom === "completion" ? [translate("recurrence.afterCompletion")] : []),
  ];
  return compact([[frequency, ...phrases].join(" "), describeEnd(rule, localization)]).join(", ");
}
