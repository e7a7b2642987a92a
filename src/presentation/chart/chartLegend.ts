import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getLevel, type Level } from '../../domain/category';
import { getLevelRanges, type LevelRange } from '../../domain/levelRanges';
import type { Formatter } from '../formatter';
import { LEVEL_LABELS } from '../messages';
import type { ChartLayout } from './chartLayout';
import {
  createHorizontalLine,
  drawAverageLine,
  drawBand,
  drawMarkers,
  drawOutlierMarkers,
  drawTargetLines,
  type Point,
} from './chartMarks';
import { getAverageInterval, type AverageInterval } from './chartSeries';
import type { Drawing, DrawingPath } from './drawing';

const SWATCH_SIZE_IN_LINE_WIDTHS = 7;
const LEVELS_OUTSIDE_BAND: Level[] = ['Low', 'PreDiabetic', 'Diabetic'];
const AVERAGE_LABELS: Record<AverageInterval, MessageDescriptor> = {
  day: msg`Daily average`,
  week: msg`Weekly average`,
};

export interface LegendEntry {
  swatch: Drawing;
  label: string;
}

function getBandLabel({ minMgdl, maxMgdl }: LevelRange, formatter: Formatter): MessageDescriptor {
  const lowest = formatter.formatValue(minMgdl);
  const highest = formatter.formatValue(maxMgdl);
  return msg`Normal: ${lowest} to ${highest}`;
}

function getTargetLabel({ minMgdl, maxMgdl }: LevelRange, formatter: Formatter): MessageDescriptor {
  const lowerLimit = formatter.formatValue(minMgdl);
  const upperLimit = formatter.formatValue(maxMgdl);
  return msg`Target: ${lowerLimit} to ${upperLimit}`;
}

/** Lists the band, and every other mark that the chart contains. */
export function listLegendEntries(layout: ChartLayout): LegendEntry[] {
  const { period, outliers, targetRange, formatter, style } = layout;
  const side = SWATCH_SIZE_IN_LINE_WIDTHS * style.lineWidth;
  const inset = style.lineWidth / 2;
  const box = { left: inset, right: side - inset, top: inset, bottom: side - inset };
  const center: Point = [side / 2, side / 2];
  const centerLine = createHorizontalLine(box, side / 2);
  const entries: LegendEntry[] = [];
  const addEntry = (label: MessageDescriptor, ...paths: DrawingPath[]): void => {
    const swatch = { width: side, height: side, fontSize: side, paths, labels: [] };
    entries.push({ swatch, label: formatter.formatMessage(label) });
  };

  const bandLabel = getBandLabel(getLevelRanges(layout.timing, formatter.unit).Normal, formatter);
  addEntry(bandLabel, ...drawBand(box, style), drawMarkers('Normal', [center], style));
  const levels = new Set(
    period.readings.map(({ valueMgdl, timing }) => getLevel(valueMgdl, timing)),
  );
  for (const level of LEVELS_OUTSIDE_BAND) {
    if (levels.has(level)) addEntry(LEVEL_LABELS[level], drawMarkers(level, [center], style));
  }
  if (outliers.length > 0) addEntry(msg`Above the chart`, drawOutlierMarkers([center], style));
  const interval = getAverageInterval(layout);
  if (interval) addEntry(AVERAGE_LABELS[interval], drawAverageLine([centerLine], style));
  if (targetRange)
    addEntry(getTargetLabel(targetRange, formatter), drawTargetLines([centerLine], style));
  return entries;
}
