import type { Action, ActionContext } from "@/domain/changes/changes";
import { invertChanges } from "@/domain/changes/undo";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { type CalendarEvent, listActiveRows } from "@/domain/tables/rows";
import { formatInstant, getDayRange, MS_PER_HOUR, serializeTimeRange } from "@/lib/time";
import { applyAction, buildActionContext, buildEvent } from "@/test/builders";

import { createEvent, deleteEvent, editEvent } from "./actions";
import type { EventScope } from "./series-scope";

/** At 09:00 UTC on the Tuesdays 12, 19 and 26 January. */
const SERIES = buildEvent({ title: "Old", recurrenceRule: "FREQ=WEEKLY;BYDAY=TU;COUNT=3" });

function buildTarget(
  { tables }: ActionContext,
  scope: EventScope,
  occurrenceStart = "2027-01-19T09:00Z",
) {
  return {
    event: tables.events.get(SERIES.id),
    occurrenceStartMs: Date.parse(occurrenceStart),
    scope,
  };
}

function buildHour(start: string) {
  return serializeTimeRange({ startMs: Date.parse(start), endMs: Date.parse(start) + MS_PER_HOUR });
}

/** Returns the occurrences of 2027 after `action`, as "MM-DDTHH:mm title" in UTC. */
function listOccurrencesAfter(action: Action, overrides: Partial<CalendarEvent> = {}) {
  const { tables } = applyAction(
    buildActionContext({ events: [{ ...SERIES, ...overrides }] }),
    action,
  );
  return listActiveRows(tables.events)
    .flatMap((event) =>
      expandEventOccurrences(event, getDayRange("2027-01-01", "UTC", 365)).map(
        ({ startMs }) => `${formatInstant(startMs).slice(5, 16)} ${event.title}`,
      ),
    )
    .sort();
}

test("a new event takes the user's zone", () => {
  const context = buildActionContext({ user: { timeZone: "Europe/Berlin" } });

  const [change] = createEvent(context, { title: "Lunch", start: SERIES.start, end: SERIES.end });

  expect(change?.fields.timeZone).toBe("Europe/Berlin");
});

describe("editEvent", () => {
  test.each<[EventScope, string[]]>([
    ["this", ["01-12T09:00 Old", "01-19T09:00 New", "01-26T09:00 Old"]],
    ["following", ["01-12T09:00 Old", "01-19T09:00 New", "01-26T09:00 New"]],
    ["all", ["01-12T09:00 New", "01-19T09:00 New", "01-26T09:00 New"]],
  ])("renames with scope %s", (scope, expected) => {
    const action: Action = (context) =>
      editEvent(context, buildTarget(context, scope), { title: "New" });

    expect(listOccurrencesAfter(action)).toEqual(expected);
  });

  test("following from the first occurrence writes only the changed field of the same row", () => {
    const context = buildActionContext({ events: [SERIES] });

    expect(
      editEvent(context, buildTarget(context, "following", SERIES.start), { title: "New" }),
    ).toEqual([
      {
        kind: "update",
        table: "events",
        rowId: SERIES.id,
        fields: { title: "New", base: expect.anything() },
      },
    ]);
  });

  test("following keeps a later occurrence deleted", () => {
    const action: Action = (context) =>
      editEvent(context, buildTarget(context, "following"), { title: "New" });

    expect(
      listOccurrencesAfter(action, { excludedOccurrenceStarts: ["2027-01-26T09:00:00.000Z"] }),
    ).toEqual(["01-12T09:00 Old", "01-19T09:00 New"]);
  });

  test("removing the rule keeps the opened occurrence", () => {
    const action: Action = (context) =>
      editEvent(context, buildTarget(context, "all"), { recurrenceRule: null });

    expect(listOccurrencesAfter(action)).toEqual(["01-19T09:00 Old"]);
  });

  test("the days of a new rule are read in the user's zone", () => {
    const edit = { recurrenceRule: "FREQ=WEEKLY;BYDAY=TU,TH;COUNT=2" };
    const action: Action = (context) => editEvent(context, buildTarget(context, "all"), edit);
    const mondayEvenings = { timeZone: "Pacific/Honolulu", recurrenceRule: "FREQ=WEEKLY" };

    expect(listOccurrencesAfter(action, mondayEvenings)).toEqual([
      "01-12T09:00 Old",
      "01-14T09:00 Old",
    ]);
  });

  test("making a series all-day keeps its local dates", () => {
    const edit = {
      allDay: true,
      start: "2027-01-18T00:00:00.000Z",
      end: "2027-01-19T00:00:00.000Z",
    };
    const action: Action = (context) => editEvent(context, buildTarget(context, "all"), edit);
    const mondayEvenings = { timeZone: "Pacific/Honolulu", recurrenceRule: "FREQ=WEEKLY;COUNT=2" };

    expect(listOccurrencesAfter(action, mondayEvenings)).toEqual([
      "01-11T00:00 Old",
      "01-18T00:00 Old",
    ]);
  });
});

