import type { LogRecord } from '../../domain/reading';
import { compareVersions } from '../../domain/versioning';
import type { CoreAdapters } from '../adapters';
import type { DataLossSignal } from './dataLossSignal';
import { sortKeysNewestFirst } from './partitionKeys';
import type { PartitionStorage } from './partitionStorage';
import { dropSupersededEntries, type PartitionTable } from './partitionTable';
import { reconcileCopies } from './reconcileCopies';

export interface PartitionDependencies {
  adapters: CoreAdapters;
  table: PartitionTable;
  storage: PartitionStorage;
  dataLossSignal: DataLossSignal;
}

/** Loads partitions from both copies into the table. The caller serializes all calls. */
export class PartitionLoader {
  constructor(
    private readonly dependencies: PartitionDependencies,
    private readonly onRecordsLoaded: (records: readonly LogRecord[]) => void,
  ) {}

  /** Returns the partitions with a copy that has not been loaded, newest first. */
  getPendingKeys(): string[] {
    const { table, storage } = this.dependencies;
    const unloadedKeys = storage
      .getExpectedKeys()
      .filter((key) => table.getPartition(key).status !== 'loaded');
    return sortKeysNewestFirst([...unloadedKeys, ...storage.getUnreadKeys()]);
  }

  /** Records a failure in the partition's `status` instead of rejecting. */
  async loadPartition(key: string): Promise<void> {
    const { adapters, table, storage, dataLossSignal } = this.dependencies;
    const partition = table.getPartition(key);
    if (partition.status === 'loaded' && !storage.getUnreadKeys().includes(key)) return;

    const reads = await storage.readCopies(key);
    const result = reconcileCopies(key, reads, adapters.getNowMs());
    if ('failure' in result) {
      partition.status = result.failure;
      return;
    }
    const loadedRecords = result.records.filter((record) => this.indexIfNewest(key, record));
    const newerEntries = dropSupersededEntries(result.metadata.newerEntries, (id) =>
      table.index.getRecord(id),
    );
    partition.status = 'loaded';
    partition.metadata = { ...result.metadata, newerEntries };
    partition.needsRepair = result.needsRepair;
    partition.corruptTexts = result.corruptTexts;
    if (result.needsRepair) {
      partition.isDirty = true;
      dataLossSignal.raise();
    } else {
      storage.repairReplica(key, reads);
    }
    this.onRecordsLoaded(loadedRecords);
  }

  /** An interrupted move leaves one id in two partitions. Returns false for the losing version. */
  private indexIfNewest(key: string, record: LogRecord): boolean {
    const { table } = this.dependencies;
    const indexedVersion = table.index.getRecord(record.id);
    if (!indexedVersion || compareVersions(record, indexedVersion) > 0) {
      table.putRecord(key, record);
      return true;
    }
    if (table.index.getKey(record.id) !== key) table.markStaleVersion(key, record.id);
    return false;
  }
}
