import { isLow } from '../../domain/category';
import type { Period } from '../../domain/period';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import type { Formatter } from '../formatter';
import { drawLimits, drawTimeAxis, drawValueGrid } from './chartAxes';
import {
  drawBand,
  drawDataLine,
  drawDots,
  drawLowMarkers,
  type MarkStyle,
  type Point,
} from './chartMarks';
import { createChartScales, type ChartScales } from './chartScales';
import type { Drawing, DrawingPath, DrawingSize } from './drawing';

// In line widths.
const DOT_DIAMETER = 3;
const DENSE_DOT_DIAMETER = 1.7;
// Overlapping segments would otherwise hide the bands.
const DENSE_LINE_OPACITY = 0.55;

function drawBands({ bands, plot, valueScale }: ChartScales, style: MarkStyle): DrawingPath[] {
  const paths = bands.map(({ minMgdl, maxMgdl }, bandIndex) =>
    drawBand({ ...plot, top: valueScale(maxMgdl), bottom: valueScale(minMgdl) }, bandIndex, style),
  );
  // The narrower band is painted over the wider one.
  return paths.reverse();
}

export function drawChart(
  period: Period,
  size: DrawingSize,
  formatter: Formatter,
  style: MarkStyle,
): Drawing {
  const scales = createChartScales(period, size, formatter);
  const { plot, timeScale, valueScale } = scales;
  const limits = drawLimits(scales, formatter, style);
  const grid = drawValueGrid(scales, limits.labels, formatter, style);
  const timeAxis = drawTimeAxis(scales, period, formatter, style);

  const toPoint = (reading: Reading): Point => [
    timeScale(getTakenAtMs(reading)),
    valueScale(reading.valueMgdl),
  ];
  const points = period.readings.map(toPoint).reverse();
  const lowPoints = period.readings.filter(({ valueMgdl }) => isLow(valueMgdl)).map(toPoint);
  const isDense = points.length * DENSE_DOT_DIAMETER * style.lineWidth > plot.right - plot.left;
  const dotDiameter = (isDense ? DENSE_DOT_DIAMETER : DOT_DIAMETER) * style.lineWidth;

  return {
    ...size,
    paths: [
      ...drawBands(scales, style),
      ...grid.paths,
      ...timeAxis.paths,
      { ...drawDataLine(points, style), strokeOpacity: isDense ? DENSE_LINE_OPACITY : 1 },
      ...limits.paths,
      drawDots(points, dotDiameter, style),
      drawLowMarkers(lowPoints, style),
    ].filter((path) => path.d !== ''),
    labels: [...limits.labels, ...grid.labels, ...timeAxis.labels],
  };
}
