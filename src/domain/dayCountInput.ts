export const MAX_REPORT_DAY_COUNT = 365;

export type DayCountError = 'empty' | 'notNumeric' | 'notInteger' | 'tooSmall' | 'tooLarge';

export type ParsedDayCount =
  { dayCount: number; error?: undefined } | { dayCount?: undefined; error: DayCountError };

const DAY_COUNT_PATTERN = /^([+-]?\d*\.?\d+)\s*(?:d|days?)?\.?$/i;
const THOUSANDS_SEPARATOR_PATTERN = /([1-9]\d*)[.,](?=\d{3}\b)/;
// Arabic and Persian number pads type these. The last hex digit of each code point is its value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Converts full-width, Arabic and Persian digits to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
}

export function parseDayCount(text: string): ParsedDayCount {
  const normalizedText = normalizeDigits(text)
    .replace(THOUSANDS_SEPARATOR_PATTERN, '$1')
    .replace(',', '.')
    .trim();
  if (normalizedText === '') return { error: 'empty' };

  const match = DAY_COUNT_PATTERN.exec(normalizedText);
  if (!match) return { error: 'notNumeric' };
  const dayCount = Number(match[1]);
  if (!Number.isInteger(dayCount)) return { error: 'notInteger' };
  if (dayCount < 1) return { error: 'tooSmall' };
  return dayCount > MAX_REPORT_DAY_COUNT ? { error: 'tooLarge' } : { dayCount };
}
