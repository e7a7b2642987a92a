import { buildReading } from '../../test/support/buildReading';
import { applyFilter, EMPTY_FILTER } from './readingFilter';

function countMatches(note, query) {
  return applyFilter([buildReading({ note })], { ...EMPTY_FILTER, query }).length;
}

test.each([
  ['Café', 'CAFE'],
  ['cafe', 'Café'],
  ['Late dinner', ' dinner  late '],
  ['Süßes', 'susses'],
  ['Smørrebrød', 'smorrebrod'],
  ['didn’t eat', "didn't"],
  ['Глюкоза 飯後', 'глюкоза'],
  ['Глюкоза 飯後', '飯'],
  ['Cake (small)', '(small'],
])('note "%s" matches query "%s"', (note, query) => {
  expect(countMatches(note, query)).toBe(1);
});

test.each([
  ['Late dinner', 'late lunch'],
  ['Late dinner', '.*'],
  [undefined, 'undefined'],
])('note "%s" does not match query "%s"', (note, query) => {
  expect(countMatches(note, query)).toBe(0);
});

test('timing, level and query must all match', () => {
  const match = buildReading({ valueMgdl: 60, timing: 'Bedtime', note: 'shaky' });
  const timeline = [
    match,
    { ...match, valueMgdl: 70 },
    { ...match, timing: 'Fasting' },
    { ...match, note: 'fine' },
  ];
  expect(applyFilter(timeline, { timing: 'Bedtime', level: 'Low', query: 'shaky' })).toEqual([
    match,
  ]);
});
