const { availableParallelism } = require("node:os");

const expoPreset = require("jest-expo/jest-preset");

const MODULES_DIRECTORY = "<rootDir>/../../node_modules";

const MODULE_NAME_MAPPER = {
  "^@/assets/(.*)$": "<rootDir>/assets/$1",
  "^@/test/(.*)$": "<rootDir>/test/$1",
  "^@/(.*)$": "<rootDir>/src/$1",
  // Jest matches these subpaths against the wrong pattern of the package's exports map.
  "^chrono-node/(en|de|es)$": `${MODULES_DIRECTORY}/chrono-node/dist/cjs/locales/$1`,
};

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: "node",
    transform: { "\\.tsx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
    moduleNameMapper: MODULE_NAME_MAPPER,
  };
}

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    preset: `jest-expo/${platform}`,
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
      ],
    },
    // The bottom sheet ships worklets that Babel still has to compile.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("|@expo|", "|@expo|@gorhom|"),
    ),
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/phone-setup.ts"],
    moduleNameMapper: MODULE_NAME_MAPPER,
  };
}

module.exports = {
  // The first screen test of a run also compiles the whole app.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  workerIdleMemoryLimit: "2GB",
  projects: [
    createNodeProject("unit", ["<rootDir>/{src,dev}/**/*.test.ts"]),
    createNodeProject("integration", ["<rootDir>/test/integration/**/*.test.ts"]),
    createPhoneProject("ios", ["<rootDir>/{src,dev}/**/*.test.tsx"]),
    createPhoneProject("android", ["<rootDir>/src/**/*.acceptance.test.tsx"]),
  ],
};
