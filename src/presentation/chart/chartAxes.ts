import { pairs, range, ticks } from 'd3-array';
import { getLevelRanges } from '../../domain/levelRanges';
import { getDayStartMs } from '../../domain/timeline';
import { fromMgdl, toMgdl } from '../../domain/units';
import { estimateTextWidth } from '../textFit';
import type { ChartLayout } from './chartLayout';
import { createHorizontalLine, drawRules, type Point } from './chartMarks';
import type { DrawingLabel, DrawingLayer } from './drawing';

// In em.
const LINE_HEIGHT = 1.05;
const HALF_DIGIT_HEIGHT = 0.35;
const TICK_LENGTH = 0.25;
const VALUE_LABEL_OFFSET = 0.45;
const DATE_LABEL_GAP = 0.5;

const GRID_LINE_COUNT = 5;
/** The numbers of intervals that the time axis may have, most preferred first. */
const DATE_INTERVAL_COUNTS = [6, 3, 2, 1];

interface DateTick {
  x: number;
  label: DrawingLabel;
  labelWidth: number;
}

/** Returns the values worth a label, most important first, each rounded to what it displays. */
function listLabelCandidates({
  timing,
  targetRange,
  axisRange: { minMgdl, maxMgdl },
  formatter: { unit },
}: ChartLayout): number[] {
  const { Normal, PreDiabetic, Diabetic } = getLevelRanges(timing, unit);
  const roundValues = ticks(fromMgdl(minMgdl, unit), fromMgdl(maxMgdl, unit), GRID_LINE_COUNT)
    .map((value) => toMgdl(value, unit))
    .filter((valueMgdl) => valueMgdl < Normal.minMgdl || valueMgdl > Diabetic.minMgdl)
    .reverse();
  const targetLimits = targetRange ? [targetRange.maxMgdl, targetRange.minMgdl] : [];
  return [...targetLimits, PreDiabetic.minMgdl, Normal.minMgdl, Diabetic.minMgdl, ...roundValues]
    .map((valueMgdl) => toMgdl(fromMgdl(valueMgdl, unit), unit))
    .filter((valueMgdl) => valueMgdl >= minMgdl && valueMgdl <= maxMgdl);
}

/** A label is never moved: one that would overlap a more important label is omitted. */
export function drawValueAxis(layout: ChartLayout): DrawingLayer {
  const { plot, valueScale, formatter, style } = layout;
  const { fontSize } = layout.size;
  const axisTicks: { valueMgdl: number; y: number }[] = [];
  for (const valueMgdl of listLabelCandidates(layout)) {
    const y = valueScale(valueMgdl);
    const hasRoom = axisTicks.every((tick) => Math.abs(tick.y - y) >= LINE_HEIGHT * fontSize);
    if (hasRoom) axisTicks.push({ valueMgdl, y });
  }
  const tickExtent = { left: plot.left - TICK_LENGTH * fontSize, right: plot.left };
  const gridLines = axisTicks.map(({ y }) => createHorizontalLine(plot, y));
  const tickLines = axisTicks.map(({ y }) => createHorizontalLine(tickExtent, y));
  return {
    paths: [
      drawRules(gridLines, style.palette.hairline, style),
      drawRules(tickLines, style.palette.controlBorder, style),
    ],
    labels: axisTicks.map(({ valueMgdl, y }) => ({
      text: formatter.formatValue(valueMgdl),
      x: plot.left - VALUE_LABEL_OFFSET * fontSize,
      y: y + HALF_DIGIT_HEIGHT * fontSize,
      textAnchor: 'end',
    })),
  };
}

/** The tick marks noon. Its label is centred on it, as far as the drawing's edges allow. */
function createDateTick(
  dayIndex: number,
  { period, plot, size, timeScale, formatter }: ChartLayout,
): DateTick {
  const noonMs = new Date(getDayStartMs(period.range.startMs, dayIndex)).setHours(12);
  const text = formatter.formatDate(noonMs, 'monthDay');
  const labelWidth = estimateTextWidth(text, size.fontSize);
  const x = timeScale(noonMs);
  const label: DrawingLabel = {
    text,
    x: Math.max(labelWidth / 2, Math.min(x, size.width - labelWidth / 2)),
    y: plot.bottom + (TICK_LENGTH + LINE_HEIGHT) * size.fontSize,
    textAnchor: 'middle',
  };
  return { x, label, labelWidth };
}

function hasOverlap(dateTicks: DateTick[], fontSize: number): boolean {
  return pairs(dateTicks).some(([left, right]) => {
    const gap = right.label.x - left.label.x - (left.labelWidth + right.labelWidth) / 2;
    return gap < DATE_LABEL_GAP * fontSize;
  });
}

function selectDateTicks(layout: ChartLayout): DateTick[] {
  const { fontSize } = layout.size;
  const lastDayIndex = layout.period.dayCount - 1;
  for (const intervalCount of DATE_INTERVAL_COUNTS) {
    const dateTicks = range(intervalCount + 1).map((index) =>
      createDateTick(Math.round((index * lastDayIndex) / intervalCount), layout),
    );
    if (!hasOverlap(dateTicks, fontSize)) return dateTicks;
  }
  // With large text, the first date fits only if it starts below the value labels.
  const first = createDateTick(0, layout);
  const last = createDateTick(lastDayIndex, layout);
  const ends = [{ ...first, label: { ...first.label, x: first.labelWidth / 2 } }, last];
  return lastDayIndex === 0 || hasOverlap(ends, fontSize) ? [last] : ends;
}

export function drawTimeAxis(layout: ChartLayout): DrawingLayer {
  const { plot, size, style } = layout;
  const dateTicks = selectDateTicks(layout);
  const tickLines = dateTicks.map(({ x }): Point[] => [
    [x, plot.bottom],
    [x, plot.bottom + TICK_LENGTH * size.fontSize],
  ]);
  const axisLine = createHorizontalLine(plot, plot.bottom);
  return {
    paths: [drawRules([axisLine, ...tickLines], style.palette.controlBorder, style)],
    labels: dateTicks.map(({ label }) => label),
  };
}
