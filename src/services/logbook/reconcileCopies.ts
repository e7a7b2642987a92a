import type { CopyRead } from './copyReader';
import type { LoadFailure } from './logbookState';
import { mergeCopyRecords } from './mergeCopyRecords';
import { createMonthLoss } from './monthLoss';
import {
  countReadings,
  EMPTY_METADATA,
  parsePartition,
  type ParsedPartition,
  type PartitionContent,
} from './partitionFormat';
import { getMonthRange } from './partitionKeys';
import { computeChecksum } from './replicaChecksum';

interface Copy extends Omit<ParsedPartition, 'status'> {
  status: ParsedPartition['status'] | Exclude<CopyRead['status'], 'found'>;
  json: string;
  checksum?: string;
}

interface ReconciledPartition extends PartitionContent {
  /** True when the primary copy is corrupt or lacks something that the replica holds. */
  needsRepair: boolean;
  /** The text of the corrupt copies, if readings were lost with it. */
  corruptTexts: string[];
}

function parseCopy(key: string, read: CopyRead): Copy {
  if (read.status === 'found') return { ...read, ...parsePartition(key, read.json) };
  return { ...read, json: '', records: [], metadata: EMPTY_METADATA, declaredCount: undefined };
}

function findLoadFailure(primary: Copy, replica: Copy): LoadFailure | undefined {
  if (primary.status === 'newerVersion') return 'newerVersion';
  if (primary.status === 'valid' || replica.status === 'valid') return undefined;
  if (replica.status === 'newerVersion' || replica.status === 'unreadable') return replica.status;
  // An unlisted replica is no failure, so that a broken file system cannot block a new month.
  return primary.status === 'unreadable' || primary.status === 'unlisted'
    ? 'unreadable'
    : undefined;
}

function mergeContent(primary: Copy, replica: Copy): PartitionContent {
  const isReplicaVerified = replica.checksum === computeChecksum(replica.json);
  const newerEntries = [...replica.metadata.newerEntries, ...primary.metadata.newerEntries];
  return {
    records: mergeCopyRecords(primary.records, replica.records, { isReplicaVerified }),
    metadata: {
      newerEntries: Array.from(new Map(newerEntries.map((entry) => [entry.id, entry])).values()),
      loss:
        primary.status === 'valid'
          ? primary.metadata.loss
          : (primary.metadata.loss ?? replica.metadata.loss),
      unknownFields: { ...replica.metadata.unknownFields, ...primary.metadata.unknownFields },
    },
  };
}

function isPrimaryIncomplete(primary: Copy, replica: Copy, merged: PartitionContent): boolean {
  if (primary.status === 'absent')
    return replica.status === 'valid' || replica.status === 'corrupt';
  if (primary.status !== 'valid') return primary.status === 'corrupt';
  return merged.records.some((record, index) => record !== primary.records[index]);
}

/** Returns null when the number is unknown. */
function countMissingReadings(
  primary: Copy,
  replica: Copy,
  merged: PartitionContent,
): number | null {
  const hasCorruptCopy = primary.status === 'corrupt' || replica.status === 'corrupt';
  if (primary.status === 'valid' || !hasCorruptCopy) return 0;
  const declaredCount = primary.declaredCount ?? replica.declaredCount;
  return declaredCount === undefined ? null : Math.max(0, declaredCount - countReadings(merged));
}

/** Combines both copies of a partition record by record, so that each fills the other's gaps. */
export function reconcileCopies(
  key: string,
  reads: { primary: CopyRead; replica: CopyRead },
  nowMs: number,
): ReconciledPartition | { failure: LoadFailure } {
  const primary = parseCopy(key, reads.primary);
  const isIdentical = reads.replica.status === 'found' && reads.replica.json === primary.json;
  if (primary.status === 'valid' && isIdentical) {
    return {
      records: primary.records,
      metadata: primary.metadata,
      needsRepair: false,
      corruptTexts: [],
    };
  }
  const replica = parseCopy(key, reads.replica);
  const failure = findLoadFailure(primary, replica);
  if (failure) return { failure };

  const merged = mergeContent(primary, replica);
  const missingCount = countMissingReadings(primary, replica, merged);
  // A shard of purged records holds no readings to miss.
  if (missingCount === 0 || !getMonthRange(key)) {
    const needsRepair = isPrimaryIncomplete(primary, replica, merged);
    return { ...merged, needsRepair, corruptTexts: [] };
  }
  const loss = createMonthLoss(merged.metadata.loss ? null : missingCount, nowMs);
  const corruptCopies = [primary, replica].filter(
    ({ status, json }) => status === 'corrupt' && json !== '',
  );
  return {
    records: merged.records,
    metadata: { ...merged.metadata, loss },
    needsRepair: true,
    corruptTexts: Array.from(new Set(corruptCopies.map(({ json }) => json))),
  };
}
