import type { KeyValueStorage } from '../storage';
import type { Cursor } from './syncStore';

const ENTRY_KEY_PREFIX = 'tallydrop:sync:file:';
const VERSION_1_CURSOR_KEY = 'tallydrop:sync:cursor';
// No store can parse it, so the file is read again, but an empty listing still means "erased".
const STALE_ENTRY = 'stale';

/** Stores the cursor as one key for each entry, so that a sync writes only what changed. */
export class CursorStorage {
  private readonly entries = new Map<string, string>();
  private isLoaded = false;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Must resolve before any other call. It reads storage once. */
  async loadCursor(): Promise<void> {
    if (this.isLoaded) return;
    await this.migrateVersion1Cursor();
    const keys = (await this.storage.getAllKeys()).filter((key) =>
      key.startsWith(ENTRY_KEY_PREFIX),
    );
    for (const key of keys) {
      const entry = await this.storage.getItem(key);
      this.entries.set(key.slice(ENTRY_KEY_PREFIX.length), entry ?? STALE_ENTRY);
    }
    this.isLoaded = true;
  }

  /** Returns a live view, which reflects later changes. */
  getCursor(): Cursor {
    return this.entries;
  }

  async putEntry(fileId: string, entry: string): Promise<void> {
    await this.storage.setItem(ENTRY_KEY_PREFIX + fileId, entry);
    this.entries.set(fileId, entry);
  }

  /** The entry lasts until the app restarts. Its file is then read again. */
  async putTransientEntry(fileId: string, entry: string): Promise<void> {
    await this.storage.setItem(ENTRY_KEY_PREFIX + fileId, STALE_ENTRY);
    this.entries.set(fileId, entry);
  }

  async invalidateEntries(): Promise<void> {
    for (const fileId of this.entries.keys()) await this.putEntry(fileId, STALE_ENTRY);
  }

  async removeEntries(fileIds: readonly string[]): Promise<void> {
    for (const fileId of fileIds) {
      await this.storage.removeItem(ENTRY_KEY_PREFIX + fileId);
      this.entries.delete(fileId);
    }
  }

  /** Release 1.0 recorded truncated downloads as read, so only its having any file is kept. */
  private async migrateVersion1Cursor(): Promise<void> {
    const json = await this.storage.getItem(VERSION_1_CURSOR_KEY);
    if (json === null) return;
    if (json.includes('"id"')) await this.putEntry('version-1', STALE_ENTRY);
    await this.storage.removeItem(VERSION_1_CURSOR_KEY);
  }
}
