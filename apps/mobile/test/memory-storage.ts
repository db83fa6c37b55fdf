import type { KeyValueStorage } from "@/platform/storage/types";

/** Device storage in memory. Like AsyncStorage on iOS, `multiSet` is not atomic. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Writes fail once this many more have succeeded. */
  remainingWriteCount = Infinity;

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.remainingWriteCount <= 0) {
      throw new Error("The storage is full");
    }
    this.remainingWriteCount -= 1;
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) {
      await this.setItem(key, value);
    }
  }

  async multiRemove(keys: string[]) {
    keys.forEach((key) => this.values.delete(key));
  }

  async clear() {
    this.values.clear();
    this.remainingWriteCount = Infinity;
  }
}
