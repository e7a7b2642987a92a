import { hasDateHeading, isHeaderPart, joinHeaderRows } from './header';

const toRow = (line) => ({ cells: line.split(';') });

test.each([
  [['Date;Sugar', 'away', '2025-03-14;101'], true],
  [['Day;Sugar;;120', '14;101'], true],
  [['Date; ', '2025-03-14;101'], false],
  [['Date;120;Sugar', '2025-03-14;101'], false],
  [['Dates of 2025;Sugar', '2025-03-14;101'], false],
  [['Date;Sugar', 'away;101'], false],
  [['Date; 120;Sugar', '2025-03-14;101'], false],
  [['14;Day off;Tired', '15;101'], false],
  [['Date 1;Sugar', '2025-03-14;101'], true],
  [['Date;Sugar', 'away', 'away', 'away', '2025-03-14;101'], true],
])('the first row of %j has a date heading: %s', (lines, isExpected) => {
  expect(hasDateHeading(lines.map(toRow), 0)).toBe(isExpected);
});

test.each([
  [';mg/dL', true],
  ['Date;Left', true],
  [';Before 7:30', true],
  ['Blood sugar', false],
  ['Name:;Ann', false],
  ['Week 1;Fasting', false],
  ['Left;Right', false],
])('the row "%s" can be half of a header: %s', (line, isExpected) => {
  expect(isHeaderPart(toRow(line))).toBe(isExpected);
});

test.each([
  [
    ['', 'Lunch', ' '],
    ['Date', ' Before', 'After'],
    ['Date', 'Lunch Before', 'Lunch After'],
  ],
  [['Date'], ['', 'Fasting'], ['Date', 'Fasting']],
  [
    ['Date', 'Sugar', 'Note'],
    ['', 'mg/dL'],
    ['Date', 'Sugar mg/dL', 'Note'],
  ],
])('%j above %j gives %j', (upperCells, lowerCells, headings) => {
  expect(joinHeaderRows(upperCells, lowerCells)).toEqual(headings);
});

test('a remark about a day below the last reading is no date heading', () => {
  expect(hasDateHeading(['2025-03-14;101', 'Last day;Home'].map(toRow), 1)).toBe(false);
});
