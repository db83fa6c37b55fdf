const { AndroidConfig, withStringsXml } = require("expo/config-plugins");

/** Adds `strings` to the default resources. Expo's `locales` writes only those of each language. */
module.exports = function withAndroidStrings(config, strings) {
  return withStringsXml(config, (modConfig) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
};
