import type { StorageAdapters } from '../adapters';
import type { Cursor } from './syncStore';

const ENTRY_KEY_PREFIX = 'tallydrop:sync:file:';
const VERSION_1_CURSOR_KEY = 'tallydrop:sync:cursor';
// No store can parse it, so the file is read again, but an empty listing still means "erased".
const STALE_ENTRY = 'stale';

/** Stores the cursor as one key for each entry, so that a sync writes only what changed. */
export class CursorStorage {
  private readonly entries = new Map<string, string>();
  private isLoaded = false;

  constructor(private readonly adapters: StorageAdapters) {}

  /** Must resolve before any other call. It reads storage once. */
  async loadCursor(): Promise<void> {
    if (this.isLoaded) return;
    await this.migrateVersion1Cursor();
    const keys = (await this.adapters.storage.getAllKeys()).filter((key) =>
      key.startsWith(ENTRY_KEY_PREFIX),
    );
    for (const key of keys) {
      const entry = await this.adapters.storage.getItem(key);
      this.entries.set(key.slice(ENTRY_KEY_PREFIX.length), entry ?? STALE_ENTRY);
    }
    this.isLoaded = true;
  }

  /** Returns a live view, which reflects later changes. */
  getCursor(): Cursor {
    return this.entries;
  }

  async putEntry(fileId: string, entry: string): Promise<void> {
    await this.tryWriteEntry(fileId, entry);
    this.entries.set(fileId, entry);
  }

  /** The entry lasts until the app restarts. Its file is then read again. */
  async putTransientEntry(fileId: string, entry: string): Promise<void> {
    await this.tryWriteEntry(fileId, STALE_ENTRY);
    this.entries.set(fileId, entry);
  }

  async invalidateEntries(): Promise<void> {
    for (const fileId of this.entries.keys()) await this.markStale(fileId);
  }

  async removeEntries(fileIds: readonly string[]): Promise<void> {
    for (const fileId of fileIds) {
      await this.adapters.storage.removeItem(ENTRY_KEY_PREFIX + fileId);
      this.entries.delete(fileId);
    }
  }

  /** A failed write only causes another download after a restart, so it must not end the run. */
  private async tryWriteEntry(fileId: string, entry: string): Promise<void> {
    const { storage, reportError } = this.adapters;
    await storage
      .setItem(ENTRY_KEY_PREFIX + fileId, entry)
      .catch((error: unknown) => reportError('sync.writeCursorEntry', error));
  }

  private async markStale(fileId: string): Promise<void> {
    await this.adapters.storage.setItem(ENTRY_KEY_PREFIX + fileId, STALE_ENTRY);
    this.entries.set(fileId, STALE_ENTRY);
  }

  /** Release 1.0 recorded truncated downloads as read, so only its having any file is kept. */
  private async migrateVersion1Cursor(): Promise<void> {
    const json = await this.adapters.storage.getItem(VERSION_1_CURSOR_KEY);
    if (json === null) return;
    if (json.includes('"id"')) await this.markStale('version-1');
    await this.adapters.storage.removeItem(VERSION_1_CURSOR_KEY);
  }
}
