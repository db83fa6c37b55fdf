import type { KeyValueStorage } from "@/platform/storage/types";

/** Every key of a user's data starts with this prefix, so that sign-out can remove it. */
export function getUserKeyPrefix(userId: string): string {
  return `daybranch:${userId}:`;
}

export function getQueueKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}change:`;
}

export function getUploadKeyPrefix(userId: string): string {
  return `${getUserKeyPrefix(userId)}upload:`;
}

export async function listKeys(
  storage: Pick<KeyValueStorage, "getAllKeys">,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
