import type { Reading } from '../domain/reading';
import { groupByLocalDay, type DayGroup, type Timeline } from '../domain/timeline';

/** A day header, or one row. */
export type HistoryItem = DayGroup | Reading;

export interface HistoryItems {
  items: HistoryItem[];
  headerIndices: number[];
}

export interface MonthEntry {
  year: number;
  /** The newest day of the month that has readings. */
  dayStartMs: number;
  itemIndex: number;
}

export function isDayHeader(item: HistoryItem): item is DayGroup {
  return 'dayStartMs' in item;
}

export function buildHistoryItems(timeline: Timeline): HistoryItems {
  const items: HistoryItem[] = [];
  const headerIndices: number[] = [];
  for (const day of groupByLocalDay(timeline)) {
    headerIndices.push(items.length);
    items.push(day, ...day.readings);
  }
  return { items, headerIndices };
}

/** Returns the local months that have readings, newest first. */
export function listMonths(items: readonly HistoryItem[]): MonthEntry[] {
  const entriesByMonth = new Map<number, MonthEntry>();
  items.forEach((item, itemIndex) => {
    if (!isDayHeader(item)) return;
    const date = new Date(item.dayStartMs);
    const year = date.getFullYear();
    const monthNumber = year * 12 + date.getMonth();
    if (entriesByMonth.has(monthNumber)) return;
    entriesByMonth.set(monthNumber, { year, dayStartMs: item.dayStartMs, itemIndex });
  });
  return Array.from(entriesByMonth.values());
}
