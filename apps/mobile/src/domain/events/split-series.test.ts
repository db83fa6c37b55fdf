import type { Action, ActionContext } from "@/domain/changes/changes";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { listActiveRows } from "@/domain/tables/rows";
import { formatInstant, getDayRange, MS_PER_HOUR, serializeTimeRange } from "@/lib/time";
import { applyAction, buildActionContext, buildEvent } from "@/test/builders";

import { deleteEvent, editEvent, listEventScopes } from "./actions";
import type { EventEdit } from "./series-edits";
import { getSeriesRule, listSeriesRows } from "./series-rows";
import type { EventScope } from "./series-scope";

const TUESDAYS = "FREQ=WEEKLY;BYDAY=TU";

function listOccurrences({ tables }: ActionContext) {
  return listActiveRows(tables.events).flatMap((event) =>
    expandEventOccurrences(event, getDayRange("2027-01-01", "UTC", 365)).map(({ startMs }) => ({
      event,
      occurrenceStartMs: startMs,
      text: `${formatInstant(startMs).slice(5, 13)} ${event.title}`,
    })),
  );
}

/** Returns the occurrences of 2027 as "MM-DDTHH title" in UTC. */
function listTexts(context: ActionContext) {
  return listOccurrences(context)
    .map(({ text }) => text)
    .sort();
}

function findOccurrence(context: ActionContext, day: string) {
  return listOccurrences(context).find(({ text }) => text.startsWith(day));
}

function buildTimes(dayAndHour: string) {
  const startMs = Date.parse(`2027-${dayAndHour}:00Z`);
  return serializeTimeRange({ startMs, endMs: startMs + MS_PER_HOUR });
}

function buildEdit(day: string, scope: EventScope, edit: EventEdit): Action {
  return (context) => editEvent(context, { ...findOccurrence(context, day), scope }, edit);
}

/** Returns a series named "A" that starts on Tuesday 12 January at 09:00, after `actions`. */
function buildSeries(recurrenceRule: string, ...actions: Action[]) {
  const events = [buildEvent({ title: "A", timeZone: "UTC", recurrenceRule })];
  return actions.reduce<ActionContext>(applyAction, buildActionContext({ events }));
}

/** Five Tuesdays in three rows: 12 and 26 January are "A", 19 January "B", and February's "C". */
function buildSplitSeries(...actions: Action[]) {
  return buildSeries(
    `${TUESDAYS};COUNT=5`,
    buildEdit("01-19", "this", { title: "B" }),
    buildEdit("02-02", "following", { title: "C" }),
    ...actions,
  );
}

describe.each(["01-12", "01-19", "02-09"])("from the occurrence on %s", (day) => {
  test("all events are renamed", () => {
    const context = buildSplitSeries(buildEdit(day, "all", { title: "New" }));

    expect(listOccurrences(context).map(({ event }) => event.title)).toEqual(Array(5).fill("New"));
  });

  test("all events are deleted", () => {
    const context = buildSplitSeries((each) =>
      deleteEvent(each, { ...findOccurrence(each, day), scope: "all" }),
    );

    expect(listActiveRows(context.tables.events)).toEqual([]);
  });

  test("the rule is that of the whole series", () => {
    const context = buildSplitSeries();
    const { event } = findOccurrence(context, day);

    expect(getSeriesRule(listSeriesRows(context.tables.events, event), event)).toBe(
      `${TUESDAYS};COUNT=5`,
    );
  });
});

describe("a new rule for all events", () => {
  test.each([
    [`${TUESDAYS};COUNT=1`, ["01-12T09 A"]],
    [`${TUESDAYS};COUNT=4`, ["01-12T09 A", "01-19T09 B", "01-26T09 A", "02-02T09 C"]],
    [
      `${TUESDAYS};UNTIL=20270216`,
      ["01-12T09 A", "01-19T09 B", "01-26T09 A", "02-02T09 C", "02-09T09 C", "02-16T09 C"],
    ],
    [
      "FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;COUNT=4",
      ["01-12T09 A", "01-19T09 B", "01-26T09 A", "02-09T09 C", "02-23T09 C"],
    ],
  ])("%s keeps the values of each period", (recurrenceRule, expected) => {
    expect(listTexts(buildSplitSeries(buildEdit("01-12", "all", { recurrenceRule })))).toEqual(
      expected,
    );
  });
});

test("a new pattern for the following events keeps the number of events", () => {
  const edit = buildEdit("01-26", "following", { recurrenceRule: "FREQ=DAILY;COUNT=4" });

  expect(listTexts(buildSeries(`${TUESDAYS};COUNT=4`, edit))).toEqual([
    "01-12T09 A",
    "01-19T09 A",
    "01-26T09 A",
    "01-27T09 A",
  ]);
});

