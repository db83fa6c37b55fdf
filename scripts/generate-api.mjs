// Writes openapi.json, and from it the app's API types, field limits and row defaults. With --check,
// it fails if one of these files changed.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";

import { renderFieldLimits, renderRowDefaults } from "./api-constants.mjs";
import { API_DIRECTORY, requirePythonPath } from "./python.cjs";

const SCHEMA_URL = new URL("../apps/api/openapi.json", import.meta.url);
const OUTPUT_DIRECTORY_URL = new URL("../apps/mobile/src/api/", import.meta.url);
const TYPES_URL = new URL("schema.generated.ts", OUTPUT_DIRECTORY_URL);
const LIMITS_URL = new URL("field-limits.generated.ts", OUTPUT_DIRECTORY_URL);
const DEFAULTS_URL = new URL("row-defaults.generated.ts", OUTPUT_DIRECTORY_URL);

function readGeneratedFiles() {
  return [SCHEMA_URL, TYPES_URL, LIMITS_URL, DEFAULTS_URL]
    .map((url) => readFileSync(url, "utf8"))
    .join("");
}

const previousContent = readGeneratedFiles();
execFileSync(requirePythonPath(), ["-m", "daybranch.openapi"], { cwd: API_DIRECTORY });
const types = await openapiTS(SCHEMA_URL, { defaultNonNullable: false });
const document = JSON.parse(readFileSync(SCHEMA_URL, "utf8"));
const { schemas } = document.components;
writeFileSync(TYPES_URL, COMMENT_HEADER + astToString(types));
writeFileSync(LIMITS_URL, renderFieldLimits(schemas, document["x-constants"]));
writeFileSync(DEFAULTS_URL, renderRowDefaults(schemas));

if (process.argv.includes("--check") && readGeneratedFiles() !== previousContent) {
  console.error("openapi.json or a *.generated.ts was out of date. Commit the rewritten files.");
  process.exit(1);
}
