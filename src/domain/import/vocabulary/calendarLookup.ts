import { range } from 'd3-array';
import { MONTH_NAMES, WEEKDAY_NAMES } from './calendarWords';
import { HEADING_WORDS } from './headingWords';
import { splitWords } from './textAnalysis';

const MIN_MONTH_PREFIX_LENGTH = 3;

function listPrefixes(names: string, minLength: number): string[] {
  return splitWords(names).flatMap((name) =>
    range(minLength, name.length + 1).map((length) => name.slice(0, length)),
  );
}

const PREFIXES_BY_MONTH = MONTH_NAMES.map((names, index) => ({
  month: index + 1,
  prefixes: new Set(listPrefixes(names, MIN_MONTH_PREFIX_LENGTH)),
}));
const WEEKDAY_WORDS = new Set(listPrefixes(WEEKDAY_NAMES.join(' '), 1));
const DATE_FILLER_WORDS = new Set([
  ...WEEKDAY_WORDS,
  ...splitWords(HEADING_WORDS.filler.join(' ')),
]);

/** Returns 1 to 12. `word` comes from `splitWords`. */
export function findMonth(word: string): number | undefined {
  const matches = PREFIXES_BY_MONTH.filter(({ prefixes }) => prefixes.has(word));
  return matches.length === 1 ? matches[0]?.month : undefined;
}

export function isWeekdayName(text: string): boolean {
  const words = splitWords(text);
  return words.length > 0 && words.every((word) => WEEKDAY_WORDS.has(word));
}

/** True for weekdays, ordinal suffixes, and words such as "at" and "de". */
export function isDateFillerWord(word: string): boolean {
  return DATE_FILLER_WORDS.has(word);
}
