const ALIASES = {
  "^@/assets/(.*)$": "<rootDir>/assets/$1",
  "^@/test/(.*)$": "<rootDir>/test/$1",
  "^@/(.*)$": "<rootDir>/src/$1",
};

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: "node",
    transform: { "\\.tsx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
    moduleNameMapper: ALIASES,
  };
}

module.exports = {
  projects: [createNodeProject("unit", ["<rootDir>/src/**/*.test.ts"])],
};
