import { buildEvent } from "@/test/builders";

import { splitSeries } from "./series-edits";

test("a split at an occurrence in a skipped hour keeps the number of occurrences", () => {
  const rule = "FREQ=DAILY;COUNT=5";
  // At 02:30, which Berlin skips on 28 March.
  const event = buildEvent({
    start: "2027-03-26T01:30:00.000Z",
    end: "2027-03-26T02:30:00.000Z",
    timeZone: "Europe/Berlin",
    recurrenceRule: rule,
  });

  const { laterEvent } = splitSeries(event, rule, Date.parse("2027-03-28T01:30:00.000Z"));

  expect(laterEvent.recurrenceRule).toBe("FREQ=DAILY;COUNT=3");
});
