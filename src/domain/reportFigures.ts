import { sort } from 'd3-array';
import { isLow } from './category';
import { buildDayGrid, type GridRow } from './dayGrid';
import type { Period } from './period';
import type { Reading } from './reading';
import { countCategories, getAverageMgdl, type CategoryCounts } from './statistics';
import { summarizeTimings, type TimingSummary } from './timingSummary';

export interface ReportFigures {
  averageMgdl: number | undefined;
  /** The local days that have at least one reading. */
  coveredDayCount: number;
  categoryCounts: CategoryCounts;
  timingSummary: TimingSummary;
  /** Lowest first. Among equal values, newest first. */
  lows: Reading[];
  gridRows: GridRow[];
}

export function computeReportFigures(period: Period): ReportFigures {
  const { readings } = period;
  const gridRows = buildDayGrid(period);
  const coveredDays = gridRows.filter(
    (row) => row.type === 'day' && row.cells.some((cell) => cell.length > 0),
  );
  const lows = readings.filter((reading) => isLow(reading.valueMgdl));
  return {
    averageMgdl: getAverageMgdl(readings),
    coveredDayCount: coveredDays.length,
    categoryCounts: countCategories(readings),
    timingSummary: summarizeTimings(period),
    lows: sort(lows, (reading) => reading.valueMgdl),
    gridRows,
  };
}
