/** An in-memory `KeyValueStorage`. Tests inject failures with `jest.spyOn`. */
export class MemoryStorage {
  items = new Map();

  async getItem(key) {
    return this.items.get(key) ?? null;
  }

  setItem(key, value) {
    return this.multiSet([[key, value]]);
  }

  removeItem(key) {
    return this.multiRemove([key]);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async multiGet(keys) {
    return keys.map((key) => [key, this.items.get(key) ?? null]);
  }

  async multiSet(entries) {
    if (entries.length === 0) throw new Error('multiSet requires at least one entry');
    for (const [key, value] of entries) this.items.set(key, value);
  }

  async multiRemove(keys) {
    for (const key of keys) this.items.delete(key);
  }
}
