import { estimateA1c, MIN_A1C_DAY_COUNT } from '../../domain/a1c';
import type { Level } from '../../domain/category';
import type { Period } from '../../domain/period';
import { countCategories, getAverageMgdl } from '../../domain/statistics';
import type { Formatter } from '../formatter';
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
  return dayCount === 1 ? lastDay : wording.formatBetween(firstDay, lastDay);
}

/** Returns the average without its unit, or undefined when the period has no readings. */
export function formatAverage({ readings }: Period, formatter: Formatter): string | undefined {
  const averageMgdl = getAverageMgdl(readings);
  return averageMgdl === undefined ? undefined : formatter.formatValue(averageMgdl);
}

export function describeA1c({ readings, dayCount }: Period, formatter: Formatter): A1cDescription {
  const text = wording.statistics;
  if (dayCount < MIN_A1C_DAY_COUNT) {
    return { value: undefined, caption: text.formatA1cRangeTooShort(dayCount) };
  }
  const estimate = estimateA1c(readings);
  if (estimate.status === 'insufficientData') {
    const caption = text.formatA1cShortfall(estimate.missingReadingCount, estimate.missingDayCount);
    return { value: undefined, caption };
  }
  const value = text.formatPercent(formatter.localizeDecimal(estimate.percent.toFixed(1)));
  return { value, caption: text.a1cDisclaimer };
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
