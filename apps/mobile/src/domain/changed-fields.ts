import { pickBy } from "es-toolkit";

/**
 * Returns the fields of a form that differ from `initialFields`, so that a save does not overwrite
 * another device's edit of a different field. `start` and `end` are returned together.
 */
export function getChangedFields<Values extends { start: string; end: string }>(
  initialFields: Values,
  fields: Values,
): Partial<Values> {
  const haveTimesChanged = fields.start !== initialFields.start || fields.end !== initialFields.end;
  return pickBy(fields, (value, name) =>
    name === "start" || name === "end" ? haveTimesChanged : value !== initialFields[name],
  );
}
