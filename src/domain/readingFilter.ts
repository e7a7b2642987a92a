import { getCategory, isLow, type Level } from './category';
import { TIMINGS, type Reading, type Timing } from './reading';
import type { Timeline } from './timeline';

export interface ReadingFilter {
  timing: Timing | 'Any';
  level: Level | 'Any';
  query: string;
}

export const TIMING_FILTERS = [...TIMINGS, 'Any'] as const;
export const EMPTY_FILTER: ReadingFilter = { timing: 'Any', level: 'Any', query: '' };

// Stroked letters have no Unicode decomposition, and phone keyboards insert curly apostrophes.
const CHARACTER_FOLDS: Record<string, string> = { Ø: 'O', Ł: 'L', Đ: 'D', '’': "'", '‘': "'" };
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDS).join('')}]`, 'g');

/** Upper case also folds "ß", dotless "ı" and final sigma, which lower case does not. */
function foldCaseAndAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replace(FOLDED_CHARACTER_PATTERN, (character) => CHARACTER_FOLDS[character] ?? character);
}

function matchesLevel({ valueMgdl, timing }: Reading, level: ReadingFilter['level']): boolean {
  if (level === 'Any') return true;
  return level === 'Low' ? isLow(valueMgdl) : getCategory(valueMgdl, timing) === level;
}

function matchesTerms({ note }: Reading, terms: string[]): boolean {
  if (terms.length === 0) return true;
  if (!note) return false;
  const foldedNote = foldCaseAndAccents(note);
  return terms.every((term) => foldedNote.includes(term));
}

export function isFilterActive({ timing, level, query }: ReadingFilter): boolean {
  return timing !== 'Any' || level !== 'Any' || query.trim() !== '';
}

export function applyFilter(timeline: Timeline, filter: ReadingFilter): Timeline {
  if (!isFilterActive(filter)) return timeline;
  const terms = foldCaseAndAccents(filter.query).match(/\S+/g) ?? [];
  return timeline.filter(
    (reading) =>
      (filter.timing === 'Any' || reading.timing === filter.timing) &&
      matchesLevel(reading, filter.level) &&
      matchesTerms(reading, terms),
  );
}
