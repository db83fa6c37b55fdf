/** Jest calls this for each project. A selected suite replaces the test files that it includes. */
module.exports = function filterTestPaths(testPaths) {
  const suitePaths = testPaths.filter((testPath) => testPath.endsWith(".suite.ts"));
  const selectedPaths = suitePaths.length > 0 ? suitePaths : testPaths;
  return { filtered: selectedPaths.map((testPath) => ({ test: testPath })) };
};
