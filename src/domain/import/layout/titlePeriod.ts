import { normalizeCell } from '../cells/numberText';
import { findMonth } from '../vocabulary/calendarLookup';
import { analyzeText, splitWords } from '../vocabulary/textAnalysis';

/** The month or year that a title or sheet name gives to the rows below it. */
export interface TitlePeriod {
  year?: number;
  month?: number;
}

/** Parses a title such as "Blood sugar 2025", "March 2025" or "Month: March". */
export function parseTitlePeriod(text: string): TitlePeriod | undefined {
  const title = normalizeCell(text);
  const digits = title.match(/\d+/g)?.join(' ');
  if (digits !== undefined && !/^(19|20)\d\d$/.test(digits)) return undefined;
  const words = splitWords(title);
  const months = words.flatMap((word) => findMonth(word) ?? []);
  const month = months.length === 1 ? months[0] : undefined;
  if (digits !== undefined) return { year: Number(digits), month };
  const otherWords = words.filter((word) => !findMonth(word)).join(' ');
  return month && !analyzeText(otherWords).hasUnknownWords ? { month } : undefined;
}
