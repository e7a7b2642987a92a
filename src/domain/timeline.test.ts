import { groups, range } from 'd3-array';
import { buildReading } from '../../test/support/buildReading';
import { toTimestamp } from './reading';
import { getAverageMgdl } from './statistics';
import {
  findLastReading,
  getDayStartMs,
  getRecentDaysRange,
  groupByLocalDay,
  selectRange,
  sortNewestFirst,
} from './timeline';

const QUARTER_HOUR_MS = 900_000;

describe.each([
  ['America/New_York', '2026-03-08', 'a 23-hour day'],
  ['America/New_York', '2026-11-01', 'a 25-hour day'],
  ['Asia/Kolkata', '2026-12-31', 'a half-hour offset'],
  ['Australia/Lord_Howe', '2026-10-04', 'a half-hour clock change'],
  ['America/Santiago', '2026-09-06', 'a skipped midnight'],
  ['America/Santiago', '2026-04-05', 'a repeated last hour'],
  ['America/Havana', '2026-11-01', 'a repeated midnight'],
])('%s around %s (%s)', (timeZone, date) => {
  const noonMs = Date.parse(`${date}T12:00:00Z`);
  const timeline = sortNewestFirst(
    range(-250, 250).map((step) =>
      buildReading({ takenAt: toTimestamp(noonMs + step * QUARTER_HOUR_MS) }),
    ),
  );
  const dateFormat = new Intl.DateTimeFormat('en', { timeZone });
  const expectedDays = groups(timeline, ({ takenAt }) => dateFormat.format(new Date(takenAt))).map(
    ([, readings]) => readings,
  );
  beforeEach(() => setTimeZone(timeZone));

  test('day groups match the calendar dates from Intl', () => {
    expect(groupByLocalDay(timeline).map((day) => day.readings)).toEqual(expectedDays);
  });

  test('a two-day range is that day and the one before, at any time of day', () => {
    expectedDays.forEach((readings, index) => {
      const expectedCount = readings.length + (expectedDays[index + 1]?.length ?? 0);
      for (const { takenAt } of readings) {
        const selected = selectRange(timeline, getRecentDaysRange(2, Date.parse(takenAt)));
        expect([selected[0], selected.length]).toEqual([readings[0], expectedCount]);
      }
    });
  });
});

test('both 01:30 readings of a 25-hour day share one header', () => {
  setTimeZone('America/New_York');
  const days = groupByLocalDay(
    sortNewestFirst([
      buildReading({ valueMgdl: 100, takenAt: '2026-11-01T01:30:00-04:00' }),
      buildReading({ valueMgdl: 110, takenAt: '2026-11-01T01:30:00-05:00' }),
      buildReading({ valueMgdl: 150, takenAt: '2026-11-01T23:30:00-05:00' }),
    ]),
  );
  expect(days.map(({ readings }) => [readings.length, getAverageMgdl(readings)])).toEqual([
    [3, 120],
  ]);
});

test.each([
  ['2027-01-07T12:00:00Z', 90],
  ['2027-01-07T11:59:59Z', 55],
  ['2028-06-01T00:00:00Z', 120],
  ['2026-01-01T00:00:00Z', 55],
])('at %s the last reading is %d', (now, expectedMgdl) => {
  const timeline = [
    buildReading({ valueMgdl: 120, takenAt: '2028-01-07T12:00:00Z' }),
    buildReading({ valueMgdl: 90, takenAt: '2027-01-07T12:05:00Z' }),
    buildReading({ valueMgdl: 55, takenAt: '2027-01-07T11:00:00Z' }),
  ];
  expect(findLastReading(timeline, Date.parse(now)).valueMgdl).toBe(expectedMgdl);
});

test.each([
  ['later creation', { id: 'a', createdAt: '2027-01-07T13:00:00Z' }],
  ['greater id', { id: 'c' }],
])('of two simultaneous readings, the one with the %s is first', (_name, fields) => {
  const expected = [buildReading(fields), buildReading({ id: 'b' })];
  expect(sortNewestFirst(expected)).toEqual(expected);
  expect(sortNewestFirst([...expected].reverse())).toEqual(expected);
});

test('a step of one day onto a skipped last hour stays on that day', () => {
  setTimeZone('America/Nuuk');
  expect(getDayStartMs(Date.parse('2026-03-27T23:30-02:00'), 1)).toBe(
    Date.parse('2026-03-28T00:00-02:00'),
  );
});
