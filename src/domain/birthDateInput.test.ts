import { parseBirthDate, toBirthDateFields } from './birthDateInput';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

function parseFields(day, month, year) {
  return parseBirthDate({ day, month, year }, '2027-01-07', MONTH_NAMES);
}

test.each([
  ['4', '3', '1946'],
  ['04', '03', '1946'],
  [' 4 ', ' 3 ', ' 1946 '],
  ['4.', '3/', '1946'],
  ['4th', 'March', '1946'],
  ['4', 'MAR.', '1946'],
  ['4', '3', '46'],
  ['4', '3', '’46'],
  ['٤', '٣', '１９４６'],
])('day "%s", month "%s" and year "%s" are 4 March 1946', (day, month, year) => {
  expect(parseFields(day, month, year)).toEqual({ birthDate: '1946-03-04' });
});

test.each([
  ['29', '2', '1948', '1948-02-29'],
  ['31', '12', '1907', '1907-12-31'],
  ['7', '1', '2027', '2027-01-07'],
  ['1', '1', '06', '2006-01-01'],
])('%s/%s/%s is accepted as %s', (day, month, year, birthDate) => {
  expect(parseFields(day, month, year)).toEqual({ birthDate });
});

test.each([
  ['4', '', '1946', 'incomplete'],
  ['0', '3', '1946', 'invalidDay'],
  ['32', '3', '1946', 'invalidDay'],
  ['4/3', '3', '1946', 'invalidDay'],
  ['3', '13', '1946', 'invalidMonth'],
  ['3', '0', '1946', 'invalidMonth'],
  ['3', 'Ju', '1946', 'invalidMonth'],
  ['3', 'Fe', '1946', 'invalidMonth'],
  ['3', '3x', '1946', 'invalidMonth'],
  ['3', 'x3', '1946', 'invalidMonth'],
  ['1.2', '3', '1946', 'invalidDay'],
  ['4', '3', '07', 'ambiguousYear'],
  ['4', '3', '946', 'invalidYear'],
  ['4', '3', '19466', 'invalidYear'],
  ['4', '3', '26', 'ambiguousYear'],
  ['29', '2', '1946', 'dayNotInMonth'],
  ['31', '4', '1946', 'dayNotInMonth'],
  ['8', '1', '2027', 'inFuture'],
  ['4', '3', '1906', 'tooOld'],
])('%s/%s/%s is refused as %s', (day, month, year, error) => {
  expect(parseFields(day, month, year)).toEqual({ error });
});

test('blank fields give neither a date nor an error', () => {
  expect(parseFields('', ' ', '')).toEqual({});
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a stored date fills the same fields in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(toBirthDateFields('1946-03-04')).toEqual({ day: '4', month: '3', year: '1946' });
  },
);

test('a prefix of two month names is refused', () => {
  const frenchNames = ['janvier', 'février', 'mars', 'avril', 'mai', 'juin', 'juillet'];
  const fields = { day: '4', month: 'jui', year: '1946' };
  expect(parseBirthDate(fields, '2027-01-07', frenchNames)).toEqual({ error: 'invalidMonth' });
});

test('the fields are blank without a stored date', () => {
  expect(toBirthDateFields(undefined)).toEqual({ day: '', month: '', year: '' });
});
