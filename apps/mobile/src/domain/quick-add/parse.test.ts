import fc from "fast-check";

import { getFirstOccurrenceDate } from "@/domain/recurrence/repeat-choices";
import { parseRule } from "@/domain/recurrence/rule";
import { getSpanText } from "@/lib/text-span";
import { buildContact, buildContext, buildTables, NOW_MS, TODAY } from "@/test/builders";

import { parseQuickAdd, parseTitle } from "./parse";

const WORDS = `call every other day month year quarter weekday on the of last first next week Friday
  Mon tomorrow tonight at 3 3pm 12:30 31st 3/4 Feb in to from until for and - , 2h p1 #Home @Marta
  jeden Monat am um bis 15. morgen früh Montagabend 12.3. Uhr cada mes el los lunes a las y media
  pasado mañana de la tarde hasta`;

const options = {
  ...buildTables({
    contexts: [buildContext({ name: "Home" })],
    contacts: [buildContact({ name: "Marta Klein" })],
  }),
  locale: "en-US",
  nowMs: NOW_MS,
  timeZone: "UTC",
};

test.each([
  ["Lunch with @Marta tomorrow", "Lunch with Marta"],
  ["Call @Marta", "Call Marta"],
  ["Ask @Marta Klein about the brief", "Ask Marta Klein about the brief"],
  ["Send the brief @Marta", "Send the brief"],
  ["Dentist, tomorrow, bring the card", "Dentist, bring the card"],
  ["Dentist - tomorrow 3pm", "Dentist"],
  ["Friday: send the timesheet", "send the timesheet"],
  ["Write the report (2h)", "Write the report"],
  ["Call Sam tomorrow!", "Call Sam!"],
])("titles %p as %p", (text, expectedTitle) => {
  expect(parseTitle(text, options).title).toBe(expectedTitle);
});

test("combines a day and a time that a tag separates", () => {
  expect(parseTitle("Dentist Friday #Home 3pm", options)).toMatchObject({
    title: "Dentist",
    fields: { scheduledStart: "2027-01-15T15:00:00.000Z" },
  });
});

test.each(["Convert the mp3", "Book room p5", "Read p12"])("finds no priority in %p", (text) => {
  expect(parseTitle(text, options)).toMatchObject({ title: text, matches: [] });
});

test("leaves a priority and someday in the title of an event", () => {
  const text = "Someday concert p2";

  expect(parseTitle(text, { ...options, itemType: "event" }).title).toBe(text);
});

test("reports spans as offsets into the whole input", () => {
  const text = "Trip\n  - Pack tomorrow p1";

  const [, line] = parseQuickAdd(text, options);

  expect(line?.matches.map((match) => getSpanText(text, match))).toEqual(["tomorrow", "p1"]);
});

describe("for any sequence of words", () => {
  const parsedLines = fc.sample(
    fc
      .tuple(
        fc
          .array(fc.constantFrom(...WORDS.split(/\s+/)), { minLength: 1 })
          .map((words) => words.join(" ")),
        fc.constantFrom("en", "de", "es"),
      )
      .map(([text, locale]) => ({ text, locale, ...parseTitle(text, { ...options, locale }) })),
    { seed: 1, numRuns: 3000 },
  );

  test("matches do not overlap", () => {
    const failures = parsedLines.filter(({ matches }) =>
      matches.some((match, index) => match.start < (matches[index - 1]?.end ?? 0)),
    );

    expect(failures).toEqual([]);
  });

  test("no match starts or ends inside a word", () => {
    const failures = parsedLines.filter(({ text, matches }) =>
      matches.some(({ start, end }) => /\w/.test(text.charAt(start - 1) + text.charAt(end))),
    );

    expect(failures).toEqual([]);
  });

  test("a block ends after it starts", () => {
    const failures = parsedLines.filter(
      ({ fields }) => fields.scheduledStart && fields.scheduledEnd! <= fields.scheduledStart,
    );

    expect(failures).toEqual([]);
  });

  test("the last day is not in the past", () => {
    const failures = parsedLines.filter(
      ({ fields, eventFields }) => (eventFields.lastDate ?? fields.dueDate ?? TODAY) < TODAY,
    );

    expect(failures).toEqual([]);
  });

  test("a repeat is a valid rule that selects its first date", () => {
    const failures = parsedLines.filter(
      ({ fields: { recurrenceRule: rule, dueDate } }) =>
        rule && (!parseRule(rule) || getFirstOccurrenceDate(rule, dueDate!) !== dueDate),
    );

    expect(failures).toEqual([]);
  });
});
