import { pick } from "es-toolkit";

/**
 * Returns the fields of a form that differ from `initialFields`, so that a save does not overwrite
 * another device's edit of a different field. `start` and `end` are returned together.
 */
export function getChangedFields<Values extends { start: string; end: string }>(
  initialFields: Values,
  fields: Values,
): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const name in fields) {
    if (fields[name] !== initialFields[name]) {
      changedFields[name] = fields[name];
    }
  }
  const haveTimesChanged = "start" in changedFields || "end" in changedFields;
  return haveTimesChanged ? { ...pick(fields, ["start", "end"]), ...changedFields } : changedFields;
}
