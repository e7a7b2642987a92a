import { getLevel, type Level } from './category';
import { parseSearchTerms, toSearchText } from './noteSearch';
import type { Reading, Timing } from './reading';
import type { Timeline } from './timeline';

export interface ReadingFilter {
  timing: Timing | 'Any';
  /** Low is a level of its own, so Normal excludes low readings. */
  level: Level | 'Any';
  query: string;
}

export const EMPTY_FILTER: ReadingFilter = { timing: 'Any', level: 'Any', query: '' };

// Each key press searches every note. Readings are immutable, so a note is folded only once.
const searchTextCache = new WeakMap<Reading, string>();

function matchesTerms(reading: Reading, terms: readonly string[]): boolean {
  if (terms.length === 0) return true;
  if (!reading.note) return false;
  const searchText = searchTextCache.get(reading) ?? toSearchText(reading.note);
  searchTextCache.set(reading, searchText);
  return terms.every((term) => searchText.includes(term));
}

export function isFilterActive({ timing, level, query }: ReadingFilter): boolean {
  return timing !== 'Any' || level !== 'Any' || query.trim() !== '';
}

export function applyFilter(timeline: Timeline, filter: ReadingFilter): Timeline {
  if (!isFilterActive(filter)) return timeline;
  const terms = parseSearchTerms(filter.query);
  return timeline.filter(
    (reading) =>
      (filter.timing === 'Any' || reading.timing === filter.timing) &&
      (filter.level === 'Any' || getLevel(reading.valueMgdl, reading.timing) === filter.level) &&
      matchesTerms(reading, terms),
  );
}
