const { spawnSync } = require("node:child_process");
const path = require("node:path");

const API_DIRECTORY = path.resolve(__dirname, "../apps/api");

/** Returns the interpreter of the server's virtual environment, or exits with what to run. */
function requirePythonPath() {
  const executable = process.platform === "win32" ? "Scripts/python.exe" : "bin/python";
  const pythonPath = path.join(API_DIRECTORY, ".venv", executable);
  // Poetry installs the project itself last, so the import also fails after an interrupted install.
  if (spawnSync(pythonPath, ["-c", "import daybranch"]).status !== 0) {
    console.error("The server's packages are missing. Run: poetry -C apps/api install");
    process.exit(1);
  }
  return pythonPath;
}

module.exports = { API_DIRECTORY, requirePythonPath };
