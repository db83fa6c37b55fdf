import Papa from "papaparse";

import { getLoggedPeriod } from "@/domain/reports/logged-time";
import { createTranslator } from "@/i18n/translator";
import {
  buildContext,
  buildDiaryEntry,
  buildTables,
  buildTask,
  type TestData,
  TODAY,
} from "@/test/builders";

import { buildReportCsv } from "./report-csv";

function buildRecords(data: TestData, timeZone = "UTC") {
  const tables = buildTables(data);
  const period = getLoggedPeriod(tables, TODAY, 1, timeZone);
  const csv = buildReportCsv(period, tables, timeZone, createTranslator("en"));
  return Papa.parse(csv, { header: true }).data;
}

test("describes an entry in the user's zone and language", () => {
  const work = buildContext({ name: "Work" });
  const context = buildContext({ name: "Clients", parentId: work.id });
  const project = buildTask({ title: "Project", contextId: context.id });
  const draft = buildTask({ title: "Draft", parentId: project.id });
  const entry = buildDiaryEntry({ taskId: draft.id, rating: 3, note: "First pass" });

  const records = buildRecords(
    { contexts: [work, context], tasks: [project, draft], diaryEntries: [entry] },
    "Asia/Kolkata",
  );

  expect(records).toEqual([
    {
      Start: "2027-01-12 14:30",
      End: "2027-01-12 15:30",
      Minutes: "60",
      Task: "Draft",
      "Top-level task": "Project",
      Context: "Work / Clients",
      Contact: "",
      Rating: "Peak",
      Type: "Manual entry",
      Note: "First pass",
      "Estimated minutes": "0",
    },
  ]);
});

test("a title or note never becomes a formula", () => {
  const diaryEntries = [buildDiaryEntry({ taskTitle: "=1+1", note: "@SUM(A1)" })];

  expect(buildRecords({ diaryEntries })).toMatchObject([{ Task: "'=1+1", Note: "'@SUM(A1)" }]);
});
