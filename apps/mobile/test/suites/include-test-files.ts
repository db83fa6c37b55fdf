import { readdirSync } from "node:fs";
import path from "node:path";

const APP_DIRECTORY = path.resolve(__dirname, "../..");

function listFiles(directory: string) {
  return readdirSync(path.join(APP_DIRECTORY, directory), { recursive: true, encoding: "utf8" })
    .filter((filePath) => !filePath.includes("node_modules"))
    .map((filePath) => path.join(directory, filePath));
}

/**
 * Adds the tests of every file that matches `pattern` to the calling suite. Jest reloads React Native
 * and the app for each file that it runs, which takes longer than most files' tests.
 */
export function includeTestFiles(pattern: RegExp) {
  const filePaths = ["src", "dev"].flatMap(listFiles).sort();
  describe.each(filePaths.filter((filePath) => pattern.test(filePath)))("%s", (filePath) => {
    jest.requireActual(path.join(APP_DIRECTORY, filePath));
  });
}
