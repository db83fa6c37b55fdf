import type { CalendarEvent } from "@/domain/tables/rows";
import { getDateInZone, MS_PER_DAY, MS_PER_HOUR } from "@/lib/time";
import { buildEvent, buildUser, NOW_MS } from "@/test/builders";

import {
  createOccurrenceDraft,
  type EventDraft,
  getDraftEdit,
  getDraftFields,
  getDraftReminder,
  isDraftRangeValid,
  resolveOccurrenceStartMs,
} from "./draft";

const TENTH_OF_JUNE = {
  allDay: true,
  start: "2027-06-10T00:00:00.000Z",
  end: "2027-06-11T00:00:00.000Z",
};

function buildDraft(overrides: Partial<CalendarEvent> = {}, timeZone = "UTC") {
  const event = buildEvent(overrides);
  return createOccurrenceDraft(event, Date.parse(event.start), timeZone);
}

function offsetDraft(draft: EventDraft, startOffsetMs: number, endOffsetMs: number) {
  const { startMs, endMs } = draft.range;
  return { ...draft, range: { startMs: startMs + startOffsetMs, endMs: endMs + endOffsetMs } };
}

describe.each(["Pacific/Honolulu", "Asia/Kolkata", "Pacific/Kiritimati"])(
  "an all-day event on 10 June in %s",
  (timeZone) => {
    const draft = buildDraft(TENTH_OF_JUNE, timeZone);

    test("is shown on 10 June only", () => {
      const dates = Object.values(draft.range).map((timeMs) => getDateInZone(timeMs, timeZone));

      expect(dates).toEqual(["2027-06-10", "2027-06-10"]);
    });

    test("is stored between UTC midnights", () => {
      expect(getDraftFields(draft, timeZone)).toMatchObject(TENTH_OF_JUNE);
    });
  },
);

test("an edit contains only the changed fields, trimmed", () => {
  const draft = buildDraft();

  expect(getDraftEdit(draft, { ...draft, title: " Lunch " }, "UTC")).toEqual({ title: "Lunch" });
});

test("a changed end is sent with its start", () => {
  const draft = buildDraft();

  const edit = getDraftEdit(draft, offsetDraft(draft, 0, MS_PER_HOUR), "UTC");

  expect(Object.keys(edit)).toEqual(["start", "end"]);
});

describe("when a weekly event moves to the next day", () => {
  const draft = buildDraft({ recurrenceRule: "FREQ=WEEKLY;BYDAY=TU" });
  const movedDraft = offsetDraft(draft, MS_PER_DAY, MS_PER_DAY);

  test("its rule follows", () => {
    expect(getDraftFields(movedDraft, "UTC").recurrenceRule).toBe("FREQ=WEEKLY;BYDAY=WE");
  });

  test("the rule does not count as edited", () => {
    expect(getDraftEdit(draft, movedDraft, "UTC")).not.toHaveProperty("recurrenceRule");
  });
});

test.each([
  ["ends when it starts", {}, -MS_PER_HOUR, true],
  ["ends before it starts", {}, -2 * MS_PER_HOUR, false],
  ["is all-day and ends the day before", TENTH_OF_JUNE, -MS_PER_DAY, false],
])("validates an event that %s", (_, overrides, endOffsetMs, expected) => {
  expect(isDraftRangeValid(offsetDraft(buildDraft(overrides), 0, endOffsetMs), "UTC")).toBe(
    expected,
  );
});

test("a series opened without an occurrence shows its next one", () => {
  const event = buildEvent({ recurrenceRule: "FREQ=WEEKLY" });

  expect(resolveOccurrenceStartMs(event, NOW_MS)).toBe(Date.parse("2027-01-19T09:00Z"));
});

test.each([
  ["2027-06-09T18:00:00.000Z", 900],
  ["2027-06-10T15:00:00.000Z", 0],
])("in an all-day series, a reminder at %s precedes 09:00 by %i minutes", (reminderAt, minutes) => {
  const draft = buildDraft({ ...TENTH_OF_JUNE, recurrenceRule: "FREQ=YEARLY", reminderAt });

  expect(getDraftReminder(draft, buildUser()).reminderMinutesBefore).toBe(minutes);
});

test("an evening that ends at midnight becomes one whole day", () => {
  const draft = buildDraft({ start: "2027-06-10T20:00:00.000Z", end: TENTH_OF_JUNE.end });

  expect(getDraftFields({ ...draft, allDay: true }, "UTC")).toMatchObject(TENTH_OF_JUNE);
});
