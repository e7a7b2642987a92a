import { line } from 'd3-shape';
import type { Palette } from '../tokens';
import type { DrawingPath } from './drawing';

export type Point = [x: number, y: number];

export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface MarkStyle {
  palette: Palette;
  /** The width of the data line. Every other mark is sized relative to it. */
  lineWidth: number;
}

const lineGenerator = line().digits(2);

/** Segments are straight, because a curve would overshoot to values that were never measured. */
function toPathData(points: Point[]): string {
  return lineGenerator(points) ?? '';
}

export function drawRule(points: Point[], stroke: string, { lineWidth }: MarkStyle): DrawingPath {
  return { d: toPathData(points), stroke, strokeWidth: lineWidth / 2 };
}

export function drawBand(
  { left, right, top, bottom }: Box,
  bandIndex: number,
  { palette }: MarkStyle,
): DrawingPath {
  const { hero, fill } = palette.categories.Normal;
  return {
    d: `M${left},${top}H${right}V${bottom}H${left}Z`,
    fill: bandIndex === 0 ? hero[0] : fill,
  };
}

/** The second band's limit is dashed, so that the bands differ in greyscale too. */
export function drawLimit(points: Point[], bandIndex: number, style: MarkStyle): DrawingPath {
  const dashLength = 2 * style.lineWidth;
  return {
    ...drawRule(points, style.palette.categories.Normal.foreground, style),
    strokeDasharray: bandIndex === 0 ? undefined : [dashLength, dashLength],
  };
}

export function drawDataLine(points: Point[], { palette, lineWidth }: MarkStyle): DrawingPath {
  return { d: toPathData(points), stroke: palette.controlBorder, strokeWidth: lineWidth };
}

/** Each dot is the round cap of a minimal segment, so a year of readings is one native view. */
export function drawDots(points: Point[], diameter: number, { palette }: MarkStyle): DrawingPath {
  const segments = points.map(([x, y]) => `M${x.toFixed(2)},${y.toFixed(2)}h0.01`);
  return { d: segments.join(''), stroke: palette.link, strokeWidth: diameter };
}

export function drawLowMarkers(points: Point[], { palette, lineWidth }: MarkStyle): DrawingPath {
  const radius = 2.5 * lineWidth;
  const triangles = points.map(
    ([x, y]) => `M${x - radius},${y - radius}H${x + radius}L${x},${y + radius}Z`,
  );
  return {
    d: triangles.join(''),
    fill: palette.low,
    stroke: palette.card,
    strokeWidth: lineWidth / 3,
  };
}
