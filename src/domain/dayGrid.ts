import { range } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import type { Period } from './period';
import { TIMINGS, type Reading } from './reading';
import { getDayStartMs, groupByLocalDay, type DayGroup, type TimeRange } from './timeline';

const MAX_UNFOLDED_DAY_COUNT = 3;

export interface GridDay {
  type: 'day';
  dayStartMs: number;
  /** The readings of each timing, in the order of `TIMINGS`, earliest first. */
  cells: Reading[][];
}

/** Consecutive days without readings, folded into one row. */
export interface GridGap {
  type: 'gap';
  range: TimeRange;
  dayCount: number;
}

export type GridRow = GridDay | GridGap;

function createDayRow({ dayStartMs, readings }: DayGroup): GridDay {
  const cells = TIMINGS.map((timing) =>
    readings.filter((reading) => reading.timing === timing).reverse(),
  );
  return { type: 'day', dayStartMs, cells };
}

function createGapRows(gap: TimeRange): GridRow[] {
  // Rounding absorbs a daylight-saving change.
  const dayCount = Math.round((gap.endMs - gap.startMs) / millisecondsInDay);
  if (dayCount > MAX_UNFOLDED_DAY_COUNT) return [{ type: 'gap', range: gap, dayCount }];
  return range(dayCount).map((dayIndex) =>
    createDayRow({ dayStartMs: getDayStartMs(gap.endMs, -1 - dayIndex), readings: [] }),
  );
}

/** Returns rows that cover every day of `period`, newest first. */
export function buildDayGrid(period: Period): GridRow[] {
  const rows: GridRow[] = [];
  let endMs = period.range.endMs;
  for (const day of groupByLocalDay(period.readings)) {
    const startMs = getDayStartMs(day.dayStartMs, 1);
    rows.push(...createGapRows({ startMs, endMs }), createDayRow(day));
    endMs = day.dayStartMs;
  }
  return [...rows, ...createGapRows({ startMs: period.range.startMs, endMs })];
}
