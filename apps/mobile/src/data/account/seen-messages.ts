import { isPlainObject, pickBy, sortBy } from "es-toolkit";

import { getUserKeyPrefix } from "@/data/storage/storage-keys";
import { listUnreadMessages } from "@/domain/messages/messages";
import type { Message } from "@/domain/tables/rows";
import { parseJson } from "@/lib/json";
import { formatInstant, MS_PER_DAY } from "@/lib/time";
import type { KeyValueStorage } from "@/platform/storage/types";

import type { Account } from "./account";

/** An older message never counts as new, so its id need not be kept. */
const MAX_MESSAGE_AGE_MS = 7 * MS_PER_DAY;

function getStorageKey({ session }: Account): string {
  return `${getUserKeyPrefix(session.userId)}seenMessages`;
}

/** Records the messages of the first sync as seen. On later starts it does nothing. */
export async function initializeSeenMessages(
  account: Account,
  storage: KeyValueStorage,
): Promise<void> {
  if ((await storage.getItem(getStorageKey(account))) === null) {
    await claimNewMessages(account, storage);
  }
}

/**
 * Returns the unread messages that this device has not seen, oldest first, and records them as seen.
 * It reads `storage` each time, because other browser tabs and the background task write it too.
 */
export async function claimNewMessages(
  account: Account,
  storage: KeyValueStorage,
): Promise<Message[]> {
  const { store } = account;
  const storedValue = parseJson(await storage.getItem(getStorageKey(account)));
  const isInitialized = isPlainObject(storedValue);
  const minCreatedAt = formatInstant(store.getNowMs() - MAX_MESSAGE_AGE_MS);
  const createdAtById = pickBy(
    isInitialized ? storedValue : {},
    (createdAt) => createdAt >= minCreatedAt,
  );

  const newMessages = listUnreadMessages(store.state.getState().tables.messages).filter(
    ({ id, createdAt }) => createdAt >= minCreatedAt && !(id in createdAtById),
  );
  if (isInitialized && newMessages.length === 0) {
    return [];
  }

  for (const { id, createdAt } of newMessages) {
    createdAtById[id] = createdAt;
  }
  try {
    await storage.setItem(getStorageKey(account), JSON.stringify(createdAtById));
  } catch {
    // With the storage full, these messages would count as new on every call.
    return [];
  }
  return isInitialized ? sortBy(newMessages, ["createdAt"]) : [];
}
