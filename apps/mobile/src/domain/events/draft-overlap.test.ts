import { parseTimeRange } from "@/lib/time";
import { buildActionContext } from "@/test/builders";

import { createEmptyDraft, getDraftFields } from "./draft";
import { findOverlapCorrection } from "./draft-overlap";

/** Returns a draft that starts on Tuesday 12 January at 09:00. */
function buildDraft(rule: string, end: string, allDay = false) {
  const draft = createEmptyDraft(
    parseTimeRange("2027-01-12T09:00Z", end),
    false,
    buildActionContext().user,
  );
  return { ...draft, allDay, repeat: { rule, date: "2027-01-12" } };
}

test.each([
  ["2027-07-12T10:00Z", false, "2027-01-12T10:00:00.000Z", "20270712"],
  ["2027-07-12T06:00Z", false, "2027-01-13T06:00:00.000Z", "20270711"],
  ["2027-07-12T10:00Z", true, "2027-01-13T00:00:00.000Z", "20270712"],
])(
  "the end %s of a daily event becomes the end of its rule (all day: %s)",
  (end, allDay, expectedEnd, until) => {
    const draft = buildDraft("FREQ=DAILY", end, allDay);

    const { range, repeat } = findOverlapCorrection(draft, "UTC");

    expect(getDraftFields({ ...draft, range, repeat }, "UTC")).toMatchObject({
      end: expectedEnd,
      recurrenceRule: `FREQ=DAILY;UNTIL=${until}`,
    });
  },
);

test.each([
  ["FREQ=DAILY", "2027-01-13T09:00Z"],
  ["FREQ=WEEKLY", "2027-01-19T09:00Z"],
])("an occurrence of %s may end when the next one starts", (rule, end) => {
  expect(findOverlapCorrection(buildDraft(rule, end), "UTC")).toBeNull();
});

test("the shortest interval of a rule limits its occurrences", () => {
  expect(
    findOverlapCorrection(buildDraft("FREQ=WEEKLY;BYDAY=MO,TU", "2027-01-14T09:00Z"), "UTC"),
  ).not.toBeNull();
});
