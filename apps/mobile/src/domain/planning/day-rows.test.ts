import { getOpenSections } from "@/domain/schedule/working-day";
import type { Task } from "@/domain/tables/rows";
import { buildActionContext, TODAY } from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import { type DayListState, listDayRows } from "./day-rows";

const GROCERIES = ["Groceries", "  Milk", "  Bread"];

function listKeys(tasks: Task[], state: Partial<DayListState> = {}) {
  const { tables, user } = buildActionContext({ tasks });
  const listState = { collapsedSections: [], foldedProjectIds: [], ...state };
  return listDayRows(tables.tasks, getOpenSections(tables, user, TODAY), listState).map(
    ({ key }) => key,
  );
}

test("a project's undated subtasks stand under one row", () => {
  expect(listKeys(buildOutline(GROCERIES))).toEqual([
    "anytime",
    "project/Groceries",
    "Milk",
    "Bread",
  ]);
});

test("a project that is due much later still heads its undated subtasks", () => {
  const tasks = buildOutline(GROCERIES, { Groceries: { dueDate: "2027-06-01" } });

  expect(listKeys(tasks)).toContain("project/Groceries");
});

test("a project that is due today is listed once, with its undated subtasks", () => {
  const tasks = buildOutline(GROCERIES, { Groceries: { dueDate: TODAY } });

  expect(listKeys(tasks)).toEqual(["due", "project/Groceries", "Milk", "Bread"]);
});

test("an undated task follows its nearest ancestor that has a date on the list", () => {
  const tasks = buildOutline(["Trip", "  Pack", "    Chargers"], { Pack: { dueDate: TODAY } });

  expect(listKeys(tasks)).toEqual(["due", "Pack", "Chargers", "anytime", "Trip"]);
});

test("the subtasks of a daily task that is next due tomorrow stay in Anytime", () => {
  const nextOccurrence = { dueDate: "2027-01-13", recurrenceRule: "FREQ=DAILY" };

  expect(listKeys(buildOutline(GROCERIES, { Groceries: nextOccurrence }))).toEqual([
    "anytime",
    "project/Groceries",
    "Milk",
    "Bread",
  ]);
});

test("a folded project is one row", () => {
  expect(listKeys(buildOutline(GROCERIES), { foldedProjectIds: ["Groceries"] })).toEqual([
    "anytime",
    "project/Groceries",
  ]);
});

test("a collapsed section keeps only its heading", () => {
  const tasks = buildOutline(["A", "B"], { A: { dueDate: TODAY } });

  expect(listKeys(tasks, { collapsedSections: ["due"] })).toEqual(["due", "anytime", "B"]);
});
