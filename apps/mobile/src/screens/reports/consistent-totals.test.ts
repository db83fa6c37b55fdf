// Diary, task time, Reports, the CSV and the statement must agree to the minute. The expected
// values come from counting each minute of each entry, without the app's selectors.
import { memoize, range, sum, sumBy } from "es-toolkit";
import fc from "fast-check";
import Papa from "papaparse";

import { getDiaryDay } from "@/domain/diary/day";
import { listDayLines } from "@/domain/diary/day-lines";
import { getEntryRange } from "@/domain/diary/entries";
import { sumMinutesByDay } from "@/domain/diary/period";
import { getLoggedPeriod, getTaskLoggedTime } from "@/domain/reports/logged-time";
import { filterLoggedPeriod } from "@/domain/reports/report-filter";
import { buildStatement } from "@/domain/reports/statement";
import * as totals from "@/domain/reports/totals";
import { createTranslator } from "@/i18n/translator";
import {
  addDays,
  formatInstant,
  getDayRange,
  getOverlapMinutes,
  listDates,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from "@/lib/time";
import {
  buildContact,
  buildContext,
  buildDiaryEntry,
  buildTables,
  buildTask,
} from "@/test/builders";

import { buildReportCsv } from "./report-csv";

const DAY_COUNT = 3;
const POOL_SIZE = 5;
const OPTIONS = { seed: Number(process.env.TOTALS_SEED ?? 1), numRuns: 100 };
const translate = createTranslator("en");

/** Zones, each with the day before one of its clock changes if it has any. */
const ZONES = [
  ["Europe/Berlin", "2027-03-27"],
  ["Europe/Berlin", "2027-10-30"],
  ["America/Santiago", "2027-09-04"],
  ["America/Havana", "2027-11-06"],
  ["Australia/Lord_Howe", "2027-04-03"],
  ["Asia/Kathmandu", "2027-01-30"],
  ["Pacific/Kiritimati", "2027-12-30"],
];

const buildIdArbitrary = (table) =>
  fc.option(
    fc.nat(POOL_SIZE - 1).map((index) => `${table}-${index}`),
    { freq: 2 },
  );
const deletedAt = fc.constantFrom(null, null, null, null, "2027-01-01T00:00:00.000Z");
const references = {
  contextId: buildIdArbitrary("context"),
  contactId: buildIdArbitrary("contact"),
};

/** A row's parent precedes it, which rules out cycles. */
function buildTreeArbitrary(table, buildRow, fields) {
  const rows = range(POOL_SIZE).map((index) => {
    const parentId = fc.constantFrom(null, ...range(index).map((other) => `${table}-${other}`));
    return fc.record({ id: fc.constant(`${table}-${index}`), parentId, ...fields }).map(buildRow);
  });
  return fc.tuple(...rows);
}

const entryArbitrary = fc.record({
  offsetMs: fc.noBias(fc.integer({ min: -24 * MS_PER_HOUR, max: 84 * MS_PER_HOUR })),
  durationMs: fc.noBias(
    fc.oneof(fc.nat(2 * MS_PER_MINUTE), fc.nat(3 * MS_PER_HOUR), fc.nat(50 * MS_PER_HOUR)),
  ),
  taskId: buildIdArbitrary("task"),
  source: fc.constantFrom("manual", "auto_complete"),
  rating: fc.constantFrom(null, 1, 2, 3),
  isEstimated: fc.boolean(),
  deletedAt,
  ...references,
});

const accountArbitrary = fc
  .record({
    zone: fc.constantFrom(...ZONES),
    contexts: buildTreeArbitrary("context", buildContext, {}),
    tasks: buildTreeArbitrary("task", buildTask, { deletedAt, ...references }),
    entries: fc.array(entryArbitrary, { minLength: 5, maxLength: 20 }),
  })
  .map(({ zone: [timeZone, startDate], contexts, tasks, entries }) => {
    const diaryEntries = entries.map(({ offsetMs, durationMs, ...fields }) => {
      const startMs = Date.parse(startDate) + offsetMs;
      const times = { start: formatInstant(startMs), end: formatInstant(startMs + durationMs) };
      return buildDiaryEntry({ ...fields, ...times });
    });
    const contacts = range(POOL_SIZE).map((index) => buildContact({ id: `contact-${index}` }));
    const tables = buildTables({ contexts, contacts, tasks, diaryEntries });
    const period = getLoggedPeriod(tables, startDate, DAY_COUNT, timeZone);
    return { tables, timeZone, startDate, dates: listDates(startDate, DAY_COUNT), period };
  });

function listPath(rows, rowId) {
  const row = rows.get(rowId);
  return row ? [row, ...listPath(rows, row.parentId)] : [];
}

/** Returns the index since 1970 of each minute of the entries that pass `isIncluded`. */
function listMinutes({ tables }, isIncluded) {
  const getMinuteIndex = (instant) => Math.floor(Date.parse(instant) / MS_PER_MINUTE);
  return tables.diaryEntries
    .values()
    .filter((entry) => entry.deletedAt === null && isIncluded(entry))
    .flatMap(({ start, end }) => range(getMinuteIndex(start), getMinuteIndex(end)));
}

/** Every zone changes its date on a quarter hour. */
const getDateFinder = memoize((timeZone) => {
  const format = new Intl.DateTimeFormat("sv", { timeZone });
  return memoize((quarterHourIndex) => format.format(quarterHourIndex * 15 * MS_PER_MINUTE));
});

function countMinutes(account, dates, isIncluded = (_entry) => true) {
  const findDate = getDateFinder(account.timeZone);
  const minuteDates = listMinutes(account, isIncluded).map((index) =>
    findDate(Math.floor(index / 15)),
  );
  return minuteDates.filter((date) => dates.includes(date)).length;
}

function countFilterMinutes(account, { field, rowId }) {
  const { tasks, contexts } = account.tables;
  return countMinutes(account, account.dates, (entry) => {
    const value = [entry, ...listPath(tasks, entry.taskId)].find((row) => row[field])?.[field];
    return value === rowId || listPath(contexts, value).some(({ id }) => id === rowId);
  });
}

const FILTERS = range(POOL_SIZE).flatMap((index) => [
  { field: "contextId", rowId: `context-${index}` },
  { field: "contactId", rowId: `contact-${index}` },
]);

function sumMinutes(items) {
  return sumBy(items, (item) => item.minutes);
}

function checkAccounts(check) {
  fc.assert(fc.property(accountArbitrary, check), OPTIONS);
}

test("a day's total, its rows in Diary and its bar in Reports have the minutes of that day", () => {
  checkAccounts((account) => {
    const { tables, timeZone, startDate, dates, period } = account;
    const barMinutes = sumMinutesByDay(period.intervals, startDate, DAY_COUNT, timeZone);

    dates.forEach((date, index) => {
      const { entries } = getDiaryDay(tables.diaryEntries, date, timeZone);
      const rowMinutes = listDayLines(entries, tables.tasks)
        .flatMap((line) => line.entries ?? line)
        .map((entry) => getOverlapMinutes(getEntryRange(entry), getDayRange(date, timeZone)));
      const expected = countMinutes(account, [date]);
      expect(getLoggedPeriod(tables, date, 1, timeZone).minutes).toBe(expected);
      expect([sum(rowMinutes), barMinutes[index]]).toEqual([expected, expected]);
    });
  });
});

test("a task's time has the minutes of its subtree, on the task as in Reports", () => {
  checkAccounts((account) => {
    const { tables, timeZone, startDate } = account;
    const allTime = getLoggedPeriod(tables, addDays(startDate, -3), 12, timeZone);
    const taskTotals = totals.flattenTotals(
      totals.getTaskTotals(allTime, tables.tasks),
      () => true,
    );

    for (const task of tables.tasks.values()) {
      const expected = listMinutes(account, (entry) => {
        const path = listPath(tables.tasks, entry.taskId);
        return path.includes(task) && path.every((row) => row.deletedAt === null);
      }).length;
      expect(getTaskLoggedTime(tables, task.id).minutes).toBe(expected);
      expect(taskTotals.find(({ group }) => group === task)?.minutes ?? 0).toBe(expected);
    }
  });
});

test("every grouping of a report, and its CSV, add up to the minutes of the period", () => {
  checkAccounts((account) => {
    const { tables, timeZone, dates, period } = account;
    const csv = buildReportCsv(period, tables, timeZone, translate);
    const expected = countMinutes(account, dates);

    expect(sumMinutes(totals.getTaskTotals(period, tables.tasks))).toBe(expected);
    expect(sumMinutes(totals.getContextTotals(period, tables.contexts))).toBe(expected);
    expect(sumMinutes(totals.getContactTotals(period))).toBe(expected);
    expect(sumMinutes(totals.getRatingTotals(period))).toBe(expected);
    expect(sumBy(Papa.parse(csv, { header: true }).data, (row) => Number(row.Minutes))).toBe(
      expected,
    );
  });
});

test("a client's row, its report, and its statement with what that leaves out are equal", () => {
  checkAccounts((account) => {
    const { tables, period } = account;
    const excludedEntryIds = tables.diaryEntries
      .values()
      .slice(0, 3)
      .map(({ id }) => id);
    const rows = [
      ...totals.flattenTotals(totals.getContextTotals(period, tables.contexts), () => true),
      ...totals.getContactTotals(period),
    ];

    for (const filter of FILTERS) {
      const row = rows.find(({ group }) => (group?.id ?? group) === filter.rowId);
      const report = filterLoggedPeriod(period, tables.contexts, filter);
      const { lines, excludedIntervals } = buildStatement(report, {
        hourlyRate: 9000,
        excludedEntryIds,
      });
      const expected = countFilterMinutes(account, filter);
      expect([row?.minutes ?? 0, report.minutes]).toEqual([expected, expected]);
      expect(sumMinutes([...lines, ...excludedIntervals]) + report.estimatedMinutes).toBe(expected);
    }
  });
});
