import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PageMessage } from '../../components/PageMessage';
import { useLogbookState } from '../../context/services';
import { MIN_TREND_READING_COUNT, type Period } from '../../domain/period';
import { isRangeIncomplete } from '../../services/logbook/logbookState';
import { LogReadingButton } from '../LogReadingButton';

/** Omits the message when the missing readings may be stored but unreadable. */
export function TooFewReadingsMessage({ period }: { period: Period }): ReactElement {
  const { t } = useLingui();
  const isIncomplete = useLogbookState((state) => isRangeIncomplete(state, period.range));
  const { dayCount } = period;
  const missingCount = MIN_TREND_READING_COUNT - period.readings.length;
  const hint =
    period.timing === 'Any'
      ? t`The chart for the last ${dayCount} days needs ${plural(missingCount, { one: '# more reading', other: '# more readings' })}.`
      : t`The chart for the last ${dayCount} days needs ${plural(missingCount, { one: '# more reading', other: '# more readings' })} with this timing.`;
  return (
    <>
      {!isIncomplete && (
        <PageMessage
          icon={ChartLine}
          title={t`Log a few more readings to see trends.`}
          hint={hint}
        />
      )}
      <LogReadingButton style={styles.logButton} />
    </>
  );
}

const styles = StyleSheet.create({
  // Last in the scroller instead of in the footer, so that large text leaves the message in view.
  logButton: { marginTop: 'auto' },
});
