import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useFormatter } from '../context/formatter';
import { useLogbookState, useServices, useSettings } from '../context/services';
import { useAsyncAction } from '../context/useAsyncAction';
import type { TimeRange } from '../domain/timeline';
import { formatMissingMonths } from '../presentation/missingMonthNames';
import { selectMissingMonths, type MissingMonth } from '../services/logbook/logbookState';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

interface StorageNoticeProps {
  /** Limits the notice to these months, and shows it for as long as they lack readings. */
  range?: TimeRange;
}

/** Returns "" when no month in `range` lacks readings for `reason`. */
function useMonthNames(reason: MissingMonth['reason'], range?: TimeRange): string {
  const formatter = useFormatter();
  return useLogbookState((state) => {
    const months = selectMissingMonths(state, range).filter((month) => month.reason === reason);
    return formatMissingMonths(months, formatter);
  });
}

function UnreadableNotice({ range }: StorageNoticeProps): ReactElement | null {
  const { t } = useLingui();
  const { logbook } = useServices();
  const monthNames = useMonthNames('unreadable', range);
  const hasKeyListingFailed = useLogbookState((state) => state.hasKeyListingFailed);
  const hasAnyFailure = useLogbookState((state) => state.loadFailure === 'unreadable');
  const isVisible = range ? hasKeyListingFailed || monthNames !== '' : hasAnyFailure;
  if (!isVisible) return null;
  const message = monthNames
    ? t`Your readings from ${monthNames} could not be opened just now. They have not been changed.`
    : t`Some of your readings could not be opened just now. They have not been changed.`;
  return (
    <Notice message={message}>
      <ActionButton label={t`Try again`} onPress={() => void logbook.loadRecords()} />
    </Notice>
  );
}

function NewerVersionNotice({ range }: StorageNoticeProps): ReactElement | null {
  const { t } = useLingui();
  const monthNames = useMonthNames('newerVersion', range);
  const hasAnyFailure = useLogbookState((state) => state.loadFailure === 'newerVersion');
  const isVisible = monthNames !== '' || (!range && hasAnyFailure);
  if (!isVisible) return null;
  const message = monthNames
    ? t`Some readings from ${monthNames} were stored by a newer Tallydrop. They are safe. Please update the app to see them.`
    : t`Some of your readings were stored by a newer Tallydrop. They are safe. Please update the app to see them.`;
  return <Notice message={message} />;
}

function CorruptionNotice({ range }: StorageNoticeProps): ReactElement | null {
  const { t } = useLingui();
  const { logbook } = useServices();
  const monthNames = useMonthNames('corrupt', range);
  const isPending = useLogbookState((state) => state.isCorruptionNoticePending);
  // Without readings, the notice is all that explains the empty screen.
  const isDismissible = useLogbookState((state) => !range && state.timeline.length > 0);
  if (monthNames === '' || (isDismissible && !isPending)) return null;
  return (
    <Notice
      message={t`Some readings from ${monthNames} may be missing. The damaged data was set aside, not deleted.`}
    >
      {isDismissible && (
        <ActionButton label={t`OK`} onPress={() => void logbook.dismissCorruptionNotice()} />
      )}
    </Notice>
  );
}

function SettingsResetNotice(): ReactElement | null {
  const { t } = useLingui();
  const { settings } = useServices();
  const isVisible = useSettings((state) => state.isResetNoticePending);
  const [dismissNotice] = useAsyncAction('settings.dismissResetNotice', () =>
    settings.updateSettings({ isResetNoticePending: false }),
  );
  if (!isVisible) return null;
  return (
    <Notice
      message={t`Your settings could not be read, so sync is switched off. Please check Settings.`}
    >
      <ActionButton label={t`OK`} onPress={dismissNotice} />
    </Notice>
  );
}

/** Tells the user about stored readings or settings that could not be loaded. */
export function StorageNotice({ range }: StorageNoticeProps): ReactElement {
  return (
    <>
      <UnreadableNotice range={range} />
      <NewerVersionNotice range={range} />
      <CorruptionNotice range={range} />
      {!range && <SettingsResetNotice />}
    </>
  );
}
