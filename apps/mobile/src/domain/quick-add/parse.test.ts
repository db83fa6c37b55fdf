import fc from "fast-check";

import { buildContact, buildContext, buildTables, NOW_MS } from "@/test/builders";

import { parseQuickAdd } from "./parse";
import { resolveFields } from "./resolve-fields";

const WORDS = `call every other day month year on the last Friday tomorrow at 3 3pm 31st 3/4 in to , p1
  #Work @Marta jeden Monat am 15. morgen früh 12.3. Uhr cada mes el pasado mañana de la tarde`;

const tables = buildTables({ contexts: [buildContext()], contacts: [buildContact()] });
const clock = { nowMs: NOW_MS, timeZone: "Europe/Berlin" };
const parsedTasks = fc
  .tuple(
    fc.array(fc.constantFrom(...WORDS.split(/\s+/)), { minLength: 1 }),
    fc.constantFrom("en", "de", "es"),
  )
  .map(([words, locale]) => ({
    words,
    ...parseQuickAdd(words.join(" "), { ...tables, ...clock, locale })[0]!,
  }));
const RUN_OPTIONS = { seed: 1, numRuns: 500 };

test("never returns matches that overlap", () => {
  fc.assert(
    fc.property(parsedTasks, ({ matches }) =>
      matches.every((match, index) => match.start >= (matches[index - 1]?.end ?? 0)),
    ),
    RUN_OPTIONS,
  );
});

test("never gives a task a block that ends before it starts", () => {
  fc.assert(
    fc.property(parsedTasks, ({ fields }) => {
      const { scheduledStart, scheduledEnd } = resolveFields({}, fields, clock);
      return !scheduledStart || scheduledEnd! > scheduledStart;
    }),
    RUN_OPTIONS,
  );
});
