import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  getTimingGroup,
  LOW_LIMIT_MGDL,
  THRESHOLDS,
  type TimingGroup,
} from '../../domain/category';
import { splitByTimingGroup, type Period } from '../../domain/period';
import { TIMING_LABELS } from '../messages';
import { drawTimeAxis, drawValueAxis } from './chartAxes';
import { describeChart } from './chartDescription';
import { createChartLayout, type ChartLayout, type ChartOptions } from './chartLayout';
import { listLegendEntries, type LegendEntry } from './chartLegend';
import { createHorizontalLine, drawBand, drawTargetLines } from './chartMarks';
import { drawOutliers, drawSeries } from './chartSeries';
import type { Drawing, DrawingPath } from './drawing';

// Stored values have one decimal and are judged rounded, so Normal ends between 99.4 and 99.5.
const BAND_EDGE_OFFSET_MGDL = 0.55;

const GROUP_TITLES: Record<TimingGroup, MessageDescriptor> = {
  preprandial: msg`Fasting and Before Meal`,
  postprandial: msg`After Meal and Bedtime`,
};

export interface Chart {
  group: TimingGroup;
  title: string;
  accessibilityLabel: string;
  drawing: Drawing;
  legend: LegendEntry[];
}

function drawNormalBand({ plot, timing, valueScale, style }: ChartLayout): DrawingPath[] {
  const top = valueScale(THRESHOLDS[timing].preDiabetic - BAND_EDGE_OFFSET_MGDL);
  const bottom = valueScale(LOW_LIMIT_MGDL - BAND_EDGE_OFFSET_MGDL);
  return drawBand({ ...plot, top, bottom }, style);
}

function drawTargetLimits({ plot, targetRange, valueScale, style }: ChartLayout): DrawingPath {
  const limitsMgdl = targetRange ? [targetRange.minMgdl, targetRange.maxMgdl] : [];
  const lines = limitsMgdl.map((limitMgdl) => createHorizontalLine(plot, valueScale(limitMgdl)));
  return drawTargetLines(lines, style);
}

function drawChart(layout: ChartLayout): Drawing {
  const valueAxis = drawValueAxis(layout);
  const timeAxis = drawTimeAxis(layout);
  const outliers = drawOutliers(layout);
  return {
    ...layout.size,
    paths: [
      ...valueAxis.paths,
      ...drawNormalBand(layout),
      ...timeAxis.paths,
      drawTargetLimits(layout),
      ...drawSeries(layout),
      ...outliers.paths,
    ].filter((path) => path.d !== ''),
    labels: [...valueAxis.labels, ...timeAxis.labels, ...outliers.labels],
  };
}

/** Returns one chart for each timing group that has readings in `period`. */
export function buildCharts(period: Period, options: ChartOptions): Chart[] {
  const { formatter } = options;
  return splitByTimingGroup(period).flatMap((groupPeriod) => {
    const timing = groupPeriod.readings[0]?.timing;
    if (!timing) return [];
    const group = getTimingGroup(timing);
    const layout = createChartLayout(groupPeriod, timing, options);
    const title = period.timing === 'Any' ? GROUP_TITLES[group] : TIMING_LABELS[period.timing];
    return {
      group,
      title: formatter.formatMessage(title),
      accessibilityLabel: describeChart(layout.period, formatter),
      drawing: drawChart(layout),
      legend: listLegendEntries(layout),
    };
  });
}
