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

const replicasByValues = new WeakMap();

/** Returns the replica that belongs to `storage.values`, so that it too outlives a restart. */
export function getReplicaStorage({ values = new Map() }) {
  if (!replicasByValues.has(values)) replicasByValues.set(values, createMemoryStorage());
  return replicasByValues.get(values);
}

export function createStorageAdapters(storage = createMemoryStorage()) {
  return { storage, replicaStorage: getReplicaStorage(storage), reportError: () => undefined };
}

/** Concatenates the raw values of both copies. */
export function joinStoredValues(storage) {
  return [...storage.values.values(), ...getReplicaStorage(storage).values.values()].join('\n');
}
