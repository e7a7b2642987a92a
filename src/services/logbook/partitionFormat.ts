import { getTakenAtMs, isPurged, toTimestamp, type LogRecord } from '../../domain/reading';
import { parseRecordList } from '../recordList';
import { serializeVersionedJson, STORAGE_KEYS, StorageError } from '../storage';

const PURGED_SHARD_COUNT = 16;
// Android accepts a larger value but cannot read it back through its 2 MB cursor window.
const MAX_PARTITION_BYTES = 1_900_000;

export interface ParsedPartition {
  status: 'valid' | 'corrupt' | 'newerVersion';
  records: LogRecord[];
}

/** Months are UTC, so that travel never moves a record to another key. */
export function getMonthKey(epochMs: number): string {
  return STORAGE_KEYS.partitionPrefix + toTimestamp(epochMs).slice(0, 'YYYY-MM'.length);
}

/** Year 0000 sorts these keys before every month, so they load last. */
function getPurgedShardKey(id: string): string {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return `${STORAGE_KEYS.partitionPrefix}0000-purged-${checksum % PURGED_SHARD_COUNT}`;
}

/** A purged record replaces its reading in place, so purging needs no free space. */
export function getPartitionKey(record: LogRecord, currentKey: string | undefined): string {
  if (isPurged(record)) return currentKey ?? getPurgedShardKey(record.id);
  return getMonthKey(getTakenAtMs(record));
}

export function serializePartition(records: LogRecord[]): string {
  const json = serializeVersionedJson({ records });
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_PARTITION_BYTES) {
    const message = `Partition size ${byteCount} exceeds ${MAX_PARTITION_BYTES} bytes`;
    throw new StorageError('capacityExceeded', message);
  }
  return json;
}

/** Returns every valid record of the partition, even when other records are corrupt. */
export function parsePartition(key: string, json: string): ParsedPartition {
  const list = parseRecordList(json);
  if (list.status === 'newerVersion') return { status: 'newerVersion', records: [] };
  const records = list.records.filter((record) => getPartitionKey(record, key) === key);
  const entryCount = list.records.length + list.invalidEntries.length;
  const isValid = list.status === 'current' && records.length === entryCount;
  return { status: isValid ? 'valid' : 'corrupt', records };
}
