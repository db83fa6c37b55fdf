import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Daybranch",
  slug: "daybranch",
  version: "1.0.0",
  scheme: "daybranch",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.daybranch", supportsTablet: true },
  android: {
    package: "app.daybranch",
    // A backup would copy the session token off the device.
    allowBackup: false,
    // Without it, Android may deliver a reminder several minutes late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#245C43" },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#245C43" }],
    "expo-background-task",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 96,
        backgroundColor: "#FBFCFA",
        dark: { backgroundColor: "#101412" },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
