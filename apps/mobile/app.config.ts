import type { ExpoConfig } from "expo/config";

const BRAND_COLOR = "#245C43";

const config: ExpoConfig = {
  name: "Daybranch",
  slug: "daybranch",
  version: "1.0.0",
  scheme: "daybranch",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "app.daybranch",
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "app.daybranch",
    versionCode: 1,
    // A backup would copy the session token off the device.
    allowBackup: false,
    // Without it, Android may deliver a reminder several minutes late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    // Libraries and Expo's template declare these. The system's pickers need no permission.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    "expo-background-task",
    [
      "expo-image-picker",
      {
        photosPermission: "Daybranch uses your photos only when you choose one to attach.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "de", "es"] }],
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
    "./plugins/with-required-api-url",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
