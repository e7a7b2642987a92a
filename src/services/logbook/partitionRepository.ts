import { group } from 'd3-array';
import { getTakenAtMs, isPurged, type LogRecord } from '../../domain/reading';
import { compareVersions } from '../../domain/versioning';
import type { CoreAdapters } from '../adapters';
import { StorageError } from '../storage';
import type { DataLossSignal } from './dataLossSignal';
import { EMPTY_METADATA } from './partitionFormat';
import { getMonthKey, getPurgedShardKey } from './partitionKeys';
import { PartitionLoader } from './partitionLoader';
import { PartitionStorage } from './partitionStorage';
import {
  dropSupersededEntries,
  getLoadFailure,
  PartitionTable,
  type PartitionState,
} from './partitionTable';
import { PartitionWriter, type CommitOptions } from './partitionWriter';

// Shards fill one after another, so a commit rewrites an amount that does not grow with the logbook.
const RECORDS_PER_PURGED_SHARD = 400;

export interface CommitFailure {
  records: LogRecord[];
  error: unknown;
}

interface CommitResult {
  storedRecords: LogRecord[];
  failures: CommitFailure[];
}

/** Routes records to partitions, each of which fails on its own. The caller serializes all calls. */
export class PartitionRepository {
  readonly table = new PartitionTable();
  readonly storage: PartitionStorage;
  readonly loader: PartitionLoader;
  readonly writer: PartitionWriter;

  constructor(
    private readonly adapters: CoreAdapters,
    private readonly dataLossSignal: DataLossSignal,
    onRecordsLoaded: (records: readonly LogRecord[]) => void,
  ) {
    this.storage = new PartitionStorage(adapters);
    const dependencies = { adapters, dataLossSignal, table: this.table, storage: this.storage };
    this.loader = new PartitionLoader(dependencies, onRecordsLoaded);
    this.writer = new PartitionWriter(dependencies);
  }

  /** Writes each record to its new partition before removing it from its previous one. */
  async writeRecords(records: readonly LogRecord[], options: CommitOptions): Promise<CommitResult> {
    const currentRecords = await this.loadTargetPartitions(records);
    const previousKeys = new Set(
      currentRecords.flatMap(({ id }) => this.table.index.getKey(id) ?? []),
    );
    const failures: CommitFailure[] = [];
    for (const [key, partitionRecords] of await this.groupByPartition(currentRecords)) {
      failures.push(...(await this.writePartition(key, partitionRecords, options)));
    }
    for (const key of previousKeys) await this.tryFlushPartition(key);
    await this.eraseSupersededEntries();
    const failedRecords = new Set(failures.flatMap((failure) => failure.records));
    return {
      storedRecords: currentRecords.filter((record) => !failedRecords.has(record)),
      failures,
    };
  }

  async removeRecords(ids: readonly string[]): Promise<void> {
    for (const [key, partitionIds] of group(ids, (id) => this.table.index.getKey(id))) {
      if (key !== undefined) await this.writer.removeRecords(key, partitionIds);
    }
  }

  getDirtyKeys(): string[] {
    return this.table.getPartitions().flatMap(({ key, isDirty }) => (isDirty ? key : []));
  }

  /** True while a listing, a read or a repair has yet to succeed. */
  hasPendingWork(): boolean {
    const pendingKeys = [...this.loader.getPendingKeys(), ...this.getDirtyKeys()];
    return !this.storage.hasBothListings() || pendingKeys.length > 0;
  }

  tryFlushPartition(key: string): Promise<void> {
    return this.writer.tryFlushPartition(this.table.getPartition(key));
  }

  async dismissLossNotices(): Promise<void> {
    for (const partition of this.table.getPartitions()) {
      const { loss } = partition.metadata;
      if (!loss?.isNoticePending) continue;
      partition.metadata = { ...partition.metadata, loss: { ...loss, isNoticePending: false } };
      partition.isDirty = true;
      await this.writer.tryFlushPartition(partition);
    }
  }

  /** Removes from both copies everything that is not in the index. */
  async discardUnreadableData(): Promise<void> {
    if (!this.storage.hasBothListings()) {
      throw new StorageError('unreadable', 'Cannot discard unreadable data without a key listing');
    }
    for (const partition of this.table.getPartitions()) {
      if (getLoadFailure(partition)) await this.discardPartition(partition);
      await this.discardUnindexedContent(partition);
    }
  }

