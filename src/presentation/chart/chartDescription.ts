import { extent } from 'd3-array';
import type { Period } from '../../domain/period';
import { getAverageMgdl } from '../../domain/statistics';
import type { Formatter } from '../formatter';
import { describeDates } from '../report/periodDescriptions';
import { wording } from '../wording';

/** Returns the summary that a screen reader speaks in place of the chart. */
export function describeChart(period: Period, formatter: Formatter): string {
  const { readings, timing } = period;
  const dates = describeDates(period, formatter);
  const scope = wording.chart.formatSpokenScope(readings.length, timing, dates);
  const [minMgdl, maxMgdl] = extent(readings, (reading) => reading.valueMgdl);
  const averageMgdl = getAverageMgdl(readings);
  if (minMgdl === undefined || averageMgdl === undefined) return scope;

  const values = wording.chart.formatSpokenValues(
    formatter.formatValue(minMgdl),
    formatter.formatValue(maxMgdl),
    formatter.formatValueWithUnitName(averageMgdl),
  );
  return `${scope} ${values}`;
}
