import { mean } from 'd3-array';
import { getCategory, isLow, LEVELS, type Category, type Level } from './category';
import type { Reading } from './reading';

export interface CategoryCounts {
  byCategory: Record<Category, number>;
  /** Low readings are also counted as Normal. */
  lowCount: number;
}

/** Returns the unrounded mean, or undefined when `readings` is empty. */
export function getAverageMgdl(readings: readonly Reading[]): number | undefined {
  return mean(readings, (reading) => reading.valueMgdl);
}

export function countCategories(readings: readonly Reading[]): CategoryCounts {
  const byCategory = { Normal: 0, PreDiabetic: 0, Diabetic: 0 };
  let lowCount = 0;
  for (const { valueMgdl, timing } of readings) {
    const category = getCategory(valueMgdl, timing);
    byCategory[category] += 1;
    if (category === 'Normal' && isLow(valueMgdl)) lowCount += 1;
  }
  return { byCategory, lowCount };
}

/** Splits the lows out of Normal, and omits levels without readings. The lowest level is first. */
export function listLevelCounts({
  byCategory,
  lowCount,
}: CategoryCounts): { level: Level; count: number }[] {
  const byLevel = { ...byCategory, Low: lowCount, Normal: byCategory.Normal - lowCount };
  return LEVELS.map((level) => ({ level, count: byLevel[level] })).filter(({ count }) => count > 0);
}
