import { buildReading } from '../../test/support/buildReading';
import { applyFilter, EMPTY_FILTER, isFilterActive } from './readingFilter';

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
  ['Cake at the café, forgot metformin', 'metformin.'],
  ['Cake at the café, forgot metformin', 'cake, café'],
  ['Cake at the café, forgot metformin', '“café”/cake+forgot…'],
  ['Cafe\u0301', 'café'],
  ['Doctor’s visit', 'doctors'],
  ['Doctors visit', 'doctor´s'],
  ["Doctor's visit", 'DOCTOR`S'],
  ['Yearly check-up', 'checkup'],
  ['Yearly checkup', 'check-up'],
  ['Pills at 8 a.m.', 'am'],
  ['Œufs', 'oeufs'],
  ['Jabłko', 'jablko'],
  ['Grožđe', 'grozde'],
  ['Æble', 'aeble'],
  ['GROẞE', 'grosse'],
  ['10,000 steps', '10000'],
  ['İlaç', 'ılac'],
  ['¿Azúcar?', '¡azucar!'],
  ['Late dinner', 'late\u00a0din\u00adner\u200b'],
  ['Took 2.5 mg', '2,5'],
  ['Took 1,000 mg', '1000'],
  ['Took 1000 mg', '1,000'],
  ['Wrong strip?', '?'],
  ['Party 🎂', '🎂'],
])('note "%s" matches query "%s"', (note, query) => {
  expect(countMatches(note, query)).toBe(1);
});

test.each([
  ['Late dinner', 'late lunch'],
  ['Late dinner', '.*'],
  ['Wrong strip?', '??'],
  ['Late dinner', "'"],
  ['Took 25 mg', '2.5'],
  ['Took 2.5 mg', '25'],
  ['Took 2 of 5', '2.5'],
  [undefined, 'undefined'],
])('note "%s" does not match query "%s"', (note, query) => {
  expect(countMatches(note, query)).toBe(0);
});

test.each([
  ['Low', [45, 69]],
  ['Normal', [70, 99]],
  ['PreDiabetic', [100, 125]],
  ['Diabetic', [126]],
])('level %s matches fasting values %j', (level, expectedValues) => {
  const timeline = [45, 69, 70, 99, 100, 125, 126].map((valueMgdl) => buildReading({ valueMgdl }));
  const matches = applyFilter(timeline, { ...EMPTY_FILTER, level });
  expect(matches.map(({ valueMgdl }) => valueMgdl)).toEqual(expectedValues);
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

test.each([
  [{}, false],
  [{ query: ' ' }, false],
  [{ query: 'cake' }, true],
  [{ timing: 'Bedtime' }, true],
  [{ level: 'Low' }, true],
])('a filter with %j is active: %s', (fields, isExpected) => {
  expect(isFilterActive({ ...EMPTY_FILTER, ...fields })).toBe(isExpected);
});
