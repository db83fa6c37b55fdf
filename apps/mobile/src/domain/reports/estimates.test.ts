import {
  applyAction,
  buildActionContext,
  buildDiaryEntry,
  buildTask,
  TODAY,
} from "@/test/builders";

import { confirmEstimates, correctEstimate, listCorrections } from "./estimates";
import { getLoggedPeriod, getTaskLoggedTime } from "./logged-time";

function buildInstant(time: string) {
  return `${TODAY}T${time}:00.000Z`;
}

function buildEntry(start: string, end: string, overrides = {}) {
  return buildDiaryEntry({ start: buildInstant(start), end: buildInstant(end), ...overrides });
}

function buildBlock(start: string, end: string) {
  return { scheduledStart: buildInstant(start), scheduledEnd: buildInstant(end) };
}

const ESTIMATED = { source: "auto_complete", isEstimated: true };
const estimate = buildEntry("11:00", "14:40", { ...ESTIMATED, taskId: "site-map" });

/** 08:00 to 11:00 is logged, and the task was completed at 14:40. */
function buildDay({ task = {}, entry = estimate, otherEntries = [], user = {} } = {}) {
  return buildActionContext({
    tasks: [buildTask({ id: "site-map", ...task })],
    diaryEntries: [buildEntry("08:00", "11:00"), entry, ...otherEntries],
    user,
  });
}

function getMinutesByKind(options) {
  const corrections = listCorrections(buildDay(options), options.entry ?? estimate);
  return Object.fromEntries(corrections.map(({ kind, minutes }) => [kind, minutes]));
}

describe("listCorrections", () => {
  test("offers the task's block and its estimated length", () => {
    const task = { ...buildBlock("13:00", "14:30"), estimatedMinutes: 45 };

    expect(getMinutesByKind({ task })).toEqual({ block: 90, length: 45, keep: 220, none: 0 });
  });

  test("offers the time since the last entry that has a duration", () => {
    const entry = { ...estimate, start: buildInstant("14:30") };
    const otherEntries = [buildEntry("14:30", "14:30", { source: "auto_progress" })];

    expect(getMinutesByKind({ entry, otherEntries })).toEqual({
      sinceLastEntry: 220,
      keep: 10,
      none: 0,
    });
  });

  test.each([
    ["is logged already", buildBlock("10:00", "11:30"), 30],
    ["follows the completion", buildBlock("14:00", "16:00"), 40],
  ])("omits the part of a block that %s", (_, task, expected) => {
    expect(getMinutesByKind({ task }).block).toBe(expected);
  });

  test("omits a length that would overlap logged time", () => {
    expect(getMinutesByKind({ task: { estimatedMinutes: 300 } })).toEqual({ keep: 220, none: 0 });
  });

  test("omits the time of a running timer", () => {
    expect(getMinutesByKind({ user: { timerStartedAt: buildInstant("12:00") } }).keep).toBe(60);
  });
});

describe("correctEstimate", () => {
  test("No time leaves a completion without a duration", () => {
    expect(correctEstimate(buildDay(), estimate.id, "none")).toMatchObject([
      { fields: { start: estimate.end, end: estimate.end, isEstimated: false } },
    ]);
  });

  test("No time deletes the entry of a forgotten timer", () => {
    const context = buildDay({ entry: { ...estimate, source: "manual" } });

    expect(correctEstimate(context, estimate.id, "none")).toMatchObject([{ kind: "delete" }]);
  });

  test("Keep logs the time before and after a meeting inside the estimate", () => {
    const day = buildDay({ otherEntries: [buildEntry("12:00", "13:00")] });

    const { tables } = applyAction(day, (context) => correctEstimate(context, estimate.id, "keep"));

    expect(getTaskLoggedTime(tables, "site-map")).toMatchObject({
      minutes: 160,
      estimatedMinutes: 0,
    });
  });

  test("a second tap changes nothing", () => {
    const day = applyAction(buildDay(), (context) => correctEstimate(context, estimate.id, "keep"));

    expect(correctEstimate(day, estimate.id, "none")).toEqual([]);
  });
});

test("confirming two estimates keeps the time in which they overlap once", () => {
  const otherEstimate = buildEntry("14:00", "15:00", ESTIMATED);
  const day = buildDay({ otherEntries: [otherEstimate] });

  const { tables } = applyAction(day, (context) =>
    confirmEstimates(context, [estimate.id, otherEstimate.id]),
  );

  expect(getLoggedPeriod(tables, TODAY, 1, "UTC")).toMatchObject({
    minutes: 7 * 60,
    estimatedMinutes: 0,
  });
});
