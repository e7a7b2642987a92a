import { buildPeriod, getTimestampDaysAgo } from '../../test/support/periodFixtures';
import { estimateA1c } from './a1c';

function buildReadings(readingCount, spannedDayCount, valueMgdl = 154) {
  const oldest = { valueMgdl, takenAt: getTimestampDaysAgo(spannedDayCount - 1) };
  return buildPeriod([oldest, ...Array(readingCount - 1).fill({ valueMgdl })]).readings;
}

test.each([
  [154, 7],
  [126, 6],
  [20, 2.3],
  [600, 22.5],
])('a mean of %d mg/dL gives %d percent', (valueMgdl, percent) => {
  expect(estimateA1c(buildReadings(10, 14, valueMgdl))).toEqual({ status: 'estimated', percent });
});

test('uses the unrounded mean', () => {
  // A mean rounded to 153 would give 7.0.
  expect(estimateA1c(buildReadings(10, 14, 152.6)).percent).toBe(6.9);
});

test.each([
  [9, 14, 1, 0],
  [10, 13, 0, 1],
  [20, 1, 0, 13],
  [4, 5, 6, 9],
])(
  '%d readings over %d days lack %d readings and %d days',
  (readingCount, dayCount, missingReadingCount, missingDayCount) => {
    expect(estimateA1c(buildReadings(readingCount, dayCount))).toEqual({
      status: 'insufficientData',
      missingReadingCount,
      missingDayCount,
    });
  },
);

test('an empty timeline lacks 10 readings and 14 days', () => {
  expect(estimateA1c([])).toMatchObject({ missingReadingCount: 10, missingDayCount: 14 });
});

test.each([
  ['America/New_York', 'estimated'],
  ['UTC', 'insufficientData'],
])('counts calendar days in %s', (timeZone, status) => {
  setTimeZone(timeZone);
  const { readings } = buildPeriod([
    { takenAt: '2026-12-25T23:59:00-05:00' },
    ...Array(9).fill({ takenAt: '2027-01-07T00:01:00-05:00' }),
  ]);
  expect(estimateA1c(readings).status).toBe(status);
});
