import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useLogbookState, useSettings } from '../../context/services';
import type { Period } from '../../domain/period';
import { computeReportFigures } from '../../domain/reportFigures';
import { Report } from '../../presentation/report/report';
import { isRangeIncomplete, selectMissingMonths } from '../../services/logbook/logbookState';
import { useReportFormatter } from './ReportLanguage';

/** Returns undefined while `period` is undefined or has no readings. */
export function useReport(period: Period | undefined): Report | undefined {
  const formatter = useReportFormatter();
  const targets = useSettings((settings) => settings.targets);
  const patientName = useSettings((settings) => settings.reportPreferences.patientName);
  const birthDate = useSettings((settings) => settings.reportPreferences.birthDate);
  const missingMonths = useLogbookState(
    useShallow((state) =>
      period && isRangeIncomplete(state, period.range)
        ? selectMissingMonths(state, period.range)
        : undefined,
    ),
  );
  return useMemo(() => {
    if (!period || period.readings.length === 0) return undefined;
    const figures = computeReportFigures(period);
    const content = { period, figures, targets, patientName, birthDate, missingMonths };
    return new Report(content, formatter);
  }, [period, targets, patientName, birthDate, missingMonths, formatter]);
}
