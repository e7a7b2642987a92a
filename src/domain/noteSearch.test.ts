import { segmentNote } from './noteSearch';

function markWords(note, query) {
  return segmentNote(note, query)
    .map(({ text, isMarked }) => (isMarked ? `[${text}]` : text))
    .join('');
}

test.each([
  ['Cake at the café, forgot metformin', 'cake, CAFE', '[Cake] at the [café], forgot metformin'],
  ['“Doctor’s” visit.', 'doctors', '“[Doctor’s]” visit.'],
  ['Walked, then a walk', 'walk', '[Walked], then a [walk]'],
  ['Yearly check-up', 'checkup', 'Yearly [check-up]'],
  ['Süßes  und\nKaffee', 'susses kaffee', '[Süßes]  und\n[Kaffee]'],
  ['Took 1,000 mg, not 2.5', '1000', 'Took [1,000] mg, not 2.5'],
  ['Wrong strip?', '?', 'Wrong strip[?]'],
  ['Late dinner', ' ', 'Late dinner'],
])('note "%s" with query "%s" is marked as "%s"', (note, query, expected) => {
  expect(markWords(note, query)).toBe(expected);
});
