import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ControlGrid } from '../../components/ControlGrid';
import { CategoryCountsPanel } from '../../components/statistics/CategoryCountsPanel';
import { ChartPanels } from '../../components/statistics/ChartPanels';
import { useAppearance } from '../../context/appearance';
import { SummaryPanel, type SummaryPanelProps } from './SummaryPanel';

export function TrendDetails(props: SummaryPanelProps): ReactElement {
  const { fullWidth, isWide } = useAppearance();
  const categoryCounts = <CategoryCountsPanel period={props.filteredPeriod} />;
  return (
    <>
      <ControlGrid>
        <SummaryPanel {...props} />
        {isWide && categoryCounts}
      </ControlGrid>
      <ChartPanels period={props.filteredPeriod} width={fullWidth} />
      {!isWide && <View>{categoryCounts}</View>}
    </>
  );
}
