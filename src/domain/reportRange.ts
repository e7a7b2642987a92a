import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import * as v from 'valibot';
import { MAX_REPORT_DAY_COUNT, parseDayCount, type DayCountError } from './dayCountInput';
import { getNoonMs, isoDateSchema, type IsoDate } from './isoDate';

export const PRESET_DAY_COUNTS = [30, 90] as const;

export const reportRangeSchema = v.variant('type', [
  v.object({ type: v.literal('preset'), dayCount: v.picklist(PRESET_DAY_COUNTS) }),
  v.object({ type: v.literal('dayCount'), text: v.string() }),
  v.object({ type: v.literal('sinceDate'), date: isoDateSchema }),
  v.object({ type: v.literal('sinceLastReport') }),
]);

/** Every range ends today. */
export type ReportRange = v.InferOutput<typeof reportRangeSchema>;
export type ReportRangeError = DayCountError | 'startTooOld' | 'startInFuture' | 'noLastReport';
export type ResolvedRange =
  { dayCount: number; error?: undefined } | { dayCount?: undefined; error: ReportRangeError };

export interface RangeContext {
  today: IsoDate;
  lastReportDate: IsoDate | undefined;
}

const DEFAULT_RANGE: ReportRange = { type: 'preset', dayCount: 30 };
const LONGEST_RANGE: ReportRange = { type: 'dayCount', text: String(MAX_REPORT_DAY_COUNT) };

/** `startDate` is included, so a reading logged after that day's report is in the next one. */
function countDaysSince(startDate: IsoDate, today: IsoDate): ResolvedRange {
  const dayCount = differenceInCalendarDays(getNoonMs(today), getNoonMs(startDate)) + 1;
  if (dayCount < 1) return { error: 'startInFuture' };
  return dayCount > MAX_REPORT_DAY_COUNT ? { error: 'startTooOld' } : { dayCount };
}

export function resolveRange(
  range: ReportRange,
  { today, lastReportDate }: RangeContext,
): ResolvedRange {
  switch (range.type) {
    case 'preset':
      return { dayCount: range.dayCount };
    case 'dayCount':
      return parseDayCount(range.text);
    case 'sinceDate':
      return countDaysSince(range.date, today);
    case 'sinceLastReport':
      return lastReportDate ? countDaysSince(lastReportDate, today) : { error: 'noLastReport' };
  }
}

/** Always returns a valid range, so that the screen opens ready to share. */
export function restoreRange(
  storedRange: ReportRange | undefined,
  context: RangeContext,
): ReportRange {
  if (!storedRange) return DEFAULT_RANGE;
  const { error } = resolveRange(storedRange, context);
  if (!error) return storedRange;
  return error === 'startTooOld' ? LONGEST_RANGE : DEFAULT_RANGE;
}

/**
 * Prefers a date before `today`. Otherwise a cancelled share sheet, or a first copy for the
 * printer, would reduce "since the last report" to one day.
 */
export function findLastReportDate(reportDates: IsoDate[], today: IsoDate): IsoDate | undefined {
  return reportDates.find((date) => date < today) ?? reportDates.find((date) => date === today);
}

export function addReportDate(reportDates: IsoDate[], today: IsoDate): IsoDate[] {
  return [today, ...reportDates.filter((date) => date < today)].slice(0, 2);
}
