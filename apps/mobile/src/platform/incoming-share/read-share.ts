import { partition } from "es-toolkit";
import { File } from "expo-file-system";
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type SharePayload,
} from "expo-sharing";
import { Platform } from "react-native";

import { convertHeicToJpeg } from "@/platform/files/heic-conversion";
import { getNamedFile } from "@/platform/files/named-file";
import { createCacheDirectory } from "@/platform/files/transfer-cache";
import { type LocalFile, UNKNOWN_MIME_TYPE } from "@/platform/files/types";

import type { SharedContent } from "./types";

/** Android gives a file of any `text/*` type the share type "text". */
function isFile({ shareType, value }: SharePayload): boolean {
  return value.startsWith("content://") || (shareType !== "text" && shareType !== "url");
}

/** Returns the payloads with the library's local copy of each file as their `value`. */
async function resolveFiles(payloads: SharePayload[]): Promise<SharePayload[]> {
  // Resolving also requests each shared link, which fails offline. Android shares either text or
  // files, and the iOS extension has made the copies already.
  if (Platform.OS === "ios" || payloads.length === 0) {
    return payloads;
  }
  const resolvedPayloads = await getResolvedSharedPayloadsAsync();
  return resolvedPayloads.map((payload) => ({ ...payload, value: payload.contentUri ?? "" }));
}

async function moveToCache({
  value,
  mimeType = UNKNOWN_MIME_TYPE,
}: SharePayload): Promise<LocalFile> {
  const source = new File(value);
  const { name, size } = source;
  const target = getNamedFile(createCacheDirectory(), name);
  await source.move(target);
  return { uri: target.uri, name, mimeType, sizeBytes: size };
}

/** Takes the content from the library, which then deletes its copies and reports no more. */
export async function readShare(): Promise<SharedContent> {
  const [filePayloads, textPayloads] = partition(getSharedPayloads(), isFile);
  const files: LocalFile[] = [];
  try {
    // One at a time, because each decoded photo takes about 50 MB.
    for (const payload of await resolveFiles(filePayloads)) {
      files.push(await convertHeicToJpeg(await moveToCache(payload)));
    }
  } finally {
    clearSharedPayloads();
  }
  return { texts: textPayloads.map(({ value }) => value), files };
}
