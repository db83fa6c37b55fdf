import { includeTestFiles } from "./include-test-files";

includeTestFiles(/(?<!\.android)\.test\.tsx$/);
