import { useState, type ReactElement } from 'react';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ControlGrid } from '../../components/ControlGrid';
import { CategoryCountsPanel } from '../../components/statistics/CategoryCountsPanel';
import { ChartPanel } from '../../components/statistics/ChartPanel';
import { A1cTile, AverageAndCountTiles } from '../../components/statistics/FigureTiles';
import { useAppearance } from '../../context/appearance';
import { filterPeriod, hasTrend, type Period, type TimingFilter } from '../../domain/period';
import { TIMING_FILTERS } from '../../domain/readingFilter';
import { wording } from '../../presentation/wording';
import { TooFewReadingsMessage } from './TooFewReadingsMessage';

function getFilterLabel(timing: TimingFilter): string {
  return timing === 'Any' ? wording.trends.allTimings : wording.timings[timing];
}

export function TrendDetails({ period }: { period: Period }): ReactElement {
  const { fullWidth, isWide } = useAppearance();
  const [timing, setTiming] = useState<TimingFilter>('Any');
  const filteredPeriod = filterPeriod(period, timing);
  const text = wording.statistics;
  return (
    <>
      <AverageAndCountTiles period={filteredPeriod} />
      {hasTrend(filteredPeriod) ? (
        <ChartPanel period={filteredPeriod} width={fullWidth} />
      ) : (
        <TooFewReadingsMessage period={filteredPeriod} />
      )}
      <ChoiceGroup
        accessibilityLabel={wording.form.timingGroup}
        options={TIMING_FILTERS}
        selectedOption={timing}
        onSelect={setTiming}
        getLabel={getFilterLabel}
        columnCount={isWide ? TIMING_FILTERS.length : 2}
      />
      <ControlGrid columnCount={isWide ? 2 : 1}>
        <A1cTile period={period} title={timing === 'Any' ? text.a1c : text.a1cOfAllTimings} />
        <CategoryCountsPanel period={filteredPeriod} />
      </ControlGrid>
    </>
  );
}
