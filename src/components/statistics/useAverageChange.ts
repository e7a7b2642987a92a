import { useMemo } from 'react';
import { useFormatter } from '../../context/formatter';
import { useLogbookState } from '../../context/services';
import { findAverageChange, type AverageChange } from '../../domain/averageChange';
import type { Period } from '../../domain/period';

export function useAverageChange(period: Period | undefined): AverageChange | undefined {
  const { unit } = useFormatter();
  const timeline = useLogbookState((state) => state.timeline);
  return useMemo(
    () => period && findAverageChange(timeline, period, unit),
    [timeline, period, unit],
  );
}
