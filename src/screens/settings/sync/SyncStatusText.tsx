import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useFormatter } from '../../../context/formatter';
import type { SyncState } from '../../../services/sync/syncState';
import { STATUS_MESSAGES } from './syncMessages';

interface SyncStatusTextProps {
  state: SyncState;
  /** Set after the user has acted; otherwise a screen reader would speak on every visit. */
  isAnnounced: boolean;
  /** The control that resolves the status. */
  children: ReactNode;
}

export function SyncStatusText({
  state,
  isAnnounced,
  children,
}: SyncStatusTextProps): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { status, pendingCount, lastSyncAt, accountName } = state;
  const [headline, explanation] = STATUS_MESSAGES[status];
  const isOn = status !== 'unavailable' && status !== 'off';
  const time = lastSyncAt && formatter.formatDayAndTime(Date.parse(lastSyncAt));
  useAnnouncement(isAnnounced ? t(headline) : '');
  return (
    <>
      <AppText variant="label">{t(headline)}</AppText>
      <AppText>{t(explanation)}</AppText>
      {children}
      {isOn && accountName !== null && <AppText>{t`Google account: ${accountName}`}</AppText>}
      {status !== 'unavailable' && (
        <AppText>{time ? t`Last synced: ${time}` : t`Not synced yet`}</AppText>
      )}
      {isOn && pendingCount > 0 && (
        <AppText>
          {t`${plural(pendingCount, { one: '# change waiting', other: '# changes waiting' })}`}
        </AppText>
      )}
    </>
  );
}
