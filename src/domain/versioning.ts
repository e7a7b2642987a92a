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

/** Like `compareVersions`, without the tie-break on content. */
export function compareRecency(left: LogRecord, right: LogRecord): number {
  return (
    Date.parse(left.updatedAt) - Date.parse(right.updatedAt) ||
    getDeletionRank(left) - getDeletionRank(right)
  );
}

/**
 * Orders two versions of one id: positive when `left` wins, negative when `right` wins. It ignores
 * `syncState` and every field added after release 1.0. That release strips such fields, so a copy
 * that won by having them would be uploaded again after each of its compactions.
 */
export function compareVersions(left: LogRecord, right: LogRecord): number {
  return compareRecency(left, right) || compareContent(left, right);
}

function addMissingFields(target: LogRecord, source: LogRecord): LogRecord {
  const targetFields: Record<string, unknown> = target;
  const missingEntries = Object.entries(source).filter(
    ([name, value]) => value !== undefined && targetFields[name] === undefined,
  );
  return missingEntries.length > 0 ? { ...target, ...Object.fromEntries(missingEntries) } : target;
}

/** An edit on release 1.0 drops the offset, which still holds while `takenAt` is unchanged. */
function inheritUtcOffset(winner: LogRecord, loser: LogRecord): LogRecord {
  if (isPurged(winner) || isPurged(loser) || winner.takenAt !== loser.takenAt) return winner;
  if (winner.utcOffsetMinutes !== undefined || loser.utcOffsetMinutes === undefined) return winner;
  return { ...winner, utcOffsetMinutes: loser.utcOffsetMinutes };
}

/**
 * Returns the winning version, with the fields that an older release stripped from it. The result
 * is `current` itself when `incoming` adds nothing.
 */
export function mergeVersions(current: LogRecord, incoming: LogRecord): LogRecord {
  const order = compareVersions(current, incoming);
  if (order === 0) return addMissingFields(current, incoming);
  return order > 0 ? inheritUtcOffset(current, incoming) : inheritUtcOffset(incoming, current);
}
