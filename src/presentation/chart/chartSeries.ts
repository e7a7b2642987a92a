import { groups, sort, sum } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import { getLevel, LEVELS } from '../../domain/category';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { groupByLocalDay, type DayGroup } from '../../domain/timeline';
import { getReadingPoint, type ChartLayout } from './chartLayout';
import {
  drawAverageLine,
  drawMarkers,
  drawOutlierMarkers,
  drawReadingLine,
  type Point,
} from './chartMarks';
import type { DrawingLabel, DrawingLayer, DrawingPath } from './drawing';

const MAX_JOINED_GAP_DAY_COUNT = 7;
// A count, not a spacing, so that the screen and the PDF draw the same line.
const MAX_JOINED_READING_COUNT = 65;
const MAX_DAY_COUNT_FOR_DAILY_AVERAGES = 31;
// Plot width for each reading, in line widths.
const SPACING_FOR_FULL_SIZE_MARKERS = 2.8;
const MIN_MARKER_SCALE = 0.5;
const OUTLIER_LABEL_OFFSET_IN_EM = 0.6;

export type AverageInterval = 'day' | 'week';

function getReadingSpacing({ plot, period, style }: ChartLayout): number {
  return (plot.right - plot.left) / period.readings.length / style.lineWidth;
}

/** Returns undefined while the readings are few enough for the line to join each of them. */
export function getAverageInterval(layout: ChartLayout): AverageInterval | undefined {
  if (layout.period.readings.length <= MAX_JOINED_READING_COUNT) return undefined;
  return layout.period.dayCount <= MAX_DAY_COUNT_FOR_DAILY_AVERAGES ? 'day' : 'week';
}

/** Both arguments are local midnights. Rounding absorbs a daylight saving shift. */
function countDaysBetween(earlierMs: number, laterMs: number): number {
  return Math.round((laterMs - earlierMs) / millisecondsInDay);
}

/** `days` is newest first. */
function splitAtGaps(days: DayGroup[]): DayGroup[][] {
  const segments: DayGroup[][] = [];
  let laterDayStartMs = Infinity;
  for (const day of days) {
    const gapDayCount = countDaysBetween(day.dayStartMs, laterDayStartMs);
    if (gapDayCount > MAX_JOINED_GAP_DAY_COUNT) segments.push([]);
    segments.at(-1)?.push(day);
    laterDayStartMs = day.dayStartMs;
  }
  return segments;
}

function listReadings(days: DayGroup[]): Reading[] {
  return days.flatMap((day) => day.readings);
}

/** Each point lies at the mean time and mean value of its interval. Weeks count back from today. */
function listAveragePoints(
  days: DayGroup[],
  interval: AverageInterval,
  { period, timeScale, valueScale }: ChartLayout,
): Point[] {
  const intervalDayCount = interval === 'week' ? 7 : 1;
  const getIntervalIndex = ({ dayStartMs }: DayGroup): number =>
    Math.ceil(countDaysBetween(dayStartMs, period.range.endMs) / intervalDayCount);
  return groups(days, getIntervalIndex).map(([, intervalDays]) => {
    const readings = listReadings(intervalDays);
    return [
      timeScale(sum(readings, getTakenAtMs) / readings.length),
      valueScale(sum(readings, ({ valueMgdl }) => valueMgdl) / readings.length),
    ];
  });
}

/** Dense markers shrink to a constant total area. Lows keep their size and are painted last. */
function drawReadingMarkers(layout: ChartLayout): DrawingPath[] {
  const { period, outliers, style } = layout;
  const fittingScale = Math.sqrt(getReadingSpacing(layout) / SPACING_FOR_FULL_SIZE_MARKERS);
  const scale = Math.max(MIN_MARKER_SCALE, Math.min(fittingScale, 1));
  const scaledStyle = { ...style, lineWidth: style.lineWidth * scale };
  const inliers = period.readings.filter((reading) => !outliers.includes(reading));
  return LEVELS.map((level) => {
    const centers = inliers
      .filter(({ valueMgdl, timing }) => getLevel(valueMgdl, timing) === level)
      .map((reading) => getReadingPoint(reading, layout));
    return drawMarkers(level, centers, level === 'Low' ? style : scaledStyle);
  }).reverse();
}

export function drawSeries(layout: ChartLayout): DrawingPath[] {
  const segments = splitAtGaps(groupByLocalDay(layout.period.readings));
  const markers = drawReadingMarkers(layout);
  const interval = getAverageInterval(layout);
  if (interval) {
    const polylines = segments.map((days) => listAveragePoints(days, interval, layout));
    return [...markers, drawAverageLine(polylines, layout.style)];
  }
  const polylines = segments.map((days) =>
    listReadings(days).map((reading) => getReadingPoint(reading, layout)),
  );
  return [drawReadingLine(polylines, layout.style), ...markers];
}

/** Pins each outlier to the top edge, under its value. Labels shift sideways to avoid each other. */
export function drawOutliers(layout: ChartLayout): DrawingLayer {
  const { plot, size, valueLabelWidth, formatter, style } = layout;
  const outliers = sort(layout.outliers, getTakenAtMs);
  const labels: DrawingLabel[] = [];
  for (const [index, reading] of outliers.entries()) {
    const [markerX] = getReadingPoint(reading, layout);
    const minX = (labels.at(-1)?.x ?? 0) + valueLabelWidth;
    const maxX = size.width - (outliers.length - index - 0.5) * valueLabelWidth;
    labels.push({
      text: formatter.formatValue(reading.valueMgdl),
      x: Math.min(Math.max(markerX, minX), maxX),
      y: plot.top - OUTLIER_LABEL_OFFSET_IN_EM * size.fontSize,
      textAnchor: 'middle',
    });
  }
  const centers = outliers.map((reading) => getReadingPoint(reading, layout));
  return { paths: [drawOutlierMarkers(centers, style)], labels };
}
