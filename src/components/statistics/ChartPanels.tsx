import { memo, type ReactElement } from 'react';
import { useAppearance } from '../../context/appearance';
import type { Period } from '../../domain/period';
import { BORDER_WIDTH } from '../../presentation/tokens';
import { Panel } from '../Panel';
import { ChartView } from './ChartView';
import { useCharts } from './useCharts';

interface ChartPanelsProps {
  period: Period;
  /** The outer width of each panel. Passing it saves a layout pass. */
  width: number;
}

/** One panel for each timing group that has readings. The parent sets the gap between them. */
export const ChartPanels = memo(function ChartPanels({
  period,
  width,
}: ChartPanelsProps): ReactElement {
  const { gutter } = useAppearance();
  const charts = useCharts(period, width - 2 * (gutter + BORDER_WIDTH));
  return (
    <>
      {charts.map((chart) => (
        <Panel key={chart.group} testID="chart-panel">
          <ChartView chart={chart} />
        </Panel>
      ))}
    </>
  );
});
