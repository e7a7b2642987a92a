import { buildReading } from '../../test/support/buildReading';
import { buildHistoryItems, buildMonthItems } from './historyItems';

const TIMELINE = [
  [101, new Date(2027, 0, 1, 0, 0)],
  [102, new Date(2026, 11, 31, 23, 59)],
  [103, new Date(2026, 11, 31, 23, 59)],
  [104, new Date(2026, 11, 1, 0, 0)],
  [105, new Date(2026, 2, 8, 12, 0)],
  [106, new Date(1969, 2, 31, 12, 0)],
].map(([valueMgdl, date]) => buildReading({ valueMgdl, takenAt: date.toISOString() }));

test('each day is a header followed by its readings', () => {
  const { items, headerIndices } = buildHistoryItems(TIMELINE.slice(0, 4));
  expect(items.map((item) => item.valueMgdl ?? 'day')).toEqual([
    'day',
    101,
    'day',
    102,
    103,
    'day',
    104,
  ]);
  expect(headerIndices).toEqual([0, 2, 5]);
});

test('each year is a header followed by its local months that have readings', () => {
  const { items, headerIndices } = buildMonthItems(TIMELINE);
  const outline = items.map((item) => item.year ?? item.readings.map(({ valueMgdl }) => valueMgdl));
  expect(outline).toEqual([2027, [101], 2026, [102, 103, 104], [105], 1969, [106]]);
  expect(headerIndices).toEqual([0, 2, 5]);
});

test('an empty timeline has no months', () => {
  expect(buildMonthItems([])).toEqual({ items: [], headerIndices: [] });
});
