import type { Period } from '../../domain/period';
import type { Formatter } from '../formatter';
import type { MarkStyle } from './chartMarks';
import { buildCharts } from './charts';
import type { Drawing, DrawingSize } from './drawing';

/** @deprecated Use `buildCharts`. */
export function drawChart(
  period: Period,
  size: DrawingSize,
  formatter: Formatter,
  style: MarkStyle,
): Drawing {
  const [chart] = buildCharts(period, { size, formatter, style, targets: null });
  return chart?.drawing ?? { ...size, paths: [], labels: [] };
}
