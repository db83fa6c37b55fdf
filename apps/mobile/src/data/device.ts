import AsyncStorage from "@react-native-async-storage/async-storage";

import { downloadFile, uploadFile } from "@/lib/files/http-transfer";
import { createId } from "@/lib/ids";
import { cacheStorage } from "@/lib/storage/cache-storage";
import { fileStorage } from "@/lib/storage/file-storage";

import type { Device } from "./account";

export const device: Device = {
  keyValueStorage: AsyncStorage,
  cacheStorage,
  fileStorage,
  fileTransport: { uploadFile, downloadFile },
  createId,
  getTimeMs: () => Date.now(),
};
