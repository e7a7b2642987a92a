import { buildPeriod, getTimestampDaysAgo } from '../../test/support/periodFixtures';
import { buildDayGrid } from './dayGrid';
import { toIsoDate } from './isoDate';

function formatRow(row) {
  const formatDay = (epochMs) => toIsoDate(epochMs).slice(5);
  return row.type === 'day'
    ? `${formatDay(row.dayStartMs)}: ${row.cells.flat().length}`
    : `${formatDay(row.range.startMs)} to ${formatDay(row.range.endMs - 1)}: ${row.dayCount} days`;
}

function listRows(readingAgesInDays, dayCount) {
  const fields = readingAgesInDays.map((age) => ({ takenAt: getTimestampDaysAgo(age) }));
  return buildDayGrid(buildPeriod(fields, dayCount)).map(formatRow);
}

beforeEach(() => setTimeZone('America/New_York'));

test('up to three missed days each have a row', () => {
  expect(listRows([0, 4], 5)).toEqual(['01-07: 1', '01-06: 0', '01-05: 0', '01-04: 0', '01-03: 1']);
});

test('four missed days are folded into one row', () => {
  expect(listRows([0, 5], 6)).toEqual(['01-07: 1', '01-03 to 01-06: 4 days', '01-02: 1']);
});

test('gaps at both ends count calendar days across daylight-saving changes', () => {
  expect(listRows([190], 365)).toEqual([
    '07-02 to 01-07: 190 days',
    '07-01: 1',
    '01-08 to 06-30: 174 days',
  ]);
});

test('a cell holds the readings of its timing, earliest first', () => {
  const [day] = buildDayGrid(
    buildPeriod([
      { timing: 'AfterMeal', takenAt: '2027-01-07T19:00:00Z', valueMgdl: 150 },
      { timing: 'AfterMeal', takenAt: '2027-01-07T14:00:00Z', valueMgdl: 210 },
      { timing: 'Fasting', takenAt: '2027-01-07T12:00:00Z', valueMgdl: 95 },
    ]),
  );
  const values = day.cells.map((cell) => cell.map((reading) => reading.valueMgdl));
  expect(values).toEqual([[95], [], [210, 150], []]);
});