  /**
   * Resolves to the records that are still current. The caller built them without the versions
   * that load only now, and a redelivered reading must not overwrite its own edit or deletion.
   */
  private async loadTargetPartitions(records: readonly LogRecord[]): Promise<LogRecord[]> {
    const { index } = this.table;
    const knownVersions = new Set(records.map(({ id }) => index.getRecord(id)));
    for (const key of new Set(records.flatMap((record) => this.getTargetKey(record) ?? []))) {
      await this.loader.loadPartition(key);
    }
    return records.filter((record) => {
      const stored = index.getRecord(record.id);
      return !stored || knownVersions.has(stored) || compareVersions(record, stored) >= 0;
    });
  }

  /** A purged record replaces its reading in place, so purging needs no free space. */
  private getTargetKey(record: LogRecord): string | undefined {
    return isPurged(record)
      ? this.table.index.getKey(record.id)
      : getMonthKey(getTakenAtMs(record));
  }

  private async groupByPartition(records: readonly LogRecord[]): Promise<[string, LogRecord[]][]> {
    const groups: [string, LogRecord[]][] = [];
    for (const [key, groupRecords] of group(records, (record) => this.getTargetKey(record))) {
      if (key === undefined) groups.push(...(await this.assignToPurgedShards(groupRecords)));
      else groups.push([key, groupRecords]);
    }
    return groups;
  }

  private async assignToPurgedShards(
    records: readonly LogRecord[],
  ): Promise<[string, LogRecord[]][]> {
    const unassignedRecords = [...records];
    const groups: [string, LogRecord[]][] = [];
    for (let shardIndex = 0; unassignedRecords.length > 0; shardIndex += 1) {
      const key = getPurgedShardKey(shardIndex);
      await this.loader.loadPartition(key);
      const freeCount = RECORDS_PER_PURGED_SHARD - this.table.index.countPartitionRecords(key);
      // Only stored shards are skipped, so that the loop ends even if every read fails.
      const isUnusable =
        getLoadFailure(this.table.getPartition(key)) !== undefined &&
        this.storage.getExpectedKeys().includes(key);
      if (freeCount > 0 && !isUnusable) groups.push([key, unassignedRecords.splice(0, freeCount)]);
    }
    return groups;
  }

  /** A full partition refuses new ids, and still accepts updates of the ids that it holds. */
  private async writePartition(
    key: string,
    records: LogRecord[],
    options: CommitOptions,
  ): Promise<CommitFailure[]> {
    try {
      await this.writer.writeRecords(key, records, options);
      return [];
    } catch (error) {
      this.adapters.reportError('logbook.writePartition', error);
      const isFull = error instanceof StorageError && error.code === 'capacityExceeded';
      const updates = records.filter(({ id }) => this.table.index.getKey(id) === key);
      const inserts = records.filter(({ id }) => this.table.index.getKey(id) !== key);
      if (!isFull || updates.length === 0 || inserts.length === 0) return [{ records, error }];
      return [{ records: inserts, error }, ...(await this.writePartition(key, updates, options))];
    }
  }

  /** The index does not locate newer entries, so their later versions can land in any partition. */
  private async eraseSupersededEntries(): Promise<void> {
    for (const partition of this.table.getPartitions()) {
      const { metadata } = partition;
      const newerEntries = dropSupersededEntries(metadata.newerEntries, (id) =>
        this.table.index.getRecord(id),
      );
      if (newerEntries.length === metadata.newerEntries.length) continue;
      partition.metadata = { ...metadata, newerEntries };
      partition.isDirty = true;
      await this.writer.tryFlushPartition(partition, { isDeletion: true });
    }
  }

  private async discardPartition(partition: PartitionState): Promise<void> {
    this.dataLossSignal.raise();
    await this.dataLossSignal.tryPersist();
    await this.storage.removePartition(partition.key);
    partition.status = 'loaded';
    partition.metadata = EMPTY_METADATA;
    partition.isDirty = this.table.index.countPartitionRecords(partition.key) > 0;
  }

  private async discardUnindexedContent(partition: PartitionState): Promise<void> {
    const { key, metadata } = partition;
    const hasUnreadCopy = this.storage.getUnreadKeys().includes(key);
    const discardsReadings =
      hasUnreadCopy || metadata.loss !== undefined || metadata.newerEntries.length > 0;
    if (discardsReadings) {
      this.dataLossSignal.raise();
      this.storage.allowOverwrite(key);
      partition.metadata = { ...metadata, newerEntries: [], loss: undefined };
      partition.corruptTexts = [];
      partition.needsRepair = true;
      partition.isDirty = true;
    }
    if (discardsReadings || partition.staleIds.size > 0) {
      await this.writer.flushPartition(partition, { isDeletion: true });
    } else {
      // A pending repair can need space that only the following purge frees.
      await this.writer.tryFlushPartition(partition, { isDeletion: true });
    }
  }
}
