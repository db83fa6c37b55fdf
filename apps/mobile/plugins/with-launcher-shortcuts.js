const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");

const ANDROID_NAMESPACE = { "xmlns:android": "http://schemas.android.com/apk/res/android" };

/** Each shortcut opens `route`, has the label `shortcut_<route>`, and an icon on a 48 dp grid. */
const SHORTCUTS = [
  { route: "add", iconPath: "M24,16v16M16,24h16" },
  { route: "timer", iconPath: "M19,16v16l13,-8z" },
  { route: "search", iconPath: "M16,22.5a6.5,6.5 0,1 0,13 0a6.5,6.5 0,1 0,-13 0M27.5,27.5L32,32" },
];
const ICON_BACKGROUND_PATH = "M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0";

function buildIcon(iconPath, backgroundColor) {
  const size = {
    "android:width": "48dp",
    "android:height": "48dp",
    "android:viewportWidth": "48",
    "android:viewportHeight": "48",
  };
  const stroke = {
    "android:strokeColor": "#FFFFFF",
    "android:strokeWidth": "2",
    "android:strokeLineCap": "round",
    "android:strokeLineJoin": "round",
  };
  return {
    vector: {
      $: { ...ANDROID_NAMESPACE, ...size },
      path: [
        { $: { "android:pathData": ICON_BACKGROUND_PATH, "android:fillColor": backgroundColor } },
        { $: { "android:pathData": iconPath, ...stroke } },
      ],
    },
  };
}

function buildShortcut({ scheme, android }, route) {
  return {
    $: {
      "android:shortcutId": route,
      "android:icon": `@drawable/shortcut_${route}`,
      "android:shortcutShortLabel": `@string/shortcut_${route}`,
    },
    intent: {
      $: {
        "android:action": "android.intent.action.VIEW",
        "android:data": `${scheme}://${route}`,
        "android:targetPackage": android.package,
        "android:targetClass": `${android.package}.MainActivity`,
      },
    },
  };
}

async function writeResources(config) {
  const directory = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  const shortcut = SHORTCUTS.map(({ route }) => buildShortcut(config, route));
  await XML.writeXMLAsync({
    path: path.join(directory, "xml/shortcuts.xml"),
    xml: { shortcuts: { $: ANDROID_NAMESPACE, shortcut } },
  });
  for (const { route, iconPath } of SHORTCUTS) {
    await XML.writeXMLAsync({
      path: path.join(directory, `drawable/shortcut_${route}.xml`),
      xml: buildIcon(iconPath, config.android.adaptiveIcon.backgroundColor),
    });
  }
  return config;
}

function declareShortcuts(config) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    activity,
    "android.app.shortcuts",
    "@xml/shortcuts",
    "resource",
  );
  return config;
}

/** Adds the quick actions of Android's app icon. Each is a link, so the router handles it. */
module.exports = function withLauncherShortcuts(config) {
  return withDangerousMod(withAndroidManifest(config, declareShortcuts), [
    "android",
    writeResources,
  ]);
};
