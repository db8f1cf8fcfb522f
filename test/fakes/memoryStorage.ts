import type { KeyValueStorage } from '../../src/shared/ports';

/** values is exposed so that a test can inspect or corrupt what is stored. */
export function createMemoryStorage(
  values = new Map<string, string>(),
): KeyValueStorage & { values: Map<string, string> } {
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    getAllKeys: async () => Array.from(values.keys()),
    setItem: async (key, value) => void values.set(key, value),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeItem: async key => void values.delete(key),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    clear: async () => values.clear(),
  };
}