describe("editEvent with new times", () => {
  function moveToWednesday(scope: EventScope): Action {
    return (context) =>
      editEvent(context, buildTarget(context, scope), buildHour("2027-01-20T14:00Z"));
  }

  test.each<[EventScope, string[]]>([
    ["this", ["01-12T09:00 Old", "01-20T14:00 Old", "01-26T09:00 Old"]],
    ["following", ["01-12T09:00 Old", "01-20T14:00 Old", "01-27T14:00 Old"]],
    ["all", ["01-13T14:00 Old", "01-20T14:00 Old", "01-27T14:00 Old"]],
  ])("moves with scope %s", (scope, expected) => {
    expect(listOccurrencesAfter(moveToWednesday(scope))).toEqual(expected);
  });

  test("a deleted occurrence stays deleted when the series moves", () => {
    const overrides = { excludedOccurrenceStarts: ["2027-01-26T09:00:00.000Z"] };

    expect(listOccurrencesAfter(moveToWednesday("all"), overrides)).toHaveLength(2);
  });

  test("the end date moves along, so the last occurrence is kept", () => {
    const overrides = { recurrenceRule: "FREQ=WEEKLY;BYDAY=TU;UNTIL=20270126" };

    expect(listOccurrencesAfter(moveToWednesday("all"), overrides)).toHaveLength(3);
  });

  test("a monthly series moved into the next month falls on its new day every month", () => {
    const action: Action = (context) =>
      editEvent(
        context,
        buildTarget(context, "all", "2027-02-12T09:00Z"),
        buildHour("2027-03-02T09:00Z"),
      );

    expect(listOccurrencesAfter(action, { recurrenceRule: "FREQ=MONTHLY;COUNT=3" })).toEqual([
      "02-02T09:00 Old",
      "03-02T09:00 Old",
      "04-02T09:00 Old",
    ]);
  });

  test("a monthly series with an end date keeps its number of occurrences", () => {
    const action: Action = (context) =>
      editEvent(context, buildTarget(context, "all", SERIES.start), buildHour("2027-02-02T09:00Z"));

    expect(
      listOccurrencesAfter(action, { recurrenceRule: "FREQ=MONTHLY;UNTIL=20270511" }),
    ).toHaveLength(4);
  });

  test("a deleted occurrence stays deleted under an imported rule that keeps its days", () => {
    const overrides = {
      recurrenceRule: "FREQ=DAILY;BYDAY=TU,WE;UNTIL=20270127",
      excludedOccurrenceStarts: ["2027-01-26T09:00:00.000Z"],
    };

    expect(listOccurrencesAfter(moveToWednesday("all"), overrides)).not.toContain(
      "01-26T14:00 Old",
    );
  });

  test("a series moved in summer has the same wall-clock time in winter", () => {
    const overrides = { recurrenceRule: "FREQ=MONTHLY;INTERVAL=6", timeZone: "Europe/Berlin" };
    const action: Action = (context) =>
      editEvent(
        context,
        buildTarget(context, "all", "2027-07-12T08:00Z"),
        buildHour("2027-07-12T13:00Z"),
      );

    expect(listOccurrencesAfter(action, overrides)).toEqual(["01-12T14:00 Old", "07-12T13:00 Old"]);
  });
});

describe("deleteEvent", () => {
  test.each<[EventScope, string[]]>([
    ["this", ["01-12T09:00 Old", "01-26T09:00 Old"]],
    ["following", ["01-12T09:00 Old"]],
    ["all", []],
  ])("deletes with scope %s", (scope, expected) => {
    expect(
      listOccurrencesAfter((context) => deleteEvent(context, buildTarget(context, scope))),
    ).toEqual(expected);
  });

  test("following deletes the row when every earlier occurrence is already deleted", () => {
    const context = buildActionContext({
      events: [{ ...SERIES, excludedOccurrenceStarts: [SERIES.start] }],
    });

    expect(deleteEvent(context, buildTarget(context, "following"))).toMatchObject([
      { rowId: SERIES.id, fields: { deletedAt: expect.any(String) } },
    ]);
  });
});

describe("two devices that have not synced", () => {
  const staleContext = buildActionContext({ events: [SERIES] });
  const firstDeletion = deleteEvent(
    staleContext,
    buildTarget(staleContext, "this", "2027-01-19T09:00Z"),
  );
  const secondDeletion = deleteEvent(
    staleContext,
    buildTarget(staleContext, "this", "2027-01-26T09:00Z"),
  );

  test("each delete a different occurrence", () => {
    expect(listOccurrencesAfter(() => [...firstDeletion, ...secondDeletion])).toEqual([
      "01-12T09:00 Old",
    ]);
  });

  test("Undo on one keeps the deletion of the other", () => {
    const undoChanges = invertChanges(staleContext.tables, firstDeletion);

    expect(
      listOccurrencesAfter(() => [...firstDeletion, ...secondDeletion, ...undoChanges]),
    ).toEqual(["01-12T09:00 Old", "01-19T09:00 Old"]);
  });
});

test("a new rule for all occurrences leaves none on a day that it does not select", () => {
  const edit = { recurrenceRule: "FREQ=WEEKLY;BYDAY=TH;COUNT=2" };
  const action: Action = (context) =>
    editEvent(context, buildTarget(context, "all", "2027-01-14T09:00Z"), edit);

  expect(listOccurrencesAfter(action, { recurrenceRule: "FREQ=DAILY" })).toEqual([
    "01-14T09:00 Old",
    "01-21T09:00 Old",
  ]);
});
