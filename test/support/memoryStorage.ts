/** An in-memory KeyValueStorage. `values` outlives a simulated restart. */
export function createMemoryStorage(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
