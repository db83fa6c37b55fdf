// Offline devices make several random changes to each of many series, and then sync.
import { mapValues, range, sortBy } from "es-toolkit";
import fc from "fast-check";

import { applyChanges } from "@/domain/changes/apply-changes";
import type { ActionContext } from "@/domain/changes/changes";
import { invertChanges } from "@/domain/changes/undo";
import { deleteEvent, editEvent } from "@/domain/events/actions";
import { expandEventOccurrences } from "@/domain/recurrence/event-occurrences";
import { listActiveRows, type Tables } from "@/domain/tables/rows";
import {
  DAYS_PER_WEEK,
  formatInstant,
  getDayRange,
  getUtcDate,
  MS_PER_DAY,
  MS_PER_HOUR,
  serializeTimeRange,
} from "@/lib/time";

import { SimulatedDevice } from "./simulated-device";
import { address } from "./test-server";
import { ApiUser } from "../../../../e2e/support/api-user";

const SERIES_COUNT = Number(process.env.SERIES_COUNT ?? 30);
const TITLES = range(SERIES_COUNT).map((index) => `Series ${index}`);
const FIRST_TIMES = { start: "2027-01-28T09:00:00.000Z", end: "2027-01-28T10:00:00.000Z" };
const WEEK_COUNT = 8;
const WEEKLY_RULE = `FREQ=WEEKLY;BYDAY=TH;COUNT=${WEEK_COUNT}`;
const RULES = [
  WEEKLY_RULE,
  "FREQ=DAILY;INTERVAL=3;UNTIL=20270301",
  "FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TH;WKST=MO;COUNT=9",
  "FREQ=MONTHLY;BYMONTHDAY=28;UNTIL=20270915",
  "FREQ=MONTHLY;BYDAY=4TH;COUNT=8",
];
const PATTERNS = [
  "FREQ=DAILY;INTERVAL=2",
  "FREQ=WEEKLY;BYDAY=MO,FR",
  "FREQ=WEEKLY;INTERVAL=2;BYDAY=WE",
  "FREQ=MONTHLY;BYMONTHDAY=3",
];

function createMoveEdit(offsetMs: number) {
  return ({ startMs, endMs }) =>
    serializeTimeRange({ startMs: startMs + offsetMs, endMs: endMs + offsetMs });
}

/** Each returns the edit of an occurrence, or null to delete it. */
const BASIC_EDITS = [
  () => null,
  () => ({ location: "Lyon" }),
  createMoveEdit(MS_PER_DAY),
  createMoveEdit(-MS_PER_DAY),
  (occurrence) => ({ ...createMoveEdit(MS_PER_HOUR)(occurrence), allDay: false }),
];
const ALL_EDITS = [
  ...BASIC_EDITS,
  createMoveEdit(5 * MS_PER_DAY),
  ({ startMs }) => ({
    ...serializeTimeRange(getDayRange(getUtcDate(startMs), "UTC")),
    allDay: true,
  }),
  () => ({ recurrenceRule: null }),
  () => ({ recurrenceRule: "FREQ=WEEKLY;BYDAY=MO,FR;COUNT=6" }),
  (occurrence) => ({
    ...createMoveEdit(2 * MS_PER_DAY)(occurrence),
    recurrenceRule: "FREQ=MONTHLY;COUNT=4",
  }),
];

let devices: SimulatedDevice[];

afterEach(() => devices.forEach((device) => device.account.close()));

async function setUpDevices(deviceCount: number, rules: string[], titles = TITLES) {
  const user = await ApiUser.signUp(address, { timeZone: "Europe/Berlin" });
  await user.pushRows(
    "events",
    titles.map((title, index) => ({
      ...FIRST_TIMES,
      title,
      timeZone: "Europe/Berlin",
      recurrenceRule: rules[index % rules.length],
    })),
  );
  devices = range(deviceCount).map(
    () => new SimulatedDevice({ apiUrl: address.apiUrl, user, appliedChanges: new Map() }),
  );
  for (const device of devices) {
    await device.restartApp();
    await device.runCycle();
  }
}

function listOccurrences(tables: Tables, title: string) {
  const occurrences = listActiveRows(tables.events)
    .filter((event) => event.title === title)
    .flatMap((event) =>
      expandEventOccurrences(event, getDayRange("2026-12-01", "UTC", 500)).map((times) => ({
        ...times,
        event,
      })),
    );
  return sortBy(occurrences, ["startMs"]);
}

function buildStepChanges(context: ActionContext, title: string, step) {
  const occurrences = listOccurrences(context.tables, title);
  const occurrence = occurrences[step.index % occurrences.length];
  if (!occurrence) {
    return [];
  }
  const edit = step.buildEdit(occurrence);
  const scope = edit?.recurrenceRule !== undefined && step.scope === "this" ? "all" : step.scope;
  const target = { event: occurrence.event, occurrenceStartMs: occurrence.startMs, scope };
  const changes = edit ? editEvent(context, target, edit) : deleteEvent(context, target);
  return step.isUndone ? [...changes, ...invertChanges(context.tables, changes)] : changes;
}

