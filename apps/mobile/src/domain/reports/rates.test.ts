import {
  buildActionContext,
  buildContext,
  buildDiaryEntry,
  buildTables,
  TODAY,
} from "@/test/builders";

import { getLoggedPeriod } from "./logged-time";
import { findHourlyRate, listContextsWithOtherRate, setCurrency } from "./rates";
import { buildStatement } from "./statement";

test.each([
  [[8000, 9000, null], 9000],
  [[8000, null, 12_000], 12_000],
  [[8000, 0, null], null],
  [[null, null, null], null],
])("the innermost of nested contexts with the rates %j is billed at %s", (rates, expected) => {
  const contexts = rates.map((hourlyRate, depth) =>
    buildContext({ id: `level-${depth}`, parentId: `level-${depth - 1}`, hourlyRate }),
  );

  const rate = findHourlyRate(buildTables({ contexts }), { field: "contextId", rowId: "level-2" });

  expect(rate).toBe(expected);
});

test("a rate keeps its face value in a currency without minor units", () => {
  const context = buildActionContext({
    user: { currency: "EUR" },
    contexts: [buildContext({ hourlyRate: 9000 })],
  });

  expect(setCurrency(context, "JPY")).toMatchObject([
    { fields: { currency: "JPY" } },
    { fields: { hourlyRate: 90 } },
  ]);
});

test.each([
  [12_000, 1],
  [0, 1],
  [9000, 0],
  [null, 0],
])("time with the rate %s on a statement at 9000 lists %d contexts", (hourlyRate, expected) => {
  const tables = buildTables({
    contexts: [buildContext({ id: "design", hourlyRate })],
    diaryEntries: [buildDiaryEntry({ contextId: "design" })],
  });

  const statement = buildStatement(getLoggedPeriod(tables, TODAY, 1, "UTC"), { hourlyRate: 9000 });

  expect(listContextsWithOtherRate(tables.contexts, statement)).toHaveLength(expected);
});
