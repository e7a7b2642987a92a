import type { Level } from '../../domain/category';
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
  /** The width of the thickest line. Every other mark is sized relative to it. */
  lineWidth: number;
}

/** In line widths. The radii give each category's shape a similar area; a low is larger. */
const MARKER_RADII: Record<Level, number> = {
  Low: 2.3,
  Normal: 1.4,
  PreDiabetic: 1.7,
  Diabetic: 1.6,
};

/** Relative path commands that start at the marker's centre. The shapes tell levels apart in grey. */
const MARKER_SHAPES: Record<Level, (r: number) => string> = {
  Low: (r) => `m0,${r}l${r},${-2 * r}h${-2 * r}z`,
  Normal: (r) => `m${-r},0a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0z`,
  PreDiabetic: (r) => `m0,${-r}l${r},${r}l${-r},${r}l${-r},${-r}z`,
  Diabetic: (r) => `m0,${-r}l${r},${2 * r}h${-2 * r}z`,
};

const BAND_ALPHA_HEX = '33';

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A single point is closed, so that round caps draw it as a dot. */
function toSubpath(points: Point[]): string {
  if (points.length === 0) return '';
  const coordinates = points.map((point) => point.map(roundCoordinate).join());
  // eslint-disable-next-line lingui/no-unlocalized-strings -- L is an SVG path command
  const d = `M${coordinates.join('L')}`;
  return points.length === 1 ? `${d}z` : d;
}

/** Segments are straight, because a curve would overshoot to values that were never measured. */
function toPathData(polylines: Point[][]): string {
  return polylines.map(toSubpath).join('');
}

/** Repeats `shape` in one path, so that a year of readings takes few native views. */
function repeatShape(shape: string, centers: Point[]): string {
  return centers.map(([x, y]) => `M${roundCoordinate(x)},${roundCoordinate(y)}${shape}`).join('');
}

export function createHorizontalLine(
  { left, right }: Pick<Box, 'left' | 'right'>,
  y: number,
): Point[] {
  return [
    [left, y],
    [right, y],
  ];
}

export function drawRules(
  polylines: Point[][],
  stroke: string,
  { lineWidth }: MarkStyle,
): DrawingPath {
  return { d: toPathData(polylines), stroke, strokeWidth: lineWidth / 3 };
}

/** The edges keep the band visible on a printer that drops pale fills. */
export function drawBand(box: Box, style: MarkStyle): DrawingPath[] {
  const { mark, border } = style.palette.categories.Normal;
  const edges = [box.top, box.bottom].map((y) => createHorizontalLine(box, y));
  return [
    {
      d: `M${box.left},${box.top}H${box.right}V${box.bottom}H${box.left}Z`,
      fill: mark + BAND_ALPHA_HEX,
    },
    drawRules(edges, border, style),
  ];
}

export function drawTargetLines(
  polylines: Point[][],
  { palette, lineWidth }: MarkStyle,
): DrawingPath {
  return {
    d: toPathData(polylines),
    stroke: palette.text,
    strokeWidth: lineWidth / 2,
    strokeDasharray: [2 * lineWidth, 2 * lineWidth],
  };
}

export function drawReadingLine(
  polylines: Point[][],
  { palette, lineWidth }: MarkStyle,
): DrawingPath {
  return { d: toPathData(polylines), stroke: palette.controlBorder, strokeWidth: lineWidth / 2 };
}

export function drawAverageLine(
  polylines: Point[][],
  { palette, lineWidth }: MarkStyle,
): DrawingPath {
  return { d: toPathData(polylines), stroke: palette.heading, strokeWidth: lineWidth };
}

export function drawMarkers(
  level: Level,
  centers: Point[],
  { palette, lineWidth }: MarkStyle,
): DrawingPath {
  const { mark, border } =
    level === 'Low' ? { mark: palette.low, border: palette.card } : palette.categories[level];
  const shape = MARKER_SHAPES[level](roundCoordinate(MARKER_RADII[level] * lineWidth));
  return { d: repeatShape(shape, centers), fill: mark, stroke: border, strokeWidth: lineWidth / 3 };
}

/** Upward arrows. The value axis reaches the Diabetic threshold, so every outlier is Diabetic. */
export function drawOutlierMarkers(
  centers: Point[],
  { palette, lineWidth }: MarkStyle,
): DrawingPath {
  const r = roundCoordinate(2 * lineWidth);
  return {
    d: repeatShape(`m0,${r}v${-2 * r}m${-r},${r}l${r},${-r}l${r},${r}`, centers),
    stroke: palette.categories.Diabetic.mark,
    strokeWidth: lineWidth,
  };
}
