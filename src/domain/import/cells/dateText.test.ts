import { parseDate, toCalendarDate } from './dateText';

test.each([
  ['19990305', [1999, 3, 5], undefined],
  ['1700000000', [2023, 11, 14], 22],
  ['1700000000000', [2023, 11, 14], 22],
  ['45722', [2025, 3, 6], undefined],
  ['2025 March 14', [2025, 3, 14], undefined],
  ['31 March 25', [2025, 3, 31], undefined],
  ['14/3/70', [1970, 3, 14], undefined],
  ['14/3', [undefined, 3, 14], undefined],
  ['Fri 14/3', [undefined, 3, 14], undefined],
  ['Mar-14-25', [2025, 3, 14], undefined],
  ['14.03.2025 6.50', [2025, 3, 14], 6],
  ['25569', [1970, 1, 1], undefined],
  ["Mar 14'25", [2025, 3, 14], undefined],
  ['14 (March) 2025', [2025, 3, 14], undefined],
  ['2025 03.14 Fri', [2025, 3, 14], undefined],
])('in a day-first file, %s is %j at hour %s', (text, [year, month, day], hour) => {
  const date = parseDate(text);
  expect({ ...toCalendarDate(date, 'DMY'), hour: date.time?.hour }).toEqual({
    year,
    month,
    day,
    hour,
  });
});

test.each([
  '120250305',
  '202503051',
  '21700000000',
  '17000000001',
  '21700000000000',
  '17000000000001',
  'March 2025',
  '14 jui 2025',
  '14 March 2025 3',
  'ordered 14 March',
  'March 7:30',
])('%s is not a date', (text) => {
  expect(parseDate(text)).toBeUndefined();
});

test.each(['2025-00-14', '2025-03-00'])('%s does not exist', (text) => {
  expect(toCalendarDate(parseDate(text), 'DMY')).toBeUndefined();
});
