import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Database from 'lucide-react-native/icons/database';
import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { TitledPanel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ImportButton } from '../import/ImportButton';
import { SaveCopyButton } from '../import/SaveCopyButton';
import { DeleteAllButton } from './deletion/DeleteAllButton';
import { LinkRow } from './OptionRows';
import { DisplayOptionsPanel, UnitsPanel } from './PreferencePanels';
import { SyncPanel } from './SyncPanel';

export function SettingsPage(): ReactElement {
  const { t } = useLingui();
  return (
    <ScreenFrame title={t`Settings`} leadingAction={<BackButton />}>
      <UnitsPanel />
      <DisplayOptionsPanel />
      <TitledPanel title={t`Your data`} icon={Database}>
        <SaveCopyButton />
        <ImportButton />
        <DeleteAllButton />
      </TitledPanel>
      <TitledPanel title={t`This app`} icon={Droplet}>
        <LinkRow icon={Info} label={t`About`} onPress={() => router.navigate('/about')} />
        <LinkRow
          icon={ShieldCheck}
          label={t`Privacy`}
          onPress={() => router.navigate('/privacy')}
        />
      </TitledPanel>
      {/* Last, because its status text changes height by itself. */}
      <SyncPanel />
    </ScreenFrame>
  );
}
