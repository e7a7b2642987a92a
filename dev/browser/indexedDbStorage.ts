import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/storage';

/** Stands in for the files in the app's documents directory. */
export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: async () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: async (key, value) => set(key, value),
  removeItem: async (key) => del(key),
};
