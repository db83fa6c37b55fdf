import type { ExpoConfig } from "expo/config";
import type { Widget as AndroidWidget } from "react-native-android-widget";

import strings from "./locales/en.json";
import privacyManifests from "./privacy-manifest.json";

const APP_ID = "app.daybranch";
/** The container that the iOS app shares with its widget and share extensions. */
const APP_GROUP_ID = `group.${APP_ID}`;
const BRAND_COLOR = "#245C43";
const MAX_SHARED_FILE_COUNT = 10;

const ANDROID_WIDGET_DEFAULTS = {
  minHeight: "110dp",
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The shortest period that Android allows.
  updatePeriodMillis: 30 * 60 * 1000,
} satisfies Partial<AndroidWidget>;

const ANDROID_WIDGETS: AndroidWidget[] = [
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: "Today",
    label: "@string/today_widget_name",
    description: "@string/today_widget_summary",
    previewImage: "./assets/today-widget.png",
    minWidth: "250dp",
    targetCellWidth: 4,
  },
  {
    ...ANDROID_WIDGET_DEFAULTS,
    name: "Next",
    label: "@string/next_widget_name",
    description: "@string/next_widget_summary",
    previewImage: "./assets/next-widget.png",
    minWidth: "110dp",
    targetCellWidth: 2,
  },
];

/** `locales/Localizable.xcstrings` translates each `displayName` and `description`. */
const IOS_WIDGETS = [
  {
    name: "Today",
    displayName: "Today",
    description: "See today’s tasks.",
    ios: { supportedFamilies: ["systemMedium", "systemLarge"] },
  },
  {
    name: "Next",
    displayName: "Next",
    description: "See what comes next today.",
    ios: { supportedFamilies: ["systemSmall"] },
  },
];

const config: ExpoConfig = {
  name: "Daybranch",
  slug: "daybranch",
  version: "1.0.0",
  scheme: "daybranch",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { en: "./locales/en.json", de: "./locales/de.json", es: "./locales/es.json" },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: strings.ios,
    privacyManifests,
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // A backup would copy the session token off the device.
    allowBackup: false,
    permissions: [
      // Without it, Android may deliver a reminder several minutes late.
      "android.permission.SCHEDULE_EXACT_ALARM",
      // expo-image-picker opens the camera on Android 9 and earlier only with this permission.
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    // Libraries and Expo's template declare these, but the app has no use for them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    // Mods run in reverse order, so this one sees the targets of expo-sharing and expo-widgets.
    "./plugins/with-extension-metadata",
    ["expo-router", { sitemap: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    "expo-background-task",
    // An app that is built with Xcode 27 does not launch without a scene manifest.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-calendar", { remindersPermission: false }],
    "expo-contacts",
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-localization", { supportedLocales: ["en", "de", "es"] }],
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${APP_ID}.share`,
          appGroupId: APP_GROUP_ID,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ["*/*"], multipleShareMimeTypes: ["*/*"] },
      },
    ],
    "expo-sqlite",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        backgroundColor: "#FBFCFA",
        dark: { backgroundColor: "#101412" },
      },
    ],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: APP_GROUP_ID,
        widgets: IOS_WIDGETS,
      },
    ],
    ["react-native-android-widget", { widgets: ANDROID_WIDGETS }],
    ["./plugins/with-android-strings", strings.android],
    "./plugins/with-app-links",
    "./plugins/with-launcher-shortcuts",
    "./plugins/with-required-api-url",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
