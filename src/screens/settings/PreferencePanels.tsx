import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Eye from 'lucide-react-native/icons/eye';
import Ruler from 'lucide-react-native/icons/ruler';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { MessageDialog } from '../../components/MessageDialog';
import { TitledPanel } from '../../components/Panel';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { resolveUnit, UNIT_MODES } from '../../domain/units';
import { UNIT_SYMBOLS } from '../../presentation/messages';
import type { Settings } from '../../services/settings';
import { LinkRow, SwitchRow } from './OptionRows';

function useSettingsUpdate(): [
  updateSettings: (changes: Partial<Settings>) => void,
  failureDialog: ReactElement | false,
] {
  const { t } = useLingui();
  const { adapters, settings } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const updateSettings = (changes: Partial<Settings>): void => {
    settings.updateSettings(changes).catch((error: unknown) => {
      adapters.reportError('settings.updateSettings', error);
      setHasFailed(true);
    });
  };
  const failureDialog = hasFailed && (
    <MessageDialog
      title={t`That change could not be saved.`}
      message={t`Your device’s storage may be full. Free some space, then try again.`}
      onClose={() => setHasFailed(false)}
    />
  );
  return [updateSettings, failureDialog];
}

export function UnitsPanel(): ReactElement {
  const { t } = useLingui();
  const selectedMode = useSettings((state) => state.unitMode);
  const unit = UNIT_SYMBOLS[resolveUnit('auto', useFormatter().region.regionCode)];
  const [updateSettings, failureDialog] = useSettingsUpdate();
  return (
    <TitledPanel title={t`Units`} icon={Ruler}>
      <ChoiceGroup
        accessibilityLabel={t`Units`}
        options={UNIT_MODES}
        selectedOption={selectedMode}
        onSelect={(unitMode) => updateSettings({ unitMode })}
        getLabel={(mode) => (mode === 'auto' ? t`Automatic` : UNIT_SYMBOLS[mode])}
        columnCount={1}
      />
      <AppText>{t`Automatic means ${unit} where you are.`}</AppText>
      {failureDialog}
    </TitledPanel>
  );
}

export function DisplayOptionsPanel(): ReactElement {
  const { t } = useLingui();
  const isLarge = useSettings((state) => state.largeText);
  const [updateSettings, failureDialog] = useSettingsUpdate();
  return (
    <TitledPanel title={t({ message: 'Display', context: 'settings heading' })} icon={Eye}>
      <SwitchRow
        icon={ALargeSmall}
        label={t`Large text`}
        isOn={isLarge}
        onChange={(largeText) => updateSettings({ largeText })}
      />
      <LinkRow
        icon={Target}
        label={t`My doctor's targets`}
        onPress={() => router.navigate('/targets')}
      />
      {failureDialog}
    </TitledPanel>
  );
}
