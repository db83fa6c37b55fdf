import { includeTestFiles } from "./include-test-files";

includeTestFiles(["src", "dev"], /\.(acceptance|android)\.test\.tsx$/);
