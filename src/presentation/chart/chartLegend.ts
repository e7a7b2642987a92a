import { isLow, LOW_LIMIT_MGDL } from '../../domain/category';
import type { Period } from '../../domain/period';
import type { Formatter } from '../formatter';
import { wording } from '../wording';
import { drawBand, drawLimit, drawLowMarkers, type MarkStyle, type Point } from './chartMarks';
import type { Drawing, DrawingPath } from './drawing';
import { getNormalBands } from './normalBands';

// In line widths.
const SWATCH_SIZE = { width: 10, height: 7 };

interface LegendEntry {
  swatch: Drawing;
  title: string;
  detail?: string;
}

export function buildLegend(period: Period, formatter: Formatter, style: MarkStyle): LegendEntry[] {
  const width = SWATCH_SIZE.width * style.lineWidth;
  const height = SWATCH_SIZE.height * style.lineWidth;
  const box = { left: 0, right: width, top: style.lineWidth / 2, bottom: height };
  const topEdge: Point[] = [
    [box.left, box.top],
    [box.right, box.top],
  ];
  const createSwatch = (...paths: DrawingPath[]): Drawing => ({
    width,
    height,
    fontSize: height,
    paths,
    labels: [],
  });

  const entries = getNormalBands(period.timing, formatter.unit).map(
    (band, bandIndex): LegendEntry => ({
      swatch: createSwatch(drawBand(box, bandIndex, style), drawLimit(topEdge, bandIndex, style)),
      title: wording.chart.formatNormalRange(
        wording.formatBetween(
          formatter.formatValue(band.minMgdl),
          formatter.formatValue(band.maxMgdl),
        ),
      ),
      detail: wording.chart.formatTimings(band.timings),
    }),
  );
  if (period.readings.some(({ valueMgdl }) => isLow(valueMgdl))) {
    entries.push({
      swatch: createSwatch(drawLowMarkers([[width / 2, height / 2]], style)),
      title: wording.chart.formatLowRange(
        wording.formatBelow(formatter.formatValue(LOW_LIMIT_MGDL)),
      ),
    });
  }
  return entries;
}
