import type { KeyValueStorage } from '../storage';

const SEPARATOR = '\nfnv1a:';
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units. */
export function computeChecksum(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16);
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
