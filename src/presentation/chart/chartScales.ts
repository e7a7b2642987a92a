import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { LOW_LIMIT_MGDL } from '../../domain/category';
import type { Period } from '../../domain/period';
import type { Formatter } from '../formatter';
import { getValueWidthInEm } from '../metrics';
import type { Box } from './chartMarks';
import type { DrawingSize } from './drawing';
import { getNormalBands, type NormalBand } from './normalBands';

const VALUE_PADDING_FRACTION = 0.06;
// Distances around the plot area, in em.
const MARGINS = { top: 0.6, right: 0.4, bottom: 2.9, labelGap: 0.6 };

export interface ChartScales {
  size: DrawingSize;
  plot: Box;
  bands: NormalBand[];
  /** Maps epoch milliseconds to x. */
  timeScale: ScaleLinear<number, number>;
  /** Maps mg/dL to y. Its domain covers every reading and every band. */
  valueScale: ScaleLinear<number, number>;
}

export function createChartScales(
  { range, timing, readings }: Period,
  size: DrawingSize,
  formatter: Formatter,
): ChartScales {
  const bands = getNormalBands(timing, formatter.unit);
  const values = readings.map((reading) => reading.valueMgdl);
  const minMgdl = Math.min(...values, LOW_LIMIT_MGDL);
  const maxMgdl = Math.max(...values, ...bands.map((band) => band.maxMgdl));
  const paddingMgdl = (maxMgdl - minMgdl) * VALUE_PADDING_FRACTION;
  const widestLabel = formatter.formatValue(maxMgdl + paddingMgdl);
  const plot = {
    left: (getValueWidthInEm(widestLabel) + MARGINS.labelGap) * size.fontSize,
    right: size.width - MARGINS.right * size.fontSize,
    top: MARGINS.top * size.fontSize,
    bottom: size.height - MARGINS.bottom * size.fontSize,
  };
  const valueDomain = [minMgdl - paddingMgdl, maxMgdl + paddingMgdl];
  return {
    size,
    plot,
    bands,
    timeScale: scaleLinear([range.startMs, range.endMs], [plot.left, plot.right]),
    valueScale: scaleLinear(valueDomain, [plot.bottom, plot.top]),
  };
}