test("a moved occurrence gives all events its new time, but not its day", () => {
  const context = buildSeries(
    `${TUESDAYS};COUNT=3`,
    buildEdit("01-19", "this", buildTimes("01-20T14")),
    buildEdit("01-20", "all", buildTimes("01-20T15")),
  );

  expect(listTexts(context)).toEqual(["01-12T15 A", "01-20T15 A", "01-26T15 A"]);
});

test("a new pattern adds no second event on the day of a moved occurrence", () => {
  const context = buildSeries(
    `${TUESDAYS};COUNT=3`,
    buildEdit("01-19", "this", buildTimes("01-21T09")),
    buildEdit("01-21", "all", { recurrenceRule: "FREQ=WEEKLY;BYDAY=TH;COUNT=3" }),
  );

  expect(listTexts(context)).toEqual(["01-14T09 A", "01-21T09 A", "01-28T09 A"]);
});

describe("moving all events to Thursday", () => {
  test.each(["01-25", "01-28", "01-30"])("includes those that were moved to %s", (day) => {
    const context = buildSeries(
      `${TUESDAYS};COUNT=4`,
      buildEdit("01-26", "following", buildTimes(`${day}T09`)),
      buildEdit("01-12", "all", buildTimes("01-14T09")),
    );

    expect(listTexts(context)).toEqual(["01-14T09 A", "01-21T09 A", "01-28T09 A", "02-04T09 A"]);
  });

  test("leaves a later monthly pattern on its day", () => {
    const context = buildSeries(
      `${TUESDAYS};UNTIL=20270228`,
      buildEdit("01-26", "following", {
        recurrenceRule: "FREQ=MONTHLY;BYMONTHDAY=26;UNTIL=20270228",
      }),
      buildEdit("01-12", "all", buildTimes("01-14T09")),
    );

    expect(listTexts(context)).toEqual(["01-14T09 A", "01-21T09 A", "01-26T09 A", "02-26T09 A"]);
  });
});

test("a new time applies to all imported dates of a series without a rule", () => {
  const events = ["01-12T09", "01-21T09"].map((start) =>
    buildEvent({ ...buildTimes(start), title: "A", seriesId: "series" }),
  );

  const context = applyAction(
    buildActionContext({ events }),
    buildEdit("01-12", "all", buildTimes("01-12T11")),
  );

  expect(listTexts(context)).toEqual(["01-12T11 A", "01-21T11 A"]);
});

describe("removing the rule", () => {
  test("from the following events keeps the earlier ones", () => {
    const context = buildSplitSeries(buildEdit("01-26", "following", { recurrenceRule: null }));

    expect(listTexts(context)).toEqual(["01-12T09 A", "01-19T09 B", "01-26T09 A"]);
  });

  test("from all events keeps an opened single occurrence", () => {
    const context = buildSplitSeries(buildEdit("01-19", "all", { recurrenceRule: null }));

    expect(listTexts(context)).toEqual(["01-19T09 B"]);
  });

  test("at the first occurrence has only one scope", () => {
    const context = buildSplitSeries();

    expect(
      listEventScopes(context, findOccurrence(context, "01-12"), { recurrenceRule: null }),
    ).toEqual(["all"]);
  });

  test("leaves an event that needs no scope", () => {
    const context = buildSplitSeries(buildEdit("01-26", "following", { recurrenceRule: null }));

    expect(listEventScopes(context, findOccurrence(context, "01-26"), null)).toEqual(["this"]);
  });
});

describe("moving all events of several weekdays", () => {
  const WEEKDAYS = "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR;UNTIL=20270118";
  const TUESDAYS_AND_FRIDAYS = "FREQ=WEEKLY;BYDAY=TU,FR;UNTIL=20270122";

  test("onto another of them changes only the time", () => {
    const context = buildSeries(WEEKDAYS, buildEdit("01-13", "all", buildTimes("01-14T10")));

    expect(listTexts(context)).toEqual([
      "01-12T10 A",
      "01-13T10 A",
      "01-14T10 A",
      "01-15T10 A",
      "01-18T10 A",
    ]);
  });

  test("is not offered if it would change nothing", () => {
    const context = buildSeries(WEEKDAYS);

    expect(
      listEventScopes(context, findOccurrence(context, "01-13"), buildTimes("01-14T09")),
    ).toEqual(["this"]);
  });

  test.each([
    ["01-14", "01-21"],
    ["01-16", "01-23"],
  ])("to the free day %s moves only that weekday", (firstDay, secondDay) => {
    const context = buildSeries(
      TUESDAYS_AND_FRIDAYS,
      buildEdit("01-15", "following", { title: "B" }),
      buildEdit("01-15", "all", buildTimes(`${firstDay}T09`)),
    );

    expect(listTexts(context)).toEqual([
      "01-12T09 A",
      `${firstDay}T09 B`,
      "01-19T09 B",
      `${secondDay}T09 B`,
    ]);
  });
});
