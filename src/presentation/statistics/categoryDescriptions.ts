import { msg, plural } from '@lingui/core/macro';
import { sum } from 'd3-array';
import { CATEGORIES, type Category } from '../../domain/category';
import type { CategoryCounts } from '../../domain/statistics';
import { roundHalfUp } from '../../domain/units';
import type { Formatter } from '../formatter';

interface CategoryShare {
  category: Category;
  label: string;
  count: number;
  percentage: string;
  /** For example "3 of them Low". Set only for Normal, and only if there are lows. */
  lowNote: string | undefined;
}

/** Rounds to a whole percentage, but never to 0% or 100% unless that is exact. */
export function formatPercentage(count: number, totalCount: number, formatter: Formatter): string {
  const percent = count === 0 ? 0 : roundHalfUp((100 * count) / totalCount, 0);
  if (percent === 0 && count > 0) return formatter.formatMessage(msg`<1%`);
  if (percent === 100 && count < totalCount) return formatter.formatMessage(msg`>99%`);
  return formatter.formatMessage(msg`${percent}%`);
}

export function listCategoryShares(
  { byCategory, lowCount }: CategoryCounts,
  formatter: Formatter,
): CategoryShare[] {
  const totalCount = sum(Object.values(byCategory));
  const lowNote = msg`${plural(lowCount, { one: '# of them Low', other: '# of them Low' })}`;
  return CATEGORIES.map((category) => ({
    category,
    label: formatter.formatLevel(category),
    count: byCategory[category],
    percentage: formatPercentage(byCategory[category], totalCount, formatter),
    lowNote: category === 'Normal' && lowCount > 0 ? formatter.formatMessage(lowNote) : undefined,
  }));
}

/** The text alternative of a category bar: "Normal 3 (25%), 1 of them Low. Diabetic 9 (75%)." */
export function describeCategoryCounts(counts: CategoryCounts, formatter: Formatter): string {
  return listCategoryShares(counts, formatter)
    .filter(({ count }) => count > 0)
    .map(({ label, count, percentage, lowNote }) => {
      const share = `${label} ${count} (${percentage})`;
      return lowNote === undefined ? `${share}.` : `${share}, ${lowNote}.`;
    })
    .join(' ');
}
