import { buildActionContext, buildContext, buildTables } from "@/test/builders";

import { findHourlyRate, setCurrency } from "./rates";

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
