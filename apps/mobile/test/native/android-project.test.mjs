import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import configPlugins from "expo/config-plugins.js";

import { runPrebuild, SERVER_HOST } from "./prebuild.mjs";

const { AndroidConfig, XML } = configPlugins;

const sourceDirectory = path.join(runPrebuild("android"), "android/app/src/main");
const manifestFile = await readXml("AndroidManifest.xml");
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestFile);
const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestFile);

function readXml(relativePath) {
  return XML.readXMLAsync({ path: path.join(sourceDirectory, relativePath) });
}

function listAttribute(elements, name) {
  return elements.flatMap(({ $ }) => $[`android:${name}`] ?? []);
}

function listPermissions({ isBlocked }) {
  const elements = manifestFile.manifest["uses-permission"].filter(
    ({ $ }) => ($["tools:node"] === "remove") === isBlocked,
  );
  return listAttribute(elements, "name").map((name) => name.replace("android.permission.", ""));
}

async function listStringNames(directoryName) {
  const { resources } = await readXml(`res/${directoryName}/strings.xml`);
  return resources.string.map(({ $ }) => `@string/${$.name}`);
}

test("declares the permissions that the deployment page lists", () => {
  assert.deepEqual(listPermissions({ isBlocked: false }), [
    "INTERNET",
    "READ_CALENDAR",
    "READ_CONTACTS",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_CALENDAR",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("blocks the libraries' unused permissions, and not the camera", () => {
  assert.deepEqual(listPermissions({ isBlocked: true }), [
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_CONTACTS",
  ]);
});

test("claims the e-mail links of the server's host", () => {
  const { data } = activity["intent-filter"].find(({ $ }) => $?.["android:autoVerify"] === "true");

  assert.deepEqual(new Set(listAttribute(data, "host")), new Set([SERVER_HOST]));
  assert.ok(listAttribute(data, "pathPrefix").includes("/reset-password"));
});

test("claims the daybranch scheme", () => {
  const data = activity["intent-filter"].flatMap((filter) => filter.data ?? []);

  assert.ok(listAttribute(data, "scheme").includes("daybranch"));
});

for (const action of ["android.intent.action.SEND", "android.intent.action.SEND_MULTIPLE"]) {
  test(`accepts every type for ${action}`, () => {
    const { data } = activity["intent-filter"].find((filter) =>
      listAttribute(filter.action, "name").includes(action),
    );

    assert.deepEqual(listAttribute(data, "mimeType"), ["*/*"]);
  });
}

test("declares both widgets", () => {
  assert.deepEqual(listAttribute(application.receiver, "name"), [".widget.Today", ".widget.Next"]);
});

test("gives the app icon three shortcuts that open links", async () => {
  const { shortcuts } = await readXml("res/xml/shortcuts.xml");

  assert.deepEqual(listAttribute(activity["meta-data"], "resource"), ["@xml/shortcuts"]);
  assert.deepEqual(
    listAttribute(
      shortcuts.shortcut.flatMap(({ intent }) => intent),
      "data",
    ),
    ["daybranch://add", "daybranch://timer", "daybranch://search"],
  );
});

test("has the icon of each shortcut", async () => {
  const { shortcuts } = await readXml("res/xml/shortcuts.xml");

  for (const icon of listAttribute(shortcuts.shortcut, "icon")) {
    assert.ok(existsSync(path.join(sourceDirectory, `res/${icon.slice(1)}.xml`)), icon);
  }
});

for (const directoryName of ["values", "values-b+de", "values-b+es"]) {
  test(`names each shortcut and widget in ${directoryName}`, async () => {
    const { shortcuts } = await readXml("res/xml/shortcuts.xml");
    const labels = [
      ...listAttribute(shortcuts.shortcut, "shortcutShortLabel"),
      ...listAttribute(application.receiver, "label"),
    ];

    const stringNames = await listStringNames(directoryName);

    assert.deepEqual(
      labels.filter((label) => !stringNames.includes(label)),
      [],
    );
  });
}
