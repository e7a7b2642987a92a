import { msg } from '@lingui/core/macro';
import type { Level } from '../../domain/category';
import type { Period } from '../../domain/period';
import { countCategories, getAverageMgdl } from '../../domain/statistics';
import type { Formatter } from '../formatter';
import { describeA1c as describeEstimate } from '../statistics/a1cDescriptions';
import { wording } from '../wording';

interface A1cDescription {
  /** Undefined when there is no estimate; `caption` then says why. */
  value: string | undefined;
  caption: string;
}

/** For example "Dec 9, 2026 to Jan 7, 2027". */
export function describeDates({ range, dayCount }: Period, formatter: Formatter): string {
  const firstDay = formatter.formatDate(range.startMs, 'monthDayYear');
  const lastDay = formatter.formatDate(range.endMs - 1, 'monthDayYear');
  return dayCount === 1 ? lastDay : formatter.formatMessage(msg`${firstDay} to ${lastDay}`);
}

/** Returns the average without its unit, or undefined when the period has no readings. */
export function formatAverage({ readings }: Period, formatter: Formatter): string | undefined {
  const averageMgdl = getAverageMgdl(readings);
  return averageMgdl === undefined ? undefined : formatter.formatValue(averageMgdl);
}

/** @deprecated Use statistics/a1cDescriptions. */
export function describeA1c(period: Period, formatter: Formatter): A1cDescription {
  const { percentage, caption, requirement } = describeEstimate(period, formatter);
  return { value: percentage, caption: requirement ?? caption };
}

/** Low directly follows Normal, because its count is a part of the Normal count. */
export function describeLevelCounts({ readings }: Period): { level: Level; count: string }[] {
  const { byCategory, lowCount } = countCategories(readings);
  return [
    { level: 'Normal', count: String(byCategory.Normal) },
    { level: 'Low', count: wording.statistics.formatLowCount(lowCount) },
    { level: 'PreDiabetic', count: String(byCategory.PreDiabetic) },
    { level: 'Diabetic', count: String(byCategory.Diabetic) },
  ];
}
