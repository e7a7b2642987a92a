import { Mutex } from 'async-mutex';
import type { StorageAdapters } from './adapters';

interface PendingWrite {
  value: string;
  /** The stored value may hold records that have moved to another key. */
  removesRecords: boolean;
}

/** Writes to `replicaStorage` in a queue of its own, so that a save never waits for it. */
export class ReplicaWriter {
  private readonly mutex = new Mutex();
  private readonly pendingWrites = new Map<string, PendingWrite>();

  constructor(private readonly adapters: StorageAdapters) {}

  /** Replaces any value that is still queued for `key`. */
  enqueueWrite(key: string, value: string, { removesRecords = false } = {}): void {
    const replacedWrite = this.pendingWrites.get(key);
    this.pendingWrites.set(key, {
      value,
      removesRecords: removesRecords || replacedWrite?.removesRecords === true,
    });
    void this.flushWrites();
  }

  /** Never rejects: a failed write is reported, and stays queued for the next call. */
  async flushWrites(): Promise<void> {
    const hasAddedAll = await this.tryWriteKeys(this.getPendingKeys({ removesRecords: false }));
    // A moved record must reach its new key before it leaves the previous one.
    if (hasAddedAll) await this.tryWriteKeys(this.getPendingKeys({ removesRecords: true }));
  }

  /**
   * Resolves once the replica cannot restore a record that `value` deletes. A stale value that
   * cannot be overwritten, as on a full disk, is removed instead.
   */
  async writeDeletion(key: string, value: string): Promise<void> {
    this.pendingWrites.set(key, { value, removesRecords: false });
    const staleKeys = [key, ...this.getPendingKeys({ removesRecords: true })];
    await (staleKeys.length > 1 ? this.flushWrites() : this.tryWriteKeys(staleKeys));
    await this.mutex.runExclusive(async () => {
      for (const staleKey of staleKeys.filter((candidate) => this.pendingWrites.has(candidate))) {
        await this.adapters.replicaStorage.removeItem(staleKey);
      }
    });
  }

  /** Bypasses the queue, and rejects if the write fails. */
  writeImmediately(key: string, value: string): Promise<void> {
    this.pendingWrites.delete(key);
    return this.mutex.runExclusive(() => this.adapters.replicaStorage.setItem(key, value));
  }

  removeKey(key: string): Promise<void> {
    this.pendingWrites.delete(key);
    return this.mutex.runExclusive(() => this.adapters.replicaStorage.removeItem(key));
  }

  private getPendingKeys({ removesRecords }: Pick<PendingWrite, 'removesRecords'>): string[] {
    return Array.from(this.pendingWrites)
      .filter(([, write]) => write.removesRecords === removesRecords)
      .map(([key]) => key);
  }

  /** Resolves to false if any write failed. */
  private async tryWriteKeys(keys: readonly string[]): Promise<boolean> {
    let hasWrittenAll = true;
    for (const key of keys) {
      try {
        await this.mutex.runExclusive(() => this.writePendingValue(key));
      } catch (error) {
        this.adapters.reportError('replica.writeValue', error);
        hasWrittenAll = false;
      }
    }
    return hasWrittenAll;
  }

  private async writePendingValue(key: string): Promise<void> {
    const write = this.pendingWrites.get(key);
    if (!write) return;
    await this.adapters.replicaStorage.setItem(key, write.value);
    if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
  }
}
