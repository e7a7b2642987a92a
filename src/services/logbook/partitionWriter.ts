import { isLive, isPurged, type LogRecord } from '../../domain/reading';
import { compareVersions } from '../../domain/versioning';
import { StorageError } from '../storage';
import { subtractRecoveredRecords } from './monthLoss';
import { assertWithinCapacity, serializePartition, type PartitionContent } from './partitionFormat';
import type { PartitionDependencies } from './partitionLoader';
import { dropSupersededEntries, getLoadFailure, type PartitionState } from './partitionTable';
import { quarantineText, removeQuarantinedTexts } from './quarantine';

export interface CommitOptions {
  /** True for records from the cloud or a file, which count towards a month's lost readings. */
  isRecoverySource?: boolean;
}

/** Writes one loaded partition at a time, in a crash-safe order. The caller serializes all calls. */
export class PartitionWriter {
  constructor(private readonly dependencies: PartitionDependencies) {}

  /** Stores all of `records` in the partition `key`, or rejects and stores none. */
  async writeRecords(
    key: string,
    records: readonly LogRecord[],
    options: CommitOptions,
  ): Promise<void> {
    const { adapters, table } = this.dependencies;
    const partition = table.getPartition(key);
    const content = this.buildContent(partition, records, options);
    const json = serializePartition(content);
    assertWithinCapacity(json, {
      insertsRecords: records.some(({ id }) => table.index.getKey(id) !== key),
    });

    if (partition.metadata.loss && !content.metadata.loss) {
      await removeQuarantinedTexts(adapters, key);
      partition.corruptTexts = [];
    }
    const isDeletion = records.some((record) => this.deletesStoredContent(record));
    const ids = records.map(({ id }) => id);
    await this.writeChange(partition, json, ids, { isDeletion });
    partition.metadata = content.metadata;
    for (const record of records) table.putRecord(key, record);
  }

  async removeRecords(key: string, ids: readonly string[]): Promise<void> {
    const { storage, table } = this.dependencies;
    // Without a tombstone, an unread copy would restore the records.
    if (storage.getUnreadKeys().includes(key)) {
      throw new StorageError('unreadable', `Cannot remove records from ${key}: a copy is unread`);
    }
    const partition = table.getPartition(key);
    const removedIds = new Set(ids);
    const records = table.index.getPartitionRecords(key).filter(({ id }) => !removedIds.has(id));
    const json = serializePartition({ records, metadata: partition.metadata });
    await this.writeChange(partition, json, ids, { isDeletion: true });
    for (const id of ids) table.index.removeRecord(key, id);
  }

  /** Makes the stored value of a dirty partition match the one in memory. */
  async flushPartition(partition: PartitionState, { isDeletion = false } = {}): Promise<void> {
    if (!partition.isDirty) return;
    await this.prepareOverwrite(partition, isDeletion);
    await this.writeJson(
      partition,
      serializePartition(this.buildContent(partition, [], {})),
      isDeletion,
    );
  }

  /** A failure is only reported: the partition stays dirty, and the next load retries it. */
  async tryFlushPartition(partition: PartitionState, { isDeletion = false } = {}): Promise<void> {
    await this.flushPartition(partition, { isDeletion }).catch((error: unknown) =>
      this.dependencies.adapters.reportError('logbook.flushPartition', error),
    );
  }

  private buildContent(
    { key, metadata }: PartitionState,
    incomingRecords: readonly LogRecord[],
    { isRecoverySource }: CommitOptions,
  ): PartitionContent {
    const { index } = this.dependencies.table;
    const versions = [...index.getPartitionRecords(key), ...incomingRecords];
    const recordsById = new Map(versions.map((record) => [record.id, record]));
    const recoveredRecords = isRecoverySource
      ? incomingRecords.filter(({ id }) => !index.getRecord(id))
      : [];
    return {
      records: Array.from(recordsById.values()),
      metadata: {
        ...metadata,
        newerEntries: dropSupersededEntries(
          metadata.newerEntries,
          (id) => recordsById.get(id) ?? index.getRecord(id),
        ),
        loss: metadata.loss && subtractRecoveredRecords(metadata.loss, recoveredRecords),
      },
    };
  }

  private deletesStoredContent(record: LogRecord): boolean {
    const stored = this.dependencies.table.index.getRecord(record.id);
    if (isLive(record) || !stored || isPurged(stored)) return false;
    return compareVersions(stored, record) !== 0;
  }

  /** Rejects unless overwriting `partition` destroys neither unread data nor evidence of a loss. */
  private async prepareOverwrite(partition: PartitionState, isDeletion: boolean): Promise<void> {
    const { adapters, dataLossSignal } = this.dependencies;
    const failure = getLoadFailure(partition);
    if (failure)
      throw new StorageError(failure, `Cannot write partition ${partition.key}: ${failure}`);
    if (!partition.needsRepair) return;
    await (isDeletion ? dataLossSignal.tryPersist() : dataLossSignal.persist());
    for (const text of partition.corruptTexts) {
      await quarantineText(adapters, partition.key, text);
      partition.corruptTexts = partition.corruptTexts.slice(1);
    }
    partition.needsRepair = false;
  }

  /** A stale version in another partition could supersede the change at the next launch. */
  private async flushStaleVersions(key: string, changedIds: readonly string[]): Promise<void> {
    const otherDirtyPartitions = this.dependencies.table
      .getPartitions()
      .filter((partition) => partition.isDirty && partition.key !== key);
    for (const partition of otherDirtyPartitions) {
      if (changedIds.some((id) => partition.staleIds.has(id))) await this.flushPartition(partition);
    }
  }

  private async writeChange(
    partition: PartitionState,
    json: string,
    changedIds: readonly string[],
    { isDeletion }: { isDeletion: boolean },
  ): Promise<void> {
    await this.prepareOverwrite(partition, isDeletion);
    await this.flushStaleVersions(partition.key, changedIds);
    try {
      await this.writeJson(partition, json, isDeletion);
    } catch (error) {
      // A rejected write may still have reached either copy, so it is rolled back.
      for (const id of changedIds) this.dependencies.table.markStaleVersion(partition.key, id);
      await this.tryFlushPartition(partition, { isDeletion });
      throw error;
    }
  }

  private async writeJson(
    partition: PartitionState,
    json: string,
    isDeletion: boolean,
  ): Promise<void> {
    const removesRecords = partition.staleIds.size > 0;
    await this.dependencies.storage.writeJson(partition.key, json, { isDeletion, removesRecords });
    partition.isDirty = false;
    partition.staleIds.clear();
  }
}
