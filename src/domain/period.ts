import { applyFilter, EMPTY_FILTER, type ReadingFilter } from './readingFilter';
import { getRecentDaysRange, selectRange, type Timeline, type TimeRange } from './timeline';

export const MIN_TREND_READING_COUNT = 3;

export type TimingFilter = ReadingFilter['timing'];

/** The readings of the last `dayCount` local days that match `timing`. */
export interface Period {
  dayCount: number;
  range: TimeRange;
  timing: TimingFilter;
  readings: Timeline;
}

export function selectPeriod(timeline: Timeline, dayCount: number, nowMs: number): Period {
  const range = getRecentDaysRange(dayCount, nowMs);
  return { dayCount, range, timing: 'Any', readings: selectRange(timeline, range) };
}

export function filterPeriod(period: Period, timing: TimingFilter): Period {
  return { ...period, timing, readings: applyFilter(period.readings, { ...EMPTY_FILTER, timing }) };
}

export function hasTrend({ readings }: Period): boolean {
  return readings.length >= MIN_TREND_READING_COUNT;
}
