import { TableSplitter } from './tableSplitter';

const DATA_LINE = '2025-03-14;101';

function splitLines(lines) {
  const rows = lines.map((line, index) => ({ rowNumber: index + 1, cells: line.split(';') }));
  const splitter = new TableSplitter(rows, '');
  rows.forEach((row, index) => splitter.visitRow(row, index));
  return splitter.tables;
}

test.each([
  ['export details', ['Serial;1234', ' Left ;Right', DATA_LINE], ['Left,Right: 1']],
  ['a wide title', ['Ann;Bob;Cyd:', 'Left;Right', DATA_LINE], ['Left,Right: 1']],
  ['a two-row header', ['Date;Sugar', ';mg/dL', DATA_LINE], ['Date,Sugar mg/dL: 1']],
  [
    'a remark between rows',
    ['Date;Sugar', 'Trip;Rome', DATA_LINE, 'Trip;Oslo', DATA_LINE],
    ['Date,Sugar: 4'],
  ],
  [
    'a wider second header',
    ['Left;Right;', DATA_LINE, 'Foo;Bar;Baz', DATA_LINE],
    ['Left,Right,: 1', 'Foo,Bar,Baz: 1'],
  ],
  [
    '21 rows above the first header',
    [...Array(21).fill(DATA_LINE), 'Date;Sugar', DATA_LINE],
    [': 21', 'Date,Sugar: 1'],
  ],
  [
    'no header and a narrow remark',
    ['2025-03-14;7:30;101', 'Trip;Rome', '2025-03-15;7:30;102'],
    [': 3'],
  ],
  ['no header and a closing remark', [DATA_LINE, 'Trip;Rome'], [': 2']],
])('a sheet with %s has the expected headings and row counts', (_name, lines, expectedTables) => {
  const tables = splitLines(lines).map(
    ({ headings, rows }) => `${headings.join()}: ${rows.length}`,
  );
  expect(tables).toEqual(expectedTables);
});

test.each([
  ['Month:;March', { month: 3 }],
  ['March to April 2025', { year: 2025 }],
  ['Serial 42025', {}],
  ['March was stressful', {}],
  ['Year:;2025', { year: 2025 }],
  ['Month;March', { month: 3 }],
  ['My readings in March', { month: 3 }],
  ['Pages 20-25', {}],
])('the title "%s" gives the period %j', (title, period) => {
  expect(splitLines([title, 'Date;Sugar', DATA_LINE])[0].rows[0].period).toEqual(period);
});

test('a year alone in the date column is a title', () => {
  const [{ rows }] = splitLines(['Date;Sugar', '30 Dec;101', '2025', '2 Jan;102']);
  expect(rows.map(({ period }) => period.year)).toEqual([undefined, 2025]);
});

test('a row with only its year and month filled in stays a row', () => {
  const [{ rows }] = splitLines(['Year;Month;Day;Sugar', '2025;March;14;101', '2025;March;;HI']);
  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([2, 3]);
});

test.each([
  ['2025-03-14; 101', true],
  ['2025-03-14;6,5', true],
  ['Age;67', false],
  ['Printed;2025-03-14;Serial;1234', false],
])('the row "%s" above the first header is kept: %s', (line, isKept) => {
  const [{ rows }] = splitLines([line, 'Date;Sugar', DATA_LINE]);
  expect(rows[0].rowNumber).toBe(isKept ? 1 : 3);
});
