import { readdirSync } from "node:fs";
import path from "node:path";

const APP_DIRECTORY = path.resolve(__dirname, "../..");

function listFiles(directory: string) {
  return readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true, encoding: "utf8" })
    .filter((filePath) => !filePath.includes("node_modules"))
    .map((filePath) => path.join(directory, filePath));
}

/**
 * Adds the tests of every file in `directories` whose path matches `pattern` to the calling suite.
 * Jest reloads the modules for each file that it runs, which takes longer than most files' tests.
 */
export function includeTestFiles(directories: string[], pattern: RegExp) {
  const filePaths = directories.flatMap(listFiles).sort();
  describe.each(filePaths.filter((filePath) => pattern.test(filePath)))("%s", (filePath) => {
    jest.requireActual(path.join(APP_DIRECTORY, filePath));

    afterAll(() => {
      jest.restoreAllMocks();
      jest.useRealTimers();
    });
  });
}
