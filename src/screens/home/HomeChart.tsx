import { useMemo, type ReactElement } from 'react';
import { ChartPanels } from '../../components/statistics/ChartPanels';
import { useAverageChange } from '../../components/statistics/useAverageChange';
import { usePeriod } from '../../components/statistics/usePeriod';
import {
  DEFAULT_TREND_DAY_COUNT,
  filterPeriod,
  findMostFrequentTiming,
  hasTrend,
} from '../../domain/period';

/** Charts the timing that `ChangeCard` compares or, without a comparison, the most frequent one. */
export function HomeChart({ width }: { width: number }): ReactElement | null {
  const period = usePeriod(DEFAULT_TREND_DAY_COUNT);
  const comparedTiming = useAverageChange(period)?.timing;
  const chartPeriod = useMemo(
    () => period && filterPeriod(period, comparedTiming ?? findMostFrequentTiming(period)),
    [period, comparedTiming],
  );
  if (!chartPeriod || !hasTrend(chartPeriod)) return null;
  return <ChartPanels period={chartPeriod} width={width} />;
}
