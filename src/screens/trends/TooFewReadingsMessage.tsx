import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { PageMessage } from '../../components/PageMessage';
import { useLogbookState } from '../../context/services';
import { MIN_TREND_READING_COUNT, type Period } from '../../domain/period';
import { wording } from '../../presentation/wording';
import { isLogbookIncomplete } from '../../services/logbook/logbookState';

/** Renders nothing when the missing readings may be stored but unreadable. */
export function TooFewReadingsMessage({ period }: { period: Period }): ReactElement | null {
  if (useLogbookState(isLogbookIncomplete)) return null;
  const missingCount = MIN_TREND_READING_COUNT - period.readings.length;
  return (
    <PageMessage
      icon={ChartLine}
      title={wording.trends.tooFewReadings}
      hint={wording.trends.formatTooFewHint(missingCount, period.timing, period.dayCount)}
    />
  );
}
