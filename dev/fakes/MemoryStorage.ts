import type { KeyValueStorage } from '@/services/interfaces/storage';

export class MemoryStorage implements KeyValueStorage {
  items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.items.keys()];
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) throw new Error('multiSet requires at least one entry');
    for (const [key, value] of entries) this.items.set(key, value);
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) this.items.delete(key);
  }
}
