const path = require("node:path");

const { escapeRegExp } = require("es-toolkit");
const { getDefaultConfig } = require("expo/metro-config");

const UNSHIPPED_DIRECTORY_NAMES = ["dev", "test"];

const config = getDefaultConfig(__dirname);

// An import from these directories cannot be resolved, which fails the build.
for (const name of UNSHIPPED_DIRECTORY_NAMES) {
  const directory = path.join(__dirname, name, path.sep);
  config.resolver.blockList.push(new RegExp(`^${escapeRegExp(directory)}`));
}

// Babel inlines these addresses, but Metro's cache key covers only a file's source. Without this, a
// build would ship those of the previous one.
config.cacheVersion += [
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
].join("");

// A module is evaluated when one of its exports is first used, as in React Native's own template.
// A module that is needed only for its side effects must be imported without a binding.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
