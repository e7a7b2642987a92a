import type { LoadFailure, LogbookState, MissingMonth } from './logbookState';
import { getMonthRange } from './partitionKeys';
import { getLoadFailure, type PartitionState } from './partitionTable';

type StorageProblems = Omit<LogbookState, 'loadPhase' | 'timeline'>;

function findFailure(partition: PartitionState): LoadFailure | undefined {
  const hasNewerReadings = partition.metadata.newerEntries.some((entry) => !entry.deleted);
  return getLoadFailure(partition) ?? (hasNewerReadings ? 'newerVersion' : undefined);
}

/** A month with two problems has an entry for each. */
function toMissingMonths(partition: PartitionState): MissingMonth[] {
  const reasons = [findFailure(partition), partition.metadata.loss && ('corrupt' as const)];
  return reasons.flatMap((reason) => {
    const range = reason && getMonthRange(partition.key);
    return range ? { ...range, reason } : [];
  });
}

export function summarizeProblems(
  partitions: readonly PartitionState[],
  hasKeyListingFailed: boolean,
): StorageProblems {
  const failures = new Set(partitions.map(findFailure));
  if (hasKeyListingFailed) failures.add('unreadable');
  const losses = partitions.flatMap(({ metadata }) => metadata.loss ?? []);
  return {
    loadFailure: (['unreadable', 'newerVersion'] as const).find((failure) => failures.has(failure)),
    missingMonths: partitions
      .flatMap(toMissingMonths)
      .sort((left, right) => left.startMs - right.startMs),
    hasKeyListingFailed,
    hasCorruptData: losses.length > 0,
    isCorruptionNoticePending: losses.some((loss) => loss.isNoticePending),
  };
}
