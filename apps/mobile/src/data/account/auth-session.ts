import { isPlainObject } from "es-toolkit";

import { parseJson } from "@/lib/json";
import type { KeyValueStorage } from "@/platform/storage/types";

export const SESSION_KEY = "daybranch:session";

export type AuthSession = { token: string; userId: string };

export async function readAuthSession(
  storage: KeyValueStorage,
  key = SESSION_KEY,
): Promise<AuthSession | null> {
  const value = parseJson(await storage.getItem(key));
  return isPlainObject(value) ? { token: value.token, userId: value.userId } : null;
}

export function writeAuthSession(
  storage: KeyValueStorage,
  session: AuthSession,
  key = SESSION_KEY,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(session));
}

/** Removes the stored session unless another browser tab has replaced `token` with a newer one. */
export async function removeAuthSession(storage: KeyValueStorage, token: string): Promise<void> {
  const storedSession = await readAuthSession(storage);
  if (storedSession?.token === token) {
    await storage.removeItem(SESSION_KEY);
  }
}
