// Two offline devices each change the same repeating event, and then sync with the real server.
import { groupBy, mapValues, pick, range, sortBy } from "es-toolkit";

import type { ActionContext } from "@/domain/changes/changes";
import { invertChanges } from "@/domain/changes/undo";
import { deleteEvent, editEvent } from "@/domain/events/actions";
import type { EventScope } from "@/domain/events/series-scope";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { replaceRuleEnd } from "@/domain/recurrence/repeat-options";
import { type CalendarEvent, listActiveRows } from "@/domain/tables/rows";
import {
  addDays,
  addMonths,
  formatInstant,
  getDayRange,
  getInstantMs,
  MINUTES_PER_HOUR,
  MS_PER_HOUR,
  serializeTimeRange,
} from "@/lib/time";

import { SimulatedDevice } from "./simulated-device";
import { address } from "./test-server";
import { ApiUser } from "../../../../e2e/support/api-user";

const TIME_ZONE = "Europe/Berlin";
const OCCURRENCE_COUNT = 6;
const ORIGINAL = { location: "", notes: "", hour: 9, dayIndex: 0, isDeleted: false, lastIndex: 5 };

/** `getDate` returns the date of an occurrence: the original one for a `dayIndex` of 0. */
type Series = { rule: string; getDate: (index: number, dayIndex: number) => string };

const SERIES: Series[] = [
  {
    rule: "FREQ=WEEKLY;BYDAY=TU;COUNT=6",
    getDate: (index, dayIndex) => addDays("2027-03-09", 7 * index + [0, 8, -2][dayIndex]),
  },
  {
    rule: "FREQ=MONTHLY;BYMONTHDAY=27;UNTIL=20270726",
    getDate: (index, dayIndex) =>
      addMonths(["2027-01-27", "2027-02-02", "2027-01-05"][dayIndex], index),
  },
];

/** Sets `values` on the occurrences that `scope` selects from the one at `index`. */
type Operation = { scope: EventScope; index: number; values: Partial<typeof ORIGINAL> };

/** The two devices pick different values, and partly different occurrences. */
function listOperations(deviceNumber: 1 | 2): Operation[] {
  const targets = [
    { scope: "all", index: 1 },
    ...(deviceNumber === 1 ? [2] : [1, 2, 3]).flatMap((index) => [
      { scope: "this", index },
      { scope: "following", index },
    ]),
  ];
  const valueSets = [
    { isDeleted: true },
    { dayIndex: deviceNumber },
    deviceNumber === 1 ? { location: "Room 1", notes: "Agenda" } : { location: "Room 2", hour: 14 },
  ];
  return targets.flatMap((target) => valueSets.map((values) => ({ ...target, values })));
}

const EARLIER_END_OPERATIONS: Operation[] = [
  { scope: "all", index: 0, values: { lastIndex: 1 } },
  { scope: "following", index: 1, values: { lastIndex: 2 } },
];
const OPERATIONS_AGAINST_EARLIER_END: Operation[] = [
  ...listOperations(2),
  { scope: "following", index: 3, values: { lastIndex: 4 } },
];

/** The day and the hour of a single event are one value, its start. */
function getWrittenValues({ scope, values }: Operation) {
  const isStartWritten = scope === "this" && ("hour" in values || "dayIndex" in values);
  return isStartWritten ? { ...pick(ORIGINAL, ["hour", "dayIndex"]), ...values } : values;
}

function countCoveredOccurrences({ scope, index }: Operation) {
  return { this: 1, following: OCCURRENCE_COUNT - index, all: OCCURRENCE_COUNT }[scope];
}

function coversOccurrence({ scope, index: targetIndex }: Operation, index: number) {
  return { this: index === targetIndex, following: index >= targetIndex, all: true }[scope];
}

function getStartMs(series: Series, index: number, { dayIndex, hour }: typeof ORIGINAL) {
  return getInstantMs(series.getDate(index, dayIndex), hour * MINUTES_PER_HOUR, TIME_ZONE);
}

/** Where two operations set the same value, the narrower one wins, and then the later one. */
function listExpectedOccurrences(series: Series, operations: Operation[]) {
  const widestFirst = sortBy(operations, [(operation) => -countCoveredOccurrences(operation)]);
  return range(OCCURRENCE_COUNT)
    .flatMap((index) => {
      const coveringOperations = widestFirst.filter((each) => coversOccurrence(each, index));
      const values = Object.assign({}, ORIGINAL, ...coveringOperations.map(getWrittenValues));
      const start = formatInstant(getStartMs(series, index, values));
      const isRemoved = values.isDeleted || index > values.lastIndex;
      return isRemoved ? [] : `${start} ${values.location} ${values.notes}`;
    })
    .sort();
}

function listVisibleOccurrences(events: CalendarEvent[]) {
  return events
    .flatMap((event) =>
      expandEventOccurrences(event, getDayRange("2027-01-01", "UTC", 365)).map(
        ({ startMs }) => `${formatInstant(startMs)} ${event.location} ${event.notes}`,
      ),
    )
    .sort();
}

