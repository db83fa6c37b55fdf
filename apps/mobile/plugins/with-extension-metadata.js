const { readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { default: plist } = require("@expo/plist");
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const SHARE_TARGET_NAME = "expo-sharing-extension";
const WIDGET_TARGET_NAME = "ExpoWidgetsTarget";
const PRIVACY_MANIFEST_NAME = "PrivacyInfo.xcprivacy";
/** Relative to the `ios` directory. */
const STRING_CATALOG_PATH = "../locales/Localizable.xcstrings";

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

function findFileReferenceId(project, filePath) {
  const references = project.pbxFileReferenceSection();
  return Object.keys(references).find((id) => references[id].path?.includes(filePath));
}

/** Bundles a file that `project` already references with the target `targetId`. */
function addResource(project, targetId, filePath) {
  const fileRef = findFileReferenceId(project, filePath);
  const buildFiles = project.pbxBuildFileSection();
  const phase = ensureResourcesPhase(project, targetId);
  if (phase.files.some(({ value }) => buildFiles[value].fileRef === fileRef)) {
    return;
  }
  const buildFileId = project.generateUuid();
  buildFiles[buildFileId] = { isa: "PBXBuildFile", fileRef };
  phase.files.push({ value: buildFileId, comment: `${path.basename(filePath)} in Resources` });
}

/** The widget gallery looks up names and descriptions in the extension's own bundle. */
function addStringCatalog(project) {
  if (findFileReferenceId(project, STRING_CATALOG_PATH)) {
    return;
  }
  const fileRef = project.generateUuid();
  project.pbxFileReferenceSection()[fileRef] = {
    isa: "PBXFileReference",
    lastKnownFileType: "text.json.xcstrings",
    path: `"${STRING_CATALOG_PATH}"`,
    sourceTree: "SOURCE_ROOT",
  };
  const { mainGroup } = project.getFirstProject().firstProject;
  project
    .getPBXGroupByKey(mainGroup)
    .children.push({ value: fileRef, comment: path.basename(STRING_CATALOG_PATH) });
  const [targetId] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
  addResource(project, targetId, STRING_CATALOG_PATH);
}

/** Completes the iOS extension targets that expo-sharing and expo-widgets generate. */
module.exports = function withExtensionMetadata(config) {
  return withXcodeProject(config, (modConfig) => {
    const { getNativeTargets, isTargetOfType, TargetType } = IOSConfig.Target;
    setShareDisplayName(modConfig);
    addStringCatalog(modConfig.modResults);
    for (const [targetId, target] of getNativeTargets(modConfig.modResults)) {
      if (isTargetOfType(target, TargetType.EXTENSION)) {
        // Both call UserDefaults, for which Apple requires a manifest in the same bundle.
        addResource(modConfig.modResults, targetId, PRIVACY_MANIFEST_NAME);
      }
    }
    return modConfig;
  });
};
