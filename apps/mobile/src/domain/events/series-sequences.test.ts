// Applies random steps of one user both to the rows of a series and to a plain list of occurrences.
import { isEqual, range, sortBy } from "es-toolkit";
import fc from "fast-check";

import type { ActionContext } from "@/domain/changes/changes";
import { invertChanges } from "@/domain/changes/undo";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { replaceRuleEnd } from "@/domain/recurrence/repeat-options";
import { listActiveRows } from "@/domain/tables/rows";
import {
  addDays,
  addMonths,
  addWeeks,
  countDaysBetween,
  getDayRange,
  getInstantMs,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE,
  serializeTimeRange,
} from "@/lib/time";
import { applyAction, buildActionContext, buildEvent } from "@/test/builders";

import { deleteEvent, editEvent } from "./actions";
import { getSeriesRule, listSeriesRows } from "./series-rows";
import type { EventScope } from "./series-scope";

/** `seriesDate` is the date before any step. */
type Occurrence = {
  seriesDate: string;
  date: string;
  hour: number;
  minutes: number;
  title: string;
  location: string;
};
type Step = { kind: string; scope: EventScope; index: number; value: number; isUndone: boolean };

const TIME_ZONE = "Europe/Berlin";
const SEQUENCE_COUNT = Number(process.env.SERIES_COUNT ?? 100);
const OCCURRENCE_COUNT = 8;
/** The length of each occurrence whose time was changed alone, and of no other. */
const OWN_MINUTES = 25;

/** Each returns the values that a step changes in an occurrence. */
const DETAIL_EDITS = {
  rename: (_occurrence: Occurrence, value: number) => ({ title: `Title ${value}` }),
  relocate: (_occurrence: Occurrence, value: number) => ({ location: `Room ${value}` }),
};
const TIME_EDITS = {
  setHour: (_occurrence: Occurrence, value: number) => ({ hour: 10 + value }),
  resize: (_occurrence: Occurrence, value: number) => ({ minutes: 30 + 15 * value }),
  shiftDay: ({ date }: Occurrence, value: number) => ({ date: addDays(date, value % 2 ? 1 : -1) }),
};
const EDITS = { ...DETAIL_EDITS, ...TIME_EDITS };
const ALL_KINDS = [...Object.keys(EDITS), "delete", "endHere"];
// In these series, a move by one day would put two occurrences at the same time.
const SAME_DAY_KINDS = ALL_KINDS.filter((kind) => kind !== "shiftDay");

const SERIES = [
  {
    rule: "FREQ=WEEKLY;BYDAY=TU;COUNT=8",
    getDate: (index: number) => addWeeks("2027-03-09", index),
    kinds: ALL_KINDS,
  },
  {
    rule: "FREQ=WEEKLY;INTERVAL=2;UNTIL=20270615",
    getDate: (index: number) => addWeeks("2027-03-09", 2 * index),
    kinds: ALL_KINDS,
  },
  {
    rule: "FREQ=MONTHLY;BYMONTHDAY=15;UNTIL=20270831",
    getDate: (index: number) => addMonths("2027-01-15", index),
    kinds: ALL_KINDS,
  },
  {
    rule: "FREQ=DAILY;COUNT=8",
    getDate: (index: number) => addDays("2027-03-24", index),
    kinds: SAME_DAY_KINDS,
  },
  {
    rule: "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR;COUNT=8",
    getDate: (index: number) => addDays("2027-03-22", index < 5 ? index : index + 2),
    kinds: SAME_DAY_KINDS,
  },
];

function getTimes({ date, hour, minutes }: Occurrence) {
  const startMs = getInstantMs(date, hour * MINUTES_PER_HOUR, TIME_ZONE);
  return serializeTimeRange({ startMs, endMs: startMs + minutes * MS_PER_MINUTE });
}

function editOccurrence(occurrence: Occurrence, { kind, scope, value }: Step): Occurrence {
  const isOwnTime = scope === "this" && kind in TIME_EDITS;
  const keepsOwnLength = isOwnTime || occurrence.minutes === OWN_MINUTES;
  return {
    ...occurrence,
    ...EDITS[kind](occurrence, value),
    ...(keepsOwnLength && { minutes: OWN_MINUTES }),
  };
}

