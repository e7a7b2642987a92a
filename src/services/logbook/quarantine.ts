import { removeKeys, serializeVersionedJson, STORAGE_KEYS, type KeyValueStorage } from '../storage';

/** Keeps byte-exact copies of corrupt partitions, and whether the user has seen the notice. */
export class Quarantine {
  hasCopies = false;
  isNoticePending = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  restoreState(storedKeys: readonly string[]): void {
    this.hasCopies = storedKeys.some((key) => key.startsWith(STORAGE_KEYS.quarantinePrefix));
    this.isNoticePending = storedKeys.includes(STORAGE_KEYS.corruptionNotice);
  }

  async addCopy(partitionKey: string, json: string): Promise<void> {
    const month = partitionKey.slice(STORAGE_KEYS.partitionPrefix.length);
    await this.storage.setItem(`${STORAGE_KEYS.quarantinePrefix}${month}:${this.createId()}`, json);
    await this.storage.setItem(STORAGE_KEYS.corruptionNotice, serializeVersionedJson({}));
    await this.storage.removeItem(STORAGE_KEYS.syncCursor);
    this.hasCopies = true;
    this.isNoticePending = true;
  }

  async dismissNotice(): Promise<void> {
    this.isNoticePending = false;
    await this.storage.removeItem(STORAGE_KEYS.corruptionNotice);
  }

  async removeCopies(): Promise<void> {
    await removeKeys(this.storage, STORAGE_KEYS.quarantinePrefix);
    this.hasCopies = false;
    await this.dismissNotice();
  }
}
