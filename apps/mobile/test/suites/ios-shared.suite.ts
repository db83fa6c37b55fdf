import { includeTestFiles } from "./include-test-files";

includeTestFiles(["src", "dev"], /^(?!src.screens.).*(?<!\.android)\.test\.tsx$/);
