import { createStore } from "zustand/vanilla";

import { parseJson } from "@/lib/json";
import type { KeyValueStorage } from "@/platform/storage/types";

import { getUserKeyPrefix, listKeys } from "./storage-keys";

/** One user's unsynced settings, such as filters and collapsed rows. */
export class PreferenceStore {
  readonly state = createStore<Record<string, unknown>>(() => ({}));
  private readonly keyPrefix: string;

  private constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = `${getUserKeyPrefix(userId)}preference:`;
  }

  static async open(storage: KeyValueStorage, userId: string): Promise<PreferenceStore> {
    const store = new PreferenceStore(storage, userId);
    const keys = await listKeys(storage, store.keyPrefix);
    await Promise.all(
      keys.map(async (key) => {
        // Android writes an oversized value, such as a huge pasted draft, and then cannot read it.
        const text = await storage.getItem(key).catch(() => null);
        store.state.setState({ [key.slice(store.keyPrefix.length)]: parseJson(text) });
      }),
    );
    return store;
  }

  /** If the write fails, `value` still applies until the app restarts. */
  async setValue(key: string, value: unknown): Promise<void> {
    this.state.setState({ [key]: value });
    await Promise.allSettled([this.storage.setItem(this.keyPrefix + key, JSON.stringify(value))]);
  }

  async removeValue(key: string): Promise<void> {
    this.state.setState({ [key]: undefined });
    await Promise.allSettled([this.storage.removeItem(this.keyPrefix + key)]);
  }
}
