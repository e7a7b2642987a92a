import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ControlGrid } from '../../components/ControlGrid';
import { ChartPanels } from '../../components/statistics/ChartPanels';
import { useAppearance } from '../../context/appearance';
import { splitByTimingGroup } from '../../domain/period';
import { CategoryCountsPanel } from './CategoryCountsPanel';
import { SummaryPanel, type SummaryPanelProps } from './SummaryPanel';

export function TrendDetails({ period, filteredPeriod }: SummaryPanelProps): ReactElement {
  const { fullWidth, isWide } = useAppearance();
  const [firstGroup, secondGroup] = useMemo(
    () => splitByTimingGroup(filteredPeriod),
    [filteredPeriod],
  );
  // What lies below the first screen renders after the first frame.
  const deferredGroup = useDeferredValue(secondGroup, null);
  const deferredPeriod = useDeferredValue(filteredPeriod, null);
  return (
    <>
      <ControlGrid>
        <SummaryPanel period={period} filteredPeriod={filteredPeriod} />
        {isWide && <CategoryCountsPanel period={filteredPeriod} />}
      </ControlGrid>
      {firstGroup && <ChartPanels period={firstGroup} width={fullWidth} />}
      {secondGroup && deferredGroup && <ChartPanels period={deferredGroup} width={fullWidth} />}
      {!isWide && deferredPeriod && (
        <View>
          <CategoryCountsPanel period={deferredPeriod} />
        </View>
      )}
    </>
  );
}
