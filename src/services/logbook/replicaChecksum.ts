import { hashText } from '../hashText';
import type { KeyValueStorage } from '../storage';

const SEPARATOR = '\nfnv1a:';

export function computeChecksum(text: string): string {
  return hashText(text).toString(16);
}

/** Appends a checksum line to each value as it is written. `splitChecksum` removes it. */
export function appendChecksumsOnWrite(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    setItem: (key, json) => storage.setItem(key, json + SEPARATOR + computeChecksum(json)),
    removeItem: (key) => storage.removeItem(key),
  };
}

export function splitChecksum(text: string): { json: string; checksum?: string } {
  const separatorIndex = text.lastIndexOf(SEPARATOR);
  if (separatorIndex === -1) return { json: text };
  return {
    json: text.slice(0, separatorIndex),
    checksum: text.slice(separatorIndex + SEPARATOR.length),
  };
}
