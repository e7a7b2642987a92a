import { router } from 'expo-router';
import Droplet from 'lucide-react-native/icons/droplet';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { TitledPanel } from '../../components/Panel';
import { ScreenFrame } from '../../components/ScreenFrame';
import { wording } from '../../presentation/wording';
import { DeleteAllPanel } from './DeleteAllPanel';
import { LinkRow } from './OptionRows';
import { TextSizePanel, UnitsPanel } from './PreferencePanels';
import { SyncPanel } from './SyncPanel';

export function SettingsPage(): ReactElement {
  return (
    <ScreenFrame title={wording.settings.title} leadingAction={<BackButton />}>
      <UnitsPanel />
      <TextSizePanel />
      <SyncPanel />
      <TitledPanel title={wording.settings.information} icon={Droplet}>
        <LinkRow
          icon={Info}
          label={wording.about.title}
          onPress={() => router.navigate('/about')}
        />
        <LinkRow
          icon={ShieldCheck}
          label={wording.privacy.title}
          onPress={() => router.navigate('/privacy')}
        />
      </TitledPanel>
      <DeleteAllPanel />
    </ScreenFrame>
  );
}
