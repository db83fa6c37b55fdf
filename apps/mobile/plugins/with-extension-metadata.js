const { readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { default: plist } = require("@expo/plist");
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const SHARE_TARGET_NAME = "expo-sharing-extension";
const PRIVACY_MANIFEST_NAME = "PrivacyInfo.xcprivacy";

/** The share sheet would otherwise show SHARE_TARGET_NAME. */
function setShareDisplayName({ name, modRequest }) {
  const plistPath = path.join(modRequest.platformProjectRoot, SHARE_TARGET_NAME, "Info.plist");
  const values = plist.parse(readFileSync(plistPath, "utf8"));
  writeFileSync(plistPath, plist.build({ ...values, CFBundleDisplayName: name }));
}

function ensureResourcesPhase(project, targetId) {
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  const { buildPhases } = project.pbxNativeTargetSection()[targetId];
  return (
    buildPhases.map(({ value }) => phases[value]).find(Boolean) ??
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetId).buildPhase
  );
}

/** Both extensions call UserDefaults, for which Apple requires a manifest in the same bundle. */
function addPrivacyManifest(project, targetId) {
  const [fileRef] = Object.entries(project.pbxFileReferenceSection()).find(([, file]) =>
    file.path?.includes(PRIVACY_MANIFEST_NAME),
  );
  const buildFiles = project.pbxBuildFileSection();
  const phase = ensureResourcesPhase(project, targetId);
  if (phase.files.some(({ value }) => buildFiles[value].fileRef === fileRef)) {
    return;
  }
  const buildFileId = project.generateUuid();
  buildFiles[buildFileId] = { isa: "PBXBuildFile", fileRef };
  phase.files.push({ value: buildFileId, comment: `${PRIVACY_MANIFEST_NAME} in Resources` });
}

/** Completes the iOS extension targets that expo-sharing and expo-widgets generate. */
module.exports = function withExtensionMetadata(config) {
  return withXcodeProject(config, (modConfig) => {
    const { getNativeTargets, isTargetOfType, TargetType } = IOSConfig.Target;
    setShareDisplayName(modConfig);
    for (const [targetId, target] of getNativeTargets(modConfig.modResults)) {
      if (isTargetOfType(target, TargetType.EXTENSION)) {
        addPrivacyManifest(modConfig.modResults, targetId);
      }
    }
    return modConfig;
  });
};
