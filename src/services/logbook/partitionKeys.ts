import { millisecondsInDay } from 'date-fns/constants';
import { toTimestamp } from '../../domain/reading';
import type { TimeRange } from '../../domain/timeline';
import { STORAGE_KEYS } from '../storage';

// Covers Home's 7 local days in any time zone.
const RECENT_WINDOW_MS = 8 * millisecondsInDay;
const MONTH_KEY_PATTERN = /:(\d{4})-(\d{2})$/;

export function isPartitionKey(key: string): boolean {
  return key.startsWith(STORAGE_KEYS.partitionPrefix);
}

/** Months are UTC, so that travel never moves a record to another key. */
export function getMonthKey(epochMs: number): string {
  return STORAGE_KEYS.partitionPrefix + toTimestamp(epochMs).slice(0, 'YYYY-MM'.length);
}

/** Year 0000 sorts these keys before every month, so they load last. */
export function getPurgedShardKey(shardIndex: number): string {
  return `${STORAGE_KEYS.partitionPrefix}0000-purged-${shardIndex}`;
}

/** Returns undefined for a key that is not a month. */
export function getMonthRange(key: string): TimeRange | undefined {
  const match = MONTH_KEY_PATTERN.exec(key);
  if (!match) return undefined;
  const year = Number(match[1]);
  const monthIndex = Number(match[2]) - 1;
  return { startMs: Date.UTC(year, monthIndex), endMs: Date.UTC(year, monthIndex + 1) };
}

export function isRecentKey(key: string, nowMs: number): boolean {
  return key >= getMonthKey(nowMs - RECENT_WINDOW_MS);
}

export function sortKeysNewestFirst(keys: Iterable<string>): string[] {
  return Array.from(new Set(keys)).sort().reverse();
}
