import { buildFormatter } from '../../../test/support/buildFormatter';
import {
  describeCategoryCounts,
  formatPercentage,
  listCategoryShares,
} from './categoryDescriptions';

const COUNTS = { byCategory: { Normal: 12, PreDiabetic: 82, Diabetic: 64 }, lowCount: 3 };

test('each category shows its own count and percentage', () => {
  expect(listCategoryShares(COUNTS, buildFormatter())).toMatchObject([
    { label: 'Normal', count: 12, percentage: '8%' },
    { label: 'Pre-Diabetic', count: 82, percentage: '52%' },
    { label: 'Diabetic', count: 64, percentage: '41%' },
  ]);
});

test.each([
  [3, '3 of them Low'],
  [0, undefined],
])('%d lows give Normal alone the note %s', (lowCount, expectedNote) => {
  const shares = listCategoryShares({ ...COUNTS, lowCount }, buildFormatter());
  expect(shares.map(({ lowNote }) => lowNote)).toEqual([expectedNote, undefined, undefined]);
});

test.each([
  [0, 0, '0%'],
  [1, 360, '<1%'],
  [1, 8, '13%'],
  [359, 360, '>99%'],
  [360, 360, '100%'],
])('%d of %d is %s', (count, totalCount, expectedText) => {
  expect(formatPercentage(count, totalCount, buildFormatter())).toBe(expectedText);
});

test('the text alternative omits empty categories', () => {
  const counts = { byCategory: { Normal: 3, PreDiabetic: 0, Diabetic: 9 }, lowCount: 1 };
  expect(describeCategoryCounts(counts, buildFormatter())).toBe(
    'Normal 3 (25%), 1 of them Low. Diabetic 9 (75%).',
  );
});
