import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { resolveUnit, type Unit, type UnitMode } from '../../domain/units';
import { UNIT_SYMBOLS } from '../../presentation/messages';
import { getWriteErrorAdvice } from '../../presentation/writeErrorMessage';
import { usePanelContentWidth } from './usePanelContentWidth';

/** Offers the file's unit when Automatic shows the other one. */
export function UnitOffer({ fileUnit }: { fileUnit: Unit }): ReactElement | null {
  const { t } = useLingui();
  const { settings } = useServices();
  const automaticUnit = resolveUnit('auto', useFormatter().region.regionCode);
  const contentWidth = usePanelContentWidth();
  const unitMode = useSettings((state) => state.unitMode);
  const [initialUnitMode] = useState(unitMode);
  const [setUnitMode, status, error] = useAsyncAction('import.setUnitMode', (mode: UnitMode) =>
    settings.updateSettings({ unitMode: mode }),
  );
  if (initialUnitMode !== 'auto' || automaticUnit === fileUnit) return null;

  const fileSymbol = UNIT_SYMBOLS[fileUnit];
  const appSymbol = UNIT_SYMBOLS[automaticUnit];
  const message = t`This file is in ${fileSymbol}, but Tallydrop shows ${appSymbol} in your region.`;
  return (
    <Panel>
      <AppText>{message}</AppText>
      <ChoiceGroup<UnitMode>
        accessibilityLabel={message}
        columnCount={1}
        fitWidth={contentWidth}
        options={['auto', fileUnit]}
        selectedOption={unitMode}
        onSelect={setUnitMode}
        getLabel={(mode) => (mode === 'auto' ? t`Keep ${appSymbol}` : t`Switch to ${fileSymbol}`)}
      />
      {status === 'failed' && <Notice message={t(getWriteErrorAdvice(error))} />}
    </Panel>
  );
}
