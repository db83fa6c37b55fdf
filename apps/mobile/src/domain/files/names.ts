import { MAX_FILE_NAME_LENGTH } from "@/domain/tables/field-limits";
import type { FileVersion, StoredFile } from "@/domain/tables/rows";

/** Up to seven characters with a letter among them, so that "Minutes 12.01" has no extension. */
const EXTENSION_PATTERN = /^(.+)(\.(?=\d*[a-z])[a-z\d]{1,7})$/i;

/** `extension` includes its dot, and is empty if `name` has none. */
function splitFileName(name: string): { stem: string; extension: string } {
  const [, stem = name, extension = ""] = EXTENSION_PATTERN.exec(name) ?? [];
  return { stem, extension };
}

/** Apple's file systems return names in Unicode NFD, and most others in NFC. */
export function isSameFileName(first: string, second: string): boolean {
  return first.normalize().toLowerCase() === second.normalize().toLowerCase();
}

/** Returns `name` with the lowest number, as in "Plan (2).pdf", that `existingNames` lacks. */
export function createUniqueFileName(name: string, existingNames: readonly string[]): string {
  const { stem, extension } = splitFileName(name);
  for (let copyNumber = 2; ; copyNumber += 1) {
    const candidate = appendSuffix(stem, ` (${copyNumber})${extension}`);
    if (!existingNames.some((existingName) => isSameFileName(existingName, candidate))) {
      return candidate;
    }
  }
}

/** Appends the extension of `previousName` unless `newName` ends with it. */
export function preserveExtension(newName: string, previousName: string): string {
  const { extension } = splitFileName(previousName);
  return newName.toLowerCase().endsWith(extension.toLowerCase())
    ? newName
    : appendSuffix(newName, extension);
}

/** Returns the name of `file` with the extension that `version` was uploaded with, if any. */
export function getVersionName(file: StoredFile, { extension }: FileVersion): string {
  return extension ? appendSuffix(splitFileName(file.name).stem, extension) : file.name;
}

function appendSuffix(stem: string, suffix: string): string {
  return [...stem].slice(0, MAX_FILE_NAME_LENGTH - suffix.length).join("") + suffix;
}
