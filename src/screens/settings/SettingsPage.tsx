import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { TitledPanel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { DeleteAllPanel } from './DeleteAllPanel';
import { LinkRow } from './OptionRows';
import { DisplayOptionsPanel, UnitsPanel } from './PreferencePanels';
import { SyncPanel } from './SyncPanel';

export function SettingsPage(): ReactElement {
  const { t } = useLingui();
  return (
    <ScreenFrame title={t`Settings`} leadingAction={<BackButton />}>
      <UnitsPanel />
      <DisplayOptionsPanel />
      <SyncPanel />
      <TitledPanel title={t`This app`} icon={Droplet}>
        <LinkRow icon={Info} label={t`About`} onPress={() => router.navigate('/about')} />
        <LinkRow
          icon={ShieldCheck}
          label={t`Privacy`}
          onPress={() => router.navigate('/privacy')}
        />
      </TitledPanel>
      <DeleteAllPanel />
    </ScreenFrame>
  );
}
