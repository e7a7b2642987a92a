import { millisecondsInDay } from 'date-fns/constants';
import { isPurged, toTimestamp, type LogRecord, type PurgedRecord, type Reading } from './reading';

const TOMBSTONE_RETENTION_MS = 30 * millisecondsInDay;

/** Returns a timestamp that supersedes `previous` even when this device's clock is behind. */
export function getNextTimestamp(previous: LogRecord, nowMs: number): string {
  return toTimestamp(Math.max(nowMs, Date.parse(previous.updatedAt) + 1));
}

export function toTombstone(reading: Reading, nowMs: number): Reading {
  const updatedAt = getNextTimestamp(reading, nowMs);
  return { ...reading, note: undefined, deleted: true, updatedAt, syncState: 'local' };
}

export function toPurgedRecord(id: string, updatedAt: string): PurgedRecord {
  return { id, updatedAt, syncState: 'local', purged: true };
}

export function isExpiredTombstone(record: LogRecord, nowMs: number): boolean {
  if (isPurged(record) || !record.deleted) return false;
  return nowMs - Date.parse(record.updatedAt) >= TOMBSTONE_RETENTION_MS;
}

function getDeletionRank(record: LogRecord): number {
  if (isPurged(record)) return 2;
  return record.deleted ? 1 : 0;
}

function serializeContent(record: LogRecord): string {
  if (isPurged(record)) return '';
  const { valueMgdl, takenAt, timing, note, source, createdAt } = record;
  return JSON.stringify([valueMgdl, takenAt, timing, note, source, createdAt]);
}

function compareContent(left: LogRecord, right: LogRecord): number {
  const leftContent = serializeContent(left);
  const rightContent = serializeContent(right);
  if (leftContent === rightContent) return 0;
  // Code-unit order is the same on every device; localeCompare is not.
  return leftContent > rightContent ? 1 : -1;
}

/**
 * Orders two versions of one id: positive when `left` wins, negative when `right` wins, and zero
 * when they differ in `syncState` at most.
 */
export function compareVersions(left: LogRecord, right: LogRecord): number {
  return (
    Date.parse(left.updatedAt) - Date.parse(right.updatedAt) ||
    getDeletionRank(left) - getDeletionRank(right) ||
    compareContent(left, right)
  );
}
