import { includeTestFiles } from "./include-test-files";

includeTestFiles(["src", "dev"], /\.test\.ts$/);
