import AsyncStorage from "@react-native-async-storage/async-storage";

import { downloadFile, uploadFile } from "@/platform/files/http-transfer";
import { createId } from "@/platform/ids";
import { calendarReader } from "@/platform/phone-calendars/calendar-reader";
import { cacheStorage } from "@/platform/storage/cache-storage";
import { fileStorage } from "@/platform/storage/file-storage";

import type { Device } from "./account";

export const device: Device = {
  keyValueStorage: AsyncStorage,
  cacheStorage,
  fileStorage,
  fileTransport: { uploadFile, downloadFile },
  calendarReader,
  createId,
  getTimeMs: () => Date.now(),
};
