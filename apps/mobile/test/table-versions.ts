import fc from "fast-check";

import { type IdentifiedRow, RowMap } from "@/domain/tables/row-map";

/** A small pool, so that generated rows collide and refer to each other. */
export const rowIdArbitrary = fc.constantFrom("A", "B", "C", "D", "E", "F", "G");

/**
 * Generates versions of one table. Most derive from the one before them, and some from an earlier
 * one, as the tables of a discarded action or a paused tab do.
 */
export function generateTableVersions<Value extends IdentifiedRow>(
  buildRow: (fields: IdentifiedRow) => Value,
  fields: fc.Arbitrary<Partial<Value>>,
): fc.Arbitrary<RowMap<Value>[]> {
  const write = fc.record({ id: rowIdArbitrary, fields: fc.option(fields, { freq: 20 }) });
  const step = fc.record({
    baseIndex: fc.constantFrom(-1, -1, -1, -1, -3),
    writes: fc.array(write, { minLength: 1, maxLength: 3 }),
  });
  return fc.array(step, { maxLength: 40, size: "max" }).map((steps) => {
    const emptyTable = RowMap.from<Value>([]);
    const versions = [emptyTable];
    for (const { baseIndex, writes } of steps) {
      let table = versions.at(baseIndex) ?? emptyTable;
      for (const { id, fields: values } of writes) {
        const row = { ...(table.get(id) ?? buildRow({ id })), ...values };
        table = values === null ? table.withRows([], [id]) : table.withRows([row]);
      }
      versions.push(table);
    }
    return versions;
  });
}
