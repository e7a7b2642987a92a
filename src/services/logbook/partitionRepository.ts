import { group } from 'd3-array';
import type { LogRecord } from '../../domain/reading';
import { compareVersions } from '../../domain/versioning';
import { STORAGE_KEYS, StorageError, type KeyValueStorage } from '../storage';
import { getPartitionKey, parsePartition, serializePartition } from './partitionFormat';
import { PartitionStorage } from './partitionStorage';
import type { Quarantine } from './quarantine';
import { RecordIndex } from './recordIndex';

export type LoadFailure = 'unreadable' | 'newerVersion';

/** Reads and writes partitions in a crash-safe order. The caller serializes all calls. */
export class PartitionRepository {
  readonly index = new RecordIndex();
  /** Partitions that could not be loaded. They are never written. */
  readonly loadFailures = new Map<string, LoadFailure>();
  /** The raw JSON of corrupt partitions that have no quarantine copy yet. */
  readonly corruptJsonByKey = new Map<string, string>();
  private readonly loadedKeys = new Set<string>();
  /** Partitions whose stored value may hold more than the index does. */
  private readonly dirtyKeys = new Set<string>();
  private readonly partitions: PartitionStorage;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly quarantine: Quarantine,
  ) {
    this.partitions = new PartitionStorage(storage);
  }

  /** Returns the keys of the partitions that still have to be loaded, newest first. */
  selectUnloadedKeys(storedKeys: readonly string[]): string[] {
    // A commit can fail to read a month that has no stored key yet.
    const keys = new Set([
      ...this.partitions.registerKeys(storedKeys),
      ...this.loadFailures.keys(),
    ]);
    return Array.from(keys)
      .filter((key) => !this.loadedKeys.has(key))
      .sort()
      .reverse();
  }

  /** Records a failure in `loadFailures` instead of rejecting. */
  async loadPartition(key: string): Promise<void> {
    if (this.loadedKeys.has(key)) return;
    let json: string;
    try {
      json = await this.partitions.readJson(key);
    } catch {
      this.loadFailures.set(key, 'unreadable');
      return;
    }
    const { status, records } = parsePartition(key, json);
    if (status === 'newerVersion') {
      this.loadFailures.set(key, status);
      return;
    }
    if (status === 'corrupt') {
      this.corruptJsonByKey.set(key, json);
      this.dirtyKeys.add(key);
    }
    for (const record of records) {
      // An interrupted move leaves one id in two partitions.
      const otherVersion = this.index.getRecord(record.id);
      if (otherVersion && compareVersions(otherVersion, record) >= 0) this.dirtyKeys.add(key);
      else this.indexRecord(key, record);
    }
    this.loadFailures.delete(key);
    this.loadedKeys.add(key);
  }

  /** Writes each record to its new partition before removing it from its previous one. */
  async writeRecords(records: readonly LogRecord[]): Promise<void> {
    const recordsByKey = group(records, (record) =>
      getPartitionKey(record, this.index.getKey(record.id)),
    );
    for (const key of recordsByKey.keys()) {
      await this.loadPartition(key);
      const failure = this.loadFailures.get(key);
      if (failure) throw new StorageError(failure, `Cannot write partition ${key}: ${failure}`);
    }
    // A stale version in another partition could otherwise supersede this write on reload.
    await this.flushDirtyPartitions();
    for (const [key, incomingRecords] of recordsByKey) {
      await this.writePartition(key, incomingRecords);
    }
    await this.tryFlushDirtyPartitions();
  }

  /** A failure is safe to ignore: the partition stays dirty, and the next write flushes first. */
  async tryFlushDirtyPartitions(): Promise<void> {
    await this.flushDirtyPartitions().catch(() => undefined);
  }

  async flushDirtyPartitions(): Promise<void> {
    for (const key of Array.from(this.dirtyKeys)) await this.writePartition(key, []);
  }

  /** Deletes the partitions that failed to load, and corrupt content without a copy. */
  async discardUnreadableData(): Promise<void> {
    if (this.loadFailures.size + this.corruptJsonByKey.size > 0) {
      await this.storage.removeItem(STORAGE_KEYS.syncCursor);
    }
    for (const key of Array.from(this.loadFailures.keys())) {
      await this.partitions.removePartition(key);
      this.loadFailures.delete(key);
    }
    this.corruptJsonByKey.clear();
    await this.flushDirtyPartitions();
  }

  private async writePartition(key: string, incomingRecords: LogRecord[]): Promise<void> {
    const versions = [...this.index.getPartitionRecords(key), ...incomingRecords];
    const recordsById = new Map(versions.map((record) => [record.id, record]));
    const json = serializePartition(Array.from(recordsById.values()));

    const corruptJson = this.corruptJsonByKey.get(key);
    if (corruptJson !== undefined) {
      await this.quarantine.addCopy(key, corruptJson);
      this.corruptJsonByKey.delete(key);
    }
    // A write that rejects may still have reached the disk, so the key is dirty until it resolves.
    this.dirtyKeys.add(key);
    await this.partitions.writeJson(key, json);
    this.dirtyKeys.delete(key);
    for (const record of incomingRecords) this.indexRecord(key, record);
  }

  private indexRecord(key: string, record: LogRecord): void {
    const previousKey = this.index.getKey(record.id);
    if (previousKey !== undefined && previousKey !== key) this.dirtyKeys.add(previousKey);
    this.index.putRecord(key, record);
  }
}
