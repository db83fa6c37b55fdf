import { includeTestFiles } from "./include-test-files";

includeTestFiles(/\.(acceptance|android)\.test\.tsx$/);
