import { extent } from 'd3-array';
import {
  parseDate,
  toCalendarDate,
  toLocalNoonMs,
  type DateOrder,
  type WrittenDate,
} from './cells/dateText';
import type { Entry } from './entry';
import type { Column } from './layout/columns';
import { requireAnswer, type Answers } from './questions';
import { isShownDate, type SavedVersion } from './savedVersion';

// With less of a lead, the other dates are a second format rather than typing errors.
const MIN_VOTE_RATIO = 4;

/** Returns the one order that fits: the other gives no date, or not the date of a saved copy. */
function findOnlyOrder(date: WrittenDate, savedVersion?: SavedVersion): DateOrder | undefined {
  const validOrders = (['DMY', 'MDY'] as const).filter((order) => toCalendarDate(date, order));
  const orders =
    savedVersion && validOrders.length > 1
      ? validOrders.filter((order) => isShownDate(savedVersion, toCalendarDate(date, order)))
      : validOrders;
  return orders.length === 1 ? orders[0] : undefined;
}

/** Uses a heading such as "Date (dd/mm/yyyy)", or else the rows that have no reading. */
function listColumnVotes({ heading, samples }: Column): (DateOrder | undefined)[] {
  if (/\b(dd|tt|jj|gg)\Wmm\b/i.test(heading)) return ['DMY'];
  if (/(^|[ (])mm\Wdd\b/i.test(heading)) return ['MDY'];
  return samples.map(parseDate).map((date) => date && findOnlyOrder(date));
}

function getSpan(numbers: (number | undefined)[]): number {
  const [minimum = 0, maximum = 0] = extent(numbers, (number) => number);
  return maximum - minimum;
}

/** "25-03-14, 25-03-15, 25-03-16" are three days of 2025 rather than one day in three years. */
function mayStartWithYear(entries: readonly Entry[]): boolean {
  const getSpanAt = (index: number): number =>
    getSpan(entries.map(({ date }) => date.numbers[index]));
  return entries.every(({ date }) => toCalendarDate(date, 'YMD')) && getSpanAt(0) < getSpanAt(2);
}

/** Decides once for the whole file, and asks when no row settles it. */
export function resolveDateOrder(
  allEntries: readonly Entry[],
  dateColumns: readonly Column[],
  answers: Answers,
): DateOrder {
  const entries = allEntries.filter(({ date }) => date.order === undefined);
  const entryVotes = entries.map(({ date, savedVersion }) => findOnlyOrder(date, savedVersion));
  const votes = entryVotes.some(Boolean) ? entryVotes : dateColumns.flatMap(listColumnVotes);
  const dayFirstCount = votes.filter((order) => order === 'DMY').length;
  const monthFirstCount = votes.filter((order) => order === 'MDY').length;
  const orders: DateOrder[] = [];
  if (dayFirstCount <= monthFirstCount * MIN_VOTE_RATIO) orders.push('MDY');
  if (monthFirstCount <= dayFirstCount * MIN_VOTE_RATIO) orders.push('DMY');
  if (mayStartWithYear(entries)) orders.push('YMD');

  for (const { date: writtenDate } of orders.length > 1 ? entries : []) {
    const options = orders.flatMap((order) => {
      const date = toCalendarDate(writtenDate, order);
      return date ? { order, date } : [];
    });
    const distinctCount = new Set(options.map(({ date }) => toLocalNoonMs(date))).size;
    if (distinctCount < orders.length) continue;
    return requireAnswer(answers, {
      id: 'dateOrder',
      kind: 'dateOrder',
      text: writtenDate.text,
      options,
    }).order;
  }
  return dayFirstCount > monthFirstCount ? 'DMY' : 'MDY';
}
