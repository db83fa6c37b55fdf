import { createFormatters } from "@/i18n/formatters";
import { createTranslator } from "@/i18n/translator";

import { describeRecurrence, type DescriptionOptions } from "./describe-recurrence";

function describeRule(rule: string, locale = "en", options?: DescriptionOptions) {
  const settings = { locale, timeZone: "UTC", timeFormat: "24h", firstDayOfWeek: 1 } as const;
  const localization = {
    translate: createTranslator(locale),
    formatters: createFormatters(settings),
    settings,
  };
  return describeRecurrence(rule, localization, options);
}

test.each([
  ["FREQ=DAILY", "Daily"],
  ["FREQ=DAILY;INTERVAL=3;COUNT=10", "Every 3 days, 10 times"],
  ["FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR", "Every weekday"],
  ["FREQ=WEEKLY;BYDAY=TU;UNTIL=20270301", "Weekly on Tuesday, until 1 Mar 2027"],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,MO,WE", "Every 2 weeks on Mon, Wed and Sun"],
  ["FREQ=MONTHLY;BYMONTHDAY=1,12,23", "Monthly on the 1st, 12th and 23rd"],
  ["FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1", "Monthly on the 30th"],
  ["FREQ=MONTHLY;BYMONTHDAY=15,-1", "Monthly on the 15th and last day"],
  ["FREQ=MONTHLY;BYDAY=1TU,3TU", "Monthly on the first Tuesday and third Tuesday"],
  ["FREQ=MONTHLY;BYMONTHDAY=-1", "Monthly on the last day"],
  ["FREQ=MONTHLY;BYDAY=2TU", "Monthly on the second Tuesday"],
  ["FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1", "Monthly on the last weekday"],
  ["FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1", "Yearly on 29 Feb"],
  ["FREQ=YEARLY;BYMONTH=11;BYDAY=4TH", "Yearly on the fourth Thursday in November"],
  ["FREQ=YEARLY;BYYEARDAY=100", "Yearly on selected days"],
  ["nonsense", "Repeats"],
])("%s reads %j", (rule, expected) => {
  expect(describeRule(rule)).toBe(expected);
});

test.each([
  ["de", "Alle 2 Jahre am letzten Sonntag im März und Oktober, 4-mal"],
  ["es", "Cada 2 años el último domingo en marzo y octubre, 4 veces"],
])("describes a rule in %s", (locale, expected) => {
  expect(describeRule("FREQ=YEARLY;INTERVAL=2;BYMONTH=3,10;BYDAY=-1SU;COUNT=4", locale)).toBe(
    expected,
  );
});

test.each([
  ["FREQ=WEEKLY", "Weekly after completion"],
  ["FREQ=WEEKLY;BYDAY=TU", "Weekly on Tuesday after completion"],
  ["FREQ=MONTHLY;BYMONTHDAY=15", "Monthly after completion"],
])("%s counted from completion reads %j", (rule, expected) => {
  expect(describeRule(rule, "en", { repeatFrom: "completion" })).toBe(expected);
});

test("the short form is the frequency alone", () => {
  expect(describeRule("FREQ=MONTHLY;BYDAY=2TU;COUNT=3", "en", { isShort: true })).toBe("Monthly");
});
