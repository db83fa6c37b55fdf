import { sortBy } from "es-toolkit";
import fc from "fast-check";

import { addDays } from "@/lib/time";

import { createPeriodIndex } from "./period-index";
import { RowMap } from "./row-map";

test("finds the rows that a scan finds, also across the end of a month or year", () => {
  const listRowsInPeriod = createPeriodIndex<{ id: string; start: string; end: string }>(
    (row) => row,
  );
  const period = fc.tuple(fc.nat(90), fc.nat(70)).map(([startDay, dayCount]) => ({
    start: addDays("2026-11-25", startDay),
    end: addDays("2026-11-25", startDay + dayCount),
  }));

  fc.assert(
    fc.property(fc.array(period), period, (periods, { start, end }) => {
      const rows = periods.map((rowPeriod, index) => ({ id: `row-${index}`, ...rowPeriod }));
      const expectedRows = rows.filter((row) => row.end >= start && row.start <= end);

      const foundRows = listRowsInPeriod(RowMap.from(rows), { start, end });

      expect(sortBy(foundRows, ["id"])).toEqual(sortBy(expectedRows, ["id"]));
    }),
    { seed: 20270112, numRuns: 200 },
  );
});
