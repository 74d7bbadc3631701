// The KeyValueStore stand-in.
import type { KeyValueStore } from '../../src/platform/KeyValueStore';

export function createMemoryKeyValueStore(items = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
  };
}
