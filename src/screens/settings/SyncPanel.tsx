import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { TitledPanel } from '../../components/Panel';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { wording } from '../../presentation/wording';
import { SwitchRow } from './OptionRows';

export function SyncPanel(): ReactElement {
  const { syncEngine } = useServices();
  const formatter = useFormatter();
  const { status, pendingCount, lastSyncAt, canChooseAccount } = useStore(syncEngine.store);
  const [runAction, actionStatus] = useAsyncAction(
    'sync.runAction',
    (action: () => Promise<void>) => action(),
  );
  const text = wording.sync;
  const [headline, explanation] = text.statuses[status];
  const isAvailable = status !== 'unavailable';
  const isOn = isAvailable && status !== 'off';

  return (
    <TitledPanel title={text.title} icon={RefreshCw}>
      {isAvailable && (
        <SwitchRow
          icon={Cloud}
          label={text.toggle}
          isOn={isOn}
          onChange={(isEnabled) => runAction(() => syncEngine.setSyncEnabled(isEnabled))}
        />
      )}
      <AppText variant="label">{headline}</AppText>
      <AppText>{explanation}</AppText>
      {isAvailable && (
        <AppText>
          {lastSyncAt
            ? text.formatLastSynced(formatter.formatDayAndTime(Date.parse(lastSyncAt)))
            : text.neverSynced}
        </AppText>
      )}
      {isOn && pendingCount > 0 && <AppText>{text.formatPendingCount(pendingCount)}</AppText>}
      {(status === 'accountChanged' || status === 'cloudErased') && (
        <ActionButton
          label={text.resume}
          onPress={() => runAction(() => syncEngine.resumeSync())}
        />
      )}
      {isOn && canChooseAccount && (
        <ActionButton
          label={text.chooseAccount}
          onPress={() => runAction(() => syncEngine.chooseAccount())}
        />
      )}
      {actionStatus === 'failed' && <Notice message={text.actionFailed} />}
    </TitledPanel>
  );
}
