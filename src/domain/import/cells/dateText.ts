import { secondsInDay } from 'date-fns/constants';
import { findMonth, isDateFillerWord } from '../vocabulary/calendarLookup';
import { splitWords } from '../vocabulary/textAnalysis';
import { normalizeCell, parseNumber } from './numberText';
import { extractTime, toTimeFromSeconds, type WrittenTime } from './timeText';

export type DateOrder = 'DMY' | 'MDY' | 'YMD';

export interface WrittenDate {
  text: string;
  /** Two numbers, or three with the year. */
  numbers: number[];
  /** Undefined when the spelling leaves it open. */
  order: DateOrder | undefined;
  time: WrittenTime | undefined;
}

/** `month` is 1 to 12. */
export interface CalendarDate {
  year: number | undefined;
  month: number;
  day: number;
}

type DateFields = Omit<WrittenDate, 'text'>;

export const LEAP_YEAR = 2000;
/** An earlier year is a typing error. It is also the first year that two digits can mean. */
export const MIN_YEAR = 1970;
const UNIX_EPOCH_SERIAL = 25_569;
const MAX_SERIAL = 80_000;
const THREE_NUMBERS_PATTERN =
  /^\D*(\d{4}|\d\d?)(?: ?[-/.] ?| )(\d\d?)(?: ?[-/.] ?| )(\d{4}|\d\d?)\D*$/;
const TWO_NUMBERS_PATTERN = /^\D*\d\d?(?:[-/]\d\d?|\.\d\d|\. ?\d\d?\.)\D*$/;

function fromEpochSeconds(seconds: number, offsetMinutes?: number): DateFields {
  const wholeSeconds = Math.round(seconds);
  const date = new Date(wholeSeconds * 1000);
  return {
    numbers: [date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()],
    order: 'YMD',
    time: { ...toTimeFromSeconds(wholeSeconds % secondsInDay), offsetMinutes },
  };
}

/** Parses 20240131, Unix time, and a spreadsheet's serial number. */
function parseDateNumber(cell: string): DateFields | undefined {
  const compact = /^(19\d\d|20\d\d)(\d\d)(\d\d)$/.exec(cell);
  if (compact) return { numbers: compact.slice(1).map(Number), order: 'YMD', time: undefined };
  if (/^1\d{9}$/.test(cell)) return fromEpochSeconds(Number(cell), 0);
  if (/^1\d{12}$/.test(cell)) return fromEpochSeconds(Number(cell) / 1000, 0);
  const serial = parseNumber(cell) ?? 0;
  if (serial < UNIX_EPOCH_SERIAL || serial > MAX_SERIAL) return undefined;
  const fields = fromEpochSeconds((serial - UNIX_EPOCH_SERIAL) * secondsInDay);
  return Number.isInteger(serial) ? { ...fields, time: undefined } : fields;
}

function parseDatePart(text: string): Omit<DateFields, 'time'> | undefined {
  const threeNumbers = THREE_NUMBERS_PATTERN.exec(text)?.slice(1);
  if (threeNumbers) {
    const order = threeNumbers[0]?.length === 4 ? 'YMD' : undefined;
    return { numbers: threeNumbers.map(Number), order };
  }
  const words = splitWords(text);
  if (!words.every((word) => isDateFillerWord(word) || findMonth(word))) return undefined;
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  if (TWO_NUMBERS_PATTERN.test(text) && words.every(isDateFillerWord) && !/[a-z][-/]/.test(text)) {
    return { numbers, order: undefined };
  }
  // The last name wins, because a leading "mar" can be a weekday.
  const month = words.map(findMonth).filter(Boolean).pop();
  const [first, second] = numbers;
  if (!month || first === undefined || numbers.length > 2) return undefined;
  if (second === undefined)
    return first > 31 ? undefined : { numbers: [first, month], order: 'DMY' };
  return { numbers: [first, month, second], order: first > 31 ? 'YMD' : 'DMY' };
}

/** Turns "24.09.2025 06.50.04" into "24.09.2025 06:50:04". */
function replaceTimeDots(text: string): string {
  return text.replace(/\d,? \d\d?(\.\d\d){1,2}$/, (ending) => ending.replace(/\./g, ':'));
}

/** Parses a date with an optional time. It does not check that the day exists. */
export function parseDate(text: string): WrittenDate | undefined {
  const cell = normalizeCell(text);
  if (!/\d/.test(cell)) return undefined;
  const numberFields = parseNumber(cell) !== undefined && parseDateNumber(cell);
  if (numberFields) return { text, ...numberFields };
  // JavaScript appends the zone's name in brackets.
  const plainCell = cell.replace(/\(\D*\)$/, '');
  const extracted = extractTime(plainCell) ?? extractTime(replaceTimeDots(plainCell));
  const datePart = parseDatePart(extracted?.rest ?? plainCell);
  return (
    datePart && { text, numbers: datePart.numbers, order: datePart.order, time: extracted?.time }
  );
}

function expandYear(year: number): number {
  if (year >= 100) return year;
  return year + (1900 + year >= MIN_YEAR ? 1900 : 2000);
}

/** Returns undefined when that day does not exist. The date's own order overrides `fileOrder`. */
export function toCalendarDate(date: WrittenDate, fileOrder: DateOrder): CalendarDate | undefined {
  const order = date.order ?? fileOrder;
  const writtenYear = date.numbers[order.indexOf('Y')];
  const month = date.numbers[order.indexOf('M')] ?? 0;
  const day = date.numbers[order.indexOf('D')] ?? 0;
  const year = writtenYear === undefined ? undefined : expandYear(writtenYear);
  const dayCount = new Date(Date.UTC(year ?? LEAP_YEAR, month, 0)).getUTCDate();
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= dayCount;
  return isValid ? { year, month, day } : undefined;
}

/** Returns local noon of that day. A missing year counts as a leap year. */
export function toLocalNoonMs({ year = LEAP_YEAR, month, day }: CalendarDate): number {
  return new Date(year, month - 1, day, 12).getTime();
}
