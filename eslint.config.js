const { readdirSync } = require("node:fs");
const path = require("node:path");

const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const { DIRECTORY_ORDER, EXCLUDED_LAYERS } = require("./apps/mobile/import-order");

const APP_DIRECTORY = path.join(__dirname, "apps/mobile");

/** Limits each subdirectory of `parentName` to the siblings that precede it in `orderedNames`. */
function createOrderZones(parentName, orderedNames) {
  const parentDirectory = path.join(APP_DIRECTORY, parentName);
  const entries = readdirSync(parentDirectory, { withFileTypes: true });
  return entries
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => {
      const index = orderedNames.indexOf(name);
      const lowerNames = index === -1 ? [] : orderedNames.slice(0, index);
      return {
        target: path.join(parentDirectory, name),
        from: parentDirectory,
        except: [name, ...lowerNames],
        message: `${parentName}/${name} may import only the siblings that apps/mobile/import-order.js lists before it.`,
      };
    });
}

const orderZones = Object.entries(DIRECTORY_ORDER).flatMap(([parentName, orderedNames]) =>
  createOrderZones(parentName, orderedNames),
);

const exclusionZones = Object.entries(EXCLUDED_LAYERS).map(([layer, excludedLayers]) => ({
  target: path.join(APP_DIRECTORY, "src", layer),
  from: excludedLayers.map((excludedLayer) => path.join(APP_DIRECTORY, "src", excludedLayer)),
  message: `src/${layer} must not import ${excludedLayers.join(", ")}.`,
}));

const PARENT_IMPORT_PATTERN = { regex: "^\\.\\./", message: "Use the @/ alias." };

const MISSING_ON_HERMES = "Hermes does not implement this function.";

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "**/.venv/", "**/*.generated.ts", "test-results/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } } },
    rules: {
      // The type check covers these four, which parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      curly: "error",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.test.*", "apps/mobile/test/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["apps/mobile/src/**", "apps/mobile/index.tsx"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...orderZones,
            ...exclusionZones,
            { target: "./apps/mobile", from: ["./apps/mobile/dev", "./apps/mobile/test"] },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: MISSING_ON_HERMES },
        { object: "Object", property: "groupBy", message: MISSING_ON_HERMES },
        { object: "Map", property: "groupBy", message: MISSING_ON_HERMES },
        { object: "crypto", property: "randomUUID", message: MISSING_ON_HERMES },
        {
          object: "Intl",
          allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"],
          message: MISSING_ON_HERMES,
        },
      ],
    },
  },
  {
    files: ["**/*.test.tsx"],
    rules: {
      "no-restricted-properties": [
        "error",
        {
          object: "jest",
          property: "mock",
          message: "Screen test files share their modules. Mock a module in test/phone-setup.ts.",
        },
      ],
    },
  },
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    // Playwright requires a destructuring pattern as a fixture's first parameter, even an empty one.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ["apps/mobile/src/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [PARENT_IMPORT_PATTERN] }] },
  },
  {
    files: ["apps/mobile/src/**"],
    ignores: ["apps/mobile/src/domain/{tables,tree}/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression > Identifier.property[name=/^(getRowIndex|listRowsByIndex|rowIndexCount|rowIndexes|parentRowIndex|nodeIndexesByRowIndex)$/]",
          message: "Row indexes are private to domain/tables and domain/tree. Use rows and ids.",
        },
      ],
    },
  },
  {
    files: ["apps/mobile/src/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [PARENT_IMPORT_PATTERN, { group: ["react", "react-*", "expo", "expo-*"] }] },
      ],
    },
  },
]);
