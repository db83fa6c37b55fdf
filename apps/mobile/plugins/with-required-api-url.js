const { withDangerousMod } = require("expo/config-plugins");

function requireApiUrl(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Release builds on both platforms refuse plain HTTP.
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// address, but is ${apiUrl || "not set"}. Add ` +
        "EXPO_PUBLIC_API_URL=https://<your server>/api to apps/mobile/.env and run prebuild again.",
    );
  }
  return config;
}

/** Fails a native build that has no API address. Mods run in `expo prebuild`, not in an export. */
module.exports = function withRequiredApiUrl(config) {
  const androidConfig = withDangerousMod(config, ["android", requireApiUrl]);
  return withDangerousMod(androidConfig, ["ios", requireApiUrl]);
};
