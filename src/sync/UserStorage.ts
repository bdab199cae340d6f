import type { KeyValueStorage } from '@/services/interfaces/storage';

export class StorageError extends Error {
  override name = 'StorageError';
}

/** One user's part of the key-value storage. Every failure is a `StorageError`. */
export class UserStorage {
  private readonly prefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `user/${userId}/`;
  }

  readItem(key: string): Promise<string | null> {
    return this.runOperation('read', () => this.storage.getItem(this.prefix + key));
  }

  /** Returns the items whose key starts with `keyPrefix`, keyed by the rest of the key. Null is an unreadable value. */
  readItems(keyPrefix: string): Promise<Map<string, string | null>> {
    return this.runOperation('read', async () => {
      const keys = await this.listKeys(keyPrefix);
      const entries = keys.length > 0 ? await this.storage.multiGet(keys) : [];
      return new Map(
        entries.map(([key, value]) => [key.slice(this.prefix.length + keyPrefix.length), value]),
      );
    });
  }

  writeItem(key: string, value: string): Promise<void> {
    return this.writeItems([[key, value]]);
  }

  async writeItems(entries: [string, string][]): Promise<void> {
    if (entries.length === 0) return;
    await this.runOperation('write', () =>
      this.storage.multiSet(entries.map(([key, value]) => [this.prefix + key, value])),
    );
  }

  removeItems(keys: string[]): Promise<void> {
    return this.runOperation('remove', () => this.removeKeys(keys.map((key) => this.prefix + key)));
  }

  removeItemsWithPrefix(keyPrefix: string): Promise<void> {
    return this.runOperation('remove', async () => this.removeKeys(await this.listKeys(keyPrefix)));
  }

  /** Makes later operations fail, so that work still in progress cannot write after a sign-out. */
  closeStorage(): void {
    this.isClosed = true;
  }

  async wipeStorage(): Promise<void> {
    this.closeStorage();
    await this.removeKeys(await this.listKeys(''));
  }

  private async listKeys(keyPrefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(this.prefix + keyPrefix));
  }

  private async removeKeys(fullKeys: string[]): Promise<void> {
    if (fullKeys.length > 0) await this.storage.multiRemove(fullKeys);
  }

  private async runOperation<T>(operationName: string, operation: () => Promise<T>): Promise<T> {
    if (this.isClosed) throw new StorageError(`storage is closed: operation=${operationName}`);
    try {
      return await operation();
    } catch (cause) {
      throw new StorageError(`storage operation failed: operation=${operationName}`, { cause });
    }
  }
}
