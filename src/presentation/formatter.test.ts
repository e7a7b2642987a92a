import { Formatter } from './formatter';

const TODAY_MS = Date.parse('2027-01-07T00:00:00Z');

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:05', false, '12:05 PM'],
  ['22:30', true, '22:30'],
  ['00:05', true, '00:05'],
])('%s with uses24HourClock %s is %s', (time, uses24HourClock, expectedText) => {
  const formatter = new Formatter('mgdl', { uses24HourClock }, TODAY_MS);
  expect(formatter.formatClockTime(Date.parse(`2027-01-06T${time}Z`))).toBe(expectedText);
});

test.each([
  ['US', '2027-01-07', 'Today, Jan 7'],
  ['GB', '2027-01-06', 'Yesterday, 6 Jan'],
  [null, '2026-12-31', 'Thursday, Dec 31, 2026'],
])('region %s formats %s as "%s"', (regionCode, date, expectedText) => {
  expect(new Formatter('mgdl', { regionCode }, TODAY_MS).formatDay(Date.parse(date))).toBe(
    expectedText,
  );
});

test.each([
  ['07T12:04', 'Just now'],
  ['07T11:59', '1 minute ago'],
  ['07T10:01', '1 hour ago'],
  ['06T22:00', '14 hours ago'],
  ['06T08:00', '1 day ago'],
  ['05T22:00', '2 days ago'],
])('January %s seen from noon on the 7th is "%s"', (dayAndTime, expectedText) => {
  expect(
    new Formatter('mgdl', {}, TODAY_MS).formatElapsedTime(
      Date.parse(`2027-01-${dayAndTime}Z`),
      Date.parse('2027-01-07T12:00Z'),
    ),
  ).toBe(expectedText);
});

test.each(['TH', 'SA'])(
  'the locale tag for region %s names the Gregorian calendar',
  (regionCode) => {
    const createFormat = jest.spyOn(Intl, 'DateTimeFormat');
    new Formatter('mgdl', { regionCode }, TODAY_MS).formatDate(TODAY_MS, 'monthDayYear');
    expect(createFormat.mock.lastCall[0]).toBe(`en-${regionCode}-u-ca-gregory`);
    createFormat.mockRestore();
  },
);

function createLocalizedFormatter(languageTag) {
  const [language, regionCode] = languageTag.split('-');
  const { messages } = jest.requireActual(`../locales/${language}`);
  return new Formatter('mgdl', { regionCode }, TODAY_MS, { language, messages });
}

test.each([
  ['es-US', 'weekdayMonthDay', 'Jueves, 7 de enero'],
  ['fr-FR', 'month', 'Janvier'],
  ['it-IT', 'monthYear', 'gennaio 2027'],
  ['de-AT', 'longMonthDayYear', '7. Jänner 2027'],
])('%s writes the date style %s as "%s"', (languageTag, style, expectedText) => {
  expect(createLocalizedFormatter(languageTag).formatDate(TODAY_MS, style)).toBe(expectedText);
});

test('Polish counts use all three plural forms', () => {
  const formatter = createLocalizedFormatter('pl-PL');
  expect([1, 3, 12, 22].map((count) => formatter.formatReadingCount(count))).toEqual([
    '1 pomiar',
    '3 pomiary',
    '12 pomiarów',
    '22 pomiary',
  ]);
});
