import { range, ticks } from 'd3-array';
import type { Period } from '../../domain/period';
import { getDayStartMs } from '../../domain/timeline';
import { fromMgdl, toMgdl } from '../../domain/units';
import type { Formatter } from '../formatter';
import { drawLimit, drawRule, type MarkStyle, type Point } from './chartMarks';
import type { ChartScales } from './chartScales';
import type { DrawingLabel, DrawingLayer } from './drawing';

// In em.
const LINE_HEIGHT = 1.1;
const HALF_DIGIT_HEIGHT = 0.35;
const TICK_LENGTH = 0.4;
const VALUE_LABEL_OFFSET = 0.55;
const DATE_LABEL_WIDTH = 2.3;
const DATE_TICK_SPACING = 3.6;

const GRID_LINE_COUNT = 4;

function createValueLabel(
  text: string,
  centerY: number,
  { plot, size }: ChartScales,
): DrawingLabel {
  return {
    text,
    x: plot.left - VALUE_LABEL_OFFSET * size.fontSize,
    y: centerY + HALF_DIGIT_HEIGHT * size.fontSize,
    textAnchor: 'end',
  };
}

/** Labels every limit. A label that would overlap the one below moves up, on a leader line. */
export function drawLimits(
  scales: ChartScales,
  formatter: Formatter,
  style: MarkStyle,
): DrawingLayer {
  const { plot, size, bands, valueScale } = scales;
  const limits = [
    { valueMgdl: Math.min(...bands.map((band) => band.minMgdl)), bandIndex: 0 },
    ...bands.map((band, bandIndex) => ({ valueMgdl: band.maxMgdl, bandIndex })),
  ];
  const layer: DrawingLayer = { paths: [], labels: [] };
  let labelY = Infinity;
  for (const { valueMgdl, bandIndex } of limits) {
    const y = valueScale(valueMgdl);
    labelY = Math.min(y, labelY - LINE_HEIGHT * size.fontSize);
    const leaderStart: Point = [plot.left - TICK_LENGTH * size.fontSize, labelY];
    layer.paths.push(drawLimit([leaderStart, [plot.left, y], [plot.right, y]], bandIndex, style));
    layer.labels.push(createValueLabel(formatter.formatValue(valueMgdl), labelY, scales));
  }
  return layer;
}

/** Draws round values of the display unit, above and below the span of `limitLabels`. */
export function drawValueGrid(
  scales: ChartScales,
  limitLabels: DrawingLabel[],
  formatter: Formatter,
  style: MarkStyle,
): DrawingLayer {
  const { plot, size, valueScale } = scales;
  const { unit } = formatter;
  const limitBaselines = limitLabels.map((label) => label.y);
  const reservedTop = Math.min(...limitBaselines) - LINE_HEIGHT * size.fontSize;
  const reservedBottom = Math.max(...limitBaselines) + LINE_HEIGHT * size.fontSize;
  const minValue = fromMgdl(valueScale.invert(plot.bottom), unit);
  const maxValue = fromMgdl(valueScale.invert(plot.top), unit);

  const layer: DrawingLayer = { paths: [], labels: [] };
  for (const value of ticks(minValue, maxValue, GRID_LINE_COUNT)) {
    const valueMgdl = toMgdl(value, unit);
    const y = valueScale(valueMgdl);
    const label = createValueLabel(formatter.formatValue(valueMgdl), y, scales);
    if (label.y > reservedTop && label.y < reservedBottom) continue;
    const start: Point = [plot.left, y];
    layer.paths.push(drawRule([start, [plot.right, y]], style.palette.hairline, style));
    layer.labels.push(label);
  }
  return layer;
}

/** Marks noon of evenly spaced days, counted back from the last. Each word gets its own line. */
export function drawTimeAxis(
  { plot, size, timeScale }: ChartScales,
  period: Period,
  formatter: Formatter,
  style: MarkStyle,
): DrawingLayer {
  const { fontSize, width } = size;
  const color = style.palette.controlBorder;
  const dayWidth = (plot.right - plot.left) / period.dayCount;
  // The cap keeps both ends labelled when large text leaves little width.
  const maxDayStep = Math.max(1, period.dayCount - 1);
  const dayStep = Math.min(maxDayStep, Math.ceil((DATE_TICK_SPACING * fontSize) / dayWidth));
  const tickBottom = plot.bottom + TICK_LENGTH * fontSize;
  const origin: Point = [plot.left, plot.bottom];

  const layer: DrawingLayer = {
    paths: [drawRule([origin, [plot.right, plot.bottom]], color, style)],
    labels: [],
  };
  for (const dayIndex of range(period.dayCount - 1, -1, -dayStep).reverse()) {
    const noonMs = new Date(getDayStartMs(period.range.startMs, dayIndex)).setHours(12);
    const x = timeScale(noonMs);
    const tickStart: Point = [x, plot.bottom];
    layer.paths.push(drawRule([tickStart, [x, tickBottom]], color, style));
    const words = formatter.formatDate(noonMs, 'monthDay').split(/\s/);
    for (const [lineIndex, text] of words.entries()) {
      layer.labels.push({
        text,
        x: Math.min(x, width - (DATE_LABEL_WIDTH * fontSize) / 2),
        y: tickBottom + (lineIndex + 1) * LINE_HEIGHT * fontSize,
        textAnchor: 'middle',
      });
    }
  }
  return layer;
}
