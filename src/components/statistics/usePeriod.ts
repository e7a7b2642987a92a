import { useMemo } from 'react';
import { useFormatter } from '../../context/formatter';
import { useLogbookState } from '../../context/services';
import { selectPeriod, type Period } from '../../domain/period';
import { isLogbookLoaded } from '../../services/logbook/logbookState';

/** Returns undefined until the whole logbook is loaded, and when `dayCount` is undefined. */
export function usePeriod(dayCount: number | undefined): Period | undefined {
  const formatter = useFormatter();
  const timeline = useLogbookState((state) =>
    isLogbookLoaded(state) ? state.timeline : undefined,
  );
  return useMemo(() => {
    if (timeline === undefined || dayCount === undefined) return undefined;
    return selectPeriod(timeline, dayCount, formatter.todayStartMs);
  }, [timeline, dayCount, formatter]);
}
