import type { LogRecord, NewerEntry } from '../../domain/reading';
import type { LoadFailure } from './logbookState';
import { EMPTY_METADATA, type PartitionMetadata } from './partitionFormat';
import { RecordIndex } from './recordIndex';

export interface PartitionState {
  readonly key: string;
  /** A partition that failed to load is never written. */
  status: 'unloaded' | 'loaded' | LoadFailure;
  metadata: PartitionMetadata;
  /** True while the stored value may differ from the one in memory. */
  isDirty: boolean;
  /** The ids of which the stored value may hold a version that the index does not. */
  readonly staleIds: Set<string>;
  /** True until the primary copy is rewritten after a loss. */
  needsRepair: boolean;
  /** Text to quarantine before the repair overwrites it. */
  corruptTexts: string[];
}

export function getLoadFailure({ status }: PartitionState): LoadFailure | undefined {
  return status === 'unloaded' || status === 'loaded' ? undefined : status;
}

/** Drops the entries for which `getRecord` has a version that is at least as recent. */
export function dropSupersededEntries(
  entries: readonly NewerEntry[],
  getRecord: (id: string) => LogRecord | undefined,
): NewerEntry[] {
  return entries.filter((entry) => {
    const record = getRecord(entry.id);
    return !record || Date.parse(record.updatedAt) < Date.parse(entry.updatedAt);
  });
}

/** The in-memory state that the partition loader and writer share. */
export class PartitionTable {
  readonly index = new RecordIndex();
  private readonly partitionsByKey = new Map<string, PartitionState>();

  getPartition(key: string): PartitionState {
    const partition = this.partitionsByKey.get(key) ?? {
      key,
      status: 'unloaded',
      metadata: EMPTY_METADATA,
      isDirty: false,
      staleIds: new Set<string>(),
      needsRepair: false,
      corruptTexts: [],
    };
    this.partitionsByKey.set(key, partition);
    return partition;
  }

  getPartitions(): PartitionState[] {
    return Array.from(this.partitionsByKey.values());
  }

  markStaleVersion(key: string, id: string): void {
    const partition = this.getPartition(key);
    partition.isDirty = true;
    partition.staleIds.add(id);
  }

  /** Indexes `record` under `key`, and marks the partition that it leaves as dirty. */
  putRecord(key: string, record: LogRecord): void {
    const previousKey = this.index.getKey(record.id);
    if (previousKey !== undefined && previousKey !== key)
      this.markStaleVersion(previousKey, record.id);
    this.index.putRecord(key, record);
  }
}
