import { weakMapMemoize } from "reselect";

import type { IdentifiedRow, RowDifference, RowMap } from "./row-map";

type Derivation<Value extends IdentifiedRow, Result> = {
  build: (table: RowMap<Value>) => Result;
  /**
   * Returns what `build` would return after one `difference`, without mutating `result`; null to
   * request a rebuild. `table` may include later differences, so use it only to look up row
   * indexes.
   */
  update: (result: Result, difference: RowDifference<Value>, table: RowMap<Value>) => Result | null;
  /** The number of differences beyond which one build is quicker than the updates. */
  maxUpdateCount: number;
};

/**
 * Memoizes a value that is derived from a table. For another version of that table, it updates the
 * value that it computed last with the rows that differ.
 */
export function memoizeIncrementally<Value extends IdentifiedRow, Result extends object>({
  build,
  update,
  maxUpdateCount,
}: Derivation<Value, Result>): (table: RowMap<Value>) => Result {
  const latestByTableKey = new WeakMap<object, { table: RowMap<Value>; result: Result }>();

  function updateLatestResult(table: RowMap<Value>): Result | null {
    const latest = latestByTableKey.get(table.tableKey);
    if (!latest) {
      return null;
    }
    const differences = table.listChanges(latest.table);
    if (differences.length > maxUpdateCount) {
      return null;
    }
    return differences.reduce<Result | null>(
      (result, difference) => result && update(result, difference, table),
      latest.result,
    );
  }

  return weakMapMemoize((table: RowMap<Value>): Result => {
    const result = updateLatestResult(table) ?? build(table);
    latestByTableKey.set(table.tableKey, { table, result });
    return result;
  });
}
