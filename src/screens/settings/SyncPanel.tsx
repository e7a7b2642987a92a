import { useLingui } from '@lingui/react/macro';
import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { MessageDialog } from '../../components/MessageDialog';
import { TitledPanel } from '../../components/Panel';
import { useAppearance } from '../../context/appearance';
import { useServices } from '../../context/services';
import { SwitchRow } from './OptionRows';
import { ChooseAccountButton } from './sync/ChooseAccountButton';
import { HeldPurgesDialog } from './sync/HeldPurgesDialog';
import { MergeCloudDialog } from './sync/MergeCloudDialog';
import { SyncStatusText } from './sync/SyncStatusText';

/** Never shrinks, because a page that is scrolled to its end would then move every control. */
function GrowOnlyView({ children }: { children: ReactNode }): ReactElement {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View style={{ minHeight }}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setMinHeight((height) => Math.max(height, layout.height))
        }
      >
        {children}
      </View>
    </View>
  );
}

/** The status changes height by itself, so it follows the controls and the card ends its page. */
export function SyncPanel(): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const { syncEngine, adapters } = useServices();
  const state = useStore(syncEngine.store);
  const [hasActed, setHasActed] = useState(false);
  const [dialog, setDialog] = useState<'merge' | 'heldPurges' | 'switchFailed'>();
  const closeDialog = (): void => setDialog(undefined);
  const { status, canChooseAccount } = state;
  const isOn = status !== 'unavailable' && status !== 'off';

  const setSyncEnabled = (isEnabled: boolean): void => {
    syncEngine.setSyncEnabled(isEnabled).catch((error: unknown) => {
      adapters.reportError('sync.setSyncEnabled', error);
      setDialog('switchFailed');
    });
  };
  const syncNow = (): void => {
    setHasActed(true);
    syncEngine.restartSync();
  };

  return (
    <GrowOnlyView>
      <TitledPanel title={t({ message: 'Sync', context: 'card title' })} icon={RefreshCw}>
        {status !== 'unavailable' && (
          <SwitchRow icon={Cloud} label={t`Cloud sync`} isOn={isOn} onChange={setSyncEnabled} />
        )}
        {isOn && canChooseAccount && <ChooseAccountButton />}
        {isOn && <ActionButton label={t`Sync now`} onPress={syncNow} />}
        <SyncStatusText state={state} isAnnounced={hasActed}>
          {(status === 'accountChanged' || status === 'cloudErased') && (
            <ActionButton label={t`Copy to this cloud`} onPress={() => setDialog('merge')} />
          )}
          {status === 'purgesHeld' && (
            <ActionButton label={t`Review deletions`} onPress={() => setDialog('heldPurges')} />
          )}
        </SyncStatusText>
        <AppText color={palette.secondaryText}>
          {t`iPhone and Android do not sync with each other. To move your readings between them, use “Save a copy”.`}
        </AppText>
      </TitledPanel>
      {dialog === 'merge' && <MergeCloudDialog onClose={closeDialog} />}
      {dialog === 'heldPurges' && <HeldPurgesDialog onClose={closeDialog} />}
      {dialog === 'switchFailed' && (
        <MessageDialog
          title={t`Not saved`}
          message={t`That change could not be saved. Your device’s storage may be full.`}
          onClose={closeDialog}
        />
      )}
    </GrowOnlyView>
  );
}
