import AsyncStorage from "@react-native-async-storage/async-storage";

import { createId } from "@/lib/ids";
import { cacheStorage } from "@/lib/storage/cache-storage";

import type { Device } from "./account";

export const device: Device = {
  keyValueStorage: AsyncStorage,
  cacheStorage,
  createId,
  getTimeMs: () => Date.now(),
};
