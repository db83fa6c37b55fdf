import { includeTestFiles } from "./include-test-files";

includeTestFiles(".acceptance.test.tsx");
