import { buildPeriod } from '../../test/support/periodFixtures';
import { toIsoDate } from './isoDate';
import { summarizeTimings } from './timingSummary';

function createFields(timing, dateTime, valueMgdl = 100) {
  return { timing, takenAt: `${dateTime}:00.000Z`, valueMgdl };
}

function listDayParts(readingFields) {
  return summarizeTimings(buildPeriod(readingFields))
    .rows.filter((row) => row.dayPart)
    .map(({ dayPart, count, averageMgdl }) => [dayPart, count, averageMgdl]);
}

beforeEach(() => setTimeZone('UTC'));

test('a row has the count, lowest, highest, average and monthly averages of its timing', () => {
  const period = buildPeriod(
    [
      createFields('Fasting', '2026-10-10T00:00', 160),
      createFields('Fasting', '2026-10-31T23:59', 150),
      createFields('Fasting', '2026-12-01T00:00', 133),
      createFields('Fasting', '2027-01-07T07:00', 121),
      createFields('Bedtime', '2027-01-06T22:00', 300),
    ],
    90,
  );
  expect(summarizeTimings(period).rows[0]).toEqual({
    timing: 'Fasting',
    count: 4,
    lowestMgdl: 121,
    highestMgdl: 160,
    averageMgdl: 141,
    intervalAveragesMgdl: [155, undefined, 133, 121],
  });
});

test('a timing without readings still has a row', () => {
  const { rows } = summarizeTimings(buildPeriod([{ timing: 'Bedtime' }]));
  expect(rows.map(({ timing, count }) => `${timing} ${count}`)).toEqual([
    'Fasting 0',
    'BeforeMeal 0',
    'AfterMeal 0',
    'Bedtime 1',
  ]);
});

test.each([
  [7, 'week', ''],
  [30, 'week', '12-09 12-11 12-18 12-25 01-01'],
  [42, 'week', '11-27 12-04 12-11 12-18 12-25 01-01'],
  [43, 'month', '11-26 12-01 01-01'],
  [191, 'month', '07-01 08-01 09-01 10-01 11-01 12-01 01-01'],
  [192, 'quarter', '06-30 07-01 10-01 01-01'],
  [365, 'quarter', '01-08 04-01 07-01 10-01 01-01'],
])('%d days are split by %s', (dayCount, expectedUnit, expectedStarts) => {
  setTimeZone('America/New_York');
  const { intervalUnit, intervals } = summarizeTimings(buildPeriod([], dayCount));
  const starts = intervals.map(({ startMs }) => toIsoDate(startMs).slice(5)).join(' ');
  expect([intervalUnit, starts]).toEqual([expectedUnit, expectedStarts]);
});

test('readings after breakfast and after dinner are averaged separately', () => {
  expect(
    listDayParts([
      createFields('AfterMeal', '2027-01-05T09:30', 230),
      createFields('AfterMeal', '2027-01-06T10:00', 234),
      createFields('AfterMeal', '2027-01-06T20:30', 135),
    ]),
  ).toEqual([
    ['morning', 2, 232],
    ['evening', 1, 135],
  ]);
});

test.each([
  ['BeforeMeal', ['04:00', '10:59', '11:00', '15:59', '16:00', '03:59']],
  ['AfterMeal', ['04:00', '11:59', '12:00', '16:59', '17:00', '03:59']],
])('the parts of the day for %s start and end at %j', (timing, times) => {
  const fields = times.map((time, index) =>
    createFields(timing, `2027-01-06T${time}`, 100 + 10 * index),
  );
  expect(listDayParts(fields)).toEqual([
    ['morning', 2, 105],
    ['midday', 2, 125],
    ['evening', 2, 145],
  ]);
});

test.each([
  ['AfterMeal', ['19:00', '21:00']],
  ['Fasting', ['07:00', '13:00']],
])('%s readings at %j are not split', (timing, times) => {
  expect(listDayParts(times.map((time) => createFields(timing, `2027-01-06T${time}`)))).toEqual([]);
});

test('the part of the day follows the clock where the reading was taken', () => {
  expect(
    listDayParts([
      { ...createFields('AfterMeal', '2027-01-05T03:30', 230), utcOffsetMinutes: 330 },
      createFields('AfterMeal', '2027-01-06T20:30', 135),
    ]),
  ).toContainEqual(['morning', 1, 230]);
});
