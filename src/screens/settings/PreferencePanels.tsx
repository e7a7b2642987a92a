import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Eye from 'lucide-react-native/icons/eye';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Notice } from '../../components/Notice';
import { TitledPanel } from '../../components/Panel';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { resolveUnit, UNIT_MODES, type UnitMode } from '../../domain/units';
import { wording } from '../../presentation/wording';
import { SwitchRow } from './OptionRows';

const text = wording.settings;

export function UnitsPanel(): ReactElement {
  const { settings } = useServices();
  const selectedMode = useSettings((state) => state.unitMode);
  const automaticUnit = resolveUnit('auto', useFormatter().region.regionCode);
  const [selectMode, status] = useAsyncAction('settings.setUnitMode', (unitMode: UnitMode) =>
    settings.updateSettings({ unitMode }),
  );
  return (
    <TitledPanel title={text.units} icon={Ruler}>
      <ChoiceGroup
        accessibilityLabel={text.units}
        options={UNIT_MODES}
        selectedOption={selectedMode}
        onSelect={selectMode}
        getLabel={(mode) => (mode === 'auto' ? text.automatic : wording.units[mode])}
        columnCount={1}
      />
      <AppText>{text.formatAutomaticHint(wording.units[automaticUnit])}</AppText>
      {status === 'failed' && <Notice message={text.updateFailed} />}
    </TitledPanel>
  );
}

export function TextSizePanel(): ReactElement {
  const { settings } = useServices();
  const isLarge = useSettings((state) => state.largeText);
  const [setLargeText, status] = useAsyncAction('settings.setLargeText', (largeText: boolean) =>
    settings.updateSettings({ largeText }),
  );
  return (
    <TitledPanel title={text.display} icon={Eye}>
      <SwitchRow icon={ALargeSmall} label={text.largeText} isOn={isLarge} onChange={setLargeText} />
      {status === 'failed' && <Notice message={text.updateFailed} />}
    </TitledPanel>
  );
}
