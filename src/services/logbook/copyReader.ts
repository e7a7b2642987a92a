import type { ErrorReporter } from '../errorReporter';
import type { KeyValueStorage } from '../storage';
import { isPartitionKey } from './partitionKeys';

export type CopyRead =
  | { status: 'found'; json: string; checksum?: string }
  | { status: 'absent' }
  /** The read failed, and the partition may exist. */
  | { status: 'unreadable' }
  /** The read failed, and no listing has shown the partition. */
  | { status: 'unlisted' };

/** Reads the partitions of one storage, and tells a lost partition from one that never existed. */
export class CopyReader {
  /** Partitions that existed at some time since launch. */
  readonly expectedKeys = new Set<string>();
  /** Partitions whose last read failed. They may hold newer records, so they are not overwritten. */
  readonly unreadKeys = new Set<string>();
  /** Undefined until a listing succeeds, and after one fails. */
  private listedKeys: Set<string> | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly reportError: ErrorReporter,
  ) {}

  hasListing(): boolean {
    return this.listedKeys !== undefined;
  }

  /** Resolves to every key of the storage, or to none if the listing fails. */
  async listKeys(): Promise<readonly string[]> {
    try {
      const keys = await this.storage.getAllKeys();
      this.listedKeys = new Set(keys.filter(isPartitionKey));
      this.listedKeys.forEach((key) => this.expectedKeys.add(key));
      return keys;
    } catch (error) {
      this.reportError('logbook.listKeys', error);
      this.listedKeys = undefined;
      return [];
    }
  }

  async readCopy(key: string): Promise<CopyRead> {
    try {
      const json = await this.readJson(key);
      this.unreadKeys.delete(key);
      return json === null ? { status: 'absent' } : { status: 'found', json };
    } catch (error) {
      this.reportError('logbook.readPartition', error);
      this.unreadKeys.add(key);
      return { status: this.expectedKeys.has(key) ? 'unreadable' : 'unlisted' };
    }
  }

  forgetKey(key: string): void {
    for (const keys of [this.expectedKeys, this.unreadKeys, this.listedKeys]) keys?.delete(key);
  }

  /** A lost partition reads as "", which parses as corrupt. */
  private async readJson(key: string): Promise<string | null> {
    const json = await this.storage.getItem(key);
    if (json !== null) return json;
    // AsyncStorage on iOS reports a failed file read as null.
    if (this.listedKeys?.has(key)) throw new Error(`Key ${key} is listed but has no value`);
    return this.expectedKeys.has(key) ? '' : null;
  }
}
