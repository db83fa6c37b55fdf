// Writes openapi.json and the app's API types. With --check, it fails if either file changed.
import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";

import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";

import { API_DIRECTORY, requirePythonPath } from "./python.cjs";

const SCHEMA_URL = new URL("../apps/api/openapi.json", import.meta.url);
const TYPES_URL = new URL("../apps/mobile/src/api/schema.generated.ts", import.meta.url);

function readGeneratedFiles() {
  return readFileSync(SCHEMA_URL, "utf8") + readFileSync(TYPES_URL, "utf8");
}

const previousContent = readGeneratedFiles();
execFileSync(requirePythonPath(), ["-m", "daybranch.openapi"], { cwd: API_DIRECTORY });
const types = await openapiTS(SCHEMA_URL, { defaultNonNullable: false });
writeFileSync(TYPES_URL, COMMENT_HEADER + astToString(types));

if (process.argv.includes("--check") && readGeneratedFiles() !== previousContent) {
  console.error("openapi.json or schema.generated.ts was out of date. Commit the rewritten files.");
  process.exit(1);
}
