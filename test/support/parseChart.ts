import { buildCharts } from '../../src/presentation/chart/charts';
import { LIGHT_PALETTE } from '../../src/presentation/tokens';
import { buildFormatter } from './buildFormatter';

export const CHART_FORMATS = {
  phone: { size: { width: 323, height: 200, fontSize: 20 }, lineWidth: 3 },
  largeText: { size: { width: 269, height: 400, fontSize: 40 }, lineWidth: 3 },
  pdf: { size: { width: 520, height: 120, fontSize: 10 }, lineWidth: 1.4 },
};

const { categories, low, text, heading, controlBorder } = LIGHT_PALETTE;
const MARKER_COLORS = {
  Low: low,
  Normal: categories.Normal.mark,
  PreDiabetic: categories.PreDiabetic.mark,
  Diabetic: categories.Diabetic.mark,
};

/** Returns the absolute points of each subpath. A marker's only absolute point is its centre. */
function parsePolylines(path) {
  return (path?.d.match(/M[^M]*/g) ?? []).map((subpath) =>
    Array.from(subpath.matchAll(/[ML]([-\d.]+),([-\d.]+)/g), ([, x, y]) => ({
      x: Number(x),
      y: Number(y),
    })),
  );
}

/** Reads the marks back from the SVG path data, without the scales that produced them. */
function parseDrawing({ paths, labels, fontSize }, lineWidth) {
  const findStroked = (color, width) =>
    parsePolylines(paths.find((path) => path.stroke === color && path.strokeWidth === width));
  const [left, top, right, bottom] = paths
    .find((path) => path.d.includes('H'))
    .d.match(/[-\d.]+/g)
    .map(Number);
  const valueLabels = labels
    .filter((label) => /^[\d.]+$/.test(label.text))
    // Digits are 0.7 em tall.
    .map((label) => ({ ...label, centerY: label.y - 0.35 * fontSize }));
  return {
    band: { left, top, right, bottom },
    markers: Object.entries(MARKER_COLORS).flatMap(([level, color]) =>
      parsePolylines(paths.find((path) => path.fill === color)).map(([point]) => ({
        level,
        ...point,
      })),
    ),
    outlierMarkers: findStroked(categories.Diabetic.mark, lineWidth).flat(),
    readingLines: findStroked(controlBorder, lineWidth / 2),
    averageLines: findStroked(heading, lineWidth),
    targetYs: findStroked(text, lineWidth / 2).map(([{ y }]) => y),
    axisLabels: valueLabels.filter(({ textAnchor }) => textAnchor === 'end'),
    outlierLabels: valueLabels.filter(({ textAnchor }) => textAnchor === 'middle'),
    dateLabels: labels.filter((label) => /[a-z]/.test(label.text)),
  };
}

export function buildParsedCharts(
  period,
  { unit = 'mgdl', targets = null, format = 'phone' } = {},
) {
  const { size, lineWidth } = CHART_FORMATS[format];
  const style = { palette: LIGHT_PALETTE, lineWidth };
  return buildCharts(period, { size, style, formatter: buildFormatter({ unit }), targets }).map(
    (chart) => {
      const marks = parseDrawing(chart.drawing, lineWidth);
      // The band's edges lie between the last stored value inside it and the first one outside.
      const bandTopMgdl = chart.group === 'preprandial' ? 99.45 : 139.45;
      const mgdlPerPoint = (bandTopMgdl - 69.45) / (marks.band.bottom - marks.band.top);
      const getValueAt = (y) => 69.45 + (marks.band.bottom - y) * mgdlPerPoint;
      return { ...chart, ...marks, getValueAt };
    },
  );
}
