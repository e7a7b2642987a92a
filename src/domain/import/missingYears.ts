import { greatest, group, pairs, range, sum } from 'd3-array';
import { getDayStartMs } from '../timeline';
import { LEAP_YEAR, toLocalNoonMs, type CalendarDate } from './cells/dateText';
import { getMedian } from './quantile';
import { requireAnswer, type Answers } from './questions';

export interface YearlessDate {
  date: CalendarDate;
  /** The year in a title or sheet name above the row. */
  titleYear: number | undefined;
}

const OFFERED_YEAR_COUNT = 12;
// A smaller step against the file's direction is a row out of order, not New Year.
const MIN_ROLLOVER_MONTHS = 6;

/** Returns 1 when most rows go forward in time, and -1 when the newest comes first. */
function getDirection(dates: CalendarDate[]): number {
  const steps = pairs(dates, (previous, next) => {
    const monthStep = next.month - previous.month;
    const isRollover = Math.abs(monthStep) > MIN_ROLLOVER_MONTHS;
    return Math.sign(isRollover ? -monthStep : monthStep || next.day - previous.day);
  });
  return sum(steps) < 0 ? -1 : 1;
}

/** Returns each date's year relative to the first, by counting New Years in the file's order. */
function getYearOffsets(dates: CalendarDate[]): number[] {
  const direction = getDirection(dates);
  // The median of three hides a single mistyped month.
  const months = dates.map(
    ({ month }, index) =>
      getMedian([dates[index - 1]?.month ?? month, month, dates[index + 1]?.month ?? month]) ??
      month,
  );
  let offset = 0;
  return months.map((month, index) => {
    const step = (month - (months[index - 1] ?? month)) * direction;
    if (step <= -MIN_ROLLOVER_MONTHS) offset += direction;
    return offset;
  });
}

/** Titles settle the year only if no run of rows under one year crosses New Year. */
function areTitlesSufficient(items: readonly YearlessDate[]): boolean {
  return Array.from(group(items, (item) => item.titleYear)).every(
    ([titleYear, titledItems]) =>
      titleYear !== undefined &&
      getYearOffsets(titledItems.map(({ date }) => date)).every((offset) => offset === 0),
  );
}

/** Returns a year for each item. It asks for the year of the newest one. */
export function resolveMissingYears(
  items: readonly YearlessDate[],
  answers: Answers,
  nowMs: number,
): (number | undefined)[] {
  if (areTitlesSufficient(items)) return items.map(({ titleYear }) => titleYear);
  const offsets = getYearOffsets(items.map(({ date }) => date));
  const dates = items.map(({ date }, index) => ({
    ...date,
    year: LEAP_YEAR + (offsets[index] ?? 0),
  }));
  const newestDate = greatest(dates, toLocalNoonMs);
  if (!newestDate) return [];

  const currentYear = new Date(nowMs).getFullYear();
  const isAhead = toLocalNoonMs({ ...newestDate, year: currentYear }) >= getDayStartMs(nowMs, 1);
  const latestYear = isAhead ? currentYear - 1 : currentYear;
  const newestYear = requireAnswer(answers, {
    id: 'year',
    kind: 'year',
    date: { ...newestDate, year: undefined },
    options: range(latestYear, latestYear - OFFERED_YEAR_COUNT, -1),
  });
  return dates.map(({ year }) => newestYear + year - newestDate.year);
}
