import { isPurged, type LogRecord } from '../../domain/reading';
import { compareRecency, compareVersions, mergeVersions } from '../../domain/versioning';

/** Drops each of `records` that matches, in all but its id, a reading that only `reference` has. */
function dropCorruptIds(
  records: readonly LogRecord[],
  reference: readonly LogRecord[],
): LogRecord[] {
  const ids = new Set(records.map(({ id }) => id));
  const referenceIds = new Set(reference.map(({ id }) => id));
  const unmatchedReadings = reference.filter((record) => !ids.has(record.id) && !isPurged(record));
  return records.filter(
    (record) =>
      referenceIds.has(record.id) ||
      unmatchedReadings.every((reading) => compareVersions(reading, record) !== 0),
  );
}

/**
 * Returns the union of both copies, starting with `primaryRecords` in their order. Different
 * content under one timestamp is corruption, and the replica's checksum tells which copy has it.
 */
export function mergeCopyRecords(
  primaryRecords: readonly LogRecord[],
  replicaRecords: readonly LogRecord[],
  { isReplicaVerified }: { isReplicaVerified: boolean },
): LogRecord[] {
  const [primaryVersions, replicaVersions] = isReplicaVerified
    ? [dropCorruptIds(primaryRecords, replicaRecords), replicaRecords]
    : [primaryRecords, dropCorruptIds(replicaRecords, primaryRecords)];
  const recordsById = new Map(primaryVersions.map((record) => [record.id, record]));
  for (const replica of replicaVersions) {
    const primary = recordsById.get(replica.id) ?? replica;
    const hasCorruptContent =
      compareRecency(primary, replica) === 0 && compareVersions(primary, replica) !== 0;
    if (!hasCorruptContent) recordsById.set(replica.id, mergeVersions(primary, replica));
    else if (isReplicaVerified) recordsById.set(replica.id, replica);
  }
  return Array.from(recordsById.values());
}
