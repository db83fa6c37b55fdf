import { mapValues } from "es-toolkit";

import type { Fields, RowChange } from "./changes";

/** Returns the fields that undo an update of an event, which had `previousFields` before it. */
export function invertEventFields(
  previousFields: Fields<"events">,
  { base, occurrenceExclusions, ...values }: Fields<"events">,
): RowChange["fields"] {
  const previousValues: RowChange["fields"] = { ...previousFields, ...base };
  const nextValues: RowChange["fields"] = { ...previousValues, ...values };
  const excludedStarts = new Set(previousFields.excludedOccurrenceStarts);
  return {
    ...mapValues(values, (_, name) => previousValues[name] ?? null),
    ...(base && { base: mapValues(base, (_, name) => nextValues[name]) }),
    ...(occurrenceExclusions && {
      occurrenceExclusions: mapValues(occurrenceExclusions, (_, start) =>
        excludedStarts.has(String(start)),
      ),
    }),
  };
}
