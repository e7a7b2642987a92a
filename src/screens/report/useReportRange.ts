import { useCallback, useState } from 'react';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { toIsoDate, type IsoDate } from '../../domain/isoDate';
import {
  findLastReportDate,
  resolveRange,
  restoreRange,
  type ReportRange,
  type ResolvedRange,
} from '../../domain/reportRange';
import { useRememberPreferences } from './useReportPreferences';

export interface RangeSelection {
  range: ReportRange;
  resolvedRange: ResolvedRange;
  lastReportDate: IsoDate | undefined;
  /** Stable between renders. */
  selectRange: (range: ReportRange) => void;
}

/** Starts with the remembered range, and remembers each valid one. */
export function useReportRange(): RangeSelection {
  const rememberPreferences = useRememberPreferences();
  const today = toIsoDate(useFormatter().todayStartMs);
  const { store } = useServices().settings;
  const lastReportDate = useSettings(({ reportPreferences }) =>
    findLastReportDate(reportPreferences.reportDates ?? [], today),
  );
  const [range, setRange] = useState(() =>
    restoreRange(store.getState().reportPreferences.range, { today, lastReportDate }),
  );
  const selectRange = useCallback(
    (newRange: ReportRange) => {
      setRange(newRange);
      const { error } = resolveRange(newRange, { today, lastReportDate });
      if (!error) rememberPreferences({ range: newRange });
    },
    [today, lastReportDate, rememberPreferences],
  );
  const resolvedRange = resolveRange(range, { today, lastReportDate });
  return { range, resolvedRange, lastReportDate, selectRange };
}
