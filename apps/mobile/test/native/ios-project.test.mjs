import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";

import { runPrebuild, SERVER_HOST } from "./prebuild.mjs";

const { Target, XcodeUtils } = configPlugins.IOSConfig;

const TARGET_NAMES = ["Daybranch", "ExpoWidgetsTarget", "expo-sharing-extension"];
const PURPOSE_KEYS = [
  "NSCalendarsFullAccessUsageDescription",
  "NSCalendarsUsageDescription",
  "NSCameraUsageDescription",
  "NSContactsUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const appDirectory = runPrebuild("ios");
const project = XcodeUtils.getPbxproj(appDirectory);
const appInfo = readPlist("Daybranch/Info.plist");
const shareInfo = readPlist("expo-sharing-extension/Info.plist");

function readText(relativePath) {
  return readFileSync(path.join(appDirectory, relativePath), "utf8");
}

function readPlist(relativePath) {
  return plist.default.parse(readText(`ios/${relativePath}`));
}

/** Returns the names of the files in the target's build phases of `phaseType`. */
function listPhaseFiles(targetName, phaseType) {
  const [, { buildPhases }] = Target.findNativeTargetByName(project, targetName);
  return buildPhases
    .flatMap(({ value }) => project.hash.project.objects[phaseType][value]?.files ?? [])
    .map(({ comment }) => comment.split(" in ")[0]);
}

test("has the scene manifest that Xcode 27 requires", () => {
  const { UISceneConfigurations } = appInfo.UIApplicationSceneManifest;

  assert.equal(UISceneConfigurations.UIWindowSceneSessionRoleApplication.length, 1);
});

test("has a purpose string for each permission that the app uses, and no other", () => {
  const keys = Object.keys(appInfo).filter((key) => key.endsWith("UsageDescription"));

  assert.deepEqual(keys, PURPOSE_KEYS);
});

test("keeps no library's default purpose string", () => {
  for (const key of PURPOSE_KEYS) {
    assert.match(appInfo[key], /^Daybranch /);
  }
});

for (const language of ["de", "es"]) {
  test(`translates each purpose string to ${language}`, () => {
    const strings = readText(`ios/Daybranch/Supporting/${language}.lproj/InfoPlist.strings`);

    assert.deepEqual(strings.match(/\w+UsageDescription/g), PURPOSE_KEYS);
  });
}

test("claims the links of the server's host", () => {
  const entitlements = readPlist("Daybranch/Daybranch.entitlements");

  assert.deepEqual(entitlements["com.apple.developer.associated-domains"], [
    `applinks:${SERVER_HOST}`,
  ]);
});

test("claims the daybranch scheme", () => {
  assert.ok(appInfo.CFBundleURLTypes[0].CFBundleURLSchemes.includes("daybranch"));
});

test("embeds the widget and share extensions", () => {
  assert.deepEqual(listPhaseFiles("Daybranch", "PBXCopyFilesBuildPhase"), [
    "ExpoWidgetsTarget.appex",
    "expo-sharing-extension.appex",
  ]);
});

for (const targetName of TARGET_NAMES) {
  test(`puts ${targetName} in the app group`, () => {
    const entitlements = readPlist(`${targetName}/${targetName}.entitlements`);

    assert.deepEqual(entitlements["com.apple.security.application-groups"], [shareInfo.AppGroupId]);
  });

  test(`bundles the privacy manifest with ${targetName}`, () => {
    assert.ok(
      listPhaseFiles(targetName, "PBXResourcesBuildPhase").includes("PrivacyInfo.xcprivacy"),
    );
  });
}

test("declares the app group's use of UserDefaults in the privacy manifest", () => {
  const { NSPrivacyAccessedAPITypes } = readPlist("Daybranch/PrivacyInfo.xcprivacy");

  const reasons = NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons);

  assert.ok(reasons.includes("1C8F.1"));
});

test("offers both widgets and the Live Activity", () => {
  assert.match(
    readText("ios/ExpoWidgetsTarget/index.swift"),
    /Today\(\)\s+Next\(\)\s+WidgetLiveActivity\(\)/,
  );
  assert.equal(appInfo.NSSupportsLiveActivities, true);
});

test("bundles the string catalog with the widgets", () => {
  assert.ok(
    listPhaseFiles("ExpoWidgetsTarget", "PBXResourcesBuildPhase").includes("Localizable.xcstrings"),
  );
});

for (const widgetName of ["Today", "Next"]) {
  test(`translates the name and description of the ${widgetName} widget`, () => {
    const { strings } = JSON.parse(readText("locales/Localizable.xcstrings"));
    const source = readText(`ios/ExpoWidgetsTarget/${widgetName}.swift`);

    const [, ...texts] = /configurationDisplayName\("(.+)"\)\s+\.description\("(.+)"\)/.exec(
      source,
    );

    for (const text of texts) {
      assert.deepEqual(Object.keys(strings[text].localizations), ["en", "de", "es"]);
    }
  });
}

test("appears in the share sheet as Daybranch", () => {
  assert.equal(shareInfo.CFBundleDisplayName, "Daybranch");
});

test("accepts shared text, links, photos, videos and files", () => {
  const rule = shareInfo.NSExtension.NSExtensionAttributes.NSExtensionActivationRule;

  assert.deepEqual(Object.keys(rule), [
    "NSExtensionActivationSupportsText",
    "NSExtensionActivationSupportsWebURLWithMaxCount",
    "NSExtensionActivationSupportsImageWithMaxCount",
    "NSExtensionActivationSupportsMovieWithMaxCount",
    "NSExtensionActivationSupportsFileWithMaxCount",
  ]);
});

test("has the patched photo picker", () => {
  assert.match(
    readText("node_modules/expo-image-picker/ios/MediaHandler.swift"),
    /contains\(\.livePhotos\) && itemProvider\.canLoadObject/,
  );
});
