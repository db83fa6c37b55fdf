import { type Directory, File } from "expo-file-system";

/** iOS copies a file's name into the multipart header without escaping it. */
const UNSAFE_NAME_CHARACTERS = /^\.+$|[/\\"\r\n]/g;
/** A file system limits a name in bytes, while the server limits it in characters. */
const MAX_NAME_BYTES = 255;
/** Twice this many characters of four bytes each stay within `MAX_NAME_BYTES`. */
const AFFIX_LENGTH = 30;

/** Removes the middle of an overlong name, so that its extension stays. */
function shortenName(name: string): string {
  if (new TextEncoder().encode(name).length <= MAX_NAME_BYTES) {
    return name;
  }
  const characters = [...name];
  return [...characters.slice(0, AFFIX_LENGTH), "…", ...characters.slice(-AFFIX_LENGTH)].join("");
}

/** Returns a file in `directory` whose name is as close to `name` as the device allows. */
export function getNamedFile(directory: Directory, name: string): File {
  // The library leaves brackets in a name unescaped, and Android then rejects the URI.
  const encodedName = encodeURIComponent(shortenName(name).replace(UNSAFE_NAME_CHARACTERS, "_"));
  return new File(`${directory.uri}/${encodedName}`);
}
