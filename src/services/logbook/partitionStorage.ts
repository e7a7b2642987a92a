import { serializeVersionedJson, STORAGE_KEYS, type KeyValueStorage } from '../storage';
import { serializePartition } from './partitionFormat';

const { partitionPrefix, partitionMarkerPrefix } = STORAGE_KEYS;
// iOS inlines shorter values in its manifest, and deletes their file before it writes that.
const MIN_VALUE_LENGTH = 1025;

function getMarkerKey(partitionKey: string): string {
  return partitionKey.replace(partitionPrefix, partitionMarkerPrefix);
}

/**
 * Tells a lost partition from one that never existed. AsyncStorage on iOS forgets a key after one
 * failed read of its file, so each partition also has a marker key that lives in the manifest.
 */
export class PartitionStorage {
  private readonly listedKeys = new Set<string>();
  private readonly markedKeys = new Set<string>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Records a key listing, and returns the key of every partition that should exist. */
  registerKeys(storedKeys: readonly string[]): string[] {
    for (const key of storedKeys) {
      if (key.startsWith(partitionPrefix)) this.listedKeys.add(key);
      if (key.startsWith(partitionMarkerPrefix)) {
        this.markedKeys.add(key.replace(partitionMarkerPrefix, partitionPrefix));
      }
    }
    return [...this.listedKeys, ...this.markedKeys];
  }

  /** A partition that was lost before this launch reads as "", which parses as corrupt. */
  async readJson(key: string): Promise<string> {
    const json = await this.storage.getItem(key);
    if (json !== null) return json;
    if (this.listedKeys.has(key)) throw new Error(`Key ${key} is listed but has no value`);
    return this.markedKeys.has(key) ? '' : serializePartition([]);
  }

  async writeJson(key: string, json: string): Promise<void> {
    await this.storage.setItem(key, json.padEnd(MIN_VALUE_LENGTH));
    if (this.markedKeys.has(key)) return;
    await this.storage.setItem(getMarkerKey(key), serializeVersionedJson({}));
    this.markedKeys.add(key);
  }

  async removePartition(key: string): Promise<void> {
    // iOS deletes the file only of a key that it knows, so the key is written first.
    await this.writeJson(key, serializePartition([]));
    await this.storage.removeItem(getMarkerKey(key));
    this.markedKeys.delete(key);
    await this.storage.removeItem(key);
    this.listedKeys.delete(key);
  }
}