function applyStepToList(occurrences: Occurrence[], step: Step): Occurrence[] {
  const target = occurrences[step.index];
  const scopeOccurrences = {
    this: [target],
    following: occurrences.slice(step.index),
    all: occurrences,
  }[step.scope];
  if (step.kind === "delete") {
    return occurrences.filter((occurrence) => !scopeOccurrences.includes(occurrence));
  }
  if (step.kind === "endHere") {
    return occurrences.slice(0, step.index + 1);
  }
  const isTimeEdit = step.kind in TIME_EDITS;
  if (isTimeEdit && isEqual(editOccurrence(target, step), target)) {
    return occurrences;
  }
  return occurrences.map((occurrence) => {
    const keepsOwnTime = isTimeEdit && occurrence.minutes === OWN_MINUTES && occurrence !== target;
    if (!scopeOccurrences.includes(occurrence) || keepsOwnTime) {
      return occurrence;
    }
    const takesTargetDay = step.kind === "shiftDay" && target.minutes !== OWN_MINUTES;
    const date = takesTargetDay
      ? addDays(occurrence.seriesDate, countDaysBetween(target.seriesDate, target.date))
      : occurrence.date;
    return editOccurrence({ ...occurrence, date }, step);
  });
}

function listStoredOccurrences({ tables }: ActionContext) {
  const occurrences = listActiveRows(tables.events).flatMap((event) =>
    expandEventOccurrences(event, getDayRange("2027-01-01", "UTC", 365)).map((times) => ({
      ...times,
      event,
    })),
  );
  return sortBy(occurrences, ["startMs"]);
}

function buildStepChanges(context: ActionContext, occurrence: Occurrence, step: Step) {
  const { event, startMs } = listStoredOccurrences(context)[step.index];
  const target = { event, occurrenceStartMs: startMs, scope: step.scope };
  if (step.kind === "delete") {
    return deleteEvent(context, target);
  }
  if (step.kind === "endHere") {
    const rule = getSeriesRule(listSeriesRows(context.tables.events, event), event);
    // A series of which only single occurrences remain has no end to edit.
    fc.pre(rule !== null);
    const recurrenceRule = replaceRuleEnd(rule, { kind: "date", date: occurrence.date });
    const scope = step.scope === "this" ? "all" : step.scope;
    return editEvent(context, { ...target, scope }, { recurrenceRule });
  }
  const edit =
    step.kind in TIME_EDITS
      ? getTimes(editOccurrence(occurrence, step))
      : EDITS[step.kind](occurrence, step.value);
  return editEvent(context, target, edit);
}

function applyStepToRows(context: ActionContext, occurrence: Occurrence, step: Step) {
  const changes = buildStepChanges(context, occurrence, step);
  const undoChanges = step.isUndone ? invertChanges(context.tables, changes) : [];
  return applyAction(context, () => [...changes, ...undoChanges]);
}

test.each(SERIES)(
  "$rule has the expected occurrences after each step",
  ({ rule, getDate, kinds }) => {
    const randomStep = fc.record({
      kind: fc.constantFrom(...kinds),
      scope: fc.constantFrom("this", "following", "all"),
      index: fc.nat(OCCURRENCE_COUNT - 1),
      value: fc.nat(9),
      isUndone: fc.constantFrom(false, false, false, true),
    });

    const property = fc.property(fc.array(randomStep, { minLength: 1, maxLength: 10 }), (steps) => {
      const details = { hour: 9, minutes: 60, title: "Standup", location: "" };
      let expected = range(OCCURRENCE_COUNT).map((index) => ({
        ...details,
        seriesDate: getDate(index),
        date: getDate(index),
      }));
      const event = buildEvent({
        ...getTimes(expected[0]),
        title: "Standup",
        recurrenceRule: rule,
        timeZone: TIME_ZONE,
      });
      let context = buildActionContext({ events: [event], user: { timeZone: TIME_ZONE } });

      for (const { index, ...fields } of steps) {
        if (expected.length === 0) {
          return;
        }
        const step = { ...fields, index: index % expected.length };
        context = applyStepToRows(context, expected[step.index], step);
        expected = step.isUndone ? expected : applyStepToList(expected, step);

        expect(
          listStoredOccurrences(context).map((each) => [
            serializeTimeRange(each),
            each.event.title,
            each.event.location,
          ]),
        ).toEqual(expected.map((each) => [getTimes(each), each.title, each.location]));
      }
    });

    fc.assert(property, { seed: 1, numRuns: SEQUENCE_COUNT, unbiased: true });
  },
);
