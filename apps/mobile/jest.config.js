const { availableParallelism } = require("node:os");

const expoPreset = require("jest-expo/jest-preset");

const MODULE_NAME_MAPPER = {
  "^@/assets/(.*)$": "<rootDir>/assets/$1",
  "^@/test/(.*)$": "<rootDir>/test/$1",
  "^@/(.*)$": "<rootDir>/src/$1",
};

// Each read of a global in Jest's sandbox is a native call. These become local variables instead.
const INJECTED_GLOBALS = ["Array", "Math", "Number", "Object", "String"];

/** Compiles for Hermes, as Metro does, and loads an imported module only when it is first used. */
function createTransform(platform) {
  const babelOptions = {
    presets: [["babel-preset-expo", { lazyImports: true }]],
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  };
  return { "\\.[jt]sx?$": ["babel-jest", babelOptions] };
}

function createNodeProject(displayName, testPattern) {
  return {
    displayName,
    testMatch: [testPattern, `<rootDir>/test/suites/${displayName}.suite.ts`],
    testEnvironment: "node",
    transform: createTransform(),
    transformIgnorePatterns: ["/node_modules/(?!marked/)"],
    moduleNameMapper: MODULE_NAME_MAPPER,
    sandboxInjectedGlobals: INJECTED_GLOBALS,
  };
}

function createPhoneProject(platform, testPattern) {
  return {
    displayName: platform,
    testMatch: [testPattern, `<rootDir>/test/suites/${platform}*.suite.ts`],
    preset: `jest-expo/${platform}`,
    transform: createTransform(platform),
    transformIgnorePatterns: [
      // Babel still has to compile the bottom sheet's worklets, and the ES modules of marked and uuid.
      ...expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace("|@expo|", "|@expo|@gorhom|marked|uuid|"),
      ),
      // These are large and already CommonJS.
      "/node_modules/expo-router/build/(?!testing-library/)",
      "/node_modules/react-native/Libraries/Renderer/implementations/",
    ],
    setupFiles: ["<rootDir>/test/expo-os-setup.ts"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/test/phone-setup.ts"],
    moduleNameMapper: MODULE_NAME_MAPPER,
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    clearMocks: true,
    restoreMocks: true,
  };
}

module.exports = {
  // The first screen test of a run also compiles the whole app.
  testTimeout: 180_000,
  // The longest suite takes about a third of the time, so a fourth process would not shorten the run.
  maxWorkers: availableParallelism() > 2 ? 3 : 1,
  filter: "<rootDir>/test/suites/filter.js",
  projects: [
    createNodeProject("unit", "<rootDir>/{src,dev}/**/*.test.ts"),
    {
      ...createNodeProject("integration", "<rootDir>/test/integration/**/*.test.ts"),
      setupFilesAfterEnv: ["<rootDir>/test/integration/test-server.ts"],
    },
    createPhoneProject("ios", "<rootDir>/{src,dev}/**/!(*.android).test.tsx"),
    createPhoneProject("android", "<rootDir>/{src,dev}/**/*.{acceptance,android}.test.tsx"),
  ],
};
