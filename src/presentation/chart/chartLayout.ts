import { descending, max, min, sort } from 'd3-array';
import { LOW_LIMIT_MGDL, THRESHOLDS } from '../../domain/category';
import type { LevelRange } from '../../domain/levelRanges';
import type { Period } from '../../domain/period';
import { getTakenAtMs, type Reading, type Timing } from '../../domain/reading';
import { getUpperTargetMgdl, type Targets } from '../../domain/targets';
import { MAX_MGDL } from '../../domain/units';
import type { Formatter } from '../formatter';
import { getValueWidthInEm } from '../metrics';
import type { Box, MarkStyle, Point } from './chartMarks';
import type { DrawingSize } from './drawing';

// In em.
const MARGINS = { top: 0.5, topWithOutliers: 1.5, right: 0.4, bottom: 1.7, labelGap: 0.5 };
const VALUE_PADDING_FRACTION = 0.09;
/** A reading is an outlier if it would lengthen the value axis by more than this factor. */
const OUTLIER_STRETCH_FACTOR = 1.6;
const MAX_OUTLIER_FRACTION = 1 / 3;

type Scale = (value: number) => number;
type Extent = [start: number, end: number];

export interface ChartOptions {
  size: DrawingSize;
  style: MarkStyle;
  formatter: Formatter;
  targets: Targets | null;
}

export interface ChartLayout extends Omit<ChartOptions, 'targets'> {
  /** Holds the readings of one timing group. */
  period: Period;
  /** Any timing of that group. It selects the thresholds. */
  timing: Timing;
  targetRange: LevelRange | undefined;
  /** The readings above the value axis. */
  outliers: Reading[];
  plot: Box;
  /** The width that any value label needs, with its gap. */
  valueLabelWidth: number;
  /** The values at the bottom and the top of the plot. */
  axisRange: LevelRange;
  /** Maps epoch milliseconds to x. */
  timeScale: Scale;
  /** Maps mg/dL to y, and clamps outliers to the top edge. */
  valueScale: Scale;
}

function createLinearScale([domainStart, domainEnd]: Extent, [start, end]: Extent): Scale {
  return (value) => {
    const fraction = Math.max(0, Math.min((value - domainStart) / (domainEnd - domainStart), 1));
    return start * (1 - fraction) + end * fraction;
  };
}

/** Returns the largest set of highest readings that lies far above the rest and `minimumAxis`. */
function findOutliers(
  readings: readonly Reading[],
  minimumAxis: LevelRange,
  maxLabelCount: number,
): Reading[] {
  const { minMgdl, maxMgdl } = minimumAxis;
  const highestFirst = sort(readings, (left, right) => descending(left.valueMgdl, right.valueMgdl));
  const getAxisLength = (topIndex: number): number =>
    Math.max(highestFirst[topIndex]?.valueMgdl ?? maxMgdl, maxMgdl) - minMgdl;
  const maxCount = Math.min(maxLabelCount, Math.floor(readings.length * MAX_OUTLIER_FRACTION));
  for (let count = maxCount; count > 0; count -= 1) {
    if (getAxisLength(count - 1) > OUTLIER_STRETCH_FACTOR * getAxisLength(count)) {
      return highestFirst.slice(0, count);
    }
  }
  return [];
}

export function createChartLayout(
  period: Period,
  timing: Timing,
  { targets, ...options }: ChartOptions,
): ChartLayout {
  const { readings, range } = period;
  const { width, height, fontSize } = options.size;
  const widestLabel = options.formatter.formatValue(MAX_MGDL);
  const valueLabelWidth = (getValueWidthInEm(widestLabel) + MARGINS.labelGap) * fontSize;
  const left = valueLabelWidth;
  const right = width - MARGINS.right * fontSize;

  const targetRange = targets
    ? { minMgdl: targets.lowerMgdl, maxMgdl: getUpperTargetMgdl(targets, timing) }
    : undefined;
  const limitsMgdl = [LOW_LIMIT_MGDL, THRESHOLDS[timing].diabetic];
  if (targetRange) limitsMgdl.push(targetRange.minMgdl, targetRange.maxMgdl);
  // A low is never an outlier: its depth matters, and it is at most 50 mg/dL below the band.
  const minMgdl = Math.min(...limitsMgdl, min(readings, ({ valueMgdl }) => valueMgdl) ?? Infinity);
  // Outlier labels may fill half of the width, so that each stays near its marker.
  const maxLabelCount = Math.max(1, Math.round((right - left) / 2 / valueLabelWidth));
  const outliers = findOutliers(
    readings,
    { minMgdl, maxMgdl: Math.max(...limitsMgdl) },
    maxLabelCount,
  );
  const inliers = readings.filter((reading) => !outliers.includes(reading));
  const maxMgdl = Math.max(...limitsMgdl, max(inliers, ({ valueMgdl }) => valueMgdl) ?? 0);
  const paddingMgdl = (maxMgdl - minMgdl) * VALUE_PADDING_FRACTION;
  const axisRange = { minMgdl: minMgdl - paddingMgdl, maxMgdl: maxMgdl + paddingMgdl };

  const top = (outliers.length > 0 ? MARGINS.topWithOutliers : MARGINS.top) * fontSize;
  const bottom = height - MARGINS.bottom * fontSize;
  return {
    ...options,
    period,
    timing,
    targetRange,
    outliers,
    plot: { left, right, top, bottom },
    valueLabelWidth,
    axisRange,
    timeScale: createLinearScale([range.startMs, range.endMs], [left, right]),
    valueScale: createLinearScale([axisRange.minMgdl, axisRange.maxMgdl], [bottom, top]),
  };
}

export function getReadingPoint(reading: Reading, { timeScale, valueScale }: ChartLayout): Point {
  return [timeScale(getTakenAtMs(reading)), valueScale(reading.valueMgdl)];
}
