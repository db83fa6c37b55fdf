// Runs the server's Python, in the server's directory, with this script's arguments.
import { spawnSync } from "node:child_process";

import { API_DIRECTORY, requirePythonPath } from "./python.cjs";

const { status } = spawnSync(requirePythonPath(), process.argv.slice(2), {
  cwd: API_DIRECTORY,
  stdio: "inherit",
});
process.exit(status ?? 1);
