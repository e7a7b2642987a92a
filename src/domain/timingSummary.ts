import { extent, group } from 'd3-array';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { getOriginTime } from './originTime';
import type { Period } from './period';
import { getTakenAtMs, TIMINGS, type Reading, type Timing } from './reading';
import { getAverageMgdl } from './statistics';
import { getTimeOfDay } from './timeInput';
import { getDayStartMs, selectRange, type Timeline, type TimeRange } from './timeline';
import { isMealTiming, type MealTiming } from './timingGuess';

// More columns than these do not fit the page.
const MAX_WEEK_COUNT = 6;
const MAX_MONTH_COUNT = 7;

const DAY_PARTS = ['morning', 'midday', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** The hour at which each part starts. The evening lasts until the next morning. */
const DAY_PART_START_HOURS: Record<MealTiming, Record<DayPart, number>> = {
  BeforeMeal: { morning: 4, midday: 11, evening: 16 },
  AfterMeal: { morning: 4, midday: 12, evening: 17 },
};

export type IntervalUnit = 'week' | 'month' | 'quarter';

/** The values are unrounded, and undefined where there are no readings. */
export interface TimingRow {
  timing: Timing;
  /** Undefined in the row that covers the whole day. */
  dayPart?: DayPart;
  count: number;
  lowestMgdl: number | undefined;
  highestMgdl: number | undefined;
  averageMgdl: number | undefined;
  intervalAveragesMgdl: (number | undefined)[];
}

interface Intervals {
  intervalUnit: IntervalUnit;
  /** Oldest first, clipped to the period. */
  intervals: TimeRange[];
}

export interface TimingSummary extends Intervals {
  rows: TimingRow[];
}

/** `getStartMs` maps the last instant of an interval to its first. */
function splitRange(
  { startMs, endMs }: TimeRange,
  getStartMs: (lastMs: number) => number,
): TimeRange[] {
  const lastStartMs = getStartMs(endMs - 1);
  if (lastStartMs <= startMs) return [{ startMs, endMs }];
  return [
    ...splitRange({ startMs, endMs: lastStartMs }, getStartMs),
    { startMs: lastStartMs, endMs },
  ];
}

/** Weeks count back from today, so that the newest is whole. */
function chooseIntervals(period: Period): Intervals {
  const weeks = splitRange(period.range, (lastMs) => getDayStartMs(lastMs, -6));
  // The average of a single week would repeat that of the period.
  if (weeks.length === 1) return { intervalUnit: 'week', intervals: [] };
  if (weeks.length <= MAX_WEEK_COUNT) return { intervalUnit: 'week', intervals: weeks };
  const months = splitRange(period.range, (lastMs) => startOfMonth(lastMs).getTime());
  if (months.length <= MAX_MONTH_COUNT) return { intervalUnit: 'month', intervals: months };
  const quarters = splitRange(period.range, (lastMs) => startOfQuarter(lastMs).getTime());
  return { intervalUnit: 'quarter', intervals: quarters };
}

/** Uses the clock where the reading was taken: breakfast abroad is still in the morning. */
function getDayPart(reading: Reading, timing: MealTiming): DayPart {
  const { hour } = getOriginTime(reading)?.time ?? getTimeOfDay(getTakenAtMs(reading));
  const { morning, midday, evening } = DAY_PART_START_HOURS[timing];
  if (hour < morning || hour >= evening) return 'evening';
  return hour < midday ? 'morning' : 'midday';
}

function summarizeReadings(timing: Timing, readings: Timeline, intervals: TimeRange[]): TimingRow {
  const [lowestMgdl, highestMgdl] = extent(readings, (reading) => reading.valueMgdl);
  return {
    timing,
    count: readings.length,
    lowestMgdl,
    highestMgdl,
    averageMgdl: getAverageMgdl(readings),
    intervalAveragesMgdl: intervals.map((interval) =>
      getAverageMgdl(selectRange(readings, interval)),
    ),
  };
}

/** Returns no rows unless `readings` fall in several parts of the day. */
function summarizeDayParts(
  timing: Timing,
  readings: Timeline,
  intervals: TimeRange[],
): TimingRow[] {
  if (!isMealTiming(timing)) return [];
  const readingsByDayPart = group(readings, (reading) => getDayPart(reading, timing));
  if (readingsByDayPart.size < 2) return [];
  return DAY_PARTS.flatMap((dayPart) => {
    const partReadings = readingsByDayPart.get(dayPart);
    return partReadings ? { ...summarizeReadings(timing, partReadings, intervals), dayPart } : [];
  });
}

export function summarizeTimings(period: Period): TimingSummary {
  const { intervalUnit, intervals } = chooseIntervals(period);
  const rows = TIMINGS.flatMap((timing) => {
    const readings = period.readings.filter((reading) => reading.timing === timing);
    return [
      summarizeReadings(timing, readings, intervals),
      ...summarizeDayParts(timing, readings, intervals),
    ];
  });
  return { intervalUnit, intervals, rows };
}
