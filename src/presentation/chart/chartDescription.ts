import { msg, plural } from '@lingui/core/macro';
import { extent } from 'd3-array';
import type { Period } from '../../domain/period';
import { countCategories, getAverageMgdl } from '../../domain/statistics';
import type { Formatter } from '../formatter';
import { describeDates } from '../report/periodDescriptions';
import { describeCategoryCounts } from '../statistics/categoryDescriptions';

/** Returns the summary that a screen reader speaks in place of the chart. */
export function describeChart(period: Period, formatter: Formatter): string {
  const { readings } = period;
  const readingCount = readings.length;
  const dates = describeDates(period, formatter);
  const scope = formatter.formatMessage(
    msg`Line chart of ${plural(readingCount, { one: '# reading', other: '# readings' })}, ${dates}.`,
  );
  const [minMgdl, maxMgdl] = extent(readings, (reading) => reading.valueMgdl);
  const averageMgdl = getAverageMgdl(readings);
  if (minMgdl === undefined || averageMgdl === undefined) return scope;

  const lowest = formatter.formatValue(minMgdl);
  const highest = formatter.formatValue(maxMgdl);
  const average = formatter.formatValueWithUnitName(averageMgdl);
  const values = formatter.formatMessage(
    msg`Lowest ${lowest}, highest ${highest}, average ${average}.`,
  );
  return `${scope} ${values} ${describeCategoryCounts(countCategories(readings), formatter)}`;
}