function buildChanges(
  context: ActionContext,
  series: Series,
  eventId: string,
  { scope, index, values }: Operation,
) {
  const { isDeleted, dayIndex, hour, lastIndex, ...edit } = values;
  const event = context.tables.events.get(eventId);
  const target = { event, scope, occurrenceStartMs: getStartMs(series, index, ORIGINAL) };
  if (dayIndex || hour) {
    const startMs = getStartMs(series, index, { ...ORIGINAL, ...values });
    Object.assign(edit, serializeTimeRange({ startMs, endMs: startMs + MS_PER_HOUR }));
  }
  if (lastIndex) {
    const date = series.getDate(lastIndex, 0);
    edit.recurrenceRule = replaceRuleEnd(series.rule, { kind: "date", date });
  }
  return isDeleted ? deleteEvent(context, target) : editEvent(context, target, edit);
}

/** Keys each pair by a description, which becomes the title of the pair's own series. */
function pairOperations(
  firstOperations: Operation[],
  secondOperations: Operation[],
  isIncluded = (_first: Operation, _second: Operation) => true,
) {
  const pairs = firstOperations.flatMap((first) =>
    secondOperations.filter((second) => isIncluded(first, second)).map((second) => [first, second]),
  );
  return Object.fromEntries(pairs.map((pair) => [JSON.stringify(pair), pair]));
}

let user: ApiUser;
let devices: SimulatedDevice[];

beforeEach(async () => {
  user = await ApiUser.signUp(address);
  devices = range(2).map(
    () => new SimulatedDevice({ apiUrl: address.apiUrl, user, appliedChanges: new Map() }),
  );
  await Promise.all(devices.map((device) => device.restartApp()));
});

afterEach(() => devices.forEach((device) => device.account.close()));

/** Queues each pair's operations on the two devices. Returns the second device's undo changes. */
async function runPairsOffline(series: Series, pairs: Record<string, Operation[]>) {
  const startMs = getStartMs(series, 0, ORIGINAL);
  const times = serializeTimeRange({ startMs, endMs: startMs + MS_PER_HOUR });
  const fields = { ...times, recurrenceRule: series.rule, timeZone: TIME_ZONE };
  const eventIds = await user.pushRows(
    "events",
    Object.keys(pairs).map((title) => ({ ...fields, title })),
  );
  await Promise.all(devices.map((device) => device.runCycle()));

  const commitOperations = (deviceIndex: number) =>
    devices[deviceIndex].account.store.commitAction((context) =>
      Object.values(pairs).flatMap((pair, index) =>
        buildChanges(context, series, eventIds[index], pair[deviceIndex]),
      ),
    );
  await commitOperations(0);
  return invertChanges(devices[1].tables, await commitOperations(1));
}

/** Syncs the device at `firstIndex` first, and returns the occurrences of each pair's series. */
async function syncAndListOccurrences(pairs: Record<string, Operation[]>, firstIndex: number) {
  for (const index of [firstIndex, 1 - firstIndex, firstIndex]) {
    await devices[index].runCycle();
  }
  expect(devices.flatMap((device) => device.account.store.queue)).toEqual([]);
  const events = groupBy(listActiveRows(devices[firstIndex].tables.events), ({ title }) => title);
  return mapValues(pairs, (_, title) => listVisibleOccurrences(events[title] ?? []));
}

describe.each(SERIES)("$rule", (series) => {
  describe.each([0, 1])("when device %d syncs first", (firstIndex) => {
    test("every pair of operations takes effect once", async () => {
      const pairs = pairOperations(listOperations(1), listOperations(2));

      await runPairsOffline(series, pairs);

      expect(await syncAndListOccurrences(pairs, firstIndex)).toEqual(
        mapValues(pairs, (operations) => listExpectedOccurrences(series, operations)),
      );
    });

    test("an earlier end date is preserved by every operation on several occurrences", async () => {
      const pairs = pairOperations(
        [{ scope: "all", index: 0, values: { lastIndex: 2 } }],
        listOperations(2).filter(({ scope }) => scope !== "this"),
      );

      await runPairsOffline(series, pairs);

      expect(await syncAndListOccurrences(pairs, firstIndex)).toEqual(
        mapValues(pairs, (operations) => listExpectedOccurrences(series, operations)),
      );
    });

    describe.each(["before", "after"])("with an undo %s the first sync", (undoTime) => {
      async function runPairsAndUndoSecond(pairs: Record<string, Operation[]>) {
        const undoChanges = await runPairsOffline(series, pairs);
        if (undoTime === "after") {
          await syncAndListOccurrences(pairs, firstIndex);
        }
        await devices[1].commitAction(() => undoChanges);
      }

      test("an undone earlier end leaves every operation of the other device", async () => {
        const pairs = pairOperations(OPERATIONS_AGAINST_EARLIER_END, EARLIER_END_OPERATIONS);

        await runPairsAndUndoSecond(pairs);

        expect(await syncAndListOccurrences(pairs, firstIndex)).toEqual(
          mapValues(pairs, ([first]) => listExpectedOccurrences(series, [first])),
        );
      });

      test("an undone operation leaves the other device's applied", async () => {
        // Undo writes the former value, so on the same occurrences and field it is the later edit.
        const isSameTarget = (first: Operation, second: Operation) =>
          first.scope === second.scope &&
          first.index === second.index &&
          Object.keys(getWrittenValues(first)).some((name) => name in getWrittenValues(second));
        const pairs = pairOperations(
          listOperations(1),
          listOperations(2),
          (first, second) => !isSameTarget(first, second),
        );

        await runPairsAndUndoSecond(pairs);

        expect(await syncAndListOccurrences(pairs, firstIndex)).toEqual(
          mapValues(pairs, ([first]) => listExpectedOccurrences(series, [first])),
        );
      });
    });
  });
});
