import * as v from 'valibot';
import {
  getTakenAtMs,
  isLive,
  isPurged,
  type LogRecord,
  type NewerEntry,
} from '../../domain/reading';
import { classifyEntries, parseRecordList } from '../recordList';
import { serializeVersionedJson, StorageError } from '../storage';
import { monthLossSchema, type MonthLoss } from './monthLoss';
import { getMonthRange } from './partitionKeys';
import { salvageEntries } from './salvage';

const PARTITION_FORMAT_VERSION = 1;
// Android accepts a larger value but cannot read it back through its 2 MB cursor window.
const MAX_BYTES_AFTER_UPDATE = 2_000_000;
// The difference lets the records of a full month be edited, deleted and marked as synced.
const MAX_BYTES_AFTER_INSERT = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const READING_COUNT_PATTERN = /"readingCount":(\d+),/;

/** What a partition stores besides its records. */
export interface PartitionMetadata {
  newerEntries: readonly NewerEntry[];
  loss: MonthLoss | undefined;
  unknownFields: Record<string, unknown>;
}

export interface PartitionContent {
  records: readonly LogRecord[];
  metadata: PartitionMetadata;
}

export interface ParsedPartition extends PartitionContent {
  status: 'valid' | 'corrupt' | 'newerVersion';
  /** The number of live readings that was written. Release 1.0 did not store it. */
  declaredCount: number | undefined;
}

export const EMPTY_METADATA: PartitionMetadata = {
  newerEntries: [],
  loss: undefined,
  unknownFields: {},
};

export function countReadings({ records, metadata }: PartitionContent): number {
  const liveNewerEntries = metadata.newerEntries.filter((entry) => !entry.deleted);
  return records.filter(isLive).length + liveNewerEntries.length;
}

export function serializePartition(content: PartitionContent): string {
  const { newerEntries, loss, unknownFields } = content.metadata;
  // An unknown field may derive from the readings, so it must not outlive them.
  const isFullyPurged = newerEntries.length === 0 && content.records.every(isPurged);
  const document = {
    // Before `records`, so that a truncated value still says how much it lost.
    readingCount: countReadings(content),
    loss,
    ...(isFullyPurged ? {} : unknownFields),
    records: [...content.records, ...newerEntries],
  };
  return serializeVersionedJson(document, PARTITION_FORMAT_VERSION);
}

export function assertWithinCapacity(
  json: string,
  { insertsRecords }: { insertsRecords: boolean },
): void {
  const maxByteCount = insertsRecords ? MAX_BYTES_AFTER_INSERT : MAX_BYTES_AFTER_UPDATE;
  if (json.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) return;
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > maxByteCount) {
    const message = `Partition size ${byteCount} exceeds ${maxByteCount} bytes`;
    throw new StorageError('capacityExceeded', message);
  }
}

function selectRecordsOfPartition(key: string, records: readonly LogRecord[]): LogRecord[] {
  const range = getMonthRange(key);
  return records.filter((record) => {
    if (isPurged(record)) return true;
    const takenAtMs = getTakenAtMs(record);
    return range !== undefined && takenAtMs >= range.startMs && takenAtMs < range.endMs;
  });
}

function salvagePartition(key: string, text: string): ParsedPartition {
  const { records, newerEntries } = classifyEntries(salvageEntries(text));
  const countMatch = READING_COUNT_PATTERN.exec(text);
  // The declared count excludes an earlier loss, so with one the total is unknown.
  const isCountComplete = countMatch !== null && !text.includes('"loss":');
  return {
    status: 'corrupt',
    records: selectRecordsOfPartition(key, records),
    metadata: { ...EMPTY_METADATA, newerEntries },
    declaredCount: isCountComplete ? Number(countMatch[1]) : undefined,
  };
}

/** Returns every valid record of the partition, even when the rest is corrupt or truncated. */
export function parsePartition(key: string, json: string): ParsedPartition {
  const list = parseRecordList(json, PARTITION_FORMAT_VERSION);
  if (list.status === 'malformed') return salvagePartition(key, json);

  const { readingCount, loss, ...unknownFields } = list.otherFields;
  const declaredCount = typeof readingCount === 'number' ? readingCount : undefined;
  const content: PartitionContent = {
    records: selectRecordsOfPartition(key, list.records),
    metadata: {
      newerEntries: list.newerEntries,
      loss: v.is(monthLossSchema, loss) ? loss : undefined,
      unknownFields,
    },
  };
  if (list.status === 'newerVersion') return { ...content, status: list.status, declaredCount };

  const invalidCount = list.invalidEntries.length + list.records.length - content.records.length;
  const validCount = countReadings(content);
  const isValid = invalidCount === 0 && validCount >= (declaredCount ?? 0);
  return {
    ...content,
    status: isValid ? 'valid' : 'corrupt',
    declaredCount: declaredCount ?? validCount + invalidCount,
  };
}