/** Queues three random steps for each series. */
function commitRandomSteps(device: SimulatedDevice, stepFields: object, seed: number) {
  const step = fc.record({
    index: fc.nat(100),
    scope: fc.constantFrom("this", "following", "all"),
    ...stepFields,
  });
  const steps = fc.sample(step, { seed, numRuns: 3 * SERIES_COUNT, unbiased: true });
  return device.commitAction((initialContext) => {
    let context = initialContext;
    return steps.flatMap((eachStep, index) => {
      const changes = buildStepChanges(context, TITLES[index % SERIES_COUNT], eachStep);
      context = { ...context, tables: applyChanges(context, changes) };
      return changes;
    });
  });
}

function describeSeries(device: SimulatedDevice, describeOccurrence) {
  return Object.fromEntries(
    TITLES.map((title) => [
      title,
      listOccurrences(device.tables, title).map(describeOccurrence).sort(),
    ]),
  );
}

test("the server stores what a single device showed", async () => {
  await setUpDevices(1, RULES);
  const [device] = devices;
  const formatOccurrence = ({ startMs, endMs, event }) =>
    `${formatInstant(startMs)} ${formatInstant(endMs)} ${event.location}`;
  const isUndone = fc.constantFrom(true, false, false);
  await commitRandomSteps(device, { buildEdit: fc.constantFrom(...ALL_EDITS), isUndone }, 1);
  const expected = describeSeries(device, formatOccurrence);

  await device.runCycle();

  expect(device.account.store.queue).toEqual([]);
  expect(describeSeries(device, formatOccurrence)).toEqual(expected);
});

test("after three devices sync, each occurrence that none deleted exists exactly once", async () => {
  await setUpDevices(3, [WEEKLY_RULE]);
  const getWeekIndex = ({ startMs }) =>
    Math.abs(Math.round((startMs - Date.parse(FIRST_TIMES.start)) / (DAYS_PER_WEEK * MS_PER_DAY)));
  for (const [index, device] of devices.entries()) {
    await commitRandomSteps(device, { buildEdit: fc.constantFrom(...BASIC_EDITS) }, index);
  }
  const keptWeeks = devices.map((device) => describeSeries(device, getWeekIndex));

  for (const device of devices) {
    await device.runCycle();
  }

  expect(devices.flatMap((device) => device.account.store.queue)).toEqual([]);
  expect(describeSeries(devices.at(-1), getWeekIndex)).toEqual(
    mapValues(keptWeeks[0], (weeks, title) =>
      weeks.filter((week) => keptWeeks.every((weeksByTitle) => weeksByTitle[title].includes(week))),
    ),
  );
});

test("a new rule that is undone leaves the parts that another device split off", async () => {
  await setUpDevices(2, RULES);
  const formatOccurrence = ({ startMs, event }) => `${formatInstant(startMs)} ${event.location}`;
  const splitEdits = [() => null, () => ({ location: "Lyon" })];
  const ruleEdits = PATTERNS.map((pattern) => ({ event }) => ({
    recurrenceRule: event.recurrenceRule.replace(/.*(?=;COUNT|;UNTIL)/, pattern),
  }));
  await commitRandomSteps(devices[0], { buildEdit: fc.constantFrom(...splitEdits) }, 1);
  await commitRandomSteps(
    devices[1],
    {
      buildEdit: fc.constantFrom(...ruleEdits),
      scope: fc.constant("all"),
      isUndone: fc.constant(true),
    },
    2,
  );
  const expected = describeSeries(devices[0], formatOccurrence);

  for (const device of devices) {
    await device.runCycle();
  }

  expect(describeSeries(devices[1], formatOccurrence)).toEqual(expected);
});

test.each([0, 1])(
  "an undone earlier end leaves another device's steps when device %d syncs first",
  async (firstIndex) => {
    await setUpDevices(2, RULES);
    const formatOccurrence = ({ startMs, event }) => `${formatInstant(startMs)} ${event.location}`;
    const isUndone = fc.constantFrom(true, false, false);
    await commitRandomSteps(
      devices[0],
      { buildEdit: fc.constantFrom(...BASIC_EDITS), isUndone },
      1,
    );
    const expected = describeSeries(devices[0], formatOccurrence);
    const buildEdit = ({ event }) => ({
      recurrenceRule: event.recurrenceRule.replace(/(COUNT|UNTIL)=.*/, "COUNT=2"),
    });
    const step = { index: 0, scope: "all", buildEdit };
    const undoChanges = invertChanges(
      devices[1].tables,
      await devices[1].account.store.commitAction((context) =>
        TITLES.flatMap((title) => buildStepChanges(context, title, step)),
      ),
    );
    await devices[firstIndex].runCycle();
    await devices[1 - firstIndex].runCycle();

    await devices[1].commitAction(() => undoChanges);
    await devices[1].runCycle();

    expect(describeSeries(devices[1], formatOccurrence)).toEqual(expected);
  },
);

test("one cycle stores a queue whose rules take more CPU time than a push may use", async () => {
  const titles = TITLES.slice(0, 8);
  await setUpDevices(1, ["FREQ=DAILY;BYMONTH=2;BYMONTHDAY=29;BYDAY=MO;UNTIL=20900101"], titles);
  const [device] = devices;
  const step = { index: 0, scope: "all", buildEdit: () => ({ location: "Lyon" }) };
  await device.commitAction((context) =>
    titles.flatMap((title) => buildStepChanges(context, title, step)),
  );

  await device.runCycle();

  expect(device.account.store.queue).toEqual([]);
  const editedEvents = listActiveRows(device.tables.events).filter(({ location }) => location);
  expect(editedEvents).toHaveLength(titles.length);
});
