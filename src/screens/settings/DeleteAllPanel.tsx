import Database from 'lucide-react-native/icons/database';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { TitledPanel } from '../../components/Panel';
import { useLogbookState, useServices } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { wording } from '../../presentation/wording';
import { deleteAllData } from '../../services/deleteAllData';
import type { SyncState } from '../../services/sync/syncEngine';
import { isLogbookLoaded } from '../../services/logbook/logbookState';

const text = wording.settings;

function describeCloudEffect({ status, lastSyncAt }: SyncState): string {
  const hasNoAccount = status === 'signedOut' || status === 'needsAccount';
  if (status === 'unavailable' || (hasNoAccount && !lastSyncAt)) return '';
  return status === 'off' ? text.deleteAllWithSyncOff : text.deleteAllWithSyncOn;
}

export function DeleteAllPanel(): ReactElement {
  const services = useServices();
  const readingCount = useLogbookState((state) => state.timeline.length);
  const isLoaded = useLogbookState(isLogbookLoaded);
  const cloudEffect = useStore(services.syncEngine.store, describeCloudEffect);
  const [step, setStep] = useState<'first' | 'second'>();
  const { removeReportFiles } = services.adapters.reportExporter;
  const [startDeletion, status] = useAsyncAction('settings.deleteAllData', () =>
    deleteAllData({ ...services, removeReportFiles }),
  );

  const confirmations = {
    first: {
      title: text.deleteAllFirstTitle,
      message: `${text.formatDeleteAllFirstMessage(readingCount)} ${cloudEffect}`,
      confirmLabel: text.deleteAllContinue,
      onConfirm: () => setStep('second'),
    },
    second: {
      title: text.deleteAllSecondTitle,
      message: text.formatDeleteAllSecondMessage(readingCount),
      confirmLabel: text.deleteAllConfirm,
      isCancelFirst: true,
      onConfirm: () => {
        setStep(undefined);
        startDeletion();
      },
    },
  };

  return (
    <TitledPanel title={text.data} icon={Database}>
      {status === 'succeeded' && <Notice role="status" message={text.deleteAllDone} />}
      {status === 'failed' && <Notice message={text.deleteAllFailed} />}
      <ActionButton
        kind="destructive"
        icon={Trash}
        label={status === 'running' ? text.deleteAllBusy : text.deleteAll}
        isDisabled={!isLoaded || status === 'running'}
        onPress={() => setStep('first')}
      />
      {step && <ConfirmDialog {...confirmations[step]} onCancel={() => setStep(undefined)} />}
    </TitledPanel>
  );
}
