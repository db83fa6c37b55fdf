// Renders the limits and defaults in the OpenAPI document as TypeScript modules.
import { mapValues, pick, pickBy } from "es-toolkit";

const HEADER = "// Generated from openapi.json by `npm run generate:api`. Do not edit.\n";
const LIMIT_KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "minItems", "maxItems"];

function omitEmptyValues(object) {
  return pickBy(object, (value) => Object.keys(value).length > 0);
}

/** Returns the limits of `property`. Those of an array's elements are under `items`. */
function getLimits(property) {
  const schema = property.anyOf?.find(({ type }) => type !== "null") ?? property;
  const items = schema.items ? getLimits(schema.items) : {};
  return { ...pick(schema, LIMIT_KEYWORDS), ...omitEmptyValues({ items }) };
}

function getDefaults({ properties }) {
  const propertiesWithDefault = pickBy(properties, (property) => "default" in property);
  return mapValues(propertiesWithDefault, (property) => property.default);
}

export function renderFieldLimits(schemas, constants) {
  const limitsBySchema = omitEmptyValues(
    mapValues(schemas, ({ properties = {} }) => omitEmptyValues(mapValues(properties, getLimits))),
  );
  return `${HEADER}
/** The limits that the server enforces, by schema and field. */
export const FIELD_LIMITS = ${JSON.stringify(limitsBySchema, null, 2)};

/** The server's limits that belong to no field. */
export const SERVER_CONSTANTS = ${JSON.stringify(constants, null, 2)};
`;
}

/** Returns the fields of the row schema `rowName` that its payload schema has too. */
function listWritableFields(schemas, rowName) {
  const payloadFields = schemas[rowName.replace(/Read$/, "Payload")]?.properties ?? {};
  return Object.keys(schemas[rowName].properties).filter(
    (name) => name in payloadFields && name !== "updatedAt",
  );
}

export function renderRowDefaults(schemas) {
  const rowNames = mapValues(schemas.PulledRows.properties, ({ items }) =>
    items.$ref.split("/").at(-1),
  );
  const defaultsByTable = mapValues(rowNames, (name) => getDefaults(schemas[name]));
  const fieldsByTable = mapValues(rowNames, (name) => listWritableFields(schemas, name));
  return `${HEADER}
import type { components } from "./schema.generated";

type PulledRows = components["schemas"]["PulledRows"];
type PartialRows = { [Name in keyof PulledRows]: Partial<PulledRows[Name][number]> };

/** The constant defaults of the server's columns, by synced table and field. */
export const ROW_DEFAULTS = ${JSON.stringify(defaultsByTable, null, 2)} satisfies PartialRows;

/** The fields of a row that a change can write, by table. */
export const WRITABLE_FIELDS = ${JSON.stringify(omitEmptyValues(fieldsByTable), null, 2)};
`;
}
