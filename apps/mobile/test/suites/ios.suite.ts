import { includeTestFiles } from "./include-test-files";

includeTestFiles(".test.tsx");
