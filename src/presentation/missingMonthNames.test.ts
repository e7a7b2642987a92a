import { Formatter } from './formatter';
import { formatMissingMonths } from './missingMonthNames';

const formatter = new Formatter('mgdl', { regionCode: 'US', decimalSeparator: '.' }, 0);

function formatMonthIndexes(...monthIndexes) {
  const months = monthIndexes.map((index) => ({
    startMs: Date.UTC(2026, index),
    endMs: Date.UTC(2026, index + 1),
  }));
  return formatMissingMonths(months, formatter);
}

test('each month is named once', () => {
  expect(formatMonthIndexes(0, 0, 11)).toBe('January 2026, December 2026');
});

test('a long list names its four newest months and counts the others', () => {
  expect(formatMonthIndexes(0, 1, 2, 3, 4, 5)).toBe(
    'March 2026, April 2026, May 2026, June 2026 and 2 earlier months',
  );
});
