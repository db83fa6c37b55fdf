import { includeTestFiles } from "./include-test-files";

// The iOS tests take the longest, so they are two suites that run in parallel.
includeTestFiles(["src/screens"], /(?<!\.android)\.test\.tsx$/);
