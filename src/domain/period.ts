import { greatest } from 'd3-array';
import { getTimingGroup, TIMING_GROUPS } from './category';
import { TIMINGS, type Timing } from './reading';
import { getRecentDaysRange, selectRange, type Timeline, type TimeRange } from './timeline';

export const MIN_TREND_READING_COUNT = 3;
export const DEFAULT_TREND_DAY_COUNT = 30;

export type TimingFilter = Timing | 'Any';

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
  if (timing === 'Any') return period;
  const readings = period.readings.filter((reading) => reading.timing === timing);
  return { ...period, timing, readings };
}

/** Returns one period for each timing group that has readings. */
export function splitByTimingGroup(period: Period): Period[] {
  return TIMING_GROUPS.map((group) => ({
    ...period,
    readings: period.readings.filter(({ timing }) => getTimingGroup(timing) === group),
  })).filter(({ readings }) => readings.length > 0);
}

export function hasTrend({ readings }: Period): boolean {
  return readings.length >= MIN_TREND_READING_COUNT;
}

/** A tie goes to the earlier entry of `TIMINGS`. */
export function findMostFrequentTiming(period: Period): Timing {
  return greatest(TIMINGS, (timing) => filterPeriod(period, timing).readings.length) ?? TIMINGS[0];
}
