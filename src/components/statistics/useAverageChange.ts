import { useMemo } from 'react';
import { useFormatter } from '../../context/formatter';
import { useLogbookState } from '../../context/services';
import { findAverageChange, type AverageChange } from '../../domain/averageChange';
import type { Period } from '../../domain/period';
import { getRecentDaysRange } from '../../domain/timeline';
import { isRangeIncomplete } from '../../services/logbook/logbookState';

/** Also returns undefined when stored readings of either period could not be loaded. */
export function useAverageChange(period: Period | undefined): AverageChange | undefined {
  const { unit, todayStartMs } = useFormatter();
  const comparedRange = period && getRecentDaysRange(2 * period.dayCount, todayStartMs);
  const timeline = useLogbookState((state) =>
    comparedRange && !isRangeIncomplete(state, comparedRange) ? state.timeline : undefined,
  );
  return useMemo(
    () => period && timeline && findAverageChange(timeline, period, unit),
    [timeline, period, unit],
  );
}
