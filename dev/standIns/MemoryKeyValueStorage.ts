import type { KeyValueStorage } from "../../services/keyValueStorage";

export class MemoryKeyValueStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isUnreadable = false;
  isFull = false;

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.readValue(key)]);
  }

  async multiSet(pairs: [string, string][]): Promise<void> {
    if (this.isFull) {
      throw new Error("simulated write failure: database or disk is full");
    }
    pairs.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: string[]): Promise<void> {
    keys.forEach((key) => this.values.delete(key));
  }

  private readValue(key: string): string | null {
    if (this.isUnreadable) {
      throw new Error(`simulated read failure for key ${key}`);
    }
    return this.values.get(key) ?? null;
  }
}
