import { isExists } from 'date-fns/isExists';
import { normalizeDigits } from './dayCountInput';
import { getNoonMs, toIsoDate, type IsoDate } from './isoDate';

export const MAX_AGE_IN_YEARS = 120;

/** Separate fields, because "3/4/1946" is March in the US and April elsewhere. */
export interface BirthDateFields {
  day: string;
  month: string;
  year: string;
}

export type BirthDateError =
  | 'incomplete'
  | 'invalidDay'
  | 'invalidMonth'
  | 'invalidYear'
  | 'ambiguousYear'
  | 'dayNotInMonth'
  | 'inFuture'
  | 'tooOld';

/** Both properties are undefined when every field is blank. */
interface ParsedBirthDate {
  birthDate?: IsoDate;
  error?: BirthDateError;
}

const MIN_MONTH_PREFIX_LENGTH = 3;
const TRAILING_SEPARATOR_PATTERN = /[.,/-]$/;
const DAY_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?$/;

function normalizeField(text: string): string {
  return normalizeDigits(text).trim().replace(TRAILING_SEPARATOR_PATTERN, '').toLowerCase();
}

/** Returns the month's number, or 0 when `text` is neither digits nor the start of one name. */
function parseMonth(text: string, monthNames: string[]): number {
  if (/^\d{1,2}$/.test(text)) return Number(text);
  if (text.length < MIN_MONTH_PREFIX_LENGTH) return 0;
  const [match, ...otherMatches] = monthNames.filter((name) => name.toLowerCase().startsWith(text));
  return match && otherMatches.length === 0 ? monthNames.indexOf(match) + 1 : 0;
}

/** Two digits can mean each year that ends in them and gives a possible age. */
function listCandidateYears(text: string, currentYear: number): number[] {
  if (/^[1-9]\d{3}$/.test(text)) return [Number(text)];
  if (!/^['’]?\d\d$/.test(text)) return [];
  const latestYear = currentYear - ((currentYear - Number(text.slice(-2))) % 100);
  return [latestYear, latestYear - 100].filter((year) => currentYear - year <= MAX_AGE_IN_YEARS);
}

/** `monthNames` starts with January. */
export function parseBirthDate(
  fields: BirthDateFields,
  today: IsoDate,
  monthNames: string[],
): ParsedBirthDate {
  const dayText = normalizeField(fields.day);
  const monthText = normalizeField(fields.month);
  const yearText = normalizeField(fields.year);
  const texts = [dayText, monthText, yearText];
  if (texts.every((text) => text === '')) return {};
  if (texts.includes('')) return { error: 'incomplete' };

  const day = Number(DAY_PATTERN.exec(dayText)?.[1] ?? 0);
  if (day < 1 || day > 31) return { error: 'invalidDay' };
  const month = parseMonth(monthText, monthNames);
  if (month < 1 || month > 12) return { error: 'invalidMonth' };

  const currentYear = new Date(getNoonMs(today)).getFullYear();
  const [year, ...otherYears] = listCandidateYears(yearText, currentYear);
  if (year === undefined) return { error: 'invalidYear' };
  if (otherYears.length > 0) return { error: 'ambiguousYear' };
  if (currentYear - year > MAX_AGE_IN_YEARS) return { error: 'tooOld' };
  if (!isExists(year, month - 1, day)) return { error: 'dayNotInMonth' };

  const birthDate = toIsoDate(new Date(year, month - 1, day, 12).getTime());
  return birthDate > today ? { error: 'inFuture' } : { birthDate };
}

export function toBirthDateFields(birthDate: IsoDate | undefined): BirthDateFields {
  if (!birthDate) return { day: '', month: '', year: '' };
  const date = new Date(getNoonMs(birthDate));
  return {
    day: String(date.getDate()),
    month: String(date.getMonth() + 1),
    year: String(date.getFullYear()),
  };
}
