import { mean } from 'd3-array';
import { getCategory, isLow, type Category } from './category';
import type { Reading } from './reading';

interface CategoryCounts {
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
  for (const { valueMgdl, timing } of readings) byCategory[getCategory(valueMgdl, timing)] += 1;
  return { byCategory, lowCount: readings.filter(({ valueMgdl }) => isLow(valueMgdl)).length };
}
