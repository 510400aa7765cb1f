import type { KeyValueStorage } from '../../src/domain/ports.ts';

export interface InMemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** The key of every successful setItem and removeItem call, in order. */
  writtenKeys: string[];
  /** When false, setItem and removeItem reject. */
  isWritable: boolean;
  /** getItem rejects for these keys. */
  unreadableKeys: Set<string>;
}

export function createInMemoryStorage(): InMemoryStorage {
  function recordWrite(key: string): void {
    if (!storage.isWritable) throw new Error(`Cannot write key "${key}": isWritable is false`);
    storage.writtenKeys.push(key);
  }

  const storage: InMemoryStorage = {
    items: new Map(),
    writtenKeys: [],
    isWritable: true,
    unreadableKeys: new Set(),
    async getItem(key) {
      if (storage.unreadableKeys.has(key))
        throw new Error(`Cannot read key "${key}": it is in unreadableKeys`);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      recordWrite(key);
      storage.items.set(key, value);
    },
    async removeItem(key) {
      recordWrite(key);
      storage.items.delete(key);
    },
    getAllKeys: async () => [...storage.items.keys()],
  };
  return storage;
}
