import { formatCount } from './common';

export const home = {
  lastReading: 'Last reading',
  lowReading: 'Low blood sugar',
  weekAverage: '7-day average',
  noAverage: 'None',
  emptyTitle: 'No readings yet',
  emptyHint: 'Tap the red button and type the number on your meter.',
};

export const history = {
  title: 'History',
  average: 'Average',
  wholeDayAverage: 'Whole day average',
  find: 'Find',
  searchField: 'Words in the note',
  levelGroup: 'Category',
  anyTiming: 'Any timing',
  anyLevel: 'Any category',
  clearFilter: 'Clear',
  noMatchesTitle: 'No matches',
  noMatchesHint: 'Your readings are all still here. Clear the search to see them.',
  month: 'Month',
  monthJumpTitle: 'Go to month',
  yearGroup: 'Year',
  undo: 'Undo',
  undoFailed: 'The reading could not be brought back. Please try again.',
  formatShowMatches: (count: number) => `Show ${formatCount(count, 'reading')}`,
  formatMatchCount: (count: number) => `${formatCount(count, 'reading')} found`,
  formatQuery: (query: string) => `“${query}”`,
  formatDeleted: (value: string) => `Deleted ${value}`,
};
