import { toCalendarDate, type CalendarDate, type WrittenDate } from './cells/dateText';
import { resolveDateOrder } from './dateOrder';
import type { Entry } from './entry';
import type { Column } from './layout/columns';
import { resolveMissingYears, type YearlessDate } from './missingYears';
import type { Answers } from './questions';

/** Returns undefined for a day that does not exist. */
export type DateResolver = (date: WrittenDate) => CalendarDate | undefined;

/** Settles the order of day and month, and any missing years, for the whole file. */
export function createDateResolver(
  entries: readonly Entry[],
  dateColumns: readonly Column[],
  answers: Answers,
  nowMs: number,
): DateResolver {
  const order = resolveDateOrder(entries, dateColumns, answers);
  // One item for each run of equal dates, so that a day with four values counts once.
  const yearlessDates: YearlessDate[] = [];
  const itemIndexes = new Map<WrittenDate, number>();
  for (const entry of entries) {
    const date = entry.date.numbers.length === 2 && toCalendarDate(entry.date, order);
    if (!date) continue;
    const titleYear = entry.row.period.year;
    const last = yearlessDates.at(-1);
    if (
      last?.date.day !== date.day ||
      last.date.month !== date.month ||
      last.titleYear !== titleYear
    ) {
      yearlessDates.push({ date, titleYear });
    }
    itemIndexes.set(entry.date, yearlessDates.length - 1);
  }
  const years = resolveMissingYears(yearlessDates, answers, nowMs);

  return (date) => {
    const year = years[itemIndexes.get(date) ?? -1];
    return toCalendarDate(year ? { ...date, numbers: [...date.numbers, year] } : date, order);
  };
}
