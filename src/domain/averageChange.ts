import { greatest } from 'd3-array';
import { filterPeriod, selectPeriod, type Period } from './period';
import { TIMINGS, type Timing } from './reading';
import { getAverageMgdl } from './statistics';
import type { Timeline } from './timeline';
import { FRACTION_DIGITS, fromMgdl, roundHalfUp, toMgdl, type Unit } from './units';

const MIN_READING_COUNT = 5;
const MIN_DIFFERENCE: Record<Unit, number> = { mgdl: 5, mmol: 0.3 };

export type ChangeDirection = 'lower' | 'same' | 'higher';

/** One timing's average, compared with that of the equally long period before. */
export interface AverageChange {
  timing: Timing;
  dayCount: number;
  readingCount: number;
  averageMgdl: number;
  direction: ChangeDirection;
  /** The absolute difference of the two averages as displayed, converted back to mg/dL. */
  differenceMgdl: number;
}

function getComparableAverageMgdl(readings: Timeline): number | undefined {
  return readings.length >= MIN_READING_COUNT ? getAverageMgdl(readings) : undefined;
}

function compareTiming(
  period: Period,
  previousPeriod: Period,
  timing: Timing,
  unit: Unit,
): AverageChange | undefined {
  const { readings, dayCount } = filterPeriod(period, timing);
  const averageMgdl = getComparableAverageMgdl(readings);
  const previousMgdl = getComparableAverageMgdl(filterPeriod(previousPeriod, timing).readings);
  if (averageMgdl === undefined || previousMgdl === undefined) return undefined;

  const signedDifference = fromMgdl(averageMgdl, unit) - fromMgdl(previousMgdl, unit);
  const difference = roundHalfUp(Math.abs(signedDifference), FRACTION_DIGITS[unit]);
  const direction = signedDifference < 0 ? 'lower' : 'higher';
  return {
    timing,
    dayCount,
    readingCount: readings.length,
    averageMgdl,
    direction: difference < MIN_DIFFERENCE[unit] ? 'same' : direction,
    differenceMgdl: toMgdl(difference, unit),
  };
}

/**
 * Of the timings in `period` that can be compared, uses Fasting, or else the one with most readings.
 * An average of all timings would move when only the habit of testing changes.
 */
export function findAverageChange(
  timeline: Timeline,
  period: Period,
  unit: Unit,
): AverageChange | undefined {
  const previousPeriod = selectPeriod(timeline, period.dayCount, period.range.startMs - 1);
  const changes = TIMINGS.flatMap(
    (timing) => compareTiming(period, previousPeriod, timing, unit) ?? [],
  );
  return (
    changes.find(({ timing }) => timing === 'Fasting') ??
    greatest(changes, ({ readingCount }) => readingCount)
  );
}
