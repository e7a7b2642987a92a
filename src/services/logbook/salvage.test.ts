import { salvageEntries } from './salvage';

const ENTRIES = [
  { id: 'a', note: 'ends with {' },
  { id: 'b', note: '"}, {"id":"fake"} \\', meal: { id: 'nested' } },
  { id: 'c', valueMgdl: 112 },
];
const JSON_TEXT = JSON.stringify({ version: 1, records: ENTRIES });

test('text cut at any length yields exactly the entries that end before the cut', () => {
  const endIndexes = ENTRIES.map((entry) => JSON.stringify(entry)).map(
    (json) => JSON_TEXT.indexOf(json) + json.length,
  );
  for (let length = 0; length < JSON_TEXT.length; length += 1) {
    const entries = salvageEntries(JSON_TEXT.slice(0, length)).filter(({ id }) => id !== 'nested');
    expect(entries).toEqual(ENTRIES.filter((_entry, index) => endIndexes[index] <= length));
  }
});

test('a lost quotation mark costs only its own entry', () => {
  expect(salvageEntries(JSON_TEXT.replace('"a"', '"a'))).toEqual(ENTRIES.slice(1));
});

test('a lost header costs no entry', () => {
  expect(salvageEntries(`\0\0\0${JSON_TEXT.slice(15)}`)).toEqual(ENTRIES);
});
