import { useMemo } from 'react';
import { useFormatter } from '../../context/formatter';
import { useLogbookState } from '../../context/services';
import { selectPeriod, type Period } from '../../domain/period';
import type { LogbookState } from '../../services/logbook/logbook';
import { isLogbookEmpty } from '../StorageNotice';

/** Returns undefined until the whole logbook is loaded, and when `dayCount` is undefined. */
export function usePeriod(dayCount: number | undefined): Period | undefined {
  const formatter = useFormatter();
  const timeline = useLogbookState((state) =>
    state.loadPhase === 'complete' ? state.timeline : undefined,
  );
  return useMemo(() => {
    if (timeline === undefined || dayCount === undefined) return undefined;
    return selectPeriod(timeline, dayCount, formatter.todayStartMs);
  }, [timeline, dayCount, formatter]);
}

/** True while `StorageNotice` reports readings that are missing from the timeline. */
export function isLogbookIncomplete(state: LogbookState): boolean {
  if (state.timeline.length === 0) return !isLogbookEmpty(state);
  return state.loadFailure !== undefined || state.isDamageNoticePending;
}
