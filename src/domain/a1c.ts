import { sum } from 'd3-array';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Period } from './period';
import { getAverageMgdl } from './statistics';
import { getDayStartMs, getRecentDaysRange, groupByLocalDay, type DayGroup } from './timeline';
import { roundHalfUp } from './units';

export const MIN_A1C_READING_COUNT = 10;
export const MIN_A1C_DISTINCT_DAY_COUNT = 7;
export const MIN_A1C_SPAN_DAY_COUNT = 14;

/** The fewest further readings that give an estimate on the earliest possible day. */
export interface A1cShortfall {
  readingCount: number;
  /** How many days without a reading so far must get one. */
  dayCount: number;
  /** False when today has a reading, so that the first further day is tomorrow. */
  startsToday: boolean;
  lastDayStartMs: number;
}

type A1cEstimate =
  | { status: 'estimated'; percent: number; mmolPerMol: number }
  | { status: 'rangeTooShort' }
  | { status: 'insufficientData'; shortfall: A1cShortfall };

/** Both ends are counted. */
function hasMinimumSpan(firstDayStartMs: number, lastDayStartMs: number): boolean {
  return differenceInCalendarDays(lastDayStartMs, firstDayStartMs) + 1 >= MIN_A1C_SPAN_DAY_COUNT;
}

/** A span that is too short takes one further day, at its end. `days` is newest first. */
function countMissingDays(days: DayGroup[]): number {
  const newest = days[0];
  const oldest = days.at(-1);
  const isSpanMet = newest && oldest && hasMinimumSpan(oldest.dayStartMs, newest.dayStartMs);
  return Math.max(MIN_A1C_DISTINCT_DAY_COUNT - days.length, isSpanMet ? 0 : 1);
}

function countMissingReadings(days: DayGroup[]): number {
  const readingCount = sum(days, (day) => day.readings.length);
  return Math.max(MIN_A1C_READING_COUNT - readingCount, countMissingDays(days));
}

/** Advances the range a day at a time, because old readings leave it while new ones are logged. */
function findShortfall(period: Period, days: DayGroup[]): A1cShortfall {
  const todayStartMs = getDayStartMs(period.range.endMs - 1);
  const startsToday = days[0]?.dayStartMs !== todayStartMs;
  // Ends within MIN_A1C_SPAN_DAY_COUNT iterations, when the further days alone are sufficient.
  for (let dayOffset = 0; ; dayOffset += 1) {
    const lastDayStartMs = getDayStartMs(todayStartMs, dayOffset);
    const { startMs } = getRecentDaysRange(period.dayCount, lastDayStartMs);
    const retainedDays = days.filter((day) => day.dayStartMs >= startMs);
    const firstDayStartMs = retainedDays.at(-1)?.dayStartMs ?? todayStartMs;
    const availableDayCount = startsToday ? dayOffset + 1 : dayOffset;
    const dayCount = countMissingDays(retainedDays);
    if (dayCount <= availableDayCount && hasMinimumSpan(firstDayStartMs, lastDayStartMs)) {
      const readingCount = countMissingReadings(retainedDays);
      return { readingCount, dayCount, startsToday, lastDayStartMs };
    }
  }
}

/** `period` must end today and include every timing: a fasting-only mean understates A1C. */
export function estimateA1c(period: Period): A1cEstimate {
  if (period.dayCount < MIN_A1C_SPAN_DAY_COUNT) return { status: 'rangeTooShort' };
  const days = groupByLocalDay(period.readings);
  const averageMgdl = getAverageMgdl(period.readings);
  if (averageMgdl === undefined || countMissingReadings(days) > 0) {
    return { status: 'insufficientData', shortfall: findShortfall(period, days) };
  }
  const percent = (averageMgdl + 46.7) / 28.7;
  return {
    status: 'estimated',
    percent: roundHalfUp(percent, 1),
    mmolPerMol: roundHalfUp((percent - 2.15) * 10.929, 0),
  };
}
