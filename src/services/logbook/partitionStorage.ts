import type { StorageAdapters } from '../adapters';
import { ReplicaWriter } from '../replicaWriter';
import { STORAGE_KEYS } from '../storage';
import { CopyReader, type CopyRead } from './copyReader';
import { parsePartition } from './partitionFormat';
import { appendChecksumsOnWrite, splitChecksum } from './replicaChecksum';

const { partitionPrefix, legacyMarkerPrefix } = STORAGE_KEYS;

interface WriteOptions {
  /** The value deletes or purges a stored reading. */
  isDeletion: boolean;
  /** The value omits records that now belong to another partition. */
  removesRecords: boolean;
}

function mayRemoveRecords(key: string, storedJson: string, newJson: string): boolean {
  const stored = parsePartition(key, storedJson);
  const newIds = new Set(parsePartition(key, newJson).records.map(({ id }) => id));
  return stored.status !== 'valid' || stored.records.some(({ id }) => !newIds.has(id));
}

/** Reads and writes the text of both copies of each partition. The caller serializes all calls. */
export class PartitionStorage {
  private readonly primary: CopyReader;
  private readonly replica: CopyReader;
  private readonly replicaWriter: ReplicaWriter;

  constructor(private readonly adapters: StorageAdapters) {
    this.primary = new CopyReader(adapters.storage, adapters.reportError);
    this.replica = new CopyReader(adapters.replicaStorage, adapters.reportError);
    this.replicaWriter = new ReplicaWriter({
      ...adapters,
      replicaStorage: appendChecksumsOnWrite(adapters.replicaStorage),
    });
  }

  /** Lists both copies, and resolves to every key of the primary storage. */
  async refreshListings(): Promise<readonly string[]> {
    const [primaryKeys] = await Promise.all([this.primary.listKeys(), this.replica.listKeys()]);
    for (const markerKey of primaryKeys.filter((key) => key.startsWith(legacyMarkerPrefix))) {
      this.primary.expectedKeys.add(markerKey.replace(legacyMarkerPrefix, partitionPrefix));
    }
    return primaryKeys;
  }

  hasBothListings(): boolean {
    return this.primary.hasListing() && this.replica.hasListing();
  }

  /** True when any month may be missing. The replica counts only if the primary copy is empty. */
  hasListingFailed(): boolean {
    const { primary, replica } = this;
    return !primary.hasListing() || (primary.expectedKeys.size === 0 && !replica.hasListing());
  }

  getExpectedKeys(): string[] {
    return [...this.primary.expectedKeys, ...this.replica.expectedKeys];
  }

  /** Returns the partitions of which at least one copy could not be read. */
  getUnreadKeys(): string[] {
    return [...this.primary.unreadKeys, ...this.replica.unreadKeys];
  }

  async readCopies(key: string): Promise<{ primary: CopyRead; replica: CopyRead }> {
    const [primary, replica] = await Promise.all([
      this.primary.readCopy(key),
      this.replica.readCopy(key),
    ]);
    if (replica.status !== 'found') return { primary, replica };
    return { primary, replica: { status: 'found', ...splitChecksum(replica.json) } };
  }

  /** Queues a rewrite of the replica if it differs from `primary`, which must be complete. */
  repairReplica(key: string, { primary, replica }: { primary: CopyRead; replica: CopyRead }): void {
    if (primary.status !== 'found') return;
    if (replica.status === 'absent') {
      this.replicaWriter.enqueueWrite(key, primary.json);
    } else if (replica.status === 'found' && replica.json !== primary.json) {
      const removesRecords = mayRemoveRecords(key, replica.json, primary.json);
      this.replicaWriter.enqueueWrite(key, primary.json, { removesRecords });
    }
  }

  /**
   * A deletion goes to the replica first, so that no interruption leaves a reading there that the
   * primary copy has deleted. Any other write reaches the replica in the background.
   */
  async writeJson(key: string, json: string, options: WriteOptions): Promise<void> {
    if (this.primary.unreadKeys.has(key)) return this.replicaWriter.writeImmediately(key, json);
    if (options.isDeletion) {
      await this.replicaWriter.writeDeletion(key, json);
      this.replica.unreadKeys.delete(key);
    }
    await this.adapters.storage.setItem(key, json);
    if (options.isDeletion) void this.replicaWriter.flushWrites();
    else if (!this.replica.unreadKeys.has(key)) this.replicaWriter.enqueueWrite(key, json, options);
  }

  flushReplica(): Promise<void> {
    return this.replicaWriter.flushWrites();
  }

  /** Lets the next write replace a copy that could not be read. */
  allowOverwrite(key: string): void {
    this.primary.unreadKeys.delete(key);
    this.replica.unreadKeys.delete(key);
  }

  async removePartition(key: string): Promise<void> {
    await this.replicaWriter.removeKey(key);
    this.replica.forgetKey(key);
    await this.adapters.storage.removeItem(key.replace(partitionPrefix, legacyMarkerPrefix));
    await this.adapters.storage.removeItem(key);
    this.primary.forgetKey(key);
  }
}
