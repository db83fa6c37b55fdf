import { includeTestFiles } from "./include-test-files";

includeTestFiles(["test/integration"], /\.test\.ts$/);
